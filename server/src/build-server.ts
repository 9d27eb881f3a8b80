import type { KeyObject } from 'node:crypto';
import { sql } from 'kysely';
import { createAppleTokens } from './account/apple-tokens';
import { accountRoutes } from './account/routes';
import { createAccessTokens } from './auth/access-tokens';
import { deleteExpired } from './auth/queries';
import { authRoutes } from './auth/routes';
import { calendarRoutes } from './calendar/routes';
import { liveCatalogue } from './catalogue/live';
import { catalogueRoutes } from './catalogue/routes';
import { childRoutes } from './children/routes';
import { connect } from './db/connection';
import { entitlementRoutes } from './entitlement/routes';
import { familyRoutes } from './family/routes';
import { createApp, type HttpOptions } from './http/create-app';
import type { Limits } from './http/limits';
import { createRouter, OK } from './http/router';
import { planRoutes } from './plans/routes';
import { playRoutes } from './plays/routes';
import type { Ports } from './ports';
import { preferenceRoutes } from './preferences/routes';
import { repeat } from './repeat';
import type { Services } from './services';
import { skillRoutes } from './skills/routes';

export interface ServerOptions extends HttpOptions {
  databaseUrl: string;
  /** RSA private keys. The first signs access tokens; all of them verify. */
  signingKeys: KeyObject[];
  /** 32 bytes that encrypt Apple's refresh tokens in the database. */
  encryptionKey: Uint8Array;
  limits: Limits;
}

const FEATURES = [
  authRoutes,
  accountRoutes,
  childRoutes,
  planRoutes,
  playRoutes,
  calendarRoutes,
  catalogueRoutes,
  skillRoutes,
  preferenceRoutes,
  entitlementRoutes,
  familyRoutes,
];

/** The whole API on a migrated database, not yet listening. */
export async function buildServer(ports: Ports, options: ServerOptions) {
  const app = createApp(options);
  const db = connect(options.databaseUrl);
  app.addHook('onClose', () => db.destroy());

  const catalogue = await liveCatalogue(db, options.databaseUrl, app.log);
  const services: Services = {
    ...ports,
    db,
    catalogue: catalogue.current,
    accessTokens: await createAccessTokens(options.signingKeys),
    appleTokens: createAppleTokens(db, ports.revoker, options.encryptionKey, app.log),
  };

  const router = await createRouter(app, services, options.limits);
  router.open('GET /health', () => sql`select 1`.execute(db).then(() => OK));
  for (const addRoutes of FEATURES) addRoutes(router, services);

  repeat(app, 'reloading content', 1000, catalogue.refresh);
  repeat(app, 'revoking Apple tokens', 60_000, () => services.appleTokens.revokePending());
  repeat(app, 'deleting expired secrets', 600_000, () => deleteExpired(db, ports.clock.now()));
  return { app, services };
}
