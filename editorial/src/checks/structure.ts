import { FREE_AREAS } from '@daily-play/domain/areas';
import type { Content } from '@daily-play/domain/content';
import type { Finding } from '../finding';
import { subjectOf } from '../rows';
import { STRANDS } from './strands';
import { wordsOf } from './words';
import type { WrittenActivity } from './written';

const WORDS = { least: 60, most: 150 };

const widestSpan = (firstMonth: number) => (firstMonth < 12 ? 9 : firstMonth < 24 ? 15 : 24);

function* shapeProblems({ area, minAgeMonths, maxAgeMonths, text, ...activity }: WrittenActivity) {
  const span = maxAgeMonths - minAgeMonths;
  if (span < 0) yield 'its last month is before its first';
  if (span > widestSpan(minAgeMonths))
    yield `its ages span ${span} months; the limit is ${widestSpan(minAgeMonths)}`;
  if (activity.isFree && !FREE_AREAS.includes(area)) yield `only ${FREE_AREAS.join(', ')} games can be free`;
  if (!STRANDS[area].includes(activity.strand))
    yield `strand "${activity.strand}" is not one of ${STRANDS[area].join(', ')}`;
  if (new Set(activity.materials).size < activity.materials.length) yield 'it lists an item twice';
  if (new Set(activity.skillIds).size < activity.skillIds.length) yield 'it lists a skill twice';
  const words = wordsOf([text.why, ...text.steps, text.tip, text.easier, text.harder].join(' ')).length;
  if (words < WORDS.least || words > WORDS.most)
    yield `it has ${words} words; a game has ${WORDS.least} to ${WORDS.most}`;
}

/** Each game's own limits, and that everything referred to exists and suits the age. */
export function* checkStructure(content: Content, activities: readonly WrittenActivity[]): Iterable<Finding> {
  const minAges = new Map(content.materials.map((material) => [material.key, material.minAgeMonths]));
  const skillIds = new Set(content.skills.map((skill) => skill.id));
  const cautionKeys = new Set(content.cautions.map((caution) => caution.key));

  for (const activity of activities) {
    const { subject } = activity;
    for (const cause of shapeProblems(activity)) yield { subject, cause };
    for (const id of activity.skillIds)
      if (!skillIds.has(id)) yield { subject, cause: `skill ${id} does not exist` };
    for (const key of activity.materials) {
      const minAge = minAges.get(key);
      if (minAge === undefined) yield { subject, cause: `"${key}" is not on the list of household items` };
      else if (minAge > activity.minAgeMonths)
        yield {
          subject,
          cause: `"${key}" is safe from month ${minAge}, but the game starts at ${activity.minAgeMonths}`,
        };
    }
  }
  for (const material of content.materials) {
    if (material.cautionKey !== null && !cautionKeys.has(material.cautionKey)) {
      yield {
        subject: subjectOf('materials', material),
        cause: `caution "${material.cautionKey}" does not exist`,
      };
    }
  }
  for (const skill of content.skills) {
    const age = skill.milestoneMonths;
    if (age !== null && (age < skill.ageBandStartMonths || age > skill.ageBandEndMonths)) {
      yield { subject: subjectOf('skills', skill), cause: `its milestone age, ${age}, is outside its band` };
    }
  }
}
