import type { Activity, PlanItem, Today } from '@daily-play/domain/api/shapes';
import { getOrMake } from '@daily-play/domain/collections';

const serialised = new WeakMap<Activity, string>();

const activityJson = (activity: Activity) => getOrMake(serialised, activity, () => JSON.stringify(activity));

const itemJson = ({ id, position, status, rating, skill, activity }: PlanItem) =>
  `{"id":"${id}","position":${position},"status":"${status}","rating":${rating},` +
  `"skill":${JSON.stringify(skill)},"activity":${activityJson(activity)}}`;

/**
 * `JSON.stringify(today)`, but each game's text, which is nearly all of it, is serialised only once.
 * What goes in unescaped is ours: ids, numbers, a status and a checked date.
 */
export function todayJson({ date, ageMonths, outgrown, plan, babyActivities }: Today) {
  const planJson =
    plan && `{"id":"${plan.id}","swapsLeft":${plan.swapsLeft},"items":[${plan.items.map(itemJson)}]}`;
  return (
    `{"date":"${date}","ageMonths":${ageMonths},"outgrown":${outgrown},` +
    `"plan":${planJson},"babyActivities":[${babyActivities.map(activityJson)}]}`
  );
}
