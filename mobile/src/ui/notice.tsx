import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useDevice } from '../data/contexts';
import { useLanguage } from '../i18n/language';
import { IconButton } from './button';
import { XIcon } from './icons';
import { layout, Row } from './layout';
import { LiveText } from './live-text';
import { radius, space, useTheme } from './theme';

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: space.page,
    marginVertical: space.s,
    paddingLeft: space.l,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
});

/** The latest problem. It stays until closed, since a parent may be looking at their child and not the phone. */
export function Notice() {
  const { notice } = useDevice();
  const problem = useStore(notice);
  const { t } = useLanguage();
  const { colors } = useTheme();
  if (!problem) return null;
  return (
    <Row gap="xs" style={[styles.notice, { backgroundColor: colors.ink }]}>
      <LiveText kind="label" color="background" style={layout.fill}>
        {t(`problem.${problem}`)}
      </LiveText>
      <IconButton
        icon={XIcon}
        size={20}
        label={t('common.close')}
        tint={colors.background}
        onPress={() => notice.setState(null)}
      />
    </Row>
  );
}
