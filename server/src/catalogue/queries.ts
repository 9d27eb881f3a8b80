import { CONTENT_TABLES, emptyContent } from '@daily-play/domain/content';
import type { Db } from '../db/connection';

export const contentVersion = async (db: Db) =>
  (await db.selectFrom('contentState').select('version').executeTakeFirstOrThrow()).version;

/** Every content table. Call it in a transaction that sees one state of them. */
export async function readContent(tx: Db) {
  const content = emptyContent();
  for (const table of CONTENT_TABLES)
    Object.assign(content, { [table]: await tx.selectFrom(table).selectAll().execute() });
  return content;
}

export const inSnapshot = <T>(db: Db, read: (tx: Db) => Promise<T>) =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);
