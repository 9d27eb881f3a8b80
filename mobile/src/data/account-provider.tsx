import { useMemo, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { SWRConfig } from 'swr';
import { isApiError } from '@daily-play/domain/api/errors';
import { AccountContext, useDevice } from './contexts';
import type { Account } from './session';
import { onForeground } from './time';

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const { online } = useDevice();
  const config = useMemo(
    () => ({
      provider: () => account.cache,
      // Reading a resource fetches nothing. `useFreshResource` does, mostly from sync.tsx.
      revalidateOnMount: false,
      revalidateIfStale: false,
      // Being offline needs no retries: the client finds out when the server is back.
      shouldRetryOnError: (error: unknown) =>
        isApiError(error, 'unavailable', 'rate_limited', 'internal', 'wrong_date'),
      errorRetryInterval: 2000,
      isOnline: () => true,
      isVisible: () => AppState.currentState !== 'background',
      initFocus: onForeground,
      initReconnect: (revalidate: () => void) => online.subscribe((isOnline) => isOnline && revalidate()),
    }),
    [account, online],
  );
  return (
    <AccountContext value={account}>
      <SWRConfig value={config}>{children}</SWRConfig>
    </AccountContext>
  );
}
