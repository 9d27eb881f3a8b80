import { ApiError } from '@daily-play/domain/api/errors';
import { OTHER_ADULT_LIMIT } from '@daily-play/domain/family';
import { getAccount, joinedAdults, lockUsers } from '../account/queries';
import { childrenOf } from '../children/queries';
import type { Db } from '../db/connection';
import type { Caller } from '../http/router';
import { joinFamily, spendInvite } from './queries';

const wrongCode = () => new ApiError('not_found', 'The code is wrong, used or expired.');

/** A refusal rolls the transaction back, which leaves the code unspent. */
export async function join(tx: Db, { userId, now }: Caller, code: string) {
  const { ownerId } = (await spendInvite(tx, code, now)) ?? {};
  if (!ownerId) throw wrongCode();
  await lockUsers(tx, userId, ownerId);
  if (!(await getAccount(tx, { userId: ownerId, now })).isOwner) throw wrongCode();

  const inFamily = new ApiError('in_family', 'This account already shares a family. Leave that one first.');
  if (!(await getAccount(tx, { userId, now })).isOwner) throw inFamily;
  if (await childrenOf(tx, userId).executeTakeFirst()) {
    throw new ApiError('has_children', 'An account that has children of its own cannot join another family.');
  }
  if (ownerId === userId || (await joinedAdults(tx, userId)).length > 0) throw inFamily;
  if ((await joinedAdults(tx, ownerId)).length >= OTHER_ADULT_LIMIT) {
    throw new ApiError('family_full', `${OTHER_ADULT_LIMIT} other adults have already joined this family.`);
  }
  await joinFamily(tx, userId, ownerId, now);
}
