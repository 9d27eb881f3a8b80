import type { Area } from './areas';
import { bandOf } from './bands';
import { monthOf, shiftMonth, type LocalDate, type Month } from './dates';

interface SkillFacts {
  id: number;
  area: Area;
  ageBandStartMonths: number;
}

export function skillsOfBand<S extends SkillFacts>(skills: readonly S[], ageMonths: number) {
  const { start } = bandOf(ageMonths);
  return skills.filter((skill) => skill.ageBandStartMonths === start);
}

export function untickedAreas(skills: readonly SkillFacts[], ticked: { has(id: number): boolean }) {
  const areas = new Map<number, Area>();
  for (const { id, area } of skills) if (!ticked.has(id)) areas.set(id, area);
  return areas;
}

export const progressPercent = (ticked: number, total: number) =>
  total === 0 ? 0 : Math.floor((100 * ticked) / total);

/** The running total of ticks at each month's end, from a month of zero up to today's. */
export function ticksOverMonths(dates: readonly LocalDate[], today: LocalDate) {
  const tickMonths = dates.map(monthOf);
  const span = [...tickMonths, monthOf(today)];
  const first = span.reduce((a, b) => (a < b ? a : b));
  const last = span.reduce((a, b) => (a > b ? a : b));
  const series: { month: Month; total: number }[] = [];
  for (let month = shiftMonth(first, -1); month <= last; month = shiftMonth(month, 1)) {
    series.push({ month, total: tickMonths.filter((ticked) => ticked <= month).length });
  }
  return series;
}

/** The date of each tick, by skill id. */
export const tickDates = (ticks: readonly { skillId: number; tickedAt: LocalDate }[]) =>
  new Map(ticks.map((tick) => [tick.skillId, tick.tickedAt]));
