import { bySkill, fitsAge } from '@daily-play/domain/activities';
import { FIRST_PLAN_MONTH, LAST_MONTH } from '@daily-play/domain/age';
import { AREAS, FREE_AREAS } from '@daily-play/domain/areas';
import { BANDS, bandKey, bandOf } from '@daily-play/domain/bands';
import { groupBy } from '@daily-play/domain/collections';
import type { Content } from '@daily-play/domain/content';
import type { Finding } from '../finding';
import { subjectOf } from '../rows';
import type { WrittenActivity } from './written';

const LEAST_ACTIVITIES = 2100;
const LEAST_SKILLS = 432;
/** How many items the CDC's 2022 checklists have at each age. */
const MILESTONES_BY_AGE = {
  2: 11,
  4: 13,
  6: 12,
  9: 13,
  12: 10,
  15: 13,
  18: 15,
  24: 13,
  30: 15,
  36: 12,
  48: 17,
  60: 15,
};

const leastFitting = (month: number) => (month < 12 ? 8 : month < 24 ? 18 : 25);
const leastFree = (month: number) => (month < 12 ? 14 : 25);

/** How many games fit each month, by area. */
export function coverage(activities: readonly WrittenActivity[]) {
  const byArea = groupBy(activities, (activity) => activity.area);
  return Array.from({ length: LAST_MONTH + 1 }, (_, month) => ({
    month,
    areas: AREAS.map((area) => {
      const fitting = (byArea.get(area) ?? []).filter((activity) => fitsAge(activity, month));
      return { area, all: fitting.length, free: fitting.filter((activity) => activity.isFree).length };
    }),
  }));
}

function* atLeast(floor: number, count: number, subject: string, what: string): Iterable<Finding> {
  if (count < floor) yield { subject, cause: `${count} ${what}; the floor is ${Math.ceil(floor)}` };
}

function* activityFloors(activities: readonly WrittenActivity[]) {
  yield* atLeast(LEAST_ACTIVITIES, activities.length, 'library', 'published games');
  for (const { month, areas } of coverage(activities).slice(FIRST_PLAN_MONTH)) {
    for (const { area, all, free } of areas) {
      yield* atLeast(leastFitting(month), all, `${area}, month ${month}`, 'games fit');
      if (FREE_AREAS.includes(area))
        yield* atLeast(leastFree(month), free, `${area}, month ${month}`, 'free games fit');
    }
  }
  for (const [band, starting] of groupBy(
    activities,
    (activity) => `band ${bandKey(bandOf(activity.minAgeMonths))}`,
  )) {
    yield* atLeast(
      starting.length / 4,
      starting.filter((activity) => activity.materials.length === 0).length,
      band,
      'games need no items',
    );
    yield* atLeast(
      starting.length * 0.75,
      starting.filter((activity) => activity.minutes <= 10).length,
      band,
      'games take 10 minutes or less',
    );
  }
}

function* skillFloors({ skills }: Content, activities: readonly WrittenActivity[]): Iterable<Finding> {
  yield* atLeast(LEAST_SKILLS, skills.length, 'library', 'skills');
  for (const area of AREAS) {
    for (const band of BANDS) {
      const count = skills.filter(
        (skill) => skill.area === area && skill.ageBandStartMonths === band.start,
      ).length;
      if (count < 5 || count > 9)
        yield { subject: `${area}, band ${bandKey(band)}`, cause: `${count} skills; it takes 5 to 9` };
    }
  }
  for (const [age, count] of Object.entries(MILESTONES_BY_AGE)) {
    yield* atLeast(
      count,
      skills.filter((skill) => skill.milestoneMonths === Number(age)).length,
      `month ${age}`,
      'milestones',
    );
  }
  const uses = bySkill(activities);
  for (const skill of skills) {
    const practising = (uses.get(skill.id) ?? []).filter(
      (activity) =>
        activity.minAgeMonths <= skill.ageBandEndMonths && activity.maxAgeMonths >= skill.ageBandStartMonths,
    );
    yield* atLeast(2, practising.length, subjectOf('skills', skill), 'games of its ages practise it');
  }
}

/** What the published library as a whole must offer. */
export const checkFloors = (content: Content, published: readonly WrittenActivity[]) => [
  ...activityFloors(published),
  ...skillFloors(content, published),
];
