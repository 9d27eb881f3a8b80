import fc from 'fast-check';
import { LIMITS } from '@daily-play/server/http/limits';
import { familyAndRequests } from '../support/every-route';
import { serverForFile, startServer } from '../support/server';

const server = serverForFile();

const AWKWARD = [
  null,
  true,
  -1,
  0,
  1.5,
  2 ** 31,
  1e308,
  '',
  ' ',
  '\u0000',
  'a'.repeat(5000),
  [],
  [[]],
  {},
  "'; drop table users; --",
  '%',
  '__proto__',
  '0000-00-00',
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '2999-12',
  '1900-01-01T00:00:00+23:59',
  '2027-01-11T24:00:60Z',
  '00000000-0000-0000-0000-000000000000',
];

test('no value in any field of any route gives a 500', async () => {
  const { owner, requests } = await familyAndRequests(server);
  const values = [...AWKWARD, ...fc.sample(fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' })), 25)];
  const failures = [];
  for (const [route, good] of Object.entries(requests)) {
    for (const value of values) {
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      const changes = [
        ...Object.keys(good.body ?? {}).map((key) => ({ body: { ...good.body, [key]: value } })),
        ...Object.keys(good.query ?? {}).map((key) => ({ query: { ...good.query, [key]: text } })),
        ...(good.id ? [{ id: encodeURIComponent(text) }] : []),
        ...(good.body ? [{ body: text, headers: { 'content-type': 'application/json' } }] : []),
        ...['x-local-date', 'authorization'].map((name) => ({ headers: { [name]: encodeURI(text) } })),
      ];
      for (const change of changes) {
        const { status } = await owner.call(route, { ...good, ...change });
        if (status >= 500) failures.push([route, change]);
      }
    }
  }
  expect(failures).toEqual([]);
});

test.each([
  ['over 64 KB', JSON.stringify({ name: 'a'.repeat(70_000) }), 'application/json', 413],
  ['nested 30,000 deep', `{"name":${'['.repeat(30_000)}${']'.repeat(30_000)}}`, 'application/json', 400],
  ['cut short', '{"name":', 'application/json', 400],
  ['that is not JSON', '<child/>', 'application/xml', 400],
])('a body %s is refused', async (_, body, type, status) => {
  expect(
    (await (await server.signIn()).call('POST /children', { body, headers: { 'content-type': type } }))
      .status,
  ).toBe(status);
});

describe('with the production limits', () => {
  let limited;
  beforeAll(
    async () =>
      (limited = await startServer({ databaseUrl: server.databaseUrl, limits: { ...LIMITS, inFlight: 4 } })),
  );
  afterAll(() => limited.app.close());

  test('the eleventh guess at a code is refused, and a neighbour on the same address is not', async () => {
    const guess = (user) => user.call('POST /family/join', { body: { code: 'AAAAA-AAAAA' } });
    const guesser = await limited.signIn();
    for (let tries = 0; tries < 10; tries++) expect((await guess(guesser)).status).toBe(404);
    expect(await guess(guesser)).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d{4}$/) },
    });
    expect((await guess(await limited.signIn())).status).toBe(404);
  });

  test('past capacity a request is turned away with Retry-After, not queued', async () => {
    const answers = await Promise.all(Array.from({ length: 40 }, () => limited.call('GET /health')));
    expect(new Set(answers.map(({ status, headers }) => `${status} ${headers['retry-after']}`))).toEqual(
      new Set(['200 undefined', '503 2']),
    );
    expect((await limited.call('GET /health')).status).toBe(200);
  });
});
