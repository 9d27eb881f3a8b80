import { addMonths, daysBetween, type LocalDate } from './dates';

export const FIRST_PLAN_MONTH = 6;
export const LAST_MONTH = 72;
const EARLY_BIRTH_DAYS = 21;
const EARLIEST_BIRTH_DAYS = 18 * 7;
const CORRECTION_ENDS_MONTH = 24;

export interface Birth {
  birthDate: LocalDate;
  dueDate: LocalDate | null;
}

const monthIndex = (date: LocalDate) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export function wholeMonths(from: LocalDate, to: LocalDate) {
  const months = monthIndex(to) - monthIndex(from);
  const isComplete = from.slice(8) <= to.slice(8) || addMonths(from, months) <= to;
  return Math.max(0, isComplete ? months : months - 1);
}

export function ageOn({ birthDate, dueDate }: Birth, date: LocalDate) {
  const actual = wholeMonths(birthDate, date);
  const bornEarly = dueDate !== null && daysBetween(birthDate, dueDate) > EARLY_BIRTH_DAYS;
  const corrected = bornEarly && actual < CORRECTION_ENDS_MONTH ? wholeMonths(dueDate, date) : null;
  return {
    actual,
    corrected,
    /** The age that games and skills are chosen for. */
    months: Math.min(corrected ?? actual, LAST_MONTH),
    outgrown: actual > LAST_MONTH,
  };
}

export function birthDateProblem(birthDate: LocalDate, today: LocalDate) {
  if (birthDate > today) return 'future';
  return addMonths(birthDate, LAST_MONTH) < today ? 'tooOld' : null;
}

export const isDueDateTooLate = ({ birthDate, dueDate }: Birth) =>
  dueDate !== null && daysBetween(birthDate, dueDate) > EARLIEST_BIRTH_DAYS;
