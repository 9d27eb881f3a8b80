import { addNetworkStateListener } from 'expo-network';
import type { Network } from '../ports';

export const createNetwork = (apiUrl: string): Network => ({
  fetch: (path, init) => fetch(apiUrl.replace(/\/$/, '') + path, init),
  onChange(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected ?? true));
    return () => subscription.remove();
  },
});
