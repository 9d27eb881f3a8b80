import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { createPool, type Patience } from './pool';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** Together these keep a request's 503 within 3 seconds. */
const FOR_REQUESTS: Patience = { connectMs: 1200, queryMs: 1500 };
const FOR_MAINTENANCE: Patience = { connectMs: 5000, queryMs: 600_000 };

export const connect = (url: string, patience = FOR_REQUESTS): Db =>
  new Kysely({
    dialect: new PostgresDialect({ pool: createPool(url, patience) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

/** A connection of its own, for work that may take longer than a request. */
export async function withDatabase<T>(url: string, work: (db: Db) => Promise<T>, patience = FOR_MAINTENANCE) {
  const db = connect(url, patience);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
