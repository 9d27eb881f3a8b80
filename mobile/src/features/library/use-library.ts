import { useMemo } from 'react';
import { isUnlocked } from '@daily-play/domain/activities';
import type { Activity, OpenActivity } from '@daily-play/domain/api/shapes';
import type { Tier } from '@daily-play/domain/entitlement';
import { useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';

/** Whether the device both has a game's text and may show it. */
export const isOpen = (activity: Activity, tier: Tier): activity is OpenActivity =>
  !activity.locked && isUnlocked(activity, tier);

export function useLibrary(isNeeded = true) {
  const resource = useResource(isNeeded ? resources.library : null);
  return { resource, library: resource.data?.data };
}

/** What the rules for suggestions choose from. */
export function useChoice() {
  const { library } = useLibrary();
  const { tier, today, missingMaterials } = useFamily();
  return useMemo(
    () => ({
      activities: library?.activities.filter((activity) => isOpen(activity, tier)) ?? [],
      date: today,
      missingMaterials,
    }),
    [library, tier, today, missingMaterials],
  );
}
