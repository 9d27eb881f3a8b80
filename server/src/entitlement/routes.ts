import { getAccount } from '../account/queries';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { recordNotification, recordPurchase } from './record';

export function entitlementRoutes(router: Router, { db, purchases }: Services) {
  router.signedIn(
    'POST /entitlement/verify',
    async (call) => {
      const transaction = await purchases.transaction(call.body.signedTransaction);
      await recordPurchase(db, call.userId, { transaction }, call.now);
      return (await getAccount(db, call)).entitlement;
    },
    'costly',
  );

  router.open('POST /app-store/notifications', async ({ body, now }) => {
    const purchase = await purchases.notification(body.signedPayload);
    if (purchase) await recordNotification(db, purchase, now);
    return OK;
  });
}
