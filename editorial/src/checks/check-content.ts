import type { Content } from '@daily-play/domain/content';
import { checkFloors } from './floors';
import { checkStructure } from './structure';
import { checkTranslations } from './translations';
import { checkVariety, measureVariety } from './variety';
import { checkWording } from './wording';
import { writtenActivities } from './written';

/** The rules that each game, skill and translation must pass before a parent may see it. */
export function checkEntries(content: Content) {
  const activities = writtenActivities(content);
  const { faults, toTranslate } = checkTranslations(content);
  return {
    activities,
    toTranslate,
    faults: [...checkStructure(content, activities), ...checkWording(activities, 'block'), ...faults],
  };
}

/** Every rule: those for single entries, the variety limits and the library's floors. */
export function checkContent(content: Content) {
  const { activities, faults, toTranslate } = checkEntries(content);
  const published = activities.filter((activity) => activity.status === 'published');
  const variety = measureVariety(published);
  return {
    published,
    variety,
    toTranslate,
    faults: [...faults, ...checkVariety(published, variety)],
    shortfalls: checkFloors(content, published),
  };
}
