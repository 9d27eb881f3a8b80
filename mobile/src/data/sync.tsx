import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { isApiError } from '@daily-play/domain/api/errors';
import type { Child } from '@daily-play/domain/api/shapes';
import { monthOf } from '@daily-play/domain/dates';
import { useAccount, useDevice } from './contexts';
import { useFamily } from './family';
import * as resources from './resources';
import { onForeground } from './time';
import { useFreshResource } from './use-resource';

/** Keeps the device and the server in step: sends what waits, and fetches all that any screen needs offline. */
export function Sync() {
  const { me, today, children } = useFamily();
  const { cache, mutate } = useSWRConfig();
  useSending();
  useFreshResource(resources.me, today);
  useFreshResource(resources.children, [today, me.family.isOwner, me.mustChooseChild].join());
  useFreshResource(resources.library, me.entitlement.tier);

  const childIds = children.map(({ id }) => id).join();
  useEffect(() => {
    for (const key of cache.keys()) {
      // Mutating first makes SWR discard a reply that is still on its way.
      if (resources.isObsolete(key, childIds.split(','), monthOf(today)))
        void mutate(key, undefined, false).then(() => cache.delete(key));
    }
  }, [cache, mutate, childIds, today]);

  return children.map((child) => <ChildSync key={child.id} child={child} />);
}

function ChildSync({ child }: { child: Child }) {
  const { me, today, playing } = useFamily();
  const { mutate } = useSWRConfig();
  const occasion = [today, me.entitlement.tier, child.birthDate, child.dueDate].join();
  const hasDay = playing.includes(child) && !me.mustChooseChild;
  const { data: day, error } = useFreshResource(hasDay ? resources.today(child.id) : null, occasion);
  useFreshResource(resources.calendar(child.id, monthOf(today)), day?.plan?.items.map(({ id }) => id).join());
  useFreshResource(resources.progress(child.id));

  useEffect(() => {
    if (!isApiError(error, 'not_found', 'archived', 'choose_child')) return;
    // The family has changed behind this device's back.
    void mutate(resources.me.key);
    void mutate(resources.children.key);
  }, [error, mutate]);
  return null;
}

function useSending() {
  const { online } = useDevice();
  const { queue, purchases } = useAccount();
  const { mutate } = useSWRConfig();

  useEffect(() => {
    const resume = () => {
      void queue.flush();
      purchases.recheckQuietly();
    };
    const stops = [
      queue.start({
        // The write moves from the queue into the cache, and older replies are discarded, so it never flickers back.
        onSent: (write) =>
          Promise.all(
            resources
              .touchedBy(write)
              .map(({ key, overlay, blank }) =>
                mutate(key, (held = blank?.()) => held && overlay?.(held, write), false),
              ),
          ),
        onEmptied: (writes) =>
          new Set(writes.flatMap(resources.touchedBy).map(({ key }) => key)).forEach((key) => mutate(key)),
      }),
      purchases.access.subscribe(() => mutate(resources.me.key)),
      purchases.start(),
      online.subscribe((isOnline) => isOnline && resume()),
      onForeground(resume),
    ];
    return () => stops.forEach((stop) => stop());
  }, [online, queue, purchases, mutate]);
}

/** Reads everything again, as when the parent pulls a screen down. A download of the library is not waited for. */
export function useRefreshAll() {
  const { queue } = useAccount();
  const { cache, mutate } = useSWRConfig();
  return async () => {
    void queue.flush();
    void mutate(resources.library.key);
    await Promise.all(
      [...cache.keys()].filter((key) => key !== resources.library.key).map((key) => mutate(key)),
    );
  };
}
