import { databaseUrl } from '@daily-play/editorial/commands/database';
import { fail } from '@daily-play/editorial/commands/run';
import { formatFinding } from '@daily-play/editorial/finding';
import { listen } from '@daily-play/server/http/listen';
import { buildDevServer } from './build-dev-server';
import { prepareDatabase } from './database';

async function main() {
  const { conflicts } = await prepareDatabase(databaseUrl());
  for (const conflict of conflicts) console.warn(formatFinding(conflict));
  const { app } = await buildDevServer({
    databaseUrl: databaseUrl(),
    logLevel: process.env.LOG_LEVEL || 'warn',
  });
  console.log(`The API is at ${await listen(app, '127.0.0.1', Number(process.env.PORT || 3000))}`);
}

main().catch(fail);
