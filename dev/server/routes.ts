import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { date, instant } from '@daily-play/domain/api/fields';
import { getAccount } from '@daily-play/server/account/queries';
import { recordPurchase } from '@daily-play/server/entitlement/record';
import { parse } from '@daily-play/server/http/input';
import type { Services } from '@daily-play/server/services';
import { NotificationFacts, TransactionFacts, type StandInAppStore } from './app-store';
import type { DevClock } from './clock';
import type { StandInIssuer } from './issuer';
import { createSampleFamily } from './sample-family';

interface StandIns {
  clock: DevClock;
  issuer: StandInIssuer;
  appStore: StandInAppStore;
}

export function devRoutes(app: FastifyInstance, services: Services, { clock, issuer, appStore }: StandIns) {
  const post = <Body>(
    path: string,
    schema: z.ZodType<Body>,
    handler: (body: Body, request: FastifyRequest) => Promise<object>,
  ) => app.post(`/dev/${path}`, async (request) => handler(parse(schema, request.body, 'body'), request));

  post(
    'identity-token',
    z.object({ sub: z.string(), email: z.string().nullish(), nonce: z.string().optional() }),
    async (claims) => ({
      identityToken: await issuer.sign(claims),
    }),
  );

  post('sample-family', z.object({ today: date }), async ({ today }) => ({
    sub: await createSampleFamily(services, today),
  }));

  post('transaction', TransactionFacts, async (facts) => ({
    signedTransaction: await appStore.signTransaction(facts),
  }));

  post('notification', NotificationFacts, async (facts) => ({
    signedPayload: await appStore.signNotification(facts),
  }));

  let lastSignedAt = 0;
  post('purchase', TransactionFacts, async (facts, request) => {
    const now = clock.now();
    const userId = await services.accessTokens.userOf(request.headers.authorization, now);
    // One transaction for a user, each copy newer than the last, so that a second call replaces the first.
    lastSignedAt = Math.max(lastSignedAt + 1, now.getTime());
    const signed = await appStore.signTransaction({
      transactionId: `dev-${userId}`,
      signedAt: new Date(lastSignedAt).toISOString(),
      ...facts,
    });
    await recordPurchase(
      services.db,
      userId,
      { transaction: await services.purchases.transaction(signed) },
      now,
    );
    return { tier: (await getAccount(services.db, { userId, now })).tier };
  });

  const readClock = async () => ({ now: clock.now(), offsetMs: clock.offsetMs() });
  app.get('/dev/clock', { logLevel: 'warn' }, readClock);
  post('clock', z.object({ now: instant.nullable() }), ({ now }) => {
    clock.set(now);
    return readClock();
  });
}
