import { ApiError } from '@daily-play/domain/api/errors';
import { OTHER_ADULT_LIMIT } from '@daily-play/domain/family';
import { describeAccount, getAccount, joinedAdults, lockUsers, requireOwner } from '../account/queries';
import { childrenOf } from '../children/queries';
import type { Db } from '../db/connection';
import { notFound } from '../http/errors';
import type { Caller, Router } from '../http/router';
import type { Services } from '../services';
import { createInvite, joinFamily, leaveFamily, spendInvite } from './queries';

const wrongCode = () => new ApiError('not_found', 'The code is wrong, used or expired.');

/** A refusal rolls the transaction back, which leaves the code unspent. */
async function join(tx: Db, { userId, now }: Caller, code: string) {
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

export function familyRoutes(router: Router, { db }: Services) {
  router.signedIn(
    'POST /family/invites',
    async ({ userId, now }) => ({ code: await createInvite(db, userId, now) }),
    'costly',
  );

  router.signedIn(
    'POST /family/join',
    async (call) => {
      await db.transaction().execute((tx) => join(tx, call, call.body.code));
      return describeAccount(db, await getAccount(db, call));
    },
    'guesses',
  );

  router.signedIn('DELETE /family/adults/:id', async (call) => {
    const { account, params } = call;
    if (!(await joinedAdults(db, account.familyId)).some(({ id }) => id === params.id))
      throw notFound('adult');
    if (params.id !== call.userId) requireOwner(account);
    await leaveFamily(db, params.id, account.familyId);
    return describeAccount(db, await getAccount(db, call));
  });
}
