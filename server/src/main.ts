import { destination } from 'pino';
import { appleIdentityVerifier, appleKeys } from './apple/identity';
import { applePurchaseVerifier } from './apple/purchases';
import { appleTokenRevoker } from './apple/revoker';
import { APPLE_ROOT_CA_G3 } from './apple/root-certificate';
import { buildServer } from './build-server';
import { withDatabase } from './db/connection';
import { migrate } from './db/migrate';
import { LIMITS } from './http/limits';
import { listen } from './http/listen';
import { readSettings } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const bundleId = settings.APPLE_BUNDLE_ID;
  await withDatabase(settings.DATABASE_URL, migrate);

  const { app } = await buildServer(
    {
      clock: { now: () => new Date() },
      verifyIdentity: appleIdentityVerifier(appleKeys(), bundleId),
      purchases: applePurchaseVerifier({
        roots: [APPLE_ROOT_CA_G3],
        onlineChecks: true,
        bundleId,
        appId: settings.APPLE_APP_ID,
      }),
      revoker: appleTokenRevoker({
        bundleId,
        teamId: settings.APPLE_TEAM_ID,
        keyId: settings.APPLE_KEY_ID,
        privateKey: settings.APPLE_PRIVATE_KEY,
      }),
    },
    {
      databaseUrl: settings.DATABASE_URL,
      signingKeys: settings.ACCESS_TOKEN_KEYS,
      encryptionKey: settings.ENCRYPTION_KEY,
      logLevel: settings.LOG_LEVEL,
      logStream: destination({ sync: false, minLength: 8192, periodicFlush: 500 }),
      trustedProxies: settings.TRUSTED_PROXIES,
      limits: LIMITS,
    },
  );
  await listen(app, settings.HOST, settings.PORT);
}

main().catch((error: Error) => {
  console.error(['The server cannot start.', error.message, error.cause].filter(Boolean).join('\n'));
  process.exit(1);
});
