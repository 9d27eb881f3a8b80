import { randomUUID } from 'node:crypto';
import type { Db } from '../db/connection';
import { hashOf, newSecret } from './secrets';

const NONCE_MS = 10 * 60_000;
const REFRESH_MS = 365 * 24 * 3_600_000;
const UNUSED_SUCCESSORS = 20;

export async function createNonce(db: Db, now: Date) {
  const nonce = newSecret();
  await db
    .insertInto('nonces')
    .values({ nonce, expiresAt: new Date(now.getTime() + NONCE_MS) })
    .execute();
  return nonce;
}

export async function spendNonce(db: Db, nonce: string, now: Date) {
  const { numDeletedRows } = await db
    .deleteFrom('nonces')
    .where('nonce', '=', nonce)
    .where('expiresAt', '>', now)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

/** Apple may leave the e-mail out of later sign-ins, so nothing stored is overwritten with null. */
export const upsertUser = (
  db: Db,
  user: { authSubject: string; email: string | null; appleToken: string | null; createdAt: Date },
) =>
  db
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.column('authSubject').doUpdateSet(({ fn }) => ({
        email: fn.coalesce('excluded.email', 'users.email'),
        appleToken: fn.coalesce('excluded.appleToken', 'users.appleToken'),
      })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();

async function issue(
  db: Db,
  session: { userId: string; sessionId: string },
  parentHash: string | null,
  now: Date,
) {
  const refreshToken = newSecret();
  const expiresAt = new Date(now.getTime() + REFRESH_MS);
  await db
    .insertInto('refreshTokens')
    .values({ hash: hashOf(refreshToken), ...session, parentHash, expiresAt })
    .execute();
  return { userId: session.userId, refreshToken };
}

export const startSession = (db: Db, userId: string, now: Date) =>
  issue(db, { userId, sessionId: randomUUID() }, null, now);

/** A token stays valid until one of its successors is used, so a lost reply signs nobody out. */
export const rotateRefreshToken = (db: Db, token: string, now: Date) =>
  db.transaction().execute(async (tx) => {
    const hash = hashOf(token);
    const session = await tx
      .updateTable('refreshTokens')
      .set({ expiresAt: new Date(now.getTime() + REFRESH_MS) })
      .where('hash', '=', hash)
      .where('expiresAt', '>', now)
      .returning(['userId', 'sessionId'])
      .executeTakeFirst();
    if (!session) return null;

    const successors = tx
      .selectFrom('refreshTokens')
      .select('hash')
      .where((where) => where.and({ ...session, parentHash: hash }))
      .orderBy('expiresAt', 'desc')
      .limit(UNUSED_SUCCESSORS);
    await tx
      .deleteFrom('refreshTokens')
      .where((where) => where.and(session))
      .where('hash', '<>', hash)
      .where('hash', 'not in', successors)
      .execute();
    return issue(tx, session, hash, now);
  });

export const endSession = (db: Db, token: string) =>
  db
    .deleteFrom('refreshTokens')
    .using('refreshTokens as shown')
    .where('shown.hash', '=', hashOf(token))
    .whereRef('refreshTokens.userId', '=', 'shown.userId')
    .whereRef('refreshTokens.sessionId', '=', 'shown.sessionId')
    .execute();

export async function deleteExpired(db: Db, now: Date) {
  for (const table of ['nonces', 'refreshTokens', 'invites'] as const) {
    await db.deleteFrom(table).where('expiresAt', '<', now).execute();
  }
}
