import { sql } from 'kysely';
import { CONTENT_TABLES, type Content, type ContentTable } from '@daily-play/domain/content';
import type { Db } from '@daily-play/server/db/connection';
import { columnsOf, TABLES, type AnyRow } from './rows';

/** Runs while no other editor can change content, and applies all or nothing. */
export const editContent = <T>(db: Db, edit: (tx: Db, filesDigest: string | null) => Promise<T>) =>
  db.transaction().execute(async (tx) => {
    const state = await tx
      .selectFrom('contentState')
      .select('filesDigest')
      .forUpdate()
      .executeTakeFirstOrThrow();
    return edit(tx, state.filesDigest);
  });

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Any number of rows as one parameter. */
function recordSet(table: string, rows: readonly AnyRow[]) {
  const records = rows.map((row) =>
    Object.fromEntries(Object.entries(row).map(([name, value]) => [snakeCase(name), value])),
  );
  return sql`json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)})`;
}

const list = (columns: readonly string[]) => sql.join(columns.map((column) => sql.ref(column)));

export async function upsert(
  tx: Db,
  table: string,
  key: readonly string[],
  columns: string[],
  rows: readonly AnyRow[],
) {
  if (rows.length === 0) return;
  await sql`
    insert into ${sql.table(table)} select * from ${recordSet(table, rows)}
    on conflict (${list(key)})
    do update set (${list(columns)}) = row(${list(columns.map((column) => `excluded.${column}`))})`.execute(
    tx,
  );
}

export async function saveRows(tx: Db, changes: Content) {
  for (const table of CONTENT_TABLES)
    await upsert(tx, table, TABLES[table].key, columnsOf(table), changes[table]);
}

export async function deleteRows(tx: Db, table: ContentTable, rows: readonly AnyRow[]) {
  if (rows.length === 0) return;
  const key = list(TABLES[table].key);
  await sql`delete from ${sql.table(table)} where (${key}) in (select ${key} from ${recordSet(table, rows)})`.execute(
    tx,
  );
}
