import '@expo/metro-runtime';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { loadAsync } from 'expo-font';
import { createStorage } from '@daily-play/mobile/src/platform/storage';
import type { Keychain } from '@daily-play/mobile/src/ports';
import { startApp } from '@daily-play/mobile/src/start-app';
import { fonts } from '@daily-play/mobile/src/ui/theme';
import { clock, followServerClock } from './clock';
import { DevMenu } from './menu';
import { network } from './network';
import { reminders } from './reminders';
import { saved } from './saved';
import { sharing } from './sharing';
import { StandInSheet } from './sheet';
import { signIn } from './sign-in';
import { store } from './store';

const secret = saved<string>('keychain');
const keychain: Keychain = {
  get: async () => secret.get(),
  set: async (value) => secret.set(value),
  clear: async () => secret.set(null),
};

// The iPhone build has these fonts built in.
loadAsync({ [fonts.regular]: Nunito_500Medium, [fonts.bold]: Nunito_800ExtraBold }).catch(console.warn);
followServerClock();

startApp(
  { signIn, store, reminders, sharing, storage: createStorage(), keychain, network, clock },
  <>
    <DevMenu />
    <StandInSheet />
  </>,
);
