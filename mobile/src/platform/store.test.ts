import * as Iap from 'expo-iap';
import { createStore } from './store';

jest.mock('expo-iap', () => ({
  ErrorCode: { UserCancelled: 'user-cancelled', DeferredPayment: 'deferred-payment' },
  purchaseUpdatedListener: jest.fn(),
  initConnection: jest.fn(async () => true),
  fetchProducts: async ({ skus, type }) =>
    type === 'subs' && skus.includes('premium.yearly')
      ? [{ id: 'premium.yearly', displayPrice: '199 zł' }]
      : [],
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  getPendingTransactionsIOS: async () => [
    { id: '1', purchaseToken: 'one' },
    { id: '2', purchaseToken: null },
  ],
  getAvailablePurchases: async () => [
    { id: '1', purchaseToken: 'one' },
    { id: '3', purchaseToken: 'three' },
  ],
}));

test('a connection that failed is tried again, and unknown products are simply absent', async () => {
  const store = createStore();
  Iap.initConnection.mockRejectedValueOnce(new Error('offline'));
  await expect(store.products()).rejects.toThrow('offline');
  expect(await store.products()).toEqual([{ id: 'premium.yearly', displayPrice: '199 zł' }]);
});

test("a purchase carries the user's id, arrives by the listener, and is not finished until we say so", async () => {
  const [store, arrived, purchase] = [createStore(), [], { id: '9', purchaseToken: 'jws' }];
  store.onTransaction((transaction) => arrived.push(transaction));
  Iap.requestPurchase.mockImplementationOnce(async () =>
    Iap.purchaseUpdatedListener.mock.lastCall[0](purchase),
  );
  expect(await store.buy('premium.monthly', 'user-1')).toBe('ordered');
  expect(Iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: 'premium.monthly', appAccountToken: 'user-1' } },
  });
  expect([arrived[0].signed, Iap.finishTransaction.mock.calls]).toEqual(['jws', []]);
  await arrived[0].finish();
  expect(Iap.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'awaitingApproval'],
  ['network-error', 'rejected'],
])('the error %s means %s', async (code, outcome) => {
  Iap.requestPurchase.mockRejectedValueOnce({ code });
  expect(
    await createStore()
      .buy('premium.monthly', 'user-1')
      .catch(() => 'rejected'),
  ).toBe(outcome);
});

test('unfinished and current transactions are each listed once', async () => {
  expect((await createStore().transactions()).map(({ signed }) => signed)).toEqual(['one', 'three']);
});
