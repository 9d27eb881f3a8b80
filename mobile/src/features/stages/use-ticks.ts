import { useMemo } from 'react';
import { tickDates } from '@daily-play/domain/skills';
import { useChild } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';

/** The date on which each of the selected child's skills was ticked. */
export function useTicks() {
  const { data } = useResource(resources.progress(useChild().id));
  return useMemo(() => tickDates(data?.ticks ?? []), [data]);
}
