import { hasBegunSomewhere, type LocalDate } from '@daily-play/domain/dates';
import type { Db } from '../db/connection';
import { invalid } from '../http/errors';
import type { Caller } from '../http/router';
import { getChild } from './queries';

/** Checks that the caller may write for this child on this date. Archived children take writes too. */
export async function checkedStamp(
  db: Db,
  { userId, now, body }: Caller & { body: { childId: string; at: string; localDate: LocalDate } },
) {
  const child = await getChild(db, userId, body.childId);
  checkWriteDate(body.localDate, now, child.birthDate);
  return { childId: child.id, writtenAt: notAfter(now, body.at) };
}

/** An `at` in the server's future counts as now. */
export const notAfter = (now: Date, at: string) => new Date(Math.min(Date.parse(at), now.getTime()));

export function checkWriteDate(localDate: LocalDate, now: Date, birthDate?: LocalDate) {
  if (!hasBegunSomewhere(localDate, now)) throw invalid('localDate', 'has not begun anywhere on Earth');
  if (birthDate && localDate < birthDate) throw invalid('localDate', "is before the child's birth");
}
