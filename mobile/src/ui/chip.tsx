import { StyleSheet } from 'react-native';
import { CheckIcon, type Icon } from './icons';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: Icon;
  /** Left out for a chip that is a plain button. */
  checked?: boolean;
  checkedIcon?: Icon;
  tint?: { ground: string; ink: string };
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: { minHeight: 38, gap: 6, paddingHorizontal: space.m, borderRadius: radius.pill, borderWidth: 1.5 },
});

export function Chip({ label, icon, checked, checkedIcon = CheckIcon, tint, ...props }: Props) {
  const { colors } = useTheme();
  const ink = tint?.ink ?? (checked ? colors.accent : colors.ink);
  const restingEdge = tint ? 'transparent' : colors.line;
  const Glyph = checked ? checkedIcon : icon;
  return (
    <Touchable
      {...(checked !== undefined && { role: 'checkbox', 'aria-checked': checked })}
      {...props}
      style={styles.target}
    >
      <Row
        style={[
          styles.chip,
          { backgroundColor: tint?.ground ?? colors.card, borderColor: checked ? ink : restingEdge },
        ]}
      >
        {Glyph && <Glyph size={17} color={ink} />}
        <Text kind="label" style={{ color: ink }}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
