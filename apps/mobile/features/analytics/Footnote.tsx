import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color={colors.textSoft} center>
      {children}
    </Text>
  );
}
