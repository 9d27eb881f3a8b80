import type { Activity, Today } from '@daily-play/domain/api/shapes';
import { getOrMake } from '@daily-play/domain/collections';

const serialised = new WeakMap<Activity, string>();

const activityJson = (activity: Activity) => getOrMake(serialised, activity, () => JSON.stringify(activity));

/** An object's JSON, with more members that are JSON already. */
const extended = (object: object, members: string) => `${JSON.stringify(object).slice(0, -1)},${members}}`;

/** `JSON.stringify(today)`, but each game's text, which is nearly all of it, is serialised only once. */
export function todayJson({ plan, babyActivities, ...day }: Today) {
  const items = plan?.items.map(({ activity, ...item }) =>
    extended(item, `"activity":${activityJson(activity)}`),
  );
  const planJson = plan && extended({ ...plan, items: undefined }, `"items":[${items}]`);
  return extended(day, `"plan":${planJson},"babyActivities":[${babyActivities.map(activityJson)}]`);
}
