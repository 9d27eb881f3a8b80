import { sql } from 'kysely';
import type { LocalDate } from '@daily-play/domain/dates';
import { statement } from '../db/statement';

interface Mark {
  userId: string;
  itemId: string;
  localDate: LocalDate;
  done: boolean;
  rating: number | null;
  writtenAt: Date;
}

/** The everyday case in one statement. Gives no rows if anything about the write is out of the ordinary. */
export const markItem = statement<Mark, { id: string }>(
  ({ userId, itemId, localDate, done, rating, writtenAt }) => sql`
    update plan_items item
    set status = case when ${done} then 'done' else 'pending' end, rating = ${rating}, written_at = ${writtenAt}
    from reachable_children child
    where item.id = ${itemId} and child.id = item.child_id and child.adult_id = ${userId}
      and item.is_current and (item.written_at is null or item.written_at <= ${writtenAt})
      and child.birth_date <= ${localDate} and (${done} or ${localDate} <= item.date)
    returning item.id`,
);
