import fc from 'fast-check';
import {
  addDays,
  datesOfMonth,
  isTodaySomewhere,
  daysBetween,
  localDateOf,
  shiftMonth,
  weeksOfMonth,
} from './dates';

test('the local date is that of the device, here in Warsaw, and not of UTC', () => {
  expect(localDateOf(new Date('2027-01-08T23:30:00Z'))).toBe('2027-01-09');
});

test('October 2027, when the clocks change, has 31 days in weeks from Monday', () => {
  const weeks = weeksOfMonth('2027-10', 1);
  expect(weeks[0]).toEqual([null, null, null, null, '2027-10-01', '2027-10-02', '2027-10-03']);
  expect(weeks[4][6]).toBe('2027-10-31');
  expect(new Set(weeks.flat().filter(Boolean)).size).toBe(31);
});

test('any month grid holds each day once, under its weekday', () => {
  fc.assert(
    fc.property(fc.nat(200), fc.nat(6), (months, firstWeekday) => {
      const month = shiftMonth('2020-01', months);
      const cells = weeksOfMonth(month, firstWeekday).flat();
      expect(cells.filter(Boolean)).toEqual(datesOfMonth(month));
      expect(new Date(`${month}-01`).getUTCDay()).toBe((cells.indexOf(`${month}-01`) + firstWeekday) % 7);
    }),
  );
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -3000, max: 3000 }),
      (days) => void expect(daysBetween('2027-03-28', addDays('2027-03-28', days))).toBe(days),
    ),
  );
});

test.each([
  ['08:59', ['07', '08']],
  ['09:00', ['07', '08', '09']],
  ['13:00', ['08', '09']],
])("at %s UTC on the 8th, with an hour's slack, it is %j somewhere", (time, days) => {
  const now = new Date(`2027-01-08T${time}Z`);
  expect(['06', '07', '08', '09', '10'].filter((day) => isTodaySomewhere(`2027-01-${day}`, now))).toEqual(
    days,
  );
});
