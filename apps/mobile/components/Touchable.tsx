import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { size } from '@/constants/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Touchable({
  role = 'button',
  style,
  pressedStyle = styles.pressed,
  disabled,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  // react-native-web answers the space bar on buttons only.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && pressedStyle,
        disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
