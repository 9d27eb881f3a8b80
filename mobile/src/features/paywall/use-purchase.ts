import { useEffect, useState } from 'react';
import type { ProductId } from '@daily-play/domain/entitlement';
import { useAccount, useDevice } from '../../data/contexts';
import type { Verdict } from '../../data/purchases';

const SLOW_AFTER_MS = 30_000;

type Stage = 'pending' | 'slow' | 'awaitingApproval' | 'refused' | 'inUse' | 'nothingToRestore';

/** Where a purchase stands. Success has no stage: it shows as the family's tier changing. */
export function usePurchase() {
  const { store } = useDevice();
  const { userId, purchases } = useAccount();
  const [stage, setStage] = useState<Stage | null>(null);
  const [isOrdering, setOrdering] = useState(false);

  useEffect(() => {
    if (stage !== 'pending') return;
    const timer = setTimeout(() => setStage('slow'), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  useEffect(() => {
    if (!isOrdering) return;
    return purchases.latest.subscribe(({ verdict }) => verdict && setStage(stageAfter([verdict], 'refused')));
  }, [purchases, isOrdering]);

  return {
    stage,
    async buy(productId: ProductId) {
      setOrdering(true);
      setStage('pending');
      const outcome = await store.buy(productId, userId).catch(() => 'refused' as const);
      // Buying what is already owned brings no new transaction, so the ones that the store holds are sent too.
      if (outcome === 'ordered') return purchases.recheckQuietly();
      setOrdering(false);
      setStage(outcome === 'cancelled' ? null : outcome);
    },
    async restore() {
      setOrdering(false);
      setStage(null);
      // The parent may dismiss the store's request for a password; what the phone already holds is still worth sending.
      await store.restore().catch(() => {});
      setStage(stageAfter(await purchases.recheck(), 'nothingToRestore'));
    },
  };
}

function stageAfter(verdicts: Verdict[], otherwise: Stage): Stage {
  if (verdicts.includes('premium')) return 'pending';
  return verdicts.includes('inUse') ? 'inUse' : otherwise;
}
