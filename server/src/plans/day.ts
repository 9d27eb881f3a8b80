import { randomUUID } from 'node:crypto';
import { ageOn } from '@daily-play/domain/age';
import { ApiError } from '@daily-play/domain/api/errors';
import type { PlanItem } from '@daily-play/domain/api/shapes';
import { tierAt } from '@daily-play/domain/entitlement';
import { mustChooseChild } from '@daily-play/domain/family';
import type { Pick } from '@daily-play/domain/pick';
import { SWAP_LIMIT } from '@daily-play/domain/plan';
import type { Planning } from '@daily-play/domain/planning';
import { untickedAreas } from '@daily-play/domain/skills';
import type { Catalogue } from '../catalogue/catalogue';
import type { Edition } from '../catalogue/edition';
import type { Db } from '../db/connection';
import { notFound } from '../http/errors';
import type { Caller } from '../http/router';
import { daysAgoById, lockPlan, selectDay, type Item } from './queries';

export type Day = Awaited<ReturnType<typeof readDay>>;

/** A child's day as the caller may have it, or the reason why they may not. */
export async function readDay(
  db: Db,
  { userId, now, today: date }: Caller,
  childId: string,
  withHistory = false,
) {
  const [row] = await selectDay(db, { userId, childId, date, withHistory });
  if (!row) throw notFound('child');
  if (row.archived) throw new ApiError('archived', 'This child is archived.');
  const tier = tierAt(row.premiumUntil, now);
  // Until the owner has chosen, the other adults carry on with the first child.
  if (
    mustChooseChild(tier, row.activeChildIds.length) &&
    (row.isOwner || row.activeChildIds[0] !== childId)
  ) {
    throw new ApiError(
      'choose_child',
      "Premium has ended. The family's owner must choose which child stays.",
    );
  }
  const { locale, planId, history } = row;
  return { childId, date, tier, age: ageOn(row, date), locale, planId, items: row.items ?? [], history };
}

/** Runs a change to today's plan on a reading of it that nothing else can outdate. */
export const changeDay = <T>(
  db: Db,
  caller: Caller,
  childId: string,
  change: (tx: Db, day: Day) => Promise<T>,
) =>
  db.transaction().execute(async (tx) => {
    await lockPlan(tx, { childId, date: caller.today });
    return change(tx, await readDay(tx, caller, childId, true));
  });

export function planningFor({ tier, date, age, history }: Day, catalogue: Catalogue): Planning {
  const { pools, skills } = catalogue.atAge(age.months);
  return {
    pool: pools[tier],
    tier,
    date,
    offered: daysAgoById(history?.offered),
    done: daysAgoById(history?.done),
    disliked: new Set(history?.disliked),
    untickedSkills: untickedAreas(skills, new Set(history?.tickedSkills)),
    missingMaterials: new Set(history?.missingMaterials),
    random: Math.random,
  };
}

export const newItem = ({ activity, skillId }: Pick, position: number): Item => ({
  id: randomUUID(),
  position,
  activityId: activity.id,
  skillId,
  status: 'pending',
  rating: null,
  replacedBy: null,
});

export const isCurrent = ({ status }: Item) => status === 'pending' || status === 'done';

export const activityIdsOf = (items: Item[]) => new Set(items.map((item) => item.activityId));

export const swapsLeft = (items: Item[]) =>
  SWAP_LIMIT - items.filter((item) => item.status === 'swapped').length;

export function presentItem(
  { id, position, status, rating, activityId, skillId }: Item,
  edition: Edition,
  { tier }: Day,
): PlanItem | undefined {
  const activity = edition.activity(activityId, tier);
  const skill = tier === 'premium' && skillId !== null ? edition.skills.get(skillId) : undefined;
  return (
    activity && {
      id,
      position,
      status: status === 'replaced' ? 'swapped' : status,
      rating,
      activity,
      skill: skill ? { id: skill.id, label: skill.label } : null,
    }
  );
}
