import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { useAccount, useDevice } from './contexts';
import * as resources from './resources';
import { onForeground } from './time';

export function useSending() {
  const { online } = useDevice();
  const { queue, purchases } = useAccount();
  const { mutate } = useSWRConfig();

  useEffect(() => {
    const resume = () => {
      void queue.flush();
      purchases.recheckQuietly();
    };
    const stops = [
      queue.start({
        // The write moves from the queue into the cache, and older replies are discarded, so it never flickers back.
        onSent: (write) =>
          Promise.all(
            resources
              .touchedBy(write)
              .map(({ key, overlay, blank }) =>
                mutate(key, (held = blank?.()) => held && overlay?.(held, write), false),
              ),
          ),
        onEmptied: (writes) =>
          new Set(writes.flatMap(resources.touchedBy).map(({ key }) => key)).forEach((key) => mutate(key)),
      }),
      purchases.access.subscribe(() => mutate(resources.me.key)),
      purchases.start(),
      online.subscribe((isOnline) => isOnline && resume()),
      onForeground(resume),
    ];
    return () => stops.forEach((stop) => stop());
  }, [online, queue, purchases, mutate]);
}
