import { useSWRConfig } from 'swr';
import { useAccount } from './contexts';
import * as resources from './resources';

/** Reads everything again, as when the parent pulls a screen down. A download of the library is not waited for. */
export function useRefreshAll() {
  const { queue } = useAccount();
  const { cache, mutate } = useSWRConfig();
  return async () => {
    void queue.flush();
    void mutate(resources.library.key);
    await Promise.all(
      [...cache.keys()].filter((key) => key !== resources.library.key).map((key) => mutate(key)),
    );
  };
}
