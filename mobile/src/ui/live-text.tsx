import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './text';

/** Text that a screen reader speaks when it appears or changes. iOS has no live regions, so it is told outright. */
export function LiveText({ children, ...props }: ComponentProps<typeof Text> & { children: string }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}
