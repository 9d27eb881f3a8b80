import type { TypeSize } from './text-size';

const USUAL_BROWSER_SIZE = 16;
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_BROWSER_SIZE;

export const useTextScale = () => scale;

/** react-native-web sets text in pixels, which ignore the browser's setting for text size. */
export function enlarged({ fontSize, lineHeight }: TypeSize, most: number) {
  const times = Math.min(scale, most);
  return times > 1 ? { fontSize: fontSize * times, lineHeight: lineHeight * times } : undefined;
}
