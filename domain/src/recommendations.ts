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

/** An order that differs from day to day, with games that need a missing thing at the end. */
function inDailyOrder<A extends ActivityFacts>(
  { activities, date, missingMaterials }: Choice<A>,
  keep: (activity: A) => boolean,
) {
  const day = Math.imul(dayNumber(date), 0x85ebca6b);
  const place = (activity: A) =>
    (Math.imul(activity.id ^ day, 0x9e3779b1) >>> 0) +
    (needsMissing(activity, missingMaterials) ? 2 ** 32 : 0);
  return activities
    .filter(keep)
    .map((activity) => ({ activity, place: place(activity) }))
    .sort((a, b) => a.place - b.place)
    .map(({ activity }) => activity);
}

/** Three games for three unticked skills, from different areas where it can. */
export function recommend<A extends ActivityFacts>(
  choice: Choice<A> & { ageMonths: number; untickedSkills: ReadonlyMap<number, Area> },
) {
  const { ageMonths, untickedSkills, missingMaterials } = choice;
  const candidates = inDailyOrder(choice, (activity) => fitsAge(activity, ageMonths));
  const picks: { activity: A; skillId: number }[] = [];
  const isWanted = (id: number) => untickedSkills.has(id) && picks.every((pick) => pick.skillId !== id);
  const isAtHand = (activity: A) => !needsMissing(activity, missingMaterials);
  const isNewArea = (activity: A) => picks.every((pick) => pick.activity.area !== activity.area);

  for (const accepts of [(activity: A) => isAtHand(activity) && isNewArea(activity), isAtHand, () => true]) {
    for (const activity of candidates) {
      if (picks.length === SUGGESTIONS) return picks;
      const skillId = activity.skillIds.find(isWanted);
      if (skillId !== undefined && accepts(activity) && picks.every((pick) => pick.activity !== activity)) {
        picks.push({ activity, skillId });
      }
    }
  }
  return picks;
}

/** Three fitting games for a day whose plan could not be fetched. */
export const suggestWithoutPlan = <A extends ActivityFacts>(choice: Choice<A> & { ageMonths: number }) =>
  inDailyOrder(choice, (activity) => fitsAge(activity, choice.ageMonths)).slice(0, SUGGESTIONS);

/** One game within the ages of two or more children, using nothing unsafe for the family's youngest. */
export function pickTogether<A extends ActivityFacts, C extends { ageMonths: number; archived: boolean }>(
  choice: Choice<A> & { children: readonly C[] },
) {
  const youngest = Math.min(...choice.children.map((child) => child.ageMonths));
  const players = (activity: A) =>
    choice.children.filter((child) => !child.archived && fitsAge(activity, child.ageMonths));
  const isSafe = (activity: A) => activity.materials.every((material) => material.minAgeMonths <= youngest);
  const [activity] = inDailyOrder(
    choice,
    (one) => players(one).length >= 2 && isSafe(one) && !needsMissing(one, choice.missingMaterials),
  );
  return activity ? { activity, children: players(activity) } : null;
}
