import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'children'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

export function Touchable({ role = 'button', onPress, disabled, style, ...props }: TouchableProps) {
  // Pressable answers the space bar for buttons only, but a keyboard user expects it of every control.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault(): void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(spaceBar as object)}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}
