import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { Box } from './plain';
import type { BoxProps } from './plain-props';
import { stylePerValue } from './style-per-value';

interface StackProps extends BoxProps {
  gap?: keyof typeof space;
}

/** Children one below another. */
export function Stack({ gap = 'sm', style, ...rest }: StackProps): ReactElement {
  return <Box style={[apart(gap), style]} {...rest} />;
}

/** Children side by side, flowing onto more lines if `wrap` is set. */
export function Inline({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return <Box style={[styles.inline, wrap && styles.wrap, apart(gap), style]} {...rest} />;
}

const apart = stylePerValue((gap: keyof typeof space) => ({ gap: space[gap] }));
const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
