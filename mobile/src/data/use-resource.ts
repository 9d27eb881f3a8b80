import { useCallback, useEffect, useMemo } from 'react';
import useSWR from 'swr';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useLanguage } from '../i18n/language';
import { useAccount, useDevice } from './contexts';
import { library, load, touchedBy, type Resource } from './resources';

/** The library comes back as the same object when it has not changed, and is too large to compare deeply. */
const BY_IDENTITY = { compare: Object.is };

/** What the device has of a resource, with unsent writes laid over it. Null asks for nothing. */
export function useResource<Data>(resource: Resource<Data> | null) {
  const account = useAccount();
  const { clock } = useDevice();
  const { locale } = useLanguage();
  const key = resource?.key;

  const fetcher = resource && (() => load(resource, account, locale, clock.now()));
  const swr = useSWR(key, fetcher, key === library.key ? BY_IDENTITY : undefined);
  const { data: held, mutate } = swr;

  const writes = useStore(
    account.queue.state,
    useShallow(({ pending }) =>
      pending.filter((write) => touchedBy(write).some((touched) => touched.key === key)),
    ),
  );
  const data = useMemo(
    () => writes.reduce((sum, write) => sum && resource?.overlay?.(sum, write), held ?? resource?.blank?.()),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a resource is made anew at each render, and its key names it
    [key, held, writes],
  );

  return {
    data,
    isKnown: held !== undefined,
    /** A getter, since SWR renders a component again only for the fields that it reads. */
    get error(): unknown {
      return swr.error;
    },
    refresh: useCallback(() => mutate(), [mutate]),
    /** Takes in what an answer has told us, then asks the server again. */
    update: (change: (held: Data) => Data) => mutate((current) => current && change(current)),
  };
}

/** Also asks the server: now, and whenever the language or `occasion` changes. */
export function useFreshResource<Data>(resource: Resource<Data> | null, occasion = '') {
  const result = useResource(resource);
  const { refresh } = result;
  const { locale } = useLanguage();
  useEffect(() => void refresh(), [refresh, resource?.key, locale, occasion]);
  return result;
}
