import type { ProductId } from '@daily-play/domain/entitlement';
import type { Store, Transaction } from '@daily-play/mobile/src/ports';
import { clock } from './clock';
import { post } from './dev-api';
import { saved } from './saved';
import { ask } from './sheet';

const OFFERS: Record<ProductId, { euros: number; days: number }> = {
  'premium.monthly': { euros: 4.99, days: 30 },
  'premium.yearly': { euros: 39.99, days: 365 },
};
const DELAYS_MS = { Succeed: 0, 'Await approval (10 s)': 10_000, 'Stall (35 s)': 35_000 };

interface Bought {
  productId: ProductId;
  transactionId: string;
  appAccountToken: string;
  expiresAt: string;
  signedAt: string;
}

const bought = saved<Bought>('subscription');
export const storeIsDown = saved<boolean>('store-is-down');
const listeners = new Set<(transaction: Transaction) => void>();

async function sign(facts: Bought): Promise<Transaction> {
  const { signedTransaction } = await post<{ signedTransaction: string }>('/dev/transaction', facts);
  return { signed: signedTransaction, finish: async () => {} };
}

async function deliver(facts: Bought) {
  bought.set(facts);
  // With the dev server out of reach nothing can be signed; the app then finds it among `transactions`.
  const transaction = await sign(facts).catch(() => null);
  if (transaction) listeners.forEach((listener) => listener(transaction));
}

const daysFromNow = (days: number) => new Date(clock.now().getTime() + days * 86_400_000).toISOString();

export async function expireSubscription() {
  const facts = bought.get();
  if (facts) await deliver({ ...facts, expiresAt: daysFromNow(-0.001), signedAt: daysFromNow(0) });
}

export const store: Store = {
  async products() {
    const price = new Intl.NumberFormat(navigator.language, { style: 'currency', currency: 'EUR' });
    const offers = storeIsDown.get() ? [] : Object.entries(OFFERS);
    return offers.map(([id, { euros }]) => ({ id: id as ProductId, displayPrice: price.format(euros) }));
  },

  async buy(productId, appAccountToken) {
    const answer = await ask('Stand-in for the App Store', [
      'Succeed',
      'Await approval (10 s)',
      'Stall (35 s)',
      'Fail',
      'Cancel',
    ]);
    if (!answer || answer === 'Cancel') return 'cancelled';
    if (answer === 'Fail') throw new Error('The stand-in was told to fail.');
    const facts = {
      productId,
      appAccountToken,
      transactionId: crypto.randomUUID(),
      expiresAt: daysFromNow(OFFERS[productId].days),
      signedAt: daysFromNow(0),
    };
    setTimeout(() => deliver(facts), DELAYS_MS[answer]);
    return answer === 'Await approval (10 s)' ? 'awaitingApproval' : 'ordered';
  },

  onTransaction(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  async transactions() {
    const facts = bought.get();
    return facts && facts.expiresAt > daysFromNow(0) ? [await sign(facts)] : [];
  },

  restore: async () => {},

  async manage() {
    const answer = await ask("Stand-in for the App Store's subscriptions", [
      'Expire the subscription now',
      'Close',
    ]);
    if (answer === 'Expire the subscription now') await expireSubscription();
  },
};
