import { createStore } from 'zustand/vanilla';
import { isApiError } from '@daily-play/domain/api/errors';
import type { Tier } from '@daily-play/domain/entitlement';
import type { Store, Transaction } from '../ports';
import type { Api } from './api';
import { createBackoff } from './backoff';
import { singleFlight } from './single-flight';

/** The tier that a transaction gave, or why the server would not have it. */
export type Verdict = Tier | 'invalid' | 'inUse';

/** Carries the store's transactions to our server, and finishes each only once the server has given its verdict. */
export function createPurchases(store: Store, api: Api) {
  /** `access` changes only when the server's answer does, so that asking again sets nothing off. */
  const access = createStore<string | null>(() => null);
  const latest = createStore<{ verdict?: Verdict }>(() => ({}));
  let isRunning = false;

  async function verdictOn({ signed }: Transaction): Promise<Verdict> {
    try {
      const { tier, expiresAt } = await api.call('POST /entitlement/verify', {
        body: { signedTransaction: signed },
      });
      access.setState(`${tier} ${expiresAt}`);
      return tier;
    } catch (error) {
      if (isApiError(error, 'invalid')) return 'invalid';
      if (isApiError(error, 'purchase_in_use')) return 'inUse';
      if (isRunning) backoff.retry(error);
      throw error;
    }
  }

  async function settle(transaction: Transaction) {
    const verdict = await verdictOn(transaction);
    latest.setState({ verdict });
    await transaction.finish();
    return verdict;
  }

  const recheck = singleFlight(async () => {
    // A store that cannot be asked has nothing to tell, and nothing never downgrades.
    const transactions = await store.transactions().catch(() => []);
    const verdicts: Verdict[] = [];
    for (const transaction of transactions) verdicts.push(await settle(transaction));
    return verdicts;
  });
  const recheckQuietly = () => void recheck().catch(() => {});
  const backoff = createBackoff(recheckQuietly);

  return {
    access,
    latest,
    recheck,
    recheckQuietly,
    start() {
      isRunning = true;
      const unsubscribe = store.onTransaction((transaction) => void settle(transaction).catch(() => {}));
      recheckQuietly();
      return () => {
        isRunning = false;
        unsubscribe();
        backoff.reset();
      };
    },
  };
}
