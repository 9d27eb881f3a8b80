import type { LocalDate } from '@daily-play/domain/dates';
import type { Db } from '../db/connection';
import { checkWriteDate, notAfter } from '../http/input';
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
