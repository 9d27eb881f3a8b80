import type { CalendarEntry } from '@daily-play/domain/api/shapes';
import { calendarDay } from '@daily-play/domain/calendar';
import { datesOfMonth } from '@daily-play/domain/dates';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { getMonth } from './queries';

export function calendarRoutes(router: Router, { db, catalogue }: Services) {
  router.selfChecking('GET /calendar', async ({ userId, query }) => {
    const month = await getMonth(db, userId, query.childId, query.month);

    const edition = catalogue().in(query.locale ?? month.locale);
    const days = new Map(datesOfMonth(query.month).map((date) => [date, [] as CalendarEntry[]]));
    for (const { date, itemId, activityId, status, rating } of month.entries) {
      const activity = edition.activity(activityId, 'free');
      if (activity)
        days
          .get(date)
          ?.push({ itemId, activityId, area: activity.area, title: activity.title, status, rating });
    }
    return { days: [...days].map(([date, entries]) => calendarDay(date, entries)) };
  });
}
