import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { enlarged } from './text-size';
import { fonts, useTheme, type ColorName } from './theme';

export const typeStyles = StyleSheet.create({
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  strong: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tab: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
});
const styles = StyleSheet.create({
  wraps: { flexShrink: 1, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});

/** Text follows the phone's text size up to this, at which a long word still fits a line. */
const LARGEST_POINTS = 40;

export const largestScale = (kind: keyof typeof typeStyles) => LARGEST_POINTS / typeStyles[kind].fontSize;

interface Props extends Omit<TextProps, 'allowFontScaling'> {
  kind?: keyof typeof typeStyles;
  color?: ColorName;
  centred?: boolean;
  maxFontSizeMultiplier?: number;
  /** The level, for a heading. */
  heading?: 1 | 2;
}

export function Text({
  kind = 'body',
  color = 'ink',
  centred,
  heading,
  style,
  maxFontSizeMultiplier: most = largestScale(kind),
  ...props
}: Props) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      maxFontSizeMultiplier={most}
      {...props}
      style={[
        typeStyles[kind],
        enlarged(typeStyles[kind], most),
        styles.wraps,
        centred && styles.centred,
        { color: colors[color] },
        style,
      ]}
    />
  );
}
