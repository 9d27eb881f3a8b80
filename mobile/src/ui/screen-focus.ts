import type { ViewProps } from 'react-native';

/**
 * Props that keep the keyboard's focus out of a hidden screen, and put it back where it was when the screen
 * shows again. iOS needs none.
 */
export const useScreenFocus = (_isShown: boolean): ViewProps => ({});
