import { serverForFile } from '../support/server';
import { simulate } from './simulate';

const server = serverForFile();

test('two phones on a bad network lose, double and misdate none of 1,500 writes', async () => {
  const { events, ...result } = await simulate(server, { seed: 7, writes: 1500 });
  expect(result).toMatchObject({ undelivered: 0, wrong: [], notices: [], days: 5 });
  expect(Object.keys(events).sort().join(' ')).toBe(
    'clockChange dropped expiredToken killed loginPage lostReply signalChange swap unavailable zoneChange',
  );
});
