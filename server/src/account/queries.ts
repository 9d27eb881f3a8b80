import type { NotNull } from 'kysely';
import type { BodyOf } from '@daily-play/domain/api/endpoints';
import { ApiError } from '@daily-play/domain/api/errors';
import type { Entitlement, Me } from '@daily-play/domain/api/shapes';
import { tierAt } from '@daily-play/domain/entitlement';
import { mustChooseChild } from '@daily-play/domain/family';
import type { Db } from '../db/connection';
import { statement } from '../db/statement';

export type Account = Awaited<ReturnType<typeof getAccount>>;

const selectAccount = statement(({ userId }: { userId: string }, db) =>
  db
    .selectFrom('accounts')
    .select(['id', 'email', 'locale', 'localeChosen', 'reminderEnabled', 'reminderTime'])
    .select(['familyId', 'premiumUntil', 'productId', 'activeChildIds', 'missingMaterials'])
    .where('id', '=', userId),
);

export async function getAccount(db: Db, { userId, now }: { userId: string; now: Date }) {
  const [row] = await selectAccount(db, { userId });
  if (!row) throw new ApiError('unauthorized', 'This account no longer exists.');
  const { familyId, premiumUntil, productId, activeChildIds, missingMaterials, ...user } = row;
  const entitlement: Entitlement = {
    tier: tierAt(premiumUntil, now),
    productId,
    expiresAt: premiumUntil?.toISOString() ?? null,
    lastVerifiedAt: now.toISOString(),
  };
  return {
    user,
    entitlement,
    tier: entitlement.tier,
    familyId,
    isOwner: familyId === userId,
    activeChildIds,
    missingMaterials,
  };
}

export function requireOwner(account: Account) {
  if (!account.isOwner) throw new ApiError('owner_only', "Only the family's owner can do this.");
}

/** Makes changes to these users' children, family or purchases take turns, until the transaction ends. */
export const lockUsers = (tx: Db, ...ids: string[]) =>
  tx.selectFrom('users').select('id').where('id', 'in', ids).orderBy('id').forNoKeyUpdate().execute();

export const joinedAdults = (db: Db, ownerId: string) =>
  db
    .selectFrom('users')
    .select(['id', 'email', 'joinedAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('joinedAt')
    .$narrowType<{ joinedAt: NotNull }>()
    .execute();

export async function describeAccount(db: Db, account: Account): Promise<Me> {
  const { user, entitlement, isOwner, missingMaterials } = account;
  const adults = await joinedAdults(db, user.id);
  return {
    user,
    entitlement,
    mustChooseChild: isOwner && mustChooseChild(account.tier, account.activeChildIds.length),
    family: {
      isOwner,
      adults: adults.map((adult) => ({ ...adult, joinedAt: adult.joinedAt.toISOString() })),
    },
    missingMaterials,
  };
}

/** The account as it stands after a change. */
export const describeAfresh = async (db: Db, caller: { userId: string; now: Date }) =>
  describeAccount(db, await getAccount(db, caller));

export async function updateSettings(db: Db, userId: string, settings: BodyOf<'PATCH /me'>) {
  if (Object.keys(settings).length === 0) return;
  await db
    .updateTable('users')
    .set({ ...settings, localeChosen: settings.locale ? true : undefined })
    .where('id', '=', userId)
    .execute();
}

/** Everything else of the user's goes by cascade. Gives the id of the revocation to send, if there is one. */
export const deleteUser = (db: Db, userId: string) =>
  db
    .with('deleted', (query) => query.deleteFrom('users').where('id', '=', userId).returning('appleToken'))
    .insertInto('pendingRevocations')
    .columns(['appleToken'])
    .expression((query) =>
      query.selectFrom('deleted').select('deleted.appleToken').where('deleted.appleToken', 'is not', null),
    )
    .returning('id')
    .executeTakeFirst();
