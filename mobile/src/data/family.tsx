import { createContext, useMemo, useState, type ReactNode } from 'react';
import useSWR from 'swr';
import { ageOn } from '@daily-play/domain/age';
import type { Child, Me } from '@daily-play/domain/api/shapes';
import { tierOnDevice } from '@daily-play/domain/entitlement';
import { useProvided } from './contexts';
import { useFromClock } from './time';

function useFamilyValue(me: Me, children: Child[]) {
  const today = useFromClock((clock) => clock.today());
  const tier = useFromClock((clock) => tierOnDevice(me.entitlement, clock.now()));
  const { data: selectedId, mutate: select } = useSWR<string>('selected-child', null);

  return useMemo(() => {
    const active = children.filter((child) => !child.archived);
    // On the free tier only the first active child has a plan, as when the owner has yet to choose after a lapse.
    const playing = me.entitlement.tier === 'free' ? active.slice(0, 1) : active;
    const choices = [...playing, ...children.filter((child) => child.archived)];
    const selected = choices.find(({ id }) => id === selectedId) ?? choices[0];
    const missingMaterials = new Set(me.missingMaterials);
    return {
      me,
      today,
      tier,
      children,
      active,
      playing,
      choices,
      selected,
      select: (id: string) => void select(id),
      missingMaterials,
    };
  }, [me, today, tier, children, selectedId, select]);
}

const FamilyContext = createContext<ReturnType<typeof useFamilyValue> | null>(null);

export function FamilyProvider({
  me,
  childList,
  children,
}: {
  me: Me;
  childList: Child[];
  children: ReactNode;
}) {
  return <FamilyContext value={useFamilyValue(me, childList)}>{children}</FamilyContext>;
}

/** The signed-in family as of today. `tier` is what the device honours, which is free after 72 hours unverified. */
export const useFamily = () => useProvided(FamilyContext);

/** The selected child. After the only child is deleted, a screen on its way out keeps the one it opened with. */
export function useChild() {
  const { selected, today } = useFamily();
  const [first] = useState(selected);
  const child = selected ?? first;
  if (!child) throw new Error('This screen needs a child.');
  return useMemo(() => ({ ...child, age: ageOn(child, today) }), [child, today]);
}
