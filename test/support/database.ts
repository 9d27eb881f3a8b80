import { randomUUID } from 'node:crypto';
import { databaseUrl } from '@daily-play/editorial/commands/database';
import { Refusal } from '@daily-play/editorial/finding';
import { prepareDatabase, runSql, siblingUrl } from '../../dev/server/database';

const admin = (text) => runSql(siblingUrl(databaseUrl(), 'postgres'), text);
const suffix = () => randomUUID().slice(0, 8);

/** Migrates and fills one database, which each scratch database of this run is then copied from. */
export async function createTemplate() {
  process.env.TEMPLATE_DATABASE = `daily_play_test_${suffix()}`;
  await prepareDatabase(siblingUrl(databaseUrl(), process.env.TEMPLATE_DATABASE)).catch((error) => {
    if (!(error instanceof Refusal)) throw error;
    console.error(error.message);
    process.exit(1);
  });
}

export async function scratchDatabase({ empty = false } = {}) {
  const name = `${process.env.TEMPLATE_DATABASE}_${suffix()}`;
  await admin(
    `create database ${name} template ${empty ? 'template0' : process.env.TEMPLATE_DATABASE} encoding 'UTF8'`,
  );
  return siblingUrl(databaseUrl(), name);
}

export async function dropScratchDatabases() {
  const { rows } = await admin(
    `select datname from pg_database where starts_with(datname, '${process.env.TEMPLATE_DATABASE}')`,
  );
  for (const { datname } of rows) await admin(`drop database ${datname} with (force)`);
}

export async function withScratchDatabases(work) {
  await createTemplate();
  try {
    return await work();
  } finally {
    await dropScratchDatabases();
  }
}
