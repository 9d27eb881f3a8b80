import type { Router } from '../http/router';
import type { Services } from '../services';
import { swapItem } from './swap';
import { getToday } from './today';

export function planRoutes(router: Router, { db, catalogue }: Services) {
  router.selfChecking('GET /today', (call) => getToday(db, catalogue(), call, call.query));

  router.selfChecking('POST /plan-items/:id/swap', (call) =>
    swapItem(db, catalogue(), call, call.params.id, call.query.locale),
  );
}
