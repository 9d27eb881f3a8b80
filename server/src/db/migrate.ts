import { Migrator, sql, type Migration } from 'kysely';
import type { Db } from './connection';
import content from './migrations/001-content';
import accounts from './migrations/002-accounts';
import children from './migrations/003-children';
import purchases from './migrations/004-purchases';
import access from './migrations/005-access';
import childRequestKeys from './migrations/006-child-request-keys';

const running = (script: string): Migration => ({
  up: async (db) => void (await sql.raw(script).execute(db)),
});

const MIGRATIONS = {
  '001-content': running(content),
  '002-accounts': running(accounts),
  '003-children': running(children),
  '004-purchases': running(purchases),
  '005-access': running(access),
  '006-child-request-keys': running(childRequestKeys),
};

/** Instances that start together take turns: Kysely's own lock does not cover making its bookkeeping tables. */
export const migrate = (db: Db) =>
  db.connection().execute(async (connection) => {
    await sql`select pg_advisory_lock(hashtext('migrate'))`.execute(connection);
    const migrator = new Migrator({ db: connection, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    await sql`select pg_advisory_unlock(hashtext('migrate'))`.execute(connection);
    if (error) throw error;
  });
