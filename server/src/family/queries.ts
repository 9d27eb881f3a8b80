import { randomInt } from 'node:crypto';
import { INVITE_HOURS } from '@daily-play/domain/family';
import { hashOf } from '../auth/secrets';
import type { Db } from '../db/connection';

/** No 0, O, 1, I or L, since a code may be read out or copied by eye. */
const CODE_LETTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

const codeGroup = () =>
  Array.from({ length: 5 }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

const hashOfCode = (typed: string) => hashOf(typed.toUpperCase().replace(/[^A-Z0-9]/g, ''));

export async function createInvite(db: Db, userId: string, now: Date) {
  const code = `${codeGroup()}-${codeGroup()}`;
  const expiresAt = new Date(now.getTime() + INVITE_HOURS * 3_600_000);
  await db
    .insertInto('invites')
    .values({ codeHash: hashOfCode(code), userId, expiresAt })
    .execute();
  return code;
}

export const spendInvite = (db: Db, code: string, now: Date) =>
  db
    .deleteFrom('invites')
    .where('codeHash', '=', hashOfCode(code))
    .where('expiresAt', '>', now)
    .returning('userId as ownerId')
    .executeTakeFirst();

/** What the user had as an owner goes, since they stop being one. */
export async function joinFamily(db: Db, userId: string, ownerId: string, now: Date) {
  await db.deleteFrom('invites').where('userId', '=', userId).execute();
  await db.deleteFrom('missingMaterials').where('userId', '=', userId).execute();
  await db.updateTable('users').set({ ownerId, joinedAt: now }).where('id', '=', userId).execute();
}

export const leaveFamily = (db: Db, userId: string, ownerId: string) =>
  db
    .updateTable('users')
    .set({ ownerId: null, joinedAt: null })
    .where((where) => where.and({ id: userId, ownerId }))
    .execute();
