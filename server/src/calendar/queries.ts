import { sql } from 'kysely';
import type { CalendarEntry } from '@daily-play/domain/api/shapes';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Locale } from '@daily-play/domain/locales';
import { statement } from '../db/statement';

type Entry = [
  date: LocalDate,
  itemId: string | null,
  activityId: number,
  status: CalendarEntry['status'],
  rating: number | null,
];

/** A month's plan items in their places, then its plays. Gives no row for a child that is not the caller's. */
export const selectMonth = statement<
  { userId: string; childId: string; first: LocalDate },
  { locale: Locale; entries: Entry[] | null }
>(
  ({ userId, childId, first }) => sql`
    select adult.locale, (
      select json_agg(json_build_array(date, id, activity_id, status, rating) order by place, written_at)
      from (
        select child_id, date, id, activity_id, status, rating, written_at,
          case when is_current then position else position + 5 end as place
        from plan_items where status <> 'replaced'
        union all
        select child_id, date, null, activity_id, 'done', rating, written_at, null from plays where done
      ) entry
      where child_id = child.id and date >= ${first} and date < (${first}::date + interval '1 month')::date
    ) as entries
    from reachable_children child join users adult on adult.id = child.adult_id
    where child.adult_id = ${userId} and child.id = ${childId}`,
);
