import pg from 'pg';
import { noDatabase, withContentTables } from '@daily-play/editorial/commands/database';
import { readFiles } from '@daily-play/editorial/files/read';
import { importFiles } from '@daily-play/editorial/import-files';

const NO_SUCH_DATABASE = '3D000';
const ALREADY_THERE = ['42P04', '23505'];

/** The address of another database on the same server. */
export const siblingUrl = (url: string, database: string) =>
  url.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${database}`);

export async function runSql(url: string, text: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function createDatabaseIfMissing(url: string) {
  try {
    await runSql(url, 'select 1').catch((error: pg.DatabaseError) => {
      if (error.code !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(new pg.Client(url).database ?? '');
      return runSql(
        siblingUrl(url, 'postgres'),
        `create database ${name} template template0 encoding 'UTF8'`,
      );
    });
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && ALREADY_THERE.includes(error.code ?? '')))
      throw noDatabase(url, error);
  }
}

export async function prepareDatabase(url: string) {
  await createDatabaseIfMissing(url);
  return withContentTables((db) => importFiles(db, readFiles('content')), url);
}
