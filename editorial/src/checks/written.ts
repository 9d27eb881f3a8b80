import type { Content, Row } from '@daily-play/domain/content';
import { subjectOf } from '../rows';

export type WrittenActivity = Row<'activities'> & { subject: string; text: Row<'activityTexts'> };

/** Each activity that has an English text, with that text. */
export function writtenActivities({ activities, activityTexts }: Content): WrittenActivity[] {
  const english = new Map(
    activityTexts.filter((text) => text.locale === 'en').map((text) => [text.activityId, text]),
  );
  return activities.flatMap((activity) => {
    const text = english.get(activity.id);
    return text ? [{ ...activity, subject: subjectOf('activities', activity), text }] : [];
  });
}
