import { createStore } from 'zustand/vanilla';
import type { Locale } from '@daily-play/domain/locales';
import type { Ports } from '../ports';
import { createApi } from './api';
import { createCache } from './cache';
import type { Client } from './client';
import type { Notify } from './notices';
import { createPurchases } from './purchases';
import { createQueue } from './queue';
import { createShelf } from './shelf';
import { saveTokens } from './tokens';

// The number in each prefix is the version of what is stored under it.
const SESSION = 'session.1.';
const CACHES = 'cache.1.';
const QUEUES = 'queue.1.';

interface Saved {
  userId: string;
  /** The server or Apple ended the session. What is saved stays readable, and writes wait for the same user. */
  isExpired: boolean;
  /** The language that the parent chose, if they have. */
  locale: Locale | null;
}

export type Account = ReturnType<typeof openAccount>;

let opened = 0;

function openAccount(userId: string, ports: Ports, client: Client, notify: Notify, onRefused: () => void) {
  const { storage, clock, store } = ports;
  const api = createApi(userId, client, ports, onRefused);
  return {
    /** Differs for each sign-in, so that no screen state carries over. */
    serial: ++opened,
    userId,
    api,
    cache: createCache(createShelf(storage, `${CACHES}${userId}.`), notify),
    queue: createQueue(createShelf(storage, `${QUEUES}${userId}.`), api, clock, notify),
    purchases: createPurchases(store, api),
  };
}

/** Who is signed in on this device, and the ways in and out. */
export function createSession(ports: Ports, client: Client, notify: Notify) {
  const { storage, keychain, reminders } = ports;
  const shelf = createShelf(storage, SESSION);
  const saved = shelf.read<Saved>('user');
  const open = (userId: string) => openAccount(userId, ports, client, notify, expire);
  const state = createStore(() => ({
    account: saved ? open(saved.userId) : null,
    isExpired: saved?.isExpired ?? false,
    locale: saved?.locale ?? null,
    showsSaved: false,
  }));
  state.subscribe(({ account, isExpired, locale }) => {
    try {
      if (account) shelf.write('user', { userId: account.userId, isExpired, locale } satisfies Saved);
      else shelf.clear();
    } catch {
      notify('storageFull');
    }
  });

  // The keychain survives a reinstall, and ordinary storage does not.
  let cleaning: Promise<unknown> = saved ? Promise.resolve() : Promise.allSettled([keychain.clear()]);

  function forgetTokens(account: Account) {
    const refreshToken = account.api.close();
    // With no connection the token is not revoked, but then nobody has it any more.
    if (refreshToken) client.send('POST /auth/sign-out', { body: { refreshToken } }).catch(() => {});
    cleaning = Promise.allSettled([keychain.clear(), reminders.cancel()]);
  }

  function expire() {
    const { account, isExpired } = state.getState();
    if (!account || isExpired) return;
    forgetTokens(account);
    state.setState({ isExpired: true, showsSaved: false });
  }
  ports.signIn.onRevoked(expire);

  return {
    state,
    setLocale: (locale: Locale | null) => state.setState({ locale }),
    showSaved: (showsSaved: boolean) => state.setState({ showsSaved }),

    async signIn() {
      const { nonce } = (await client.send('POST /auth/nonce', {})).data;
      const credential = await ports.signIn.request(nonce);
      if (!credential) return;
      const { data: tokens } = await client.send('POST /auth/apple', { body: { ...credential, nonce } });

      const previous = state.getState().account;
      previous?.api.close();
      previous?.cache.close();
      if (previous?.userId !== tokens.userId) createShelf(storage, CACHES).clear();
      await cleaning;
      await saveTokens(ports, tokens);
      state.setState({ account: open(tokens.userId), isExpired: false });
    },

    signOut() {
      const { account } = state.getState();
      if (!account) return;
      forgetTokens(account);
      account.cache.close();
      for (const prefix of [CACHES, `${QUEUES}${account.userId}.`]) createShelf(storage, prefix).clear();
      state.setState({ account: null, isExpired: false, locale: null });
    },
  };
}
