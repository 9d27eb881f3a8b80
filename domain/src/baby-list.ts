import { fitsAge, isUnlocked, type ActivityFacts } from './activities';
import { FIRST_PLAN_MONTH } from './age';

/** The 0–5 month group: free before paid, and within each those that fit the baby's month first. */
export function babyList<A extends Omit<ActivityFacts, 'skillIds' | 'materials'>>(
  activities: readonly A[],
  ageMonths: number,
) {
  const rank = (activity: A) =>
    (isUnlocked(activity, 'free') ? 0 : 2) + (fitsAge(activity, ageMonths) ? 0 : 1);
  return activities
    .filter((activity) => activity.minAgeMonths < FIRST_PLAN_MONTH)
    .sort((a, b) => rank(a) - rank(b) || a.minAgeMonths - b.minAgeMonths || a.id - b.id);
}
