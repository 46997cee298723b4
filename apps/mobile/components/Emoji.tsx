import type { ReactElement } from 'react';
import { stylePerValue } from './style-per-value';
import { Text } from './Text';

/** Decoration: screen readers pass over it, and it keeps its size when text grows. */
export function Emoji({ children, size = 22 }: { children: string; size?: number }): ReactElement {
  return (
    <Text aria-hidden allowFontScaling={false} center style={ofSize(size)}>
      {children}
    </Text>
  );
}

const ofSize = stylePerValue((size: number) => ({
  fontSize: size,
  lineHeight: Math.round(size * 1.28),
  minWidth: size * 1.25,
}));
