import type { Activity } from '@daily-play/domain/api/shapes';
import { monthOf } from '@daily-play/domain/dates';
import { useAccount } from '../../data/contexts';
import { useChild, useFamily } from '../../data/family';
import * as resources from '../../data/resources';
import { useResource } from '../../data/use-resource';
import { useToday } from '../today/use-today';

export type Done = ReturnType<ReturnType<typeof useDone>>;

/**
 * Whether a game is done today, and the way to mark it: as the plan's item if it is one, and otherwise as a play.
 * With `together`, it is a play for each of those children.
 */
export function useDone(together?: string[]) {
  const { queue } = useAccount();
  const { today } = useFamily();
  const selected = useChild();
  const { day } = useToday();
  const { data: month } = useResource(resources.calendar(together?.[0] ?? selected.id, monthOf(today)));
  const plays = month?.days
    .find(({ date }) => date === today)
    ?.entries.filter((entry) => entry.itemId === null);

  return ({ id, area, title }: Activity) => {
    const item = together ? undefined : day?.plan?.items.find((one) => one.activity.id === id);
    const record = item ?? plays?.find((play) => play.activityId === id);
    return {
      item,
      isDone: record?.status === 'done',
      rating: record?.rating ?? null,
      mark(done: boolean, rating: number | null = null) {
        for (const childId of together ?? [selected.id]) {
          queue.push({
            kind: 'done',
            childId,
            item: item ? { id: item.id, date: today } : null,
            activity: { id, area, title },
            done,
            rating,
          });
        }
      },
    };
  };
}
