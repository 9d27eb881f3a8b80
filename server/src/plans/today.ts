import { randomUUID } from 'node:crypto';
import { FIRST_PLAN_MONTH } from '@daily-play/domain/age';
import type { Today } from '@daily-play/domain/api/shapes';
import type { Locale } from '@daily-play/domain/locales';
import { pickPlan, pickReplacement, PLAN_SIZE } from '@daily-play/domain/plan';
import { isAllowed } from '@daily-play/domain/planning';
import type { Catalogue } from '../catalogue/catalogue';
import type { Db } from '../db/connection';
import type { Caller } from '../http/router';
import {
  activityIdsOf,
  changeDay,
  isCurrent,
  newItem,
  planningFor,
  presentItem,
  readDay,
  swapsLeft,
  type Day,
} from './day';
import { insertItem, insertPlan, retireItem, type Item } from './queries';

export async function getToday(
  db: Db,
  catalogue: Catalogue,
  caller: Caller,
  query: { childId: string; locale?: Locale },
): Promise<Today> {
  const day = await readDay(db, caller, query.childId);
  const { date, age, tier } = day;
  const edition = catalogue.in(query.locale ?? day.locale);
  const today: Today = {
    date,
    ageMonths: age.months,
    outgrown: age.outgrown,
    plan: null,
    babyActivities: [],
  };
  if (age.months < FIRST_PLAN_MONTH)
    return { ...today, babyActivities: edition.activities(catalogue.babyList(age.months), tier) };

  let { planId: id, items } = day;
  if (id === null) {
    id = randomUUID();
    items = pickPlan(planningFor(day, catalogue)).map((pick, index) => newItem(pick, index + 1));
    const inserted = await insertPlan(db, {
      id,
      childId: day.childId,
      date,
      now: caller.now,
      itemsJson: JSON.stringify(items),
    });
    // Another request made the plan first; theirs stands.
    if (inserted.length === 0) return getToday(db, catalogue, caller, query);
  } else if (soundItems(day, catalogue).length < PLAN_SIZE) {
    items = await changeDay(db, caller, day.childId, (tx, fresh) => mendPlan(tx, catalogue, fresh));
  }
  today.plan = {
    id,
    swapsLeft: swapsLeft(items),
    items: items.filter(isCurrent).flatMap((item) => presentItem(item, edition, day) ?? []),
  };
  return today;
}

/** Done items, and pending ones whose game is still published, of the right age and within the tier. */
const soundItems = ({ items, age, tier }: Day, catalogue: Catalogue) =>
  items.filter(({ status, activityId }) => {
    const activity = catalogue.published.get(activityId);
    return (
      status === 'done' ||
      (status === 'pending' && activity !== undefined && isAllowed(activity, age.months, tier))
    );
  });

/** Fills each place that has no sound item, at no cost in swaps. */
async function mendPlan(tx: Db, catalogue: Catalogue, day: Day): Promise<Item[]> {
  const planning = planningFor(day, catalogue);
  const kept = soundItems(day, catalogue);
  for (let position = 1; position <= PLAN_SIZE; position++) {
    if (kept.some((item) => item.position === position)) continue;
    const keptAreas = kept.flatMap((item) => catalogue.published.get(item.activityId)?.area ?? []);
    const pick = pickReplacement(planning, keptAreas, activityIdsOf([...day.items, ...kept]));
    const replacement = pick && newItem(pick, position);
    const unsound = day.items.find((item) => item.position === position && isCurrent(item));
    if (unsound) await retireItem(tx, unsound.id, 'replaced', replacement?.id ?? null);
    if (!replacement) continue;
    await insertItem(tx, day, replacement);
    kept.push(replacement);
  }
  return [...day.items.filter((item) => !isCurrent(item)), ...kept].sort((a, b) => a.position - b.position);
}
