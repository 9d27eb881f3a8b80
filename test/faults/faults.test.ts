import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { prepareDatabase } from '../../dev/server/database';
import { scratchDatabase } from '../support/database';
import { buildProductionServer, signingKey, startProcess } from '../support/process';
import { eventually, startServer } from '../support/server';
import { createDatabaseLink } from './database-link';

let server, link, first, second;
const started = [];
const start = (url) => startProcess(url).then((instance) => started.push(instance) && instance);

beforeAll(async () => {
  buildProductionServer();
  const databaseUrl = await scratchDatabase({ empty: true });
  link = await createDatabaseLink(databaseUrl);
  [first, second] = await Promise.all([start(link.url), start(databaseUrl)]);
  await prepareDatabase(databaseUrl);
  // This one is only for signing in, which the built server would ask Apple about.
  server = await startServer({ databaseUrl, signingKeys: [signingKey] });
  server.clock.set(null);
});

afterAll(async () => {
  await Promise.all([...started.map((instance) => instance.stop()), server.app.close()]);
  link.close();
});

async function ask(instance, user, path, body) {
  const response = await fetch(instance.url + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${user.accessToken}`,
      'x-local-date': server.today(),
      'content-type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    retryAfter: response.headers.get('retry-after'),
    body: await response.json(),
  };
}

/** Writes from eight connections while `trouble` runs. Gives the statuses seen, and the acknowledged writes that are not stored. */
async function underLoad(instance, trouble) {
  const { parent, child } = await server.family();
  const ids = (await server.sql('select id from activities')).map(({ id }) => id);
  const [statuses, acknowledged] = [new Set(), new Set()];
  let isOver = false;
  const writers = Array.from({ length: 8 }, async () => {
    for (let activityId; !isOver && (activityId = ids.pop()); await sleep(20)) {
      const { status } = await ask(instance, parent, '/plays', {
        childId: child.id,
        activityId,
        done: true,
        ...parent.stamp(),
      }).catch(() => ({ status: 'none' }));
      statuses.add(status);
      if (status === 200) acknowledged.add(activityId);
    }
  });
  await eventually(() => expect(acknowledged.size).toBeGreaterThan(40));
  await trouble(statuses).finally(() => (isOver = true));
  await Promise.all(writers);
  for (const row of await server.sql(`select activity_id from plays where child_id = '${child.id}'`))
    acknowledged.delete(row.activity_id);
  return { statuses: [...statuses].sort(), lost: [...acknowledged] };
}

test("two instances that migrated together both see an editor's change, and give one plan and three swaps", async () => {
  const { parent, child } = await server.family();
  await server.sql(`update activity_texts set title = 'Edited' where activity_id = 20301`);
  for (const instance of [first, second]) {
    await eventually(async () =>
      expect(
        (await ask(instance, parent, '/activities?area=motor')).body.activities.map(({ title }) => title),
      ).toContain('Edited'),
    );
  }
  const plans = await Promise.all(
    [first, second, first, second].map(
      async (instance) => (await ask(instance, parent, `/today?childId=${child.id}`)).body.plan,
    ),
  );
  expect(plans).toEqual(Array(4).fill(plans[0]));
  const swaps = await Promise.all(
    plans[0].items.map(({ id }, index) =>
      ask(index % 2 ? first : second, parent, `/plan-items/${id}/swap`, {}),
    ),
  );
  expect(swaps.map(({ status }) => status).sort()).toEqual([200, 200, 200, 409, 409]);
});

test.each(['cut', 'hang'])(
  'on a database %s under load, callers get 503, nothing is lost, and it recovers with new content',
  async (fault) => {
    const user = await server.signIn();
    const outcome = await underLoad(first, async (statuses) => {
      link[fault]();
      expect(await ask(first, user, '/health')).toMatchObject({ status: 503, retryAfter: '2' });
      await eventually(() => expect(statuses).toContain(503));
      await server.sql(`update activity_texts set title = 'After a ${fault}' where activity_id = 20301`);
      link.restore();
    });
    expect(outcome).toEqual({ statuses: [200, 503], lost: [] });
    await eventually(async () =>
      expect(
        (await ask(first, user, '/activities?area=motor')).body.activities.map(({ title }) => title),
      ).toContain(`After a ${fault}`),
    );
  },
);

test('killing an instance under load loses no acknowledged write', async () => {
  const doomed = await start(server.databaseUrl);
  expect((await underLoad(doomed, () => doomed.stop('SIGKILL'))).lost).toEqual([]);
});

test('SIGTERM finishes the request in flight', async () => {
  const leaving = await start(server.databaseUrl);
  const user = await server.signIn();
  const blocker = new pg.Client(server.databaseUrl);
  await blocker.connect();
  await blocker.query(`begin; select from users where id = '${user.userId}' for update`);
  const answer = ask(leaving, user, '/children', { name: 'Mia', birthDate: server.today() });
  await eventually(async () =>
    expect(
      (await blocker.query('select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))'))
        .rowCount,
    ).toBeGreaterThan(0),
  );
  const exitCode = leaving.stop('SIGTERM');
  await sleep(200);
  await blocker.end();
  expect([(await answer).status, await exitCode]).toEqual([200, 0]);
});

test("logs have request ids, and no token, e-mail, child's name or birth date, even when a query fails", async () => {
  const user = await server.signIn({ email: 'private@example.com' });
  await server.sql(`alter table children add check (name <> 'Secretia')`);
  await ask(second, user, '/me');
  expect((await ask(second, user, '/children', { name: 'Secretia', birthDate: server.today() })).status).toBe(
    500,
  );
  await eventually(() =>
    expect(second.log()).toMatch(/"reqId":"[\w-]{36}".*"route":"\/children","status":500/),
  );
  for (const secret of [user.accessToken, 'private@', 'Secretia', server.today()])
    expect(second.log()).not.toContain(secret);
});

test('the built server has no /dev route', async () => {
  expect((await ask(second, await server.signIn(), '/dev/clock', { now: null })).status).toBe(404);
});

test('the built server names every missing or wrong setting, and does not start', () => {
  const { status, stderr } = spawnSync(process.execPath, ['server/dist/main.js'], {
    env: { ACCESS_TOKEN_KEYS: 'secret' },
    encoding: 'utf8',
  });
  expect([status, ...stderr.match(/^[A-Z_]{4,}/gm)]).toEqual([
    1,
    'DATABASE_URL',
    'ACCESS_TOKEN_KEYS',
    'ENCRYPTION_KEY',
    'APPLE_BUNDLE_ID',
    'APPLE_APP_ID',
    'APPLE_TEAM_ID',
    'APPLE_KEY_ID',
    'APPLE_PRIVATE_KEY',
  ]);
});
