import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';
import { Box } from './plain';

export function IconSquare({ name, side = 30 }: { name: IconName; side?: number }): ReactElement {
  return (
    <Box style={[styles.square, { width: side, height: side, borderRadius: side * 0.27 }]}>
      <Icon name={name} size={Math.round(side / 2)} color={colors.accent} />
    </Box>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
});
