import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/language';
import { IconButton } from './button';
import { XIcon } from './icons';
import { layout, Row } from './layout';
import { Notice } from './notice';
import { Text } from './text';
import { COLUMN_WIDTH, radius, space, useTheme } from './theme';

const styles = StyleSheet.create({
  outside: { flexGrow: 1, minHeight: 64 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: { paddingLeft: space.page, paddingRight: space.s, paddingTop: space.m },
  content: { padding: space.page, paddingTop: space.s, gap: space.m },
});

/** Open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { t } = useLanguage();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: colors.scrim }]}>
        <View style={styles.outside} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: bottom }]}
        >
          <Row apart style={styles.header}>
            <Text kind="title" heading={2}>
              {title}
            </Text>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Notice />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
