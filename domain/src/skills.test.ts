import { progressPercent, ticksOverMonths } from './skills';

test('progress rounds down', () =>
  expect([progressPercent(2, 3), progressPercent(29, 100), progressPercent(0, 0)]).toEqual([66, 29, 0]));

test('the chart runs from a month of zero to this month', () => {
  expect(ticksOverMonths(['2026-12-31', '2026-11-02', '2026-11-20'], '2027-01-08')).toEqual([
    { month: '2026-10', total: 0 },
    { month: '2026-11', total: 2 },
    { month: '2026-12', total: 3 },
    { month: '2027-01', total: 3 },
  ]);
});
