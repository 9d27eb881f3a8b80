import { useEffect, useRef, type FocusEvent } from 'react';

export function useScreenFocus(isShown: boolean) {
  const last = useRef<HTMLElement>(null);
  useEffect(() => {
    // After a change of tab the focus is on that tab, and stays there.
    if (isShown && document.activeElement?.role !== 'tab') last.current?.focus({ preventScroll: true });
  }, [isShown]);
  return { inert: !isShown, onFocus: ({ target }: FocusEvent<HTMLElement>) => void (last.current = target) };
}
