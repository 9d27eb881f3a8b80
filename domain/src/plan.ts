import { AREAS, FREE_AREAS, type Area } from './areas';
import { groupBy } from './collections';
import { dayNumber, type LocalDate } from './dates';
import { pickFresh, pickRelaxed, type Pick } from './pick';
import type { Planning, Pool } from './planning';

export const PLAN_SIZE = 5;
export const SWAP_LIMIT = 3;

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
export function pickSwap(planning: Planning, area: Area, inPlan: ReadonlySet<number>) {
  const ofArea = planning.pool.get(area) ?? [];
  return pickFresh(ofArea, inPlan, planning) ?? pickRelaxed(ofArea, inPlan, planning);
}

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
