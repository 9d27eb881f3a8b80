import * as Iap from 'expo-iap';
import { isProductId, PRODUCT_IDS } from '@daily-play/domain/entitlement';
import type { Store, Transaction } from '../ports';

const toTransactions = (purchase: Iap.Purchase): Transaction[] =>
  purchase.purchaseToken
    ? [
        {
          signed: purchase.purchaseToken,
          finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
        },
      ]
    : [];

export function createStore(): Store {
  const listeners = new Set<(transaction: Transaction) => void>();
  // StoreKit replays unfinished transactions as the connection opens, so this has to come first.
  Iap.purchaseUpdatedListener((purchase) => {
    for (const transaction of toTransactions(purchase))
      listeners.forEach((listener) => listener(transaction));
  });

  let connection: Promise<unknown> | undefined;
  const connect = () =>
    (connection ??= Iap.initConnection().catch((error: unknown) => {
      connection = undefined;
      throw error;
    }));

  return {
    async products() {
      await connect();
      const products = (await Iap.fetchProducts({ skus: [...PRODUCT_IDS], type: 'subs' })) ?? [];
      return products.flatMap(({ id, displayPrice }) => (isProductId(id) ? { id, displayPrice } : []));
    },

    // Each failure both rejects here and reaches purchaseErrorListener, so that listener is not added.
    async buy(sku, appAccountToken) {
      await connect();
      try {
        await Iap.requestPurchase({ type: 'subs', request: { apple: { sku, appAccountToken } } });
        return 'ordered';
      } catch (error) {
        const { code } = error as { code?: string };
        if (code === Iap.ErrorCode.UserCancelled) return 'cancelled';
        if (code === Iap.ErrorCode.DeferredPayment) return 'awaitingApproval';
        throw error;
      }
    },

    onTransaction(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async transactions() {
      await connect();
      const purchases = [...(await Iap.getPendingTransactionsIOS()), ...(await Iap.getAvailablePurchases())];
      return [...new Map(purchases.map((purchase) => [purchase.id, purchase])).values()].flatMap(
        toTransactions,
      );
    },

    async restore() {
      await connect();
      await Iap.restorePurchases();
    },

    manage: () => Iap.deepLinkToSubscriptions(),
  };
}
