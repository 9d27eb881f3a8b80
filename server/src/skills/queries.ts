import { sql } from 'kysely';
import type { Birth } from '@daily-play/domain/age';
import type { Progress } from '@daily-play/domain/api/shapes';
import type { Db } from '../db/connection';
import { statement } from '../db/statement';
import { notFound } from '../http/errors';

const selectProgress = statement<{ userId: string; childId: string }, Birth & Progress>(
  ({ userId, childId }) => sql`
    select birth_date, due_date,
      to_json(array(
        select json_build_object('skillId', skill_id, 'tickedAt', ticked_at) from skill_ticks
        where child_id = child.id and ticked_at is not null order by skill_id)) as ticks,
      to_json(array(
        select activity_id from favourites where child_id = child.id and favourite order by activity_id)) as favourites
    from reachable_children child where adult_id = ${userId} and id = ${childId}`,
);

export async function getProgress(db: Db, userId: string, childId: string) {
  const [progress] = await selectProgress(db, { userId, childId });
  if (!progress) throw notFound('child');
  return progress;
}
