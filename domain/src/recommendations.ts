import { fitsAge, needsMissing, type ActivityFacts } from './activities';
import type { Area } from './areas';
import { dayNumber, type LocalDate } from './dates';

// These rules take the date in place of randomness, so the server and every adult's phone agree.

const SUGGESTIONS = 3;

interface Choice<A> {
  activities: readonly A[];
  date: LocalDate;
  missingMaterials: ReadonlySet<string>;
}

/** The first acceptable game in an order that differs from day to day. It needs nothing missing, unless `mayLack`. */
function firstToday<A extends ActivityFacts>(
  { activities, date, missingMaterials }: Choice<A>,
  accepts: (activity: A) => boolean,
  { mayLack = false } = {},
) {
  const day = Math.imul(dayNumber(date), 0x85ebca6b);
  let first: A | undefined;
  let firstPlace = Infinity;
  for (const activity of activities) {
    const place = Math.imul(activity.id ^ day, 0x9e3779b1);
    if (place < firstPlace && accepts(activity) && (mayLack || !needsMissing(activity, missingMaterials))) {
      [first, firstPlace] = [activity, place];
    }
  }
  return first;
}

/** Three games for three unticked skills, from different areas where it can. */
export function recommend<A extends ActivityFacts>(
  choice: Choice<A> & { ageMonths: number; untickedSkills: ReadonlyMap<number, Area> },
) {
  const picks: { activity: A; skillId: number }[] = [];
  const isWanted = (id: number) =>
    choice.untickedSkills.has(id) && picks.every((pick) => pick.skillId !== id);
  const helps = (activity: A) =>
    fitsAge(activity, choice.ageMonths) &&
    activity.skillIds.some(isWanted) &&
    picks.every((pick) => pick.activity !== activity);
  const isNewArea = (activity: A) => picks.every((pick) => pick.activity.area !== activity.area);

  while (picks.length < SUGGESTIONS) {
    const activity =
      firstToday(choice, (one) => isNewArea(one) && helps(one)) ??
      firstToday(choice, helps) ??
      firstToday(choice, helps, { mayLack: true });
    const skillId = activity?.skillIds.find(isWanted);
    if (!activity || !skillId) break;
    picks.push({ activity, skillId });
  }
  return picks;
}

/** Three fitting games for a day whose plan could not be fetched. */
export function suggestWithoutPlan<A extends ActivityFacts>(choice: Choice<A> & { ageMonths: number }) {
  const picks: A[] = [];
  while (picks.length < SUGGESTIONS) {
    const activity = firstToday(choice, (one) => fitsAge(one, choice.ageMonths) && !picks.includes(one));
    if (!activity) break;
    picks.push(activity);
  }
  return picks;
}

/** One game within the ages of two or more children, using nothing unsafe for the family's youngest. */
export function pickTogether<A extends ActivityFacts, C extends { ageMonths: number; archived: boolean }>(
  choice: Choice<A> & { children: readonly C[] },
) {
  const youngest = Math.min(...choice.children.map((child) => child.ageMonths));
  const players = (activity: A) =>
    choice.children.filter((child) => !child.archived && fitsAge(activity, child.ageMonths));
  const isSafe = (activity: A) => activity.materials.every((material) => material.minAgeMonths <= youngest);
  const activity = firstToday(choice, (one) => players(one).length >= 2 && isSafe(one));
  return activity ? { activity, children: players(activity) } : null;
}
