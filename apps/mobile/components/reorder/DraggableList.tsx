import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import DraggableFlatList, { type DragEndParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors, radius } from '@/constants/tokens';
import { haptics } from '@/device/haptics';
import { Box } from '../plain';
import type { ListProps } from './list-props';
import { listStyles } from './list-styles';

/** Leaves a sideways swipe to the row. */
const ACTIVATION_DISTANCE = 10;
/** Under half a row: in a scrolled list the library takes one such step unasked as a row is lifted. */
const AUTOSCROLL_STEP = 28;
/** The list takes no touch until a dropped row has settled, which the default spring takes seconds to do. */
const SETTLE = { mass: 0.4, stiffness: 600, damping: 31, energyThreshold: 1e-3 };

export default function DraggableList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderRow,
  onReorder,
}: ListProps<Item>): ReactElement {
  // Keeps a row where it was dropped while that is being saved.
  const [dropped, setDropped] = useState<Item[]>();

  async function drop({ data, from, to }: DragEndParams<Item>): Promise<void> {
    if (from === to) return;
    setDropped(data);
    await onReorder(data);
    setDropped(undefined);
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        data={dropped ?? items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, drag, isActive }) => (
          <Box style={listStyles.cell}>
            <Box style={isActive && styles.lifted}>{renderRow(item, drag)}</Box>
          </Box>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        activationDistance={ACTIVATION_DISTANCE}
        autoscrollSpeed={AUTOSCROLL_STEP}
        animationConfig={SETTLE}
        onDragBegin={haptics.lift}
        onPlaceholderIndexChange={haptics.select}
        onDragEnd={drop}
        containerStyle={styles.fill}
        style={Platform.OS === 'web' && styles.unpositioned}
        contentContainerStyle={listStyles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: {
    borderRadius: radius.row,
    boxShadow: `0 0 0 1px ${colors.accent}, 0 4px 20px ${colors.accentGlow}`,
  },
  // The library needs each row's place in the content. react-native-web subtracts the scroll offset
  // of a positioned ancestor, which would misplace every row that is measured after scrolling.
  unpositioned: { position: 'static', transform: 'none' } satisfies ViewStyle,
});
