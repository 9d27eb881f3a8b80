import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { CheckIcon } from './icons';
import { layout } from './layout';
import { useTheme } from './theme';
import { Touchable } from './touchable';

const styles = StyleSheet.create({
  target: { width: 60, alignSelf: 'stretch' },
  circle: { borderRadius: 20, borderWidth: 2 },
});

export function TickMark({ checked, size = 32 }: { checked: boolean; size?: number }) {
  const { colors } = useTheme();
  const look = checked
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.outline };
  return (
    <View style={[layout.centre, styles.circle, { width: size, height: size }, look]}>
      {checked && <CheckIcon size={size * 0.6} strokeWidth={3} color={colors.onAccent} />}
    </View>
  );
}

export const tapFeedback = () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {});

export function Tick({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}) {
  const [scale] = useState(() => new Animated.Value(1));

  async function press() {
    onChange(!checked);
    tapFeedback();
    if (await AccessibilityInfo.isReduceMotionEnabled()) return;
    scale.setValue(0.7);
    Animated.spring(scale, {
      toValue: 1,
      speed: 24,
      bounciness: 14,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={press}
      style={[layout.centre, styles.target]}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <TickMark checked={checked} />
      </Animated.View>
    </Touchable>
  );
}
