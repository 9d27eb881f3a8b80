import fc from 'fast-check';
import { longestAccess, tierAt, tierOnDevice } from './entitlement';

const period = (expiresAt, more) => ({
  subscription: 'a',
  productId: 'premium.monthly',
  expiresAt,
  refunded: false,
  graceUntil: null,
  ...more,
});

test('premium ends at its expiry', () => {
  expect([null, new Date(100), new Date(101)].map((until) => tierAt(until, new Date(100)))).toEqual([
    'free',
    'free',
    'premium',
  ]);
});

test('the device keeps premium for 72 hours past the last verification', () => {
  const known = { tier: 'premium', lastVerifiedAt: '2027-01-08T10:00:00Z' };
  expect(tierOnDevice(known, new Date('2027-01-11T10:00:00Z'))).toBe('premium');
  expect(tierOnDevice(known, new Date('2027-01-11T10:00:01Z'))).toBe('free');
});

test('a refund of an old period leaves the current one', () => {
  expect(longestAccess([period(100, { refunded: true }), period(200)]).until).toBe(200);
});

test('billing grace extends the latest period, unless that was refunded', () => {
  expect(longestAccess([period(100, { graceUntil: 300 }), period(200, { graceUntil: 300 })]).until).toBe(300);
  expect(
    longestAccess([period(100, { graceUntil: 300 }), period(200, { graceUntil: 300, refunded: true })]).until,
  ).toBe(100);
});

test('in any order, access lasts to the latest expiry that was not refunded', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: 1 }), fc.boolean())), (facts) => {
      const paid = facts.filter(([, refunded]) => !refunded).map(([expiry]) => expiry);
      expect(longestAccess(facts.map(([expiry, refunded]) => period(expiry, { refunded })))?.until ?? 0).toBe(
        Math.max(0, ...paid),
      );
    }),
  );
});
