import type { ReactNode } from 'react';
import { useTextScale } from './text-size';

/** From this size on, a long word needs a whole line. */
export const useIsLargeText = () => useTextScale() >= 1.5;

/** A picture beside text that says the same. With large text it gives up its room. */
export const Ornament = ({ children }: { children: ReactNode }) => !useIsLargeText() && children;
