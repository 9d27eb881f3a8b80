import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { openApiText } from '../../server/scripts/openapi';
import { serverForFile } from '../support/server';

const server = serverForFile();

async function livedInAccount() {
  const mark = randomUUID().slice(0, 13);
  const parent = await server.signIn({ sub: `sub-${mark}`, email: `${mark}@example.com` });
  await parent.subscribe();
  const child = await parent.addChild(14, { name: mark });
  const plan = await parent.plan(child);
  await parent.mark(plan.items[0], { rating: 2 });
  await parent.write('POST /plays', child, { activityId: 20301, done: true });
  await parent.write('POST /skill-ticks', child, { skillId: 2031, ticked: true });
  await parent.write('POST /favourites', child, { activityId: 20302, favourite: true });
  await parent.must('PUT /missing-materials', { body: { keys: ['ball'] } });
  await parent.invite(await server.signIn());
  await parent.must('POST /family/invites');
  await server.sql(`insert into device_tokens values ('${parent.userId}', 'token', 'ios', now())`);
  return { parent, child, traces: [mark, parent.userId, child.id, plan.id] };
}

async function tablesHolding(traces) {
  const found = [];
  for (const { tablename } of await server.sql(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  )) {
    if ((await server.sql(`select from ${tablename} t where t::text ~ '${traces.join('|')}'`)).length > 0)
      found.push(tablename);
  }
  return found;
}

test('after deletion no table holds anything that identifies the account', async () => {
  const { parent, traces } = await livedInAccount();
  const personal = await server.sql(`
    select distinct tablename from information_schema.columns join pg_tables on tablename = table_name
    where schemaname = 'public' and column_name in ('user_id', 'child_id')`);
  // A table that is added later fails here until this account has a row in it.
  expect(await tablesHolding(traces)).toEqual(expect.arrayContaining(personal.map((row) => row.tablename)));
  await parent.must('DELETE /me');
  expect(await tablesHolding(traces)).toEqual([]);
  expect(
    (await server.call('POST /auth/refresh', { body: { refreshToken: parent.refreshToken } })).status,
  ).toBe(401);
});

test('deletion revokes the Apple token, which is kept encrypted and retried while Apple is down', async () => {
  const parent = await server.signIn({ sub: 'leaving' });
  const revoke = jest.spyOn(server.revoker, 'revoke').mockRejectedValueOnce(new Error('down'));
  expect(await parent.must('DELETE /me')).toEqual({ revokeByHand: false });
  expect(await tablesHolding(['token-for-code'])).toEqual([]);
  await server.services.appleTokens.revokePending();
  await server.services.appleTokens.revokePending();
  expect(revoke.mock.calls).toEqual([['token-for-code-leaving'], ['token-for-code-leaving']]);
});

test('if Apple would not trade the code, sign-in works and deletion says to revoke by hand', async () => {
  jest.spyOn(server.revoker, 'exchange').mockRejectedValueOnce(new Error('down'));
  expect(await (await server.signIn()).must('DELETE /me')).toEqual({ revokeByHand: true });
});

test("the export holds an archived child's whole history on the free tier, and no secret", async () => {
  const { parent, child } = await livedInAccount();
  const kept = await parent.addChild(30);
  await parent.subscribe('2027-01-01T00:00:00Z');
  await parent.must('POST /children/:id/keep', { id: kept.id });
  const data = await parent.must('GET /me/export');
  expect(data).toMatchObject({
    user: { authSubject: parent.sub },
    purchases: [{ productId: 'premium.monthly' }],
    missingMaterials: ['ball'],
  });
  expect(data.children[0]).toMatchObject({
    id: child.id,
    archived: true,
    plans: [{ date: '2027-01-11', items: { length: 5, 0: { status: 'done', rating: 2 } } }],
    plays: [{ activityId: 20301 }],
    skillTicks: [{ skillId: 2031, tickedAt: '2027-01-11' }],
    favourites: [{ activityId: 20302 }],
  });
  expect(JSON.stringify(data)).not.toMatch(/"\w*(token|hash)\w*":/i);
});

test('docs/openapi.json is what `npm run openapi` writes', () => {
  expect(readFileSync('docs/openapi.json', 'utf8')).toBe(openApiText());
});
