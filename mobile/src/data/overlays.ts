import type { Calendar, Me, Progress, Today } from '@daily-play/domain/api/shapes';
import { calendarDay } from '@daily-play/domain/calendar';
import type { Write } from './writes';

// What each answer of the server will look like once it has a write. Laying one over twice changes nothing more.

type DoneWrite = Extract<Write, { kind: 'done' }>;

export const dayOf = (write: DoneWrite) => write.item?.date ?? write.localDate;

const markOf = ({ done, rating }: DoneWrite) => ({ status: done ? 'done' : 'pending', rating }) as const;

const toggled = <T>(list: T[], value: T, isIn: boolean) => [
  ...list.filter((one) => one !== value),
  ...(isIn ? [value] : []),
];

export function overToday(today: Today, write: Write): Today {
  if (write.kind !== 'done' || !today.plan) return today;
  const items = today.plan.items.map((item) =>
    item.id === write.item?.id ? { ...item, ...markOf(write) } : item,
  );
  return { ...today, plan: { ...today.plan, items } };
}

export function overCalendar(calendar: Calendar, write: Write): Calendar {
  if (write.kind !== 'done') return calendar;
  const { id: activityId, area, title } = write.activity;
  const days = calendar.days.map((day) => {
    if (day.date !== dayOf(write)) return day;
    const wasSwapped = day.entries.some(
      (entry) => entry.itemId === write.item?.id && entry.status === 'swapped',
    );
    const itemId = write.item && !wasSwapped ? write.item.id : null;
    const entries = [...day.entries];
    const index = entries.findIndex((entry) => entry.itemId === itemId && entry.activityId === activityId);
    const entry = itemId || write.done ? [{ itemId, activityId, area, title, ...markOf(write) }] : [];
    entries.splice(index < 0 ? entries.length : index, 1, ...entry);
    return calendarDay(day.date, entries);
  });
  return { days };
}

export function overProgress(progress: Progress, write: Write): Progress {
  if (write.kind === 'favourite')
    return { ...progress, favourites: toggled(progress.favourites, write.activityId, write.favourite) };
  if (write.kind !== 'skill') return progress;
  const others = progress.ticks.filter((tick) => tick.skillId !== write.skillId);
  return {
    ...progress,
    ticks: write.ticked ? [...others, { skillId: write.skillId, tickedAt: write.localDate }] : others,
  };
}

export function overMe(me: Me, write: Write): Me {
  if (write.kind === 'missing')
    return { ...me, missingMaterials: toggled(me.missingMaterials, write.key, write.missing) };
  if (write.kind !== 'settings') return me;
  return {
    ...me,
    user: { ...me.user, ...write.settings, localeChosen: me.user.localeChosen || 'locale' in write.settings },
  };
}
