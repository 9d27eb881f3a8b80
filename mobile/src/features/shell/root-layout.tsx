import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../data/contexts';
import { LanguageProvider } from '../../i18n/language';
import { layout } from '../../ui/layout';
import { COLUMN_WIDTH, useTheme } from '../../ui/theme';

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});

export function RootLayout() {
  const { account, isExpired, showsSaved } = useSession();
  const { colors, isDark } = useTheme();
  const isIn = account !== null && (!isExpired || showsSaved);
  return (
    <LanguageProvider>
      <ThemeProvider
        value={{
          ...DefaultTheme,
          dark: isDark,
          colors: { ...DefaultTheme.colors, background: colors.background },
        }}
      >
        <StatusBar style="auto" />
        <View style={[layout.fill, { backgroundColor: colors.line }]}>
          <View style={styles.column}>
            <Stack screenOptions={{ headerShown: false }}>
              <Stack.Protected guard={isIn}>
                <Stack.Screen name="(account)" />
              </Stack.Protected>
              <Stack.Protected guard={!isIn}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
            </Stack>
          </View>
        </View>
      </ThemeProvider>
    </LanguageProvider>
  );
}
