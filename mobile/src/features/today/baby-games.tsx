import type { Activity } from '@daily-play/domain/api/shapes';
import { babyList } from '@daily-play/domain/baby-list';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Card } from '../../ui/layout';
import { Awaiting } from '../../ui/states';
import { Text } from '../../ui/text';
import { GameCard } from '../activity/game-card';
import { useDone } from '../activity/use-done';
import { useLibrary } from '../library/use-library';
import { AfterFirstPaint } from '../shell/after-first-paint';
import { useToday } from './use-today';

const FIRST_SCREENFUL = 8;

export function BabyGames() {
  const { t } = useLanguage();
  const { age } = useChild();
  const { day, resource } = useToday();
  const served = day?.plan === null ? day.babyActivities : undefined;
  // A baby has no plan to wait for, so with no signal the saved library gives the same list.
  const { library } = useLibrary(!served);
  const games = served ?? (library && babyList(library.activities, age.months));
  const doneOf = useDone();
  if (!games) return <Awaiting resource={resource} />;

  const card = (activity: Activity) => (
    <GameCard key={activity.id} activity={activity} done={doneOf(activity)} />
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
      {games.slice(0, FIRST_SCREENFUL).map(card)}
      <AfterFirstPaint>{games.slice(FIRST_SCREENFUL).map(card)}</AfterFirstPaint>
    </>
  );
}
