import { useEffect } from 'react';
import { useSWRConfig } from 'swr';
import { isApiError } from '@daily-play/domain/api/errors';
import type { Child } from '@daily-play/domain/api/shapes';
import { monthOf } from '@daily-play/domain/dates';
import { useFamily } from './family';
import * as resources from './resources';
import { useFreshResource } from './use-resource';
import { useSending } from './use-sending';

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
  // The month lists today's plan, so on a new day it waits for the plan to be made.
  const isPlanning = hasDay && day?.date !== today;
  useFreshResource(
    isPlanning ? null : resources.calendar(child.id, monthOf(today)),
    day?.plan?.items.map(({ id }) => id).join(),
  );
  useFreshResource(resources.progress(child.id));

  useEffect(() => {
    if (!isApiError(error, 'not_found', 'archived', 'choose_child')) return;
    // The family has changed behind this device's back.
    void mutate(resources.me.key);
    void mutate(resources.children.key);
  }, [error, mutate]);
  return null;
}
