import { parseArgs } from 'node:util';
import { withScratchDatabases } from '../support/database';
import { startServer } from '../support/server';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: { writes: { type: 'string', default: '100000' }, seed: { type: 'string', default: '1' } },
});

withScratchDatabases(async () => {
  const server = await startServer();
  const result = await simulate(server, { seed: values.seed, writes: Number(values.writes) });
  await server.app.close();
  console.dir(result, { maxArrayLength: 10 });
  process.exitCode = result.undelivered + result.wrong.length + result.notices.length > 0 ? 1 : 0;
});
