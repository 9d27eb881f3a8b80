import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { createStandInAppStore } from '../../dev/server/app-store';
import { serverForFile } from '../support/server';

const server = serverForFile();
const monthly = (more) => ({
  productId: 'premium.monthly',
  expiresAt: '2027-02-01T00:00:00.000Z',
  signedAt: '2027-01-01T00:00:00Z',
  transactionId: randomUUID(),
  ...more,
});
const refunded = (facts) => ({
  ...facts,
  revokedAt: '2027-01-05T00:00:00Z',
  signedAt: '2027-01-05T00:00:00Z',
});
const send = (user, signedTransaction) =>
  user.call('POST /entitlement/verify', { body: { signedTransaction } });
const verify = async (user, facts) => send(user, await server.appStore.signTransaction(facts));
const notify = async (type, transaction, more) =>
  server.must('POST /app-store/notifications', {
    body: await server.must('POST /dev/notification', { body: { type, transaction, ...more } }),
  });

test.each(['Production', 'Sandbox'])('a %s purchase gives premium until it expires', async (environment) => {
  const user = await server.signIn();
  expect((await verify(user, monthly({ environment }))).body).toMatchObject({
    tier: 'premium',
    productId: 'premium.monthly',
    expiresAt: '2027-02-01T00:00:00.000Z',
  });
  server.clock.set('2027-02-01T00:00:00Z');
  expect(await user.tier()).toBe('free');
});

test('a well-signed transaction that has expired or was refunded gives no premium', async () => {
  const user = await server.signIn();
  expect((await verify(user, monthly({ expiresAt: '2027-01-10T00:00:00Z' }))).body.tier).toBe('free');
  expect((await verify(user, refunded(monthly()))).body.tier).toBe('free');
});

const foreignStore = () => createStandInAppStore({ bundleId: 'dev.dailyplay.app', appId: 1 }, server.clock);
const sign = (more) => server.appStore.signTransaction(monthly(more));

test.each([
  ['is malformed', async () => 'not.a.transaction'],
  ['names another product', () => sign({ productId: 'coins.100' })],
  ['is for another app', () => sign({ bundleId: 'another.app' })],
  ['claims the Xcode environment', () => sign({ environment: 'Xcode' })],
  ['has a foreign certificate chain', async () => (await foreignStore()).signTransaction(monthly())],
  [
    'was altered',
    async () =>
      (await sign())
        .split('.')
        .with(1, (await sign({ expiresAt: '2099-01-01T00:00:00Z' })).split('.')[1])
        .join('.'),
  ],
])('a transaction that %s is refused, with the tier unchanged', async (_, make) => {
  const [free, paying] = [await server.signIn(), await server.signIn()];
  await paying.subscribe();
  for (const user of [free, paying])
    expect(await send(user, await make())).toMatchObject({
      status: 400,
      message: expect.stringMatching(/^signedTransaction: /),
    });
  expect([await free.tier(), await paying.tier()]).toEqual(['free', 'premium']);
});

test('in any order, a late refund of an old period leaves the renewal, and a refund of the newest takes only that', async () => {
  await fc.assert(
    fc.asyncProperty(fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 }), async (order) => {
      const [user, originalTransactionId] = [await server.signIn(), randomUUID()];
      const [old, current, next] = ['01-01', '02-01', '03-01'].map((day) =>
        monthly({ originalTransactionId, expiresAt: `2027-${day}T00:00:00Z` }),
      );
      const copies = [old, refunded(old), current, next, refunded(next)];
      for (const index of order) await verify(user, copies[index]);
      expect((await user.must('GET /me')).entitlement.expiresAt).toBe('2027-02-01T00:00:00.000Z');
    }),
    { numRuns: 12 },
  );
});

test('a purchase has one owner, even when two claim it at once', async () => {
  const facts = monthly();
  const answers = await Promise.all(
    [await server.signIn(), await server.signIn()].map((user) => verify(user, facts)),
  );
  expect(answers.map(({ code, body }) => code ?? body.tier).sort()).toEqual(['premium', 'purchase_in_use']);
});

test("a purchase is its buyer's until that account is deleted, and then Restore works", async () => {
  const [buyer, other] = [await server.signIn(), await server.signIn()];
  const facts = monthly({ appAccountToken: buyer.userId.toUpperCase() });
  expect((await verify(other, facts)).code).toBe('purchase_in_use');
  await verify(buyer, facts);
  await buyer.must('DELETE /me');
  expect((await verify(other, facts)).body.tier).toBe('premium');
});

test('a copy from before a refund buys nothing on a new account', async () => {
  const [buyer, facts] = [await server.signIn(), monthly()];
  await verify(buyer, facts);
  await buyer.must('DELETE /me');
  await notify('REFUND', refunded(facts));
  expect((await verify(await server.signIn(), facts)).body.tier).toBe('free');
});

test.each(['Production', 'Sandbox'])(
  '%s notifications bring a purchase, a refund and its reversal',
  async (environment) => {
    const user = await server.signIn();
    const facts = monthly({ environment, appAccountToken: user.userId });
    const tiers = [];
    for (const [type, transaction] of [
      ['SUBSCRIBED', facts],
      ['DID_CHANGE_RENEWAL_STATUS', facts],
      ['TEST'],
      ['REFUND', refunded(facts)],
      ['SUBSCRIBED', facts],
      ['REFUND_REVERSED', { ...facts, signedAt: '2027-01-09T00:00:00Z' }],
      ['REFUND', refunded(facts)],
    ]) {
      await notify(type, transaction);
      tiers.push(await user.tier());
    }
    expect(tiers).toEqual(['premium', 'premium', 'premium', 'free', 'free', 'premium', 'premium']);
  },
);

test("billing grace keeps premium, though the app's own copy looks expired", async () => {
  const user = await server.signIn();
  const facts = monthly({ expiresAt: '2027-01-10T00:00:00Z', appAccountToken: user.userId });
  await notify(
    'DID_FAIL_TO_RENEW',
    { ...facts, signedAt: '2027-01-10T00:00:00Z' },
    { graceUntil: '2027-01-26T00:00:00Z' },
  );
  await notify('SUBSCRIBED', facts);
  expect((await verify(user, { ...facts, signedAt: null })).body.tier).toBe('premium');
  server.clock.set('2027-01-26T00:00:01Z');
  expect(await user.tier()).toBe('free');
});

test('a notification that Apple did not sign is refused', async () => {
  const signedPayload = await (
    await foreignStore()
  ).signNotification({ type: 'SUBSCRIBED', transaction: monthly() });
  expect((await server.call('POST /app-store/notifications', { body: { signedPayload } })).code).toBe(
    'invalid',
  );
});
