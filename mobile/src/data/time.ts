import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Clock } from '../ports';
import { useDevice } from './contexts';

export function onForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => subscription.remove();
}

/** A timer set for midnight would miss a change of clock or time zone, so this looks often. */
function onTimePassing(listener: () => void) {
  const timer = setInterval(listener, 2000);
  const unsubscribe = onForeground(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Something worked out from the clock. The component renders again only when it changes. */
export function useFromClock<T extends string>(read: (clock: Clock) => T) {
  const { clock } = useDevice();
  return useSyncExternalStore(onTimePassing, () => read(clock));
}
