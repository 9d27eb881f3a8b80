import { checkedStamp, notAfter } from '../children/stamp';
import { writeIfNewest } from '../db/newest-wins';
import { invalid } from '../http/errors';
import { OK, type Router } from '../http/router';
import type { Services } from '../services';
import { setMissingMaterials } from './queries';

export function preferenceRoutes(router: Router, { db, catalogue }: Services) {
  function checkKnown(field: string, keys: string[]) {
    const unknown = keys.find((key) => !catalogue().materialKeys.has(key));
    if (unknown) throw invalid(field, `"${unknown}" is not a household item`);
  }

  router.selfChecking('POST /favourites', async (call) => {
    const { activityId, favourite } = call.body;
    await writeIfNewest(db, 'favourites', { ...(await checkedStamp(db, call)), activityId, favourite });
    return OK;
  });

  router.signedIn('PUT /missing-materials', async ({ account, body, now }) => {
    checkKnown('keys', body.keys);
    await setMissingMaterials(db, account.familyId, body.keys, now);
    return OK;
  });

  router.signedIn('POST /missing-materials', async ({ account, body: { key, missing, at }, now }) => {
    checkKnown('key', [key]);
    await writeIfNewest(db, 'missingMaterials', {
      userId: account.familyId,
      materialKey: key,
      missing,
      writtenAt: notAfter(now, at),
    });
    return OK;
  });
}
