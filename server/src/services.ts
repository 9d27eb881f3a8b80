import type { AppleTokens } from './account/apple-tokens';
import type { AccessTokens } from './auth/access-tokens';
import type { Catalogue } from './catalogue/catalogue';
import type { Db } from './db/connection';
import type { Ports } from './ports';

/** What a feature's routes may ask for. */
export interface Services extends Ports {
  db: Db;
  catalogue: () => Catalogue;
  accessTokens: AccessTokens;
  appleTokens: AppleTokens;
}
