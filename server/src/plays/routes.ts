import { checkedStamp } from '../children/stamp';
import { writeIfNewest } from '../db/newest-wins';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { doneState } from './done-state';

export function playRoutes(router: Router, { db }: Services) {
  router.selfChecking('POST /plays', async (call) => {
    const { activityId, localDate: date } = call.body;
    const stamp = await checkedStamp(db, call);
    await writeIfNewest(db, 'plays', { ...stamp, date, activityId, ...doneState(call.body) });
    return OK;
  });
}
