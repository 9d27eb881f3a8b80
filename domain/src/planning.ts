import { fitsAge, isUnlocked, type ActivityFacts } from './activities';
import type { Area } from './areas';
import { groupBy } from './collections';
import type { LocalDate } from './dates';
import type { Tier } from './entitlement';

export const NO_REPEAT_DAYS = 14;
export const LOOK_BACK_DAYS = 90;
export const DISLIKED_UP_TO = 2;

/** The published activities that a child may be offered, by area. These limits are never relaxed. */
export type Pool = ReadonlyMap<Area, readonly ActivityFacts[]>;

export const isAllowed = (activity: ActivityFacts, ageMonths: number, tier: Tier) =>
  fitsAge(activity, ageMonths) && isUnlocked(activity, tier);

export const poolFor = (published: readonly ActivityFacts[], ageMonths: number, tier: Tier): Pool =>
  groupBy(
    published.filter((activity) => isAllowed(activity, ageMonths, tier)),
    (activity) => activity.area,
  );

export interface Planning {
  pool: Pool;
  tier: Tier;
  date: LocalDate;
  /** By activity id: how many days before `date` it was last offered, and last done. */
  offered: ReadonlyMap<number, number>;
  done: ReadonlyMap<number, number>;
  disliked: ReadonlySet<number>;
  /** The area of each unticked skill of the child's band, by skill id. */
  untickedSkills: ReadonlyMap<number, Area>;
  missingMaterials: ReadonlySet<string>;
  random: () => number;
}
