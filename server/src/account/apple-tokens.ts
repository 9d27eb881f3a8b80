import type { FastifyBaseLogger } from 'fastify';
import { compactDecrypt, CompactEncrypt } from 'jose';
import { sql } from 'kysely';
import type { Db } from '../db/connection';
import type { TokenRevoker } from '../ports';

const REVOCATIONS_A_RUN = 50;

export type AppleTokens = ReturnType<typeof createAppleTokens>;

/** Holds each user's Apple token, encrypted, from sign-in until its revocation after the account's deletion. */
export const createAppleTokens = (
  db: Db,
  revoker: TokenRevoker,
  key: Uint8Array,
  log: FastifyBaseLogger,
) => ({
  /** Null if Apple would not trade the code, which is no reason to refuse a sign-in. */
  async obtain(authorizationCode: string) {
    try {
      const token = await revoker.exchange(authorizationCode);
      return await new CompactEncrypt(Buffer.from(token))
        .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
        .encrypt(key);
    } catch (error) {
      log.warn({ err: error }, 'trading an authorization code failed');
      return null;
    }
  },

  /** Sends one waiting revocation, or a batch. One that fails waits for the next run. */
  async revokePending(onlyId?: string) {
    const waiting = db.selectFrom('pendingRevocations').selectAll();
    const batch = onlyId
      ? waiting.where('id', '=', onlyId)
      : waiting.orderBy(sql`random()`).limit(REVOCATIONS_A_RUN);
    const sending = (await batch.execute()).map(async ({ id, appleToken }) => {
      try {
        const { plaintext } = await compactDecrypt(appleToken, key);
        await revoker.revoke(Buffer.from(plaintext).toString());
        await db.deleteFrom('pendingRevocations').where('id', '=', id).execute();
      } catch (error) {
        log.warn({ err: error }, 'revoking an Apple token failed');
      }
    });
    await Promise.all(sending);
  },
});
