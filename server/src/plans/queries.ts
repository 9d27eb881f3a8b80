import { sql } from 'kysely';
import type { Birth } from '@daily-play/domain/age';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Locale } from '@daily-play/domain/locales';
import { DISLIKED_UP_TO, LOOK_BACK_DAYS, NO_REPEAT_DAYS } from '@daily-play/domain/planning';
import type { Db } from '../db/connection';
import { statement } from '../db/statement';
import type { ItemStatus } from '../db/tables';
import { notFound } from '../http/errors';

export interface Item {
  id: string;
  position: number;
  activityId: number;
  skillId: number | null;
  status: ItemStatus;
  rating: number | null;
  replacedBy: string | null;
}

interface History {
  /** For `daysAgoById`. */
  offered: number[];
  done: number[];
  disliked: number[];
  tickedSkills: number[];
  missingMaterials: string[];
}

export interface DayRow extends Birth {
  archived: boolean;
  locale: Locale;
  isOwner: boolean;
  premiumUntil: Date | null;
  activeChildIds: string[];
  planId: string | null;
  items: Item[] | null;
  history: History | null;
}

export interface DayKey {
  childId: string;
  date: LocalDate;
}

// An activity id and its days ago travel as one number, which is far cheaper to write and read than a pair.
const PACKING = LOOK_BACK_DAYS + 1;
const packed = sql`activity_id::bigint * ${sql.lit(PACKING)} + (today - date)`;

/** The most recent of a game's entries comes last, and so is the one kept. */
export function daysAgoById(entries: number[] = []) {
  const daysAgo = new Map<number, number>();
  for (const entry of entries) daysAgo.set(Math.floor(entry / PACKING), entry % PACKING);
  return daysAgo;
}

/** All that a child's day depends on. The history comes along if there is no plan yet, or on request. */
export const selectDay = statement<DayKey & { userId: string; withHistory: boolean }, DayRow>(
  ({ userId, childId, date, withHistory }) => sql`
    select child.birth_date, child.due_date, child.archived,
      account.locale, account.owner_id is null as is_owner, account.premium_until, account.active_child_ids,
      plan.id as plan_id,
      (select json_agg(item order by position) from (
        select id, position, activity_id as "activityId", skill_id as "skillId", status, rating,
          replaced_by as "replacedBy"
        from plan_items where child_id = plan.child_id and date = plan.date
      ) item) as items,
      case when plan.id is null or ${withHistory} then json_build_object(
        'offered', array(
          select ${packed} from plan_items
          where child_id = child.id and date between today - ${sql.lit(LOOK_BACK_DAYS)} and today order by date),
        'done', array(
          select ${packed} from (
            select child_id, date, activity_id from plan_items where status = 'done'
            union all select child_id, date, activity_id from plays where done
          ) played
          where child_id = child.id and date between today - ${sql.lit(NO_REPEAT_DAYS)} and today order by date),
        'disliked', array(
          select activity_id from latest_ratings where child_id = child.id and rating <= ${sql.lit(DISLIKED_UP_TO)}),
        'tickedSkills', array(
          select skill_id from skill_ticks
          where child_id = child.id and ticked_at is not null and account.premium_until is not null),
        'missingMaterials', account.missing_materials
      ) end as history
    from (select ${date}::date as today) asked
    cross join reachable_children child
    join accounts account on account.id = child.adult_id
    left join daily_plans plan on plan.child_id = child.id and plan.date = today
    where child.adult_id = ${userId} and child.id = ${childId}`,
);

/** Gives no rows if another request made the plan first. */
export const insertPlan = statement<
  DayKey & { id: string; now: Date; itemsJson: string },
  { position: number }
>(
  ({ id, childId, date, now, itemsJson }) => sql`
    with plan as (
      insert into daily_plans (id, child_id, date, generated_at) values (${id}, ${childId}, ${date}, ${now})
      on conflict do nothing returning child_id, date
    )
    insert into plan_items (child_id, date, id, position, activity_id, skill_id)
    select plan.*, item.*
    from plan, json_to_recordset(${itemsJson}) as item (id uuid, position int, "activityId" int, "skillId" int)
    returning position`,
);

export const getItem = (db: Db, userId: string, id: string) =>
  db
    .selectFrom('planItems as item')
    .innerJoin('reachableChildren as child', 'child.id', 'item.childId')
    .select(['childId', 'date', 'activityId', 'isCurrent', 'writtenAt', 'birthDate'])
    .where('adultId', '=', userId)
    .where('item.id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('plan item'));

/** Holds off other swaps and ticks on this plan until the transaction ends. */
export async function lockPlan(tx: Db, { childId, date }: DayKey) {
  for (const table of ['dailyPlans', 'planItems'] as const) {
    await tx
      .selectFrom(table)
      .select('id')
      .where('childId', '=', childId)
      .where('date', '=', date)
      .forNoKeyUpdate()
      .execute();
  }
}

export const retireItem = (tx: Db, id: string, status: 'swapped' | 'replaced', replacedBy: string | null) =>
  tx.updateTable('planItems').set({ status, replacedBy }).where('id', '=', id).execute();

export const insertItem = (tx: Db, { childId, date }: DayKey, { id, position, activityId, skillId }: Item) =>
  tx.insertInto('planItems').values({ childId, date, id, position, activityId, skillId }).execute();
