import { files } from 'expo-file-system';
import { shared } from 'expo-sharing';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { sharing } from './sharing';

jest.mock('react-native', () => ({}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: (listener) => [{ isConnected: false }, {}].forEach((state) => listener(state)),
}));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => /^[\w.-]+$/.test(key) && items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});
jest.mock('expo-file-system', () => {
  const files = new Map();
  function File(...parts) {
    const file = {
      uri: parts.join('/'),
      create: () => files.set(file.uri, ''),
      write: (text) => files.set(file.uri, text),
      delete: () => files.delete(file.uri),
      async move(destination) {
        destination.write(files.get(file.uri));
        file.delete();
        file.uri = destination.uri;
      },
    };
    return file;
  }
  return { files, File, Paths: { cache: 'cache' } };
});
jest.mock('expo-print', () => ({
  printToFileAsync: async ({ html }) =>
    jest.requireMock('expo-file-system').files.set('page.pdf', html) && { uri: 'page.pdf' },
}));
jest.mock('expo-sharing', () => {
  const shared = [];
  return {
    shared,
    shareAsync: async (uri, { UTI }) =>
      shared.push([uri, UTI, jest.requireMock('expo-file-system').files.get(uri)]),
  };
});

test('the keychain keeps a secret until it is cleared', async () => {
  await keychain.set('secret');
  expect(await keychain.get()).toBe('secret');
  await keychain.clear();
  expect(await keychain.get()).toBeNull();
});

test('a shared file is there for the share sheet under its name, and gone after it', async () => {
  await sharing.json('data.json', '{}');
  await sharing.page('summary.pdf', '<h1>');
  expect([shared, files.size]).toEqual([
    [
      ['cache/data.json', 'public.json', '{}'],
      ['cache/summary.pdf', 'com.adobe.pdf', '<h1>'],
    ],
    0,
  ]);
});

test('an unknown network state counts as connected, so that the app tries', () => {
  const heard = [];
  createNetwork('https://example.com').onChange((connected) => heard.push(connected));
  expect(heard).toEqual([false, true]);
});
