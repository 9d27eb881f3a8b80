import { router, useIsFocused } from 'expo-router';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLanguage } from '../i18n/language';
import { IconButton } from './button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Column, layout, Row } from './layout';
import { Notice } from './notice';
import { useIsLargeText } from './ornament';
import { useScreenFocus } from './screen-focus';
import { Text } from './text';
import { space, useTheme } from './theme';

export const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

const styles = StyleSheet.create({
  page: { padding: space.page, gap: space.m, flexGrow: 1 },
  underBar: { paddingTop: 0 },
  bar: { paddingHorizontal: space.s, paddingVertical: space.xs },
  footer: { paddingHorizontal: space.page, paddingTop: space.m, borderTopWidth: 1 },
});

interface FrameProps {
  children: ReactNode;
  /** The way out, drawn in a bar that stays put. */
  leave?: 'back' | 'close';
  barActions?: ReactNode;
  barTint?: { ground: string; ink: string };
  /** Stays in reach of a thumb, above the keyboard. */
  footer?: ReactNode;
  /** A tab bar keeps clear of the home indicator by itself. */
  inTabs?: boolean;
}

/** A screen whose content does its own scrolling. */
export function Frame({ children, leave, barActions, barTint, footer, inTabs }: FrameProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { colors } = useTheme();
  const { t } = useLanguage();
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={!inTabs}
      {...useScreenFocus(isFocused)}
      style={[layout.fill, { backgroundColor: colors.background }]}
    >
      <View style={{ paddingTop: top, backgroundColor: barTint?.ground }}>
        {leave && (
          <Row apart style={styles.bar}>
            <IconButton
              icon={leave === 'back' ? ChevronLeftIcon : XIcon}
              label={t(`common.${leave}`)}
              tint={barTint?.ink}
              onPress={goBack}
            />
            <Row gap="xs">{barActions}</Row>
          </Row>
        )}
      </View>
      {children}
      {isFocused && <Notice />}
      {footer ? (
        <Column
          gap="s"
          style={[
            styles.footer,
            {
              paddingBottom: Math.max(bottom, space.m),
              backgroundColor: colors.card,
              borderColor: colors.line,
            },
          ]}
        >
          {footer}
        </Column>
      ) : (
        !inTabs && <View style={{ height: bottom }} />
      )}
    </KeyboardAvoidingView>
  );
}

export const Page = ({ contentContainerStyle, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    {...props}
    contentContainerStyle={[styles.page, contentContainerStyle]}
  />
);

export function Screen({
  title,
  children,
  page,
  footer,
  ...frame
}: FrameProps & { title?: string; page?: ComponentProps<typeof Page> }) {
  // With large text a footer that stayed put could fill the screen, so it ends the page instead.
  const isFooterInPage = useIsLargeText() && Boolean(footer);
  return (
    <Frame {...frame} footer={!isFooterInPage && footer}>
      <Page {...page} contentContainerStyle={frame.leave && styles.underBar}>
        {title !== undefined && (
          <Text kind="display" heading={1}>
            {title}
          </Text>
        )}
        {children}
        {isFooterInPage && <Column gap="s">{footer}</Column>}
      </Page>
    </Frame>
  );
}
