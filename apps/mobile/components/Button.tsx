import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { color: colors.text, fill: colors.accent, pressed: colors.accentPressed },
  secondary: { color: colors.text, fill: colors.raised, pressed: colors.border },
  danger: { color: colors.accentText, fill: colors.accentFill, pressed: colors.raised },
  link: { color: colors.accentText, fill: colors.clear, pressed: colors.accentFill },
};

export interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  style,
  onPress,
  ...rest
}: ButtonProps): ReactElement {
  const { color, fill, pressed } = LOOKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      style={[styles.button, compact && styles.compact, { backgroundColor: fill }, style]}
      pressedStyle={{ backgroundColor: pressed }}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={color} />
      ) : (
        icon && <Icon name={icon} size={compact ? 15 : 17} color={color} />
      )}
      <Text variant={compact ? 'control' : 'row'} color={color} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.touch, gap: 6, borderRadius: radius.row },
  label: { flexShrink: 1 },
});
