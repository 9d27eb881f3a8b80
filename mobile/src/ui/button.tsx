import { ActivityIndicator, StyleSheet } from 'react-native';
import type { Icon } from './icons';
import { layout } from './layout';
import { Ornament } from './ornament';
import { Text } from './text';
import { radius, space, TOUCH, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { ground: 'accent', edge: 'accent', ink: 'onAccent' },
  secondary: { ground: 'note', edge: 'line', ink: 'ink' },
  danger: { ground: 'danger', edge: 'danger', ink: 'onAccent' },
} as const;

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  link: { gap: 6, minWidth: TOUCH, maxWidth: '100%' },
  icon: { width: TOUCH, height: TOUCH },
});

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
}

export function Button({
  label,
  icon: Glyph,
  kind = 'primary',
  busy,
  style,
  ...props
}: Props & { kind?: keyof typeof KINDS; busy?: boolean }) {
  const { colors } = useTheme();
  const { ground, edge, ink } = KINDS[kind];
  return (
    <Touchable
      aria-busy={busy}
      {...props}
      style={[
        layout.row,
        layout.centre,
        styles.button,
        { backgroundColor: colors[ground], borderColor: colors[edge] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        Glyph && (
          <Ornament>
            <Glyph size={20} color={colors[ink]} />
          </Ornament>
        )
      )}
      <Text kind="strong" color={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({
  label,
  icon: Glyph,
  color = 'accent',
  style,
  ...props
}: Props & { color?: 'accent' | 'danger' | 'muted' }) {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={[layout.row, layout.centre, styles.link, style]}>
      {Glyph && <Glyph size={16} color={colors[color]} />}
      <Text kind="label" color={color} centred>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({
  label,
  icon: Glyph,
  tint,
  filled,
  size = 24,
  ...props
}: Props & { icon: Icon; tint?: string; filled?: boolean; size?: number }) {
  const { colors } = useTheme();
  const color = tint ?? colors.ink;
  return (
    <Touchable aria-label={label} {...props} style={[layout.centre, styles.icon, props.style]}>
      <Glyph size={size} color={color} fill={filled ? color : 'none'} />
    </Touchable>
  );
}
