import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/language';
import { CalendarDaysIcon, LibraryIcon, SettingsIcon, SproutIcon, SunIcon } from '../../ui/icons';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { StatusLine } from './status-line';

const TABS = [
  { route: 'index', word: 'today', Glyph: SunIcon },
  { route: 'library', word: 'library', Glyph: LibraryIcon },
  { route: 'stages', word: 'stages', Glyph: SproutIcon },
  { route: 'calendar', word: 'calendar', Glyph: CalendarDaysIcon },
  { route: 'settings', word: 'settings', Glyph: SettingsIcon },
] as const;

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, gap: 1, paddingVertical: 6 },
  pill: { width: 48, height: 30, borderRadius: 15 },
});

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors, shades } = useTheme();
  const { t } = useLanguage();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.line },
      ]}
    >
      <StatusLine />
      <View role="tablist" style={layout.row}>
        {TABS.map(({ route, word, Glyph }) => {
          const isSelected = state.routes[state.index]?.name === route;
          const color = isSelected ? colors.accent : colors.muted;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route)}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={t(`tabs.${word}`)}
              style={[layout.centre, styles.tab]}
            >
              <View style={[layout.centre, styles.pill, isSelected && { backgroundColor: shades[1] }]}>
                <Glyph size={22} color={color} />
              </View>
              <Text kind="tab" style={{ color }} maxFontSizeMultiplier={1}>
                {t(`tabs.${word}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export const TabsLayout = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {TABS.map(({ route }) => (
      <Tabs.Screen key={route} name={route} />
    ))}
  </Tabs>
);
