import type { FastifyBaseLogger } from 'fastify';
import { CONTENT_TABLES, contentRows } from '@daily-play/domain/content';
import { withDatabase, type Db } from '../db/connection';
import { buildCatalogue } from './catalogue';
import { contentVersion, inSnapshot, readContent } from './queries';

const FOR_LOADING = { connectMs: 2000, queryMs: 20_000 };

const readVersioned = (db: Db) =>
  inSnapshot(db, async (tx) => ({ version: await contentVersion(tx), content: await readContent(tx) }));

/** The catalogue in memory, and the step that brings it up to date with the content tables. */
export async function liveCatalogue(db: Db, databaseUrl: string, log: FastifyBaseLogger) {
  async function load() {
    const { version, content } = await withDatabase(databaseUrl, readVersioned, FOR_LOADING);
    for (const table of CONTENT_TABLES) {
      const sound = content[table].filter((row) => {
        const { error } = contentRows[table].safeParse(row);
        if (error)
          log.warn(
            { table, row: Object.values(row).slice(0, 2), column: error.issues[0]?.path },
            'left out a bad content row',
          );
        return !error;
      });
      Object.assign(content, { [table]: sound });
    }
    return { version, catalogue: buildCatalogue(content) };
  }

  let loaded = await load();
  return {
    current: () => loaded.catalogue,
    async refresh() {
      if ((await contentVersion(db)) !== loaded.version) loaded = await load();
    },
  };
}
