import type { BodyOf } from '@daily-play/domain/api/endpoints';
import type { Area } from '@daily-play/domain/areas';
import type { LocalDate } from '@daily-play/domain/dates';
import type { Api } from './api';

/** The wanted state, never a toggle, so that sending a write twice does no harm. These shapes are stored on devices. */
export type Change =
  | {
      kind: 'done';
      childId: string;
      /** Null for a play outside the plan. */
      item: { id: string; date: LocalDate } | null;
      activity: { id: number; area: Area; title: string };
      done: boolean;
      rating: number | null;
    }
  | { kind: 'skill'; childId: string; skillId: number; ticked: boolean }
  | { kind: 'favourite'; childId: string; activityId: number; favourite: boolean }
  | { kind: 'missing'; key: string; missing: boolean }
  | { kind: 'settings'; settings: BodyOf<'PATCH /me'> };

export type Write = Change & { at: string; localDate: LocalDate };

export function sendWrite(api: Api, write: Write) {
  const stamp = { at: write.at, localDate: write.localDate };
  switch (write.kind) {
    case 'done': {
      const { childId, item, activity, done, rating } = write;
      return item
        ? api.call('POST /plan-items/:id/done', { params: { id: item.id }, body: { done, rating, ...stamp } })
        : api.call('POST /plays', { body: { childId, activityId: activity.id, done, rating, ...stamp } });
    }
    case 'skill':
      return api.call('POST /skill-ticks', { body: write });
    case 'favourite':
      return api.call('POST /favourites', { body: write });
    case 'missing':
      return api.call('POST /missing-materials', { body: write });
    case 'settings':
      return api.call('PATCH /me', { body: write.settings });
  }
}
