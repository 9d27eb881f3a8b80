import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { markItem } from './done';
import { swapItem } from './swap';
import { getToday } from './today';
import { todayJson } from './today-json';

export function planRoutes(router: Router, { db, catalogue }: Services) {
  router.selfChecking('GET /today', async (call) => {
    const today = await getToday(db, catalogue(), call, call.query);
    return call.reply.type('application/json; charset=utf-8').send(todayJson(today));
  });

  router.selfChecking('POST /plan-items/:id/done', async (call) => {
    await markItem(db, call, call.params.id, call.body);
    return OK;
  });

  router.selfChecking('POST /plan-items/:id/swap', (call) =>
    swapItem(db, catalogue(), call, call.params.id, call.query.locale),
  );
}
