import { router } from 'expo-router';
import type { Skill } from '@daily-play/domain/api/shapes';
import { recommend } from '@daily-play/domain/recommendations';
import { untickedAreas } from '@daily-play/domain/skills';
import { useChild, useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { LockIcon, SparklesIcon } from '../../ui/icons';
import { Group, ListRow, Section } from '../../ui/list';
import { Note } from '../../ui/note';
import { ActivityCard } from '../activity/activity-card';
import { useChoice } from '../library/use-library';
import { useTicks } from './use-ticks';

export function Recommended({ skills }: { skills: Skill[] }) {
  const { t } = useLanguage();
  const { tier } = useFamily();
  const choice = {
    ...useChoice(),
    ageMonths: useChild().age.months,
    untickedSkills: untickedAreas(skills, useTicks()),
  };

  if (tier === 'free') {
    return (
      <Group>
        <ListRow
          icon={LockIcon}
          title={t('common.seePremium')}
          detail={t('stages.recommendedLocked')}
          onPress={() => router.push('/paywall')}
        />
      </Group>
    );
  }
  if (choice.untickedSkills.size === 0) return <Note icon={SparklesIcon} text={t('stages.allNoticed')} />;
  return (
    <Section title={t('stages.recommended')}>
      {recommend(choice).map(({ activity, skillId }) => (
        <ActivityCard
          key={activity.id}
          activity={activity}
          reason={t('today.forSkill', { skill: skills.find(({ id }) => id === skillId)?.label })}
        />
      ))}
    </Section>
  );
}
