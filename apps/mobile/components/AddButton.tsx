import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size } from '@/constants/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface AddAction {
  label: string;
  onPress: () => void;
}

export function AddButton({ label, onPress }: AddAction): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={styles.button}
      pressedStyle={styles.pressed}
    >
      <Icon name="plus" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.button,
    height: size.button,
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 16px ${colors.accentGlow}`,
  },
  pressed: { backgroundColor: colors.accentPressed },
});
