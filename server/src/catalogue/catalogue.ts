import type { ActivityFacts } from '@daily-play/domain/activities';
import { babyList } from '@daily-play/domain/baby-list';
import { getOrMake } from '@daily-play/domain/collections';
import type { Content } from '@daily-play/domain/content';
import type { Locale } from '@daily-play/domain/locales';
import { poolFor } from '@daily-play/domain/planning';
import { skillsOfBand } from '@daily-play/domain/skills';
import { buildEdition } from './edition';

export type Catalogue = ReturnType<typeof buildCatalogue>;

function remembered<Key, Value>(make: (key: Key) => Value) {
  const made = new Map<Key, Value>();
  return (key: Key) => getOrMake(made, key, () => make(key));
}

/** One version of the content. What requests derive from it is worked out once, when first asked for. */
export function buildCatalogue(content: Content) {
  const edition = remembered((locale: Locale) => buildEdition(content, locale));
  const english = edition('en');
  // Small objects of one shape, since planning runs over them.
  const published = english.published.map(
    ({ id, area, minAgeMonths, maxAgeMonths, isFree, skillIds, materials }): ActivityFacts => ({
      id,
      area,
      minAgeMonths,
      maxAgeMonths,
      isFree,
      skillIds,
      materials,
    }),
  );
  return {
    in: edition,
    published: new Map(published.map((activity) => [activity.id, activity])),
    materialKeys: new Set(content.materials.map(({ key }) => key)),
    atAge: remembered((ageMonths: number) => ({
      pools: {
        free: poolFor(published, ageMonths, 'free'),
        premium: poolFor(published, ageMonths, 'premium'),
      },
      skills: skillsOfBand([...english.skills.values()], ageMonths),
    })),
    babyList: remembered((ageMonths: number) => babyList(published, ageMonths)),
  };
}
