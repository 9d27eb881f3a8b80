import { useLocalSearchParams } from 'expo-router';
import { playableRank } from '@daily-play/domain/activities';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useChild, useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/list';
import { Ornament } from '../../ui/ornament';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ActivityCard } from '../activity/activity-card';
import { useLibrary } from '../library/use-library';
import { NotFoundScreen } from '../shell/not-found-screen';
import { kindOfSkill } from './kind-of-skill';

export function SkillScreen() {
  const { t } = useLanguage();
  const params = useLocalSearchParams<{ id: string }>();
  const { library } = useLibrary();
  const { tier } = useFamily();
  const { age } = useChild();
  const skill = library?.skills.find(({ id }) => id === Number(params.id));
  if (!library || !skill) return <NotFoundScreen />;

  const rank = (activity: Activity) => playableRank(activity, tier, age.months);
  const activities = library.activities
    .filter(({ id }) => skill.activityIds.includes(id))
    .sort((a, b) => rank(a) - rank(b));
  return (
    <Screen leave="back">
      <Text kind="title" heading={1}>
        {skill.label}
      </Text>
      <Row>
        <Ornament>
          <AreaTile area={skill.area} size={40} />
        </Ornament>
        <Text kind="small" color="muted">
          {t(`area.${skill.area}`)} · {kindOfSkill(skill, t)}
        </Text>
      </Row>
      <Section title={t('stages.games')}>
        {activities.map((activity) => (
          <ActivityCard key={activity.id} activity={activity} />
        ))}
      </Section>
    </Screen>
  );
}
