import { playableRank, type ActivityFacts } from './activities';
import { FIRST_PLAN_MONTH } from './age';
import { groupBy } from './collections';

/** The 0–5 month group: free before paid, within each those that fit the baby's month first, and the areas in turn. */
export function babyList<A extends Omit<ActivityFacts, 'skillIds' | 'materials'>>(
  activities: readonly A[],
  ageMonths: number,
) {
  const rank = (activity: A) => playableRank(activity, 'free', ageMonths);
  const group = activities.filter((activity) => activity.minAgeMonths < FIRST_PLAN_MONTH);
  return [...groupBy(group, (activity) => `${rank(activity)} ${activity.area}`).values()]
    .flatMap((ofArea) => ofArea.map((activity, turn) => ({ activity, turn })))
    .sort((a, b) => rank(a.activity) - rank(b.activity) || a.turn - b.turn)
    .map(({ activity }) => activity);
}
