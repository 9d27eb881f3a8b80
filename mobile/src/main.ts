import Constants from 'expo-constants';
import { localDateOf } from '@daily-play/domain/dates';
import { keychain } from './platform/keychain';
import { createNetwork } from './platform/network';
import { reminders } from './platform/reminders';
import { sharing } from './platform/sharing';
import { signIn } from './platform/sign-in';
import { createStorage } from './platform/storage';
import { createStore } from './platform/store';
import { startApp } from './start-app';

startApp({
  signIn,
  store: createStore(),
  reminders,
  sharing,
  storage: createStorage(),
  keychain,
  network: createNetwork(Constants.expoConfig?.extra?.apiUrl),
  clock: { now: () => new Date(), today: () => localDateOf(new Date()) },
});
