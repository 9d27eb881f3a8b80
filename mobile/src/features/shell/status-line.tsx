import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccount, useDevice, useOnline, useSession } from '../../data/contexts';
import { useLanguage } from '../../i18n/language';
import { TextButton } from '../../ui/button';
import { CloudOffIcon } from '../../ui/icons';
import { layout, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({ line: { paddingHorizontal: space.page, paddingVertical: space.xs } });

/** A quiet line for when the phone is on its own. A write that goes straight through never shows here. */
export function StatusLine() {
  const { t } = useLanguage();
  const { colors } = useTheme();
  const { session } = useDevice();
  const { isExpired } = useSession();
  const isCutOff = !useOnline() || isExpired;
  const count = useStore(useAccount().queue.state, ({ pending, isStalled }) =>
    isStalled || isCutOff ? pending.length : 0,
  );
  if (!isCutOff && count === 0) return null;
  return (
    <Row gap="s" style={[styles.line, { backgroundColor: colors.note }]}>
      <CloudOffIcon size={16} color={colors.muted} />
      <Text kind="small" color="muted" role="status" maxFontSizeMultiplier={1.3} style={layout.fill}>
        {count > 0 ? t('status.waiting', { count }) : t('status.offline')}
      </Text>
      {isExpired && <TextButton label={t('status.signInAgain')} onPress={() => session.showSaved(false)} />}
    </Row>
  );
}
