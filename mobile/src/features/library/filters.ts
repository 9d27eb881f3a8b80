import { fitsAge, isUnlocked } from '@daily-play/domain/activities';
import type { Activity } from '@daily-play/domain/api/shapes';
import type { Tier } from '@daily-play/domain/entitlement';
import { fold, titleMatcher } from '@daily-play/domain/search';

export interface Filters extends Partial<Pick<Activity, 'area' | 'energy' | 'setting'>> {
  fits?: boolean;
  favourites?: boolean;
  noItems?: boolean;
  short?: boolean;
}

const SHORT_MINUTES = 5;

/** The library in the order it is shown, unlocked games first, with each title ready for searching. */
export const indexLibrary = (activities: Activity[], tier: Tier) =>
  activities
    .map((activity) => ({ activity, title: fold(activity.title), rank: isUnlocked(activity, tier) ? 0 : 1 }))
    .sort((a, b) => a.rank - b.rank || (a.title < b.title ? -1 : 1));

type Index = ReturnType<typeof indexLibrary>;

export function applyFilters(
  index: Index,
  filters: Filters,
  ageMonths: number,
  favouriteIds: readonly number[] = [],
) {
  const favourites = new Set(favouriteIds);
  return index.filter(
    ({ activity }) =>
      (!filters.fits || fitsAge(activity, ageMonths)) &&
      (!filters.favourites || favourites.has(activity.id)) &&
      (!filters.noItems || !activity.usesItems) &&
      (!filters.short || activity.minutes <= SHORT_MINUTES) &&
      (!filters.area || activity.area === filters.area) &&
      (!filters.energy || activity.energy === filters.energy) &&
      (!filters.setting || activity.setting === filters.setting),
  );
}

export function search(index: Index, query: string) {
  const matches = titleMatcher(query);
  return index.filter(({ title }) => matches(title)).map(({ activity }) => activity);
}
