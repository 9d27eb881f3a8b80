import { sql } from 'kysely';
import type { CalendarEntry } from '@daily-play/domain/api/shapes';
import type { LocalDate, Month } from '@daily-play/domain/dates';
import type { Locale } from '@daily-play/domain/locales';
import type { Db } from '../db/connection';
import { statement } from '../db/statement';
import { notFound } from '../http/errors';

type Line = [
  date: LocalDate,
  itemId: string,
  activityId: string,
  status: CalendarEntry['status'],
  rating: string,
];

/** Each entry is one line of text, since building JSON for a month's 150 was most of this query's cost. */
const selectMonth = statement<
  { userId: string; childId: string; first: LocalDate },
  { locale: Locale; lines: string | null }
>(
  ({ userId, childId, first }) => sql`
    select adult.locale, (
      select string_agg(concat(date, ' ', id, ' ', activity_id, ' ', status, ' ', rating), ',' order by place, written_at)
      from (
        select child_id, date, id, activity_id, status, rating, written_at,
          case when is_current then position else position + 5 end as place
        from plan_items where status <> 'replaced'
        union all
        select child_id, date, null, activity_id, 'done', rating, written_at, null from plays where done
      ) entry
      where child_id = child.id and date >= ${first} and date < (${first}::date + interval '1 month')::date
    ) as lines
    from reachable_children child join users adult on adult.id = child.adult_id
    where child.adult_id = ${userId} and child.id = ${childId}`,
);

/** A month's plan items in their places, then those that were swapped away, then its plays. */
export async function getMonth(db: Db, userId: string, childId: string, month: Month) {
  const [row] = await selectMonth(db, { userId, childId, first: `${month}-01` });
  if (!row) throw notFound('child');
  const entries = (row.lines?.split(',') ?? []).map((line) => {
    const [date, itemId, activityId, status, rating] = line.split(' ') as Line;
    return {
      date,
      itemId: itemId || null,
      activityId: Number(activityId),
      status,
      rating: Number(rating) || null,
    };
  });
  return { locale: row.locale, entries };
}
