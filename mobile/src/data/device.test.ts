import { memoryPorts } from '../../../test/support/memory-ports';
import { createDevice } from './device';
import { isObsolete } from './resources';

const [ANNA, BEN] = ['a', 'b'].map((digit) => `${digit.repeat(8)}-0000-4000-8000-000000000000`);
const refusal = (status, code, headers) =>
  Response.json({ error: { code, message: '' } }, { status, headers });
const ok = () => Response.json({ ok: true });
const tokens = (userId) =>
  Response.json({ nonce: 'n', accessToken: 'a', expiresIn: 900, refreshToken: 'r', userId });

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2027-01-11T09:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  }),
);
afterEach(() => jest.useRealTimers());

async function signedIn(store) {
  const world = { userId: ANNA, sent: [], answer: ok };
  async function fetch(path, { body, headers }) {
    if (path === '/health') return ok();
    if (path === '/auth/nonce' || path === '/auth/apple') return tokens(world.userId);
    if (path === '/skill-ticks') world.sent.push({ ...JSON.parse(body), header: headers['x-local-date'] });
    return world.answer(path);
  }
  const device = createDevice({
    ...memoryPorts(),
    store,
    clock: { now: () => new Date(), today: () => new Date().toISOString().slice(0, 10) },
    network: { fetch, onChange() {} },
    signIn: { request: async () => ({ identityToken: 'jwt' }), onRevoked() {} },
  });
  await device.session.signIn();
  const account = () => device.session.state.getState().account;
  return Object.assign(world, {
    device,
    account,
    tick: (skillId) => account().queue.push({ kind: 'skill', childId: 'child', skillId, ticked: true }),
    waiting: () =>
      account()
        .queue.state.getState()
        .pending.map(({ skillId }) => skillId),
    send() {
      account().queue.start({ onSent: async () => {}, onEmptied() {} });
      return account().queue.flush();
    },
  });
}

test('two reconnect events in a row make one pass through the queue, in order', async () => {
  const world = await signedIn();
  [1, 2, 3].forEach(world.tick);
  await Promise.all([world.send(), world.send()]);
  expect(world.sent.map(({ skillId }) => skillId)).toEqual([1, 2, 3]);
});

const renewing = (path) => (path === '/auth/refresh' ? tokens(ANNA) : ok());

test.each([
  [13, ['/skill-ticks']],
  [14, ['/auth/refresh', '/skill-ticks']],
])('%i minutes after signing in, a write takes the requests %j', async (minutes, paths) => {
  const world = Object.assign(await signedIn(), { answer: jest.fn(renewing) });
  jest.advanceTimersByTime(minutes * 60_000);
  world.tick(1);
  await world.send();
  expect(world.answer.mock.calls.flat()).toEqual(paths);
});

test('a write keeps its own date, the header has the day of sending, and stamps rise when the clock is put back', async () => {
  const world = Object.assign(await signedIn(), { answer: renewing });
  world.tick(1);
  jest.setSystemTime(new Date('2027-01-11T07:00:00Z'));
  world.tick(2);
  jest.setSystemTime(new Date('2027-01-13T07:00:00Z'));
  await world.send();
  expect(world.sent[1]).toMatchObject({
    at: '2027-01-11T09:00:00.001Z',
    localDate: '2027-01-11',
    header: '2027-01-13',
  });
});

test.each([
  [400, 'invalid'],
  [404, 'not_found'],
  [409, 'day_closed'],
])('our own %i %s drops a write, with a notice, and lets the next through', async (status, code) => {
  const world = await signedIn();
  world.answer = () => (world.sent.length === 1 ? refusal(status, code) : ok());
  [1, 2].forEach(world.tick);
  await world.send();
  expect([world.sent.length, world.waiting(), world.device.notice.getState()]).toEqual([2, [], 'dropped']);
});

test.each([
  ["a proxy's 404", () => new Response('Not found', { status: 404 })],
  ["a proxy's 401", () => Response.json({}, { status: 401 })],
  ['a 200 that is not ours', () => Response.json({ captive: true })],
  ['a wrong date', () => refusal(400, 'wrong_date')],
  [
    'a 503 on refreshing',
    (path) => (path === '/auth/refresh' ? refusal(503, 'unavailable') : refusal(401, 'unauthorized')),
  ],
])('%s keeps the write and the session', async (_, answer) => {
  const world = Object.assign(await signedIn(), { answer });
  world.tick(1);
  await world.send();
  expect([world.waiting(), world.device.session.state.getState().isExpired]).toEqual([[1], false]);
});

test('a busy server is left alone for as long as it asks, then tried again unprompted', async () => {
  const world = Object.assign(await signedIn(), {
    answer: () => refusal(429, 'rate_limited', { 'retry-after': '30' }),
  });
  world.tick(1);
  await world.send();
  world.answer = ok;
  await jest.advanceTimersByTimeAsync(29_999);
  expect(world.sent).toHaveLength(1);
  await jest.advanceTimersByTimeAsync(30_001);
  expect(world.sent).toHaveLength(2);
});

test("after a refused refresh, writes wait for the same user and never go out under another's name", async () => {
  const world = Object.assign(await signedIn(), { answer: () => refusal(401, 'unauthorized') });
  world.tick(1);
  await world.send();
  const sentAs = async (userId) => {
    Object.assign(world, { userId, answer: ok, sent: [] });
    await world.device.session.signIn();
    await world.send();
    world.device.session.signOut();
    return world.sent.length;
  };
  expect([world.device.session.state.getState().isExpired, await sentAs(BEN), await sentAs(ANNA)]).toEqual([
    true,
    0,
    1,
  ]);
});

test.each([
  [1, () => Response.json({ tier: 'premium', productId: null, expiresAt: null, lastVerifiedAt: new Date() })],
  [1, () => refusal(400, 'invalid')],
  [1, () => refusal(409, 'purchase_in_use')],
  [0, () => refusal(503, 'unavailable')],
  [0, () => refusal(401, 'unauthorized')],
  [0, () => Promise.reject(new TypeError('offline'))],
])("a purchase is finished only after the server's yes or final no (case %#)", async (times, answer) => {
  const finish = jest.fn();
  const world = Object.assign(await signedIn({ transactions: async () => [{ signed: 'jws', finish }] }), {
    answer,
  });
  await Promise.allSettled([world.account().purchases.recheck()]);
  expect(finish).toHaveBeenCalledTimes(times);
});

test('the device keeps a year of calendar months, and nothing of a child who is gone', () => {
  const keys = ['library', 'today/mia', 'today/gone', 'calendar/mia/2026-01', 'calendar/mia/2025-12'];
  expect(keys.filter((key) => isObsolete(key, ['mia'], '2027-01'))).toEqual([
    'today/gone',
    'calendar/mia/2025-12',
  ]);
});
