import concurrently from 'concurrently';
import getPort, { portNumbers } from 'get-port';
import { databaseUrl } from '@daily-play/editorial/commands/database';
import { fail } from '@daily-play/editorial/commands/run';
import { createDatabaseIfMissing } from './server/database';

const freePortFrom = (first: number) => getPort({ port: portNumbers(first, first + 50) });

async function main() {
  await createDatabaseIfMissing(databaseUrl());
  const apiPort = process.env.PORT || (await freePortFrom(3000));
  const appPort = await freePortFrom(8081);
  console.log(
    `\nOpen http://localhost:${appPort} (the first page takes about a minute to build). Ctrl-C stops it.\n`,
  );

  const { result } = concurrently(
    [
      { name: 'api', command: 'tsx watch --clear-screen=false dev/server/main.ts', env: { PORT: apiPort } },
      {
        name: 'app',
        command: `npm run -s web -w dev -- --port ${appPort}`,
        env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${apiPort}` },
      },
    ],
    { killOthersOn: ['success', 'failure'] },
  );
  await result.catch(() => process.exit(1));
}

main().catch(fail);
