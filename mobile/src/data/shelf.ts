import type { DeviceStorage } from '../ports';

export type Shelf = ReturnType<typeof createShelf>;

/** JSON values under one prefix of the device's storage. Each is stored behind its length, which shows damage. */
export function createShelf(storage: DeviceStorage, prefix: string) {
  const keys = () =>
    storage.keys().flatMap((key) => (key.startsWith(prefix) ? key.slice(prefix.length) : []));
  const remove = (key: string) => storage.remove(prefix + key);
  return {
    keys,
    remove,
    clear: () => keys().forEach(remove),

    /** Undefined for a value that is missing or damaged. */
    read<T>(key: string): T | undefined {
      const stored = storage.get(prefix + key) ?? '';
      const json = stored.slice(stored.indexOf(':') + 1);
      try {
        return parseInt(stored) === json.length ? JSON.parse(json) : undefined;
      } catch {
        return undefined;
      }
    },

    write(key: string, value: unknown) {
      const json = JSON.stringify(value);
      storage.set(prefix + key, `${json.length}:${json}`);
    },
  };
}
