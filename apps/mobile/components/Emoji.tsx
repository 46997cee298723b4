import type { ReactElement } from 'react';
import { Text } from './Text';

/** Decoration: screen readers pass over it, and it keeps its size when text grows. */
export function Emoji({ children, size = 22 }: { children: string; size?: number }): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      center
      style={{ fontSize: size, lineHeight: Math.round(size * 1.28), minWidth: size * 1.25 }}
    >
      {children}
    </Text>
  );
}
