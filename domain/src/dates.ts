import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addDays as addDaysTo } from 'date-fns/addDays';
import { addMonths as addMonthsTo } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

/** `YYYY-MM-DD`, in no time zone. Such strings sort as the dates do. */
export type LocalDate = string;
/** `YYYY-MM`. */
export type Month = string;

/** The date that a wall calendar shows at this instant, in the device's time zone. */
export const localDateOf = (instant: Date): LocalDate => formatISO(instant, { representation: 'date' });

export const addDays = (date: LocalDate, days: number) => localDateOf(addDaysTo(new UTCDateMini(date), days));

/** Lands on the month's last day where the day-of-month does not exist. */
export const addMonths = (date: LocalDate, months: number) =>
  localDateOf(addMonthsTo(new UTCDateMini(date), months));

export const dayNumber = (date: LocalDate) => Date.parse(date) / millisecondsInDay;

export const daysBetween = (from: LocalDate, to: LocalDate) => dayNumber(to) - dayNumber(from);

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const shiftMonth = (month: Month, by: number) => monthOf(addMonths(`${month}-01`, by));

export const datesOfMonth = (month: Month): LocalDate[] =>
  Array.from(
    { length: getDaysInMonth(new UTCDateMini(`${month}-01`)) },
    (_, day) => `${month}-${String(day + 1).padStart(2, '0')}`,
  );

/** Rows of seven, padded with null. `firstWeekday` is 0 for Sunday. */
export function weeksOfMonth(month: Month, firstWeekday: number): (LocalDate | null)[][] {
  const dates = datesOfMonth(month);
  const lead = (new UTCDateMini(`${month}-01`).getDay() - firstWeekday + 7) % 7;
  return Array.from({ length: Math.ceil((lead + dates.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, day) => dates[week * 7 + day - lead] ?? null),
  );
}

// Clocks run from UTC−12 to UTC+14, and an hour's slack is added at each end.
const hoursInto = (date: LocalDate, now: Date) => (now.getTime() - Date.parse(date)) / millisecondsInHour;

export const hasBegunSomewhere = (date: LocalDate, now: Date) => hoursInto(date, now) >= -15;

export const isTodaySomewhere = (date: LocalDate, now: Date) =>
  hasBegunSomewhere(date, now) && hoursInto(date, now) < 24 + 13;
