import type { Content } from '@daily-play/domain/content';
import { checkFloors } from './floors';
import { gamesOf } from './games';
import { checkStructure } from './structure';
import { checkTranslations } from './translations';
import { checkVariety, measureVariety } from './variety';
import { checkWording } from './wording';

/** The rules that each game, skill and translation must pass before a parent may see it. */
export function checkEntries(content: Content) {
  const games = gamesOf(content);
  const { faults, toTranslate } = checkTranslations(content);
  return {
    games,
    toTranslate,
    faults: [...checkStructure(content, games), ...checkWording(games, 'block'), ...faults],
  };
}

/** Every rule: those for single entries, the variety limits and the library's floors. */
export function checkContent(content: Content) {
  const { games, faults, toTranslate } = checkEntries(content);
  const published = games.filter((game) => game.status === 'published');
  const variety = measureVariety(published);
  return {
    published,
    variety,
    toTranslate,
    faults: [...faults, ...checkVariety(published, variety)],
    shortfalls: checkFloors(content, published),
  };
}
