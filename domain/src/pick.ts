import { needsMissing, type ActivityFacts } from './activities';
import { LOOK_BACK_DAYS, NO_REPEAT_DAYS, type Planning } from './planning';

const SKILL_REST_DAYS = 30;

export interface Pick {
  activity: ActivityFacts;
  /** The unticked skill that a premium card names. */
  skillId: number | null;
}

type Picker = (
  activities: readonly ActivityFacts[],
  taken: ReadonlySet<number>,
  planning: Planning,
) => Pick | null;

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
export const pickFresh: Picker = (activities, taken, planning) => {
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
export const pickRelaxed: Picker = (activities, taken, planning) =>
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
