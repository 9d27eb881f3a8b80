import type { Calendar, Child, Library, Me, Progress, Today } from '@daily-play/domain/api/shapes';
import { calendarDay } from '@daily-play/domain/calendar';
import { datesOfMonth, monthOf, shiftMonth, type Month } from '@daily-play/domain/dates';
import type { Locale } from '@daily-play/domain/locales';
import type { Tagged } from './http';
import { dayOf, overCalendar, overMe, overProgress, overToday } from './overlays';
import type { Account } from './session';
import type { Write } from './writes';

/** Something that the app reads and keeps. A key holds no language or date, so each has one copy, which is always there. */
export interface Resource<Data> {
  key: string;
  fetch(account: Account, locale: Locale, held?: Data): Promise<Data>;
  overlay?(data: Data, write: Write): Data;
  /** What writes are laid over until the server has answered once. */
  blank?(): Data;
  /** After a lapse, the server withholds it until the owner has chosen a child. */
  awaitsChoice?: boolean;
}

export const me: Resource<Me> = {
  key: 'me',
  async fetch({ api, purchases }) {
    const answer = await api.call('GET /me', {});
    // The store may know of a renewal that the server has not heard about, so it is asked before the parent is.
    const isRenewed = answer.mustChooseChild && (await purchases.recheck()).includes('premium');
    return isRenewed ? api.call('GET /me', {}) : answer;
  },
  overlay: overMe,
};

export const children: Resource<Child[]> = {
  key: 'children',
  fetch: async ({ api }) => (await api.call('GET /children', {})).children,
};

export const library: Resource<Tagged<Library>> = {
  key: 'library',
  fetch: ({ api }, locale, held) => api.tagged('GET /activities', { query: { locale }, held }),
};

export const today = (childId: string): Resource<Today> => ({
  key: `today/${childId}`,
  fetch: ({ api }, locale) => api.call('GET /today', { query: { childId, locale } }),
  overlay: overToday,
  awaitsChoice: true,
});

export const progress = (childId: string): Resource<Progress> => ({
  key: `progress/${childId}`,
  fetch: ({ api }) => api.call('GET /progress', { query: { childId } }),
  overlay: overProgress,
  blank: () => ({ ticks: [], favourites: [] }),
});

export const calendar = (childId: string, month: Month): Resource<Calendar> => ({
  key: `calendar/${childId}/${month}`,
  fetch: ({ api }, locale) => api.call('GET /calendar', { query: { childId, month, locale } }),
  overlay: overCalendar,
  blank: () => ({ days: datesOfMonth(month).map((date) => calendarDay(date, [])) }),
});

/** Past the paid-until date that it knows, the server would answer as after a lapse, so it hears of any renewal first. */
export async function load<Data>(resource: Resource<Data>, account: Account, locale: Locale, now: Date) {
  const held = <Held>({ key }: Resource<Held>): Held | undefined => account.cache.get(key)?.data;
  const known = held(me)?.entitlement;
  if (known?.tier === 'premium' && new Date(known.expiresAt ?? 0) <= now) {
    await account.purchases.recheck();
    if (resource.awaitsChoice && (await account.api.call('GET /me', {})).mustChooseChild)
      return held(resource);
  }
  return resource.fetch(account, locale, held(resource));
}

export function touchedBy(write: Write): Resource<unknown>[] {
  if (write.kind === 'done') return [today(write.childId), calendar(write.childId, monthOf(dayOf(write)))];
  return ['childId' in write ? progress(write.childId) : me];
}

const MONTHS_KEPT = 12;

/** Whether a saved entry is of a child who is no longer ours, or of a month too old to be worth its space. */
export function isObsolete(key: string, childIds: string[], thisMonth: Month) {
  const [, childId, month = thisMonth] = key.split('/');
  return (
    childId !== undefined && (!childIds.includes(childId) || month < shiftMonth(thisMonth, -MONTHS_KEPT))
  );
}
