import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4 } });

/** Always beside text that says the same, so screen readers skip it. */
export function ProgressBar({ percent, color }: { percent: number; color?: string }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color ?? colors.accent }]} />
    </View>
  );
}
