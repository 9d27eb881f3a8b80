import { fitsAge, isUnlocked, needsMissing, type ActivityFacts } from './activities';
import { AREAS, FREE_AREAS, type Area } from './areas';
import { groupBy } from './collections';
import { dayNumber, type LocalDate } from './dates';
import type { Tier } from './entitlement';

export const PLAN_SIZE = 5;
export const SWAP_LIMIT = 3;
export const NO_REPEAT_DAYS = 14;
export const LOOK_BACK_DAYS = 90;
export const DISLIKED_UP_TO = 2;
const SKILL_REST_DAYS = 30;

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

export interface Pick {
  activity: ActivityFacts;
  /** The unticked skill that a premium card names. */
  skillId: number | null;
}

/** Five picks, or fewer where the whole pool is smaller. */
export function pickPlan(planning: Planning): Pick[] {
  const picks: Pick[] = [];
  const taken = new Set<number>();
  const take = (pick: Pick | null) => {
    if (!pick) return false;
    picks.push(pick);
    taken.add(pick.activity.id);
    return true;
  };

  const areas = areaOrder(planning);
  // An area goes to the back of the line after each pick, and leaves it once it has nothing fresh.
  for (let area = areas.shift(); area && picks.length < PLAN_SIZE; area = areas.shift()) {
    if (take(pickFresh(planning.pool.get(area) ?? [], taken, planning))) areas.push(area);
  }
  while (picks.length < PLAN_SIZE) {
    if (!take(pickRelaxed(everyArea(planning.pool), taken, planning))) break;
  }
  return picks;
}

/** Another game of the same area that has not been in this plan. */
export const pickSwap = (planning: Planning, area: Area, inPlan: ReadonlySet<number>) =>
  pickFrom(planning.pool.get(area) ?? [], inPlan, planning);

/** For a place whose game is no longer allowed: a game from the area that the plan has least of. */
export function pickReplacement(planning: Planning, keptAreas: readonly Area[], inPlan: ReadonlySet<number>) {
  const uses = (area: Area) => keptAreas.filter((kept) => kept === area).length;
  const areas = areaOrder(planning);
  for (const area of areas.sort((a, b) => uses(a) - uses(b))) {
    const pick = pickFresh(planning.pool.get(area) ?? [], inPlan, planning);
    if (pick) return pick;
  }
  return pickRelaxed(everyArea(planning.pool), inPlan, planning);
}

const everyArea = (pool: Pool) => [...pool.values()].flat();

const areaOrder = (planning: Planning) =>
  planning.tier === 'free' ? rotatedFreeAreas(planning.date) : weightedAreas(planning);

/** Dealt round by round, this order gives 2-2-1, with the last area as the single. */
function rotatedFreeAreas(date: LocalDate) {
  const turn = dayNumber(date) % FREE_AREAS.length;
  return [...FREE_AREAS.slice(turn), ...FREE_AREAS.slice(0, turn)];
}

export function areaWeights(untickedSkills: Planning['untickedSkills']) {
  const unticked = groupBy(untickedSkills.values(), (area) => area);
  const count = (area: Area) => unticked.get(area)?.length ?? 0;
  const highest = Math.max(1, ...AREAS.map(count));
  return AREAS.map((area) => ({ area, weight: 1 + (2 * count(area)) / highest }));
}

/** Sorting by random^(1/weight) is a weighted draw without replacement (Efraimidis and Spirakis). */
const weightedAreas = ({ untickedSkills, random }: Planning) =>
  areaWeights(untickedSkills)
    .map(({ area, weight }) => ({ area, key: random() ** (1 / weight) }))
    .sort((a, b) => b.key - a.key)
    .map(({ area }) => area);

type Picker = (
  activities: readonly ActivityFacts[],
  taken: ReadonlySet<number>,
  planning: Planning,
) => Pick | null;

const pickFrom: Picker = (...choice) => pickFresh(...choice) ?? pickRelaxed(...choice);

const NEVER = LOOK_BACK_DAYS + 1;
const RULED_OUT = -Infinity;
const LUCKY_DRAWS = 10;

const daysSince = (history: ReadonlyMap<number, number>, { id }: ActivityFacts) =>
  Math.min(history.get(id) ?? NEVER, NEVER);

const skillFor = (activity: ActivityFacts, { tier, untickedSkills }: Planning) =>
  tier === 'premium' ? (activity.skillIds.find((id) => untickedSkills.has(id)) ?? null) : null;

const oneOf = (activities: readonly ActivityFacts[], { random }: Planning) =>
  activities[Math.floor(random() * activities.length)];

const pickOf = (activity: ActivityFacts, planning: Planning) => ({
  activity,
  skillId: skillFor(activity, planning),
});

/** Keeps every rule. Each step of NEVER in the score outranks any difference in days. */
const pickFresh: Picker = (activities, taken, planning) => {
  function scoreOf(activity: ActivityFacts) {
    if (taken.has(activity.id) || daysSince(planning.done, activity) <= NO_REPEAT_DAYS) return RULED_OUT;
    if (needsMissing(activity, planning.missingMaterials)) return RULED_OUT;
    const rested = daysSince(planning.offered, activity);
    if (planning.disliked.has(activity.id)) return rested - 2 * NEVER;
    return rested > SKILL_REST_DAYS && skillFor(activity, planning) !== null ? rested + 2 * NEVER : rested;
  }

  // A random game that nothing could beat is a fair pick among the best, and saves scoring a large pool.
  const unbeatable = planning.tier === 'premium' && planning.untickedSkills.size > 0 ? 3 * NEVER : NEVER;
  for (let draw = 0; draw < LUCKY_DRAWS; draw++) {
    const activity = oneOf(activities, planning);
    if (activity && scoreOf(activity) === unbeatable) return pickOf(activity, planning);
  }
  return pickHighest(activities, planning, scoreOf);
};

/** Gives up the 14 days, oldest done first, and only after that the things this home lacks. */
const pickRelaxed: Picker = (activities, taken, planning) =>
  pickHighest(activities, planning, (activity) => {
    if (taken.has(activity.id)) return RULED_OUT;
    return (
      daysSince(planning.done, activity) - (needsMissing(activity, planning.missingMaterials) ? 2 * NEVER : 0)
    );
  });

function pickHighest(
  activities: readonly ActivityFacts[],
  planning: Planning,
  scoreOf: (activity: ActivityFacts) => number,
): Pick | null {
  let highest = RULED_OUT;
  let tied: ActivityFacts[] = [];
  for (const activity of activities) {
    const score = scoreOf(activity);
    if (score > highest) [highest, tied] = [score, [activity]];
    else if (score === highest && score !== RULED_OUT) tied.push(activity);
  }
  const activity = oneOf(tied, planning);
  return activity ? pickOf(activity, planning) : null;
}
