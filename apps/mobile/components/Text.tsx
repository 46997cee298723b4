import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, typography } from '@/constants/tokens';
import { PlainText } from './plain';
import type { PlainTextProps } from './plain-props';
import { inColor } from './style-per-value';

export interface TextProps extends PlainTextProps {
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
    <PlainText
      maxFontSizeMultiplier={2}
      style={[styles.text, variants[variant], inColor(color), center && styles.center, style]}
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
