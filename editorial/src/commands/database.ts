import { isApiError } from '@daily-play/domain/api/errors';
import { withDatabase, type Db } from '@daily-play/server/db/connection';
import { migrate } from '@daily-play/server/db/migrate';
import { Refusal } from '../finding';

export const databaseUrl = () =>
  process.env.DATABASE_URL || 'postgres://postgres:postgres@127.0.0.1:5432/daily_play';

export const noDatabase = (url: string, cause: unknown) =>
  new Refusal(
    `PostgreSQL at ${URL.parse(url)?.host || 'DATABASE_URL'} cannot be used: ${cause instanceof Error ? cause.message : 'no answer'}.\n` +
      'Start it, or set DATABASE_URL, such as postgres://user:password@localhost:5432/daily_play',
  );

const CONSTRAINT_VIOLATION = /^23/;

export const withContentTables = <T>(work: (db: Db) => Promise<T>, url = databaseUrl()) =>
  withDatabase(url, (db) => migrate(db).then(() => work(db))).catch((error: Error & { code?: string }) => {
    if (isApiError(error, 'unavailable')) throw noDatabase(url, error.cause);
    if (CONSTRAINT_VIOLATION.test(error.code ?? ''))
      throw new Refusal(`Nothing was changed: ${error.message}`);
    throw error;
  });
