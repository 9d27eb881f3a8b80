import fc from 'fast-check';
import { ageOn, birthDateProblem, isDueDateTooLate, wholeMonths } from './age';
import { bandOf } from './bands';
import { addDays } from './dates';

const anyDate = fc.nat(4000).map((days) => addDays('2020-01-01', days));

test.each([
  ['2026-08-31', '2027-02-27', 5],
  ['2026-08-31', '2027-02-28', 6],
  ['2026-08-31', '2027-03-30', 6],
  ['2024-02-29', '2025-02-28', 12],
  ['2027-01-08', '2027-01-08', 0],
  ['2027-01-09', '2027-01-08', 0],
])('born %s, on %s a child is %i months old', (birth, today, months) => {
  expect(wholeMonths(birth, today)).toBe(months);
});

test('a month is complete on the birth day-of-month, or on the last day of a shorter month, and on no other day', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({ min: 1, max: 2500 }), (birth, days) => {
      const date = addDays(birth, days);
      const isLastDay = addDays(date, 1).endsWith('-01');
      const turns = date.slice(8) === birth.slice(8) || (isLastDay && date.slice(8) < birth.slice(8));
      expect(wholeMonths(birth, date) - wholeMonths(birth, addDays(date, -1))).toBe(turns ? 1 : 0);
    }),
    { numRuns: 3000 },
  );
});

test.each([
  ['21 days early is not corrected', '2026-07-22', '2027-01-01', { actual: 6, corrected: null, months: 6 }],
  [
    '22 days early counts from the due date',
    '2026-07-23',
    '2027-01-01',
    { actual: 6, corrected: 5, months: 5 },
  ],
  ['corrected age is not below 0', '2026-10-01', '2026-08-01', { actual: 1, corrected: 0, months: 0 }],
  ['correction lasts to the eve of the second birthday', '2026-09-01', '2028-06-30', { corrected: 21 }],
  ['correction ends on the second birthday', '2026-09-01', '2028-07-01', { corrected: null, months: 24 }],
  ['72 months is not outgrown', null, '2032-07-31', { months: 72, outgrown: false }],
  ['an outgrown child keeps month 72', null, '2032-08-01', { actual: 73, months: 72, outgrown: true }],
])('%s', (_, dueDate, today, expected) => {
  expect(ageOn({ birthDate: '2026-07-01', dueDate }, today)).toMatchObject(expected);
});

test('a birth date lies between six years ago and today', () => {
  const problems = ['2021-01-07', '2021-01-08', '2027-01-08', '2027-01-09'].map((date) =>
    birthDateProblem(date, '2027-01-08'),
  );
  expect(problems).toEqual(['tooOld', null, null, 'future']);
});

test('a due date is at most 18 weeks after the birth', () => {
  expect(
    ['2026-05-07', '2026-05-08'].map((dueDate) => isDueDateTooLate({ birthDate: '2026-01-01', dueDate })),
  ).toEqual([false, true]);
});

test('bands change at 6, 12, 18, 24, 36, 48 and 60 months, and the last has no end', () => {
  expect(
    [0, 5, 6, 11, 12, 17, 18, 23, 24, 35, 36, 47, 48, 59, 60, 72, 90].map((age) => bandOf(age).start),
  ).toEqual([0, 0, 6, 6, 12, 12, 18, 18, 24, 24, 36, 36, 48, 48, 60, 60, 60]);
});
