import type { CalendarEntry } from './api/shapes';
import type { LocalDate } from './dates';

/** Shading counts done plan items only; plays are counted apart. */
export const calendarDay = (date: LocalDate, entries: CalendarEntry[]) => ({
  date,
  done: entries.filter((entry) => entry.itemId !== null && entry.status === 'done').length,
  plays: entries.filter((entry) => entry.itemId === null).length,
  entries,
});
