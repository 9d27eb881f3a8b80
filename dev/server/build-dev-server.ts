import { generateKeyPairSync } from 'node:crypto';
import cors from '@fastify/cors';
import { appleIdentityVerifier } from '@daily-play/server/apple/identity';
import { applePurchaseVerifier } from '@daily-play/server/apple/purchases';
import { buildServer, type ServerOptions } from '@daily-play/server/build-server';
import { LIMITS } from '@daily-play/server/http/limits';
import type { TokenRevoker } from '@daily-play/server/ports';
import { createStandInAppStore } from './app-store';
import { createDevClock } from './clock';
import { createStandInIssuer } from './issuer';
import { devRoutes } from './routes';

const APP = { bundleId: 'dev.dailyplay.app', appId: 1 };
const NEVER_BITES = 1e9;

/** The real server and the real verifiers, trusting the stand-ins' keys in place of Apple's. */
export async function buildDevServer(
  options: Pick<ServerOptions, 'databaseUrl' | 'logLevel'> & Partial<ServerOptions>,
) {
  const clock = createDevClock();
  const issuer = await createStandInIssuer(APP.bundleId, clock);
  const appStore = await createStandInAppStore(APP, clock);
  const revoker: TokenRevoker = { exchange: async (code) => `token-for-${code}`, revoke: async () => {} };

  const { app, services } = await buildServer(
    {
      clock,
      revoker,
      verifyIdentity: appleIdentityVerifier(issuer.keys, APP.bundleId),
      purchases: applePurchaseVerifier({ roots: [appStore.root], onlineChecks: false, ...APP }),
    },
    {
      signingKeys: [generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey],
      encryptionKey: new Uint8Array(32),
      limits: {
        ...LIMITS,
        perUserAMinute: NEVER_BITES,
        perAddressAMinute: NEVER_BITES,
        costlyPerUserAMinute: NEVER_BITES,
        guessesPerUserAnHour: NEVER_BITES,
      },
      ...options,
    },
  );
  // Only a browser needs this, and only in development is the app in one.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
    maxAge: 7200,
  });
  devRoutes(app, services, { clock, issuer, appStore });
  return { app, services, clock, issuer, appStore, revoker };
}
