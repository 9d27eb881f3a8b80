import { ApiError } from '@daily-play/domain/api/errors';
import { checkedStamp } from '../children/stamp';
import { writeIfNewest } from '../db/newest-wins';
import { checkWriteDate, notAfter } from '../http/input';
import { OK, type Router } from '../http/router';
import { getItem } from '../plans/queries';
import type { Services } from '../services';
import { markItem } from './queries';

const stateOf = ({ done, rating }: { done: boolean; rating?: number | null }) => ({
  done,
  rating: done ? (rating ?? null) : null,
});

export function playRoutes(router: Router, { db }: Services) {
  router.selfChecking('POST /plan-items/:id/done', async ({ userId, now, params, body }) => {
    const { localDate } = body;
    const state = { ...stateOf(body), writtenAt: notAfter(now, body.at) };
    checkWriteDate(localDate, now);
    const marked = await markItem(db, { userId, itemId: params.id, localDate, ...state });
    if (marked.length > 0) return OK;

    const { childId, date, activityId, ...item } = await getItem(db, userId, params.id);
    checkWriteDate(localDate, now, item.birthDate);
    if (!body.done && localDate > date)
      throw new ApiError('day_closed', 'A game can be undone only on its own day.');
    const isOutdated = item.writtenAt !== null && item.writtenAt > state.writtenAt;
    // The item was swapped or replaced while this write was on its way. The child still played the game.
    if (!item.isCurrent && !isOutdated)
      await writeIfNewest(db, 'plays', { childId, date, activityId, ...state });
    return OK;
  });

  router.selfChecking('POST /plays', async (call) => {
    const { activityId, localDate: date } = call.body;
    await writeIfNewest(db, 'plays', {
      ...(await checkedStamp(db, call)),
      date,
      activityId,
      ...stateOf(call.body),
    });
    return OK;
  });
}
