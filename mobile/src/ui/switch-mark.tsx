import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';

const styles = StyleSheet.create({
  track: { width: 51, padding: 3, borderRadius: 16 },
  thumb: { width: 25, height: 25, borderRadius: 13 },
});

/** The picture of a switch, for a row that is the control as a whole and so is easy to hit. */
export function SwitchMark({ on }: { on: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        { backgroundColor: on ? colors.accent : colors.outline, alignItems: on ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.card }]} />
    </View>
  );
}
