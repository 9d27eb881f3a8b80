import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet } from 'react-native';
import type { OpenActivity } from '@daily-play/domain/api/shapes';
import { useChild } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { LanguagesIcon, LightbulbIcon, SproutIcon, TriangleAlertIcon } from '../../ui/icons';
import { Card, Row } from '../../ui/layout';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ActivityActions } from './activity-actions';
import { FavouriteButton } from './favourite-button';
import { Hero } from './hero';
import { Materials } from './materials';
import { ReadAloud } from './read-aloud';
import { Steps } from './steps';

const VARIATIONS = ['easier', 'harder'] as const;

const styles = StyleSheet.create({
  variations: { alignItems: 'stretch' },
  variation: { flexGrow: 1, flexBasis: 150 },
});

export function Instructions({ activity, together }: { activity: OpenActivity; together?: string[] }) {
  const { t, locale } = useLanguage();
  const tint = useTheme().area(activity.area);
  const { name, age } = useChild();
  // Hands are busy during a game. A device may refuse, and then has nothing to deactivate.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const ages = t('unit.monthRange', { from: activity.minAgeMonths, count: activity.maxAgeMonths });
  const barActions = (
    <>
      <ReadAloud activity={activity} tint={tint.ink} />
      <FavouriteButton activityId={activity.id} tint={tint.ink} />
    </>
  );
  return (
    <Screen
      leave="back"
      barTint={tint}
      barActions={barActions}
      footer={<ActivityActions activity={activity} together={together} />}
    >
      <Hero activity={activity} why={activity.why} />
      {activity.locale === 'en' && locale !== 'en' && (
        <Note icon={LanguagesIcon} text={t('activity.english')} />
      )}
      {!together && age.months < activity.minAgeMonths && (
        <Note icon={TriangleAlertIcon} kind="label" text={t('activity.tooYoung', { ages, name })} />
      )}
      {activity.needs !== null && (
        <Note icon={SproutIcon} text={t('activity.needs', { ability: activity.needs })} />
      )}
      <Materials materials={activity.materials} />
      <Steps area={activity.area}>
        {activity.steps.map((step) => (
          <Text key={step} accessibilityLanguage={activity.locale}>
            {step}
          </Text>
        ))}
      </Steps>
      <Note icon={LightbulbIcon} kind="body" text={activity.tip} />
      <Row wrap style={styles.variations}>
        {VARIATIONS.map((variation) => (
          <Card key={variation} gap="xs" style={styles.variation}>
            <Text kind="strong" heading={2}>
              {t(`activity.${variation}`)}
            </Text>
            <Text kind="small" color="muted">
              {activity[variation]}
            </Text>
          </Card>
        ))}
      </Row>
    </Screen>
  );
}
