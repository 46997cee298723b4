import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, size } from '@/constants/tokens';
import { Icon } from '../Icon';

/** Lifts its row as soon as it is touched. Keyboards and screen readers need buttons elsewhere. */
export function DragHandle({ drag }: { drag: (() => void) | undefined }): ReactElement {
  return (
    <View
      aria-hidden
      testID={drag && 'drag-handle'}
      onStartShouldSetResponder={() => drag !== undefined}
      onResponderGrant={drag}
      style={[styles.handle, drag && Platform.OS === 'web' && grabbable]}
    >
      <Icon name="menu" color={drag ? colors.textMuted : colors.border} />
    </View>
  );
}

// Without `touchAction` a browser takes the touch for scrolling.
const grabbable = {
  touchAction: 'none',
  cursor: 'grab',
  userSelect: 'none',
} as unknown as ViewStyle;

const styles = StyleSheet.create({
  handle: { width: size.touch, alignItems: 'center', justifyContent: 'center' },
});
