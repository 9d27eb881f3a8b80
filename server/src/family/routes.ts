import { describeAfresh, joinedAdults, requireOwner } from '../account/queries';
import { notFound } from '../http/errors';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { join } from './join';
import { createInvite, leaveFamily } from './queries';

export function familyRoutes(router: Router, { db }: Services) {
  router.signedIn(
    'POST /family/invites',
    async ({ userId, now }) => ({ code: await createInvite(db, userId, now) }),
    'costly',
  );

  router.signedIn(
    'POST /family/join',
    async (call) => {
      await db.transaction().execute((tx) => join(tx, call, call.body.code));
      return describeAfresh(db, call);
    },
    'guesses',
  );

  router.signedIn('DELETE /family/adults/:id', async (call) => {
    const { account, params } = call;
    if (!(await joinedAdults(db, account.familyId)).some(({ id }) => id === params.id))
      throw notFound('adult');
    if (params.id !== call.userId) requireOwner(account);
    await leaveFamily(db, params.id, account.familyId);
    return describeAfresh(db, call);
  });
}
