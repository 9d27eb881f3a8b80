import { useMemo } from 'react';
import { ageOn } from '@daily-play/domain/age';
import { pickTogether } from '@daily-play/domain/recommendations';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Section } from '../../ui/list';
import { ActivityCard } from '../activity/activity-card';
import { useDone } from '../activity/use-done';
import { useChoice } from '../library/use-library';

export function PlayTogether() {
  const { t } = useLanguage();
  const { children, today } = useFamily();
  const choice = useChoice();
  const pick = useMemo(
    () =>
      pickTogether({
        ...choice,
        children: children.map((child) => ({ ...child, ageMonths: ageOn(child, today).months })),
      }),
    [choice, children, today],
  );
  const ids = pick?.children.map(({ id }) => id);
  const doneOf = useDone(ids);
  if (!pick) return null;
  const names = pick.children.map(({ name }) => name).join(', ');
  return (
    <Section title={t('today.together')}>
      <ActivityCard
        activity={pick.activity}
        together={ids}
        done={doneOf(pick.activity)}
        reason={t('today.togetherFor', { names })}
      />
    </Section>
  );
}
