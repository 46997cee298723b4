import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/tokens';
import { Icon, type IconName } from './Icon';

export function IconSquare({ name, side = 30 }: { name: IconName; side?: number }): ReactElement {
  return (
    <View style={[styles.square, { width: side, height: side, borderRadius: side * 0.27 }]}>
      <Icon name={name} size={Math.round(side / 2)} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
});
