import type { Cache, State } from 'swr';
import { getOrMake } from '@daily-play/domain/collections';
import type { Notify } from './notices';
import type { Shelf } from './shelf';

/** SWR's cache, kept on the device. An entry is read only when a screen first asks, so the library never delays Home. */
export function createCache(shelf: Shelf, notify: Notify) {
  const entries = new Map<string, State>();
  let isClosed = false;

  const cache: Cache = {
    keys: () => new Set([...entries.keys(), ...shelf.keys()]).values(),
    get: (key) => getOrMake(entries, key, () => ({ data: shelf.read(key) })),
    set(key, entry) {
      const isNew = entry.data !== undefined && entry.data !== cache.get(key)?.data;
      entries.set(key, entry);
      try {
        if (isNew && !isClosed) shelf.write(key, entry.data);
      } catch {
        notify('storageFull');
      }
    },
    delete(key) {
      entries.delete(key);
      shelf.remove(key);
    },
  };
  /** After `close`, replies that are still on their way no longer reach the disk. */
  return { ...cache, close: () => void (isClosed = true) };
}
