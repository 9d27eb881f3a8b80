import type { Activity, PlanItem, Today } from '@daily-play/domain/api/shapes';
import { getOrMake } from '@daily-play/domain/collections';

const serialised = new WeakMap<Activity, Uint8Array>();

/** Not `Buffer.from`, whose small results each keep a shared 8 KB block alive. */
const activityJson = (activity: Activity) =>
  getOrMake(serialised, activity, () => new TextEncoder().encode(JSON.stringify(activity)));

/** Marks the place of a game. JSON never holds this character unescaped. */
const GAP = '\0';

const itemJson = ({ id, position, status, rating, skill }: PlanItem) =>
  `{"id":"${id}","position":${position},"status":"${status}","rating":${rating},` +
  `"skill":${JSON.stringify(skill)},"activity":${GAP}}`;

/**
 * `JSON.stringify(today)` as bytes, but each game's text, which is nearly all of it, is encoded only once.
 * What goes in unescaped is ours: ids, numbers, a status and a checked date.
 */
export function todayJson({ date, ageMonths, outgrown, plan, babyActivities }: Today) {
  const planJson =
    plan && `{"id":"${plan.id}","swapsLeft":${plan.swapsLeft},"items":[${plan.items.map(itemJson)}]}`;
  const frame =
    `{"date":"${date}","ageMonths":${ageMonths},"outgrown":${outgrown},` +
    `"plan":${planJson},"babyActivities":[${babyActivities.map(() => GAP)}]}`;
  const activities = [...(plan?.items.map((item) => item.activity) ?? []), ...babyActivities];
  const parts: Uint8Array[] = [];
  frame.split(GAP).forEach((text, index) => {
    parts.push(Buffer.from(text));
    if (activities[index]) parts.push(activityJson(activities[index]));
  });
  return Buffer.concat(parts);
}
