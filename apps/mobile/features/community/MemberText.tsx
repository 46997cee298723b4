import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Text';

/** What a member wrote. Blank lines in a row show as one, so they can't push the page away. */
export function MemberText({ text, ...rest }: TextProps & { text: string }): ReactElement {
  return <Text {...rest}>{text.replace(/\n\s*\n/g, '\n\n')}</Text>;
}
