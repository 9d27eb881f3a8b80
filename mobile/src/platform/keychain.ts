import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../ports';

const KEY = 'tokens';
/** Readable while the phone is locked, so that a request in flight can finish, and never copied to another device. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  get: () => SecureStore.getItemAsync(KEY, OPTIONS),
  set: (secret) => SecureStore.setItemAsync(KEY, secret, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
