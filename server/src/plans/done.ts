import { sql } from 'kysely';
import type { BodyOf } from '@daily-play/domain/api/endpoints';
import { ApiError } from '@daily-play/domain/api/errors';
import type { LocalDate } from '@daily-play/domain/dates';
import { checkWriteDate, notAfter } from '../children/stamp';
import type { Db } from '../db/connection';
import { writeIfNewest } from '../db/newest-wins';
import { statement } from '../db/statement';
import type { Caller } from '../http/router';
import { doneState } from '../plays/done-state';
import { getItem } from './queries';

interface Mark {
  userId: string;
  itemId: string;
  localDate: LocalDate;
  done: boolean;
  rating: number | null;
  writtenAt: Date;
}

/** The everyday case in one statement. Gives no rows if anything about the write is out of the ordinary. */
const updateItem = statement<Mark, { id: string }>(
  ({ userId, itemId, localDate, done, rating, writtenAt }) => sql`
    update plan_items item
    set status = case when ${done} then 'done' else 'pending' end, rating = ${rating}, written_at = ${writtenAt}
    from reachable_children child
    where item.id = ${itemId} and child.id = item.child_id and child.adult_id = ${userId}
      and item.is_current and (item.written_at is null or item.written_at <= ${writtenAt})
      and child.birth_date <= ${localDate} and (${done} or ${localDate} <= item.date)
    returning item.id`,
);

export async function markItem(
  db: Db,
  { userId, now }: Caller,
  itemId: string,
  write: BodyOf<'POST /plan-items/:id/done'>,
) {
  const { localDate } = write;
  const state = { ...doneState(write), writtenAt: notAfter(now, write.at) };
  checkWriteDate(localDate, now);
  const updated = await updateItem(db, { userId, itemId, localDate, ...state });
  if (updated.length > 0) return;

  const { childId, date, activityId, ...item } = await getItem(db, userId, itemId);
  checkWriteDate(localDate, now, item.birthDate);
  if (!write.done && localDate > date)
    throw new ApiError('day_closed', 'A game can be undone only on its own day.');
  const isOutdated = item.writtenAt !== null && item.writtenAt > state.writtenAt;
  // The item was swapped or replaced while this write was on its way. The child still played the game.
  if (!item.isCurrent && !isOutdated)
    await writeIfNewest(db, 'plays', { childId, date, activityId, ...state });
}
