import { suggestWithoutPlan } from '@daily-play/domain/recommendations';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Section } from '../../ui/list';
import { ActivityCard } from '../activity/activity-card';
import { useDone } from '../activity/use-done';
import { useChoice } from '../library/use-library';

export function Meanwhile() {
  const { t } = useLanguage();
  const doneOf = useDone();
  const activities = suggestWithoutPlan({ ...useChoice(), ageMonths: useChild().age.months });
  if (activities.length === 0) return null;
  return (
    <Section title={t('today.meanwhile')}>
      {activities.map((activity) => (
        <ActivityCard key={activity.id} activity={activity} done={doneOf(activity)} />
      ))}
    </Section>
  );
}
