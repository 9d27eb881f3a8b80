import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@daily-play/domain/api/shapes';
import { useFamily } from '../../data/family';
import { useLanguage } from '../../i18n/language';
import { Awaiting } from '../../ui/awaiting';
import { Button } from '../../ui/button';
import { LockIcon } from '../../ui/icons';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { space, useTheme } from '../../ui/theme';
import { useLibrary } from '../library/use-library';
import { Hero } from './hero';
import { Steps } from './steps';

/** The preview's lines, as widths. The device never has a locked game's words. */
const LINES = [
  [95, 70],
  [88, 92, 40],
  [90, 55],
  [80, 64],
];

const styles = StyleSheet.create({ line: { height: 6, marginVertical: space.s, borderRadius: 6 } });

export function LockedPreview({ activity }: { activity: Activity }) {
  const { t } = useLanguage();
  const { colors, area } = useTheme();
  const { resource } = useLibrary();
  const { tier, me } = useFamily();
  const blurred = { backgroundColor: colors.track, boxShadow: `0 0 8px 5px ${colors.track}` };
  const hasPaid = me.entitlement.tier === 'premium';

  return (
    <Screen
      leave="back"
      barTint={area(activity.area)}
      footer={
        !hasPaid && (
          <Button icon={LockIcon} label={t('activity.unlock')} onPress={() => router.push('/paywall')} />
        )
      }
    >
      <Hero activity={activity} />
      {tier === 'premium' ? (
        <Awaiting resource={resource} title={t('activity.unlocking')} />
      ) : (
        <>
          <Note
            icon={LockIcon}
            kind="body"
            text={t(hasPaid ? 'settings.premiumUnverified' : 'activity.lockedBody')}
          />
          <View aria-hidden>
            <Steps area={activity.area}>
              {LINES.map((widths) =>
                widths.map((width) => (
                  <View key={width} style={[styles.line, blurred, { width: `${width}%` }]} />
                )),
              )}
            </Steps>
          </View>
        </>
      )}
    </Screen>
  );
}
