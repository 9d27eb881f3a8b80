import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from '../ports';

export function createStorage(): DeviceStorage {
  // By default MMKV answers one bad checksum by discarding the whole file, unsent ticks included.
  const mmkv = createMMKV({ id: 'daily-play', recoveryStrategy: 'recover-on-error' });
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove: (key) => void mmkv.remove(key),
    keys: () => mmkv.getAllKeys(),
  };
}
