import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, useTheme } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

export const layout = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  /** In a wrapping row: shares a line where there is room, and otherwise fills its own. */
  share: { flexGrow: 1, maxWidth: '100%' },
  apart: { justifyContent: 'space-between' },
  centre: { alignItems: 'center', justifyContent: 'center' },
  card: { borderRadius: radius.card, borderWidth: 1, padding: space.l },
});

export const Column = ({ gap, fill, style, ...props }: Props) => (
  <View {...props} style={[gap && { gap: space[gap] }, fill && layout.fill, style]} />
);

export const Row = ({
  gap = 'm',
  wrap,
  apart,
  style,
  ...props
}: Props & { wrap?: boolean; apart?: boolean }) => (
  <Column gap={gap} {...props} style={[layout.row, wrap && layout.wrap, apart && layout.apart, style]} />
);

export function Card({ gap = 'm', note, style, ...props }: Props & { note?: boolean }) {
  const { colors } = useTheme();
  const look = note
    ? { backgroundColor: colors.note, borderColor: colors.note }
    : { backgroundColor: colors.card, borderColor: colors.line };
  return <Column gap={gap} {...props} style={[layout.card, look, style]} />;
}
