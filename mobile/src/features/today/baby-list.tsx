import type { Activity } from '@daily-play/domain/api/shapes';
import { babyList } from '@daily-play/domain/baby-list';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ActivityCard } from '../activity/activity-card';
import { useDone } from '../activity/use-done';
import { useLibrary } from '../library/use-library';
import { AfterFirstPaint } from '../shell/after-first-paint';
import { useToday } from './use-today';

const FIRST_SCREENFUL = 8;

export function BabyList() {
  const { t } = useLanguage();
  const { age } = useChild();
  const { day, resource } = useToday();
  const served = day?.plan === null ? day.babyActivities : undefined;
  // A baby has no plan to wait for, so with no signal the saved library gives the same list.
  const { library } = useLibrary(!served);
  const activities = served ?? (library && babyList(library.activities, age.months));
  const doneOf = useDone();
  if (!activities) return <Awaiting resource={resource} />;

  const card = (activity: Activity) => (
    <ActivityCard key={activity.id} activity={activity} done={doneOf(activity)} />
  );
  return (
    <>
      <Card note gap="xs">
        <Text kind="strong" heading={2}>
          {t('today.babyTitle')}
        </Text>
        <Text kind="small" color="muted">
          {t('today.babyBody')}
        </Text>
      </Card>
      {activities.slice(0, FIRST_SCREENFUL).map(card)}
      <AfterFirstPaint>{activities.slice(FIRST_SCREENFUL).map(card)}</AfterFirstPaint>
    </>
  );
}
