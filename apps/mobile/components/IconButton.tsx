import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: string;
  /** Without the rounded square behind the icon. */
  bare?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  bare,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <Box style={[styles.face, !bare && styles.filled]}>
        <Icon name={icon} size={20} color={color} />
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  face: { width: 38, height: 38, borderRadius: 11, alignItems: 'center', justifyContent: 'center' },
  filled: { backgroundColor: colors.sunken },
});
