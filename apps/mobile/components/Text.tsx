import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { colors, typography } from '@/constants/tokens';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: string;
  center?: boolean;
}

export function Text({
  variant = 'body',
  color = colors.text,
  center,
  style,
  ...rest
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text, variants[variant], { color }, center && styles.center, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);
const styles = StyleSheet.create({
  // Without this a browser won't break a word that is wider than its row.
  text: { minWidth: 0, maxWidth: '100%' },
  center: { textAlign: 'center' },
});
