import type { Router } from '../http/router';
import type { Services } from '../services';
import { exportAccount } from './export';
import { deleteUser, describeAccount, describeAfresh, updateSettings } from './queries';

export function accountRoutes(router: Router, { db, catalogue, appleTokens }: Services) {
  router.signedIn('GET /me', ({ account }) => describeAccount(db, account));

  router.signedIn('PATCH /me', async (call) => {
    await updateSettings(db, call.userId, call.body);
    return describeAfresh(db, call);
  });

  router.signedIn('DELETE /me', async ({ userId }) => {
    const revocation = await deleteUser(db, userId);
    if (revocation) await appleTokens.revokePending(revocation.id);
    return { revokeByHand: !revocation };
  });

  router.signedIn(
    'GET /me/export',
    async ({ account, now }) => ({
      exportedAt: now.toISOString(),
      ...(await exportAccount(db, catalogue(), account)),
    }),
    'costly',
  );
}
