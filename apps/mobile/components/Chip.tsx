import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  /** `radio` where only one of a group can be chosen. */
  role?: 'checkbox' | 'radio';
  /** Before the label: an emoji or an icon. */
  children?: ReactNode;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  children,
  style,
  onPress,
  ...rest
}: ChipProps): ReactElement {
  function press(): void {
    haptics.select();
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={press}
      style={[styles.chip, style, selected && styles.selected]}
      {...rest}
    >
      {children}
      <Text
        variant="control"
        color={selected ? colors.accentText : colors.textSoft}
        center
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sunken,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
});
