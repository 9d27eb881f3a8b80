import { useWindowDimensions, type TextStyle } from 'react-native';

export interface TypeSize {
  fontSize: number;
  lineHeight: number;
}

/** How many times the usual size the parent wants text to be. */
export const useTextScale = () => useWindowDimensions().fontScale;

/** A style that gives text that size, up to `most` times. iOS needs none, since it enlarges text itself. */
export const enlarged = (_size: TypeSize, _most: number): TextStyle | undefined => undefined;
