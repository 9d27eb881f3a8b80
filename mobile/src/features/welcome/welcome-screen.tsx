import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AREAS } from '@daily-play/domain/areas';
import { useDevice, useOnline, useSession } from '../../data/contexts';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { AreaTile } from '../../ui/area-tile';
import { Benefit } from '../../ui/benefit';
import { Button } from '../../ui/button';
import { ClockIcon, CloudOffIcon, HouseIcon } from '../../ui/icons';
import { Column, layout, Row } from '../../ui/layout';
import { LiveText } from '../../ui/live-text';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { LegalLinks } from '../about/legal-links';

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
const TILTS = ['-5deg', '4deg', '-2deg', '3deg'];

/** The nine areas, stacked as a child would stack blocks. */
const Blocks = () => (
  <Column gap="xs">
    {[AREAS.slice(0, 2), AREAS.slice(2, 5), AREAS.slice(5)].map((areas, row) => (
      <Row key={row} gap="s" style={layout.centre}>
        {areas.map((area, place) => (
          <View key={area} style={{ transform: [{ rotate: TILTS[(row + place) % TILTS.length] ?? '0deg' }] }}>
            <AreaTile area={area} size={60} />
          </View>
        ))}
      </Row>
    ))}
  </Column>
);

export function WelcomeScreen() {
  const { t } = useLanguage();
  const { isDark } = useTheme();
  const { session, signIn } = useDevice();
  const { isExpired } = useSession();
  const isOnline = useOnline();
  const [hasFailed, setFailed] = useState(false);
  const { run, isBusy } = useAction(() => {
    setFailed(false);
    return session.signIn().catch(() => setFailed(true));
  });

  const footer = (
    <>
      {hasFailed && (
        <LiveText kind="label" color="danger" centred>
          {t('welcome.failed')}
        </LiveText>
      )}
      {!isOnline && (
        <Text kind="small" color="muted" centred>
          {t('common.needsConnection')}
        </Text>
      )}
      {isBusy && <ActivityIndicator aria-label={t('common.loading')} />}
      <signIn.Button label={t('welcome.signIn')} dark={isDark} onPress={run} />
      {isExpired && (
        <Button kind="secondary" label={t('welcome.seeSaved')} onPress={() => session.showSaved(true)} />
      )}
    </>
  );
  return (
    <Screen footer={footer}>
      {isExpired && <Note text={t('welcome.expired')} />}
      <Column gap="xl" style={styles.middle}>
        <Blocks />
        <Column gap="xs">
          <Text kind="strong" color="accent" centred>
            {t('appName')}
          </Text>
          <Text kind="display" heading={1} centred>
            {t('welcome.title')}
          </Text>
          <Text color="muted" centred>
            {t('welcome.subtitle')}
          </Text>
        </Column>
        <Column gap="m">
          <Benefit tint="social" icon={ClockIcon} text={t('welcome.short')} />
          <Benefit tint="motor" icon={HouseIcon} text={t('welcome.household')} />
          <Benefit tint="speech" icon={CloudOffIcon} text={t('welcome.offline')} />
        </Column>
      </Column>
      <LegalLinks />
    </Screen>
  );
}
