import { FREE_AREAS, type Area } from './areas';
import { getOrMake } from './collections';
import type { Tier } from './entitlement';

export const SETTINGS = [
  'indoors',
  'outdoors',
  'out-and-about',
  'mealtime',
  'bath',
  'dressing',
  'bedtime',
] as const;
export const ENERGIES = ['calm', 'lively'] as const;

/** What the rules need to know of an activity. */
export interface ActivityFacts {
  id: number;
  area: Area;
  minAgeMonths: number;
  maxAgeMonths: number;
  isFree: boolean;
  skillIds: readonly number[];
  materials: readonly { key: string; minAgeMonths: number }[];
}

export const fitsAge = (activity: Pick<ActivityFacts, 'minAgeMonths' | 'maxAgeMonths'>, ageMonths: number) =>
  activity.minAgeMonths <= ageMonths && ageMonths <= activity.maxAgeMonths;

export const isUnlocked = (activity: Pick<ActivityFacts, 'area' | 'isFree'>, tier: Tier) =>
  tier === 'premium' || (activity.isFree && FREE_AREAS.includes(activity.area));

/** For sorting: unlocked games before locked ones, and within each those that fit the age first. */
export const playableRank = (
  activity: Omit<ActivityFacts, 'skillIds' | 'materials'>,
  tier: Tier,
  ageMonths: number,
) => (isUnlocked(activity, tier) ? 0 : 2) + (fitsAge(activity, ageMonths) ? 0 : 1);

/** The games that practise each skill, by skill id. */
export function bySkill<A extends Pick<ActivityFacts, 'skillIds'>>(activities: readonly A[]) {
  const practising = new Map<number, A[]>();
  for (const activity of activities) {
    for (const id of activity.skillIds) getOrMake(practising, id, () => []).push(activity);
  }
  return practising;
}

export const needsMissing = (activity: ActivityFacts, missing: ReadonlySet<string>) =>
  missing.size > 0 && activity.materials.some(({ key }) => missing.has(key));
