import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors, radius, space } from '@/constants/tokens';

interface PostButtonProps {
  icon: IconName;
  label: string;
  count?: number;
  on?: boolean;
  onPress: () => void;
}

/** One of the controls at the foot of a post. */
export function PostButton({ icon, label, count, on, onPress }: PostButtonProps): ReactElement {
  const color = on ? colors.accentText : colors.textSoft;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, on && styles.on]}>
      <Icon name={icon} size={20} color={color} />
      {count !== undefined && (
        <Text variant="control" color={color}>
          {count}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
  on: { backgroundColor: colors.accentFill },
});
