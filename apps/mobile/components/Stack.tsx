import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
}

/** Children one below another. */
export function Stack({ gap = 'sm', style, ...rest }: StackProps): ReactElement {
  return <View style={[{ gap: space[gap] }, style]} {...rest} />;
}

/** Children side by side, flowing onto more lines if `wrap` is set. */
export function Inline({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <View style={[styles.inline, wrap && styles.wrap, { gap: space[gap] }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
