import { useEffect, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { create } from 'zustand';
import { Box } from '../plain';
import type { List, ListProps } from './list-props';
import { listStyles } from './list-styles';

function StillList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderRow,
}: ListProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => <Box style={listStyles.cell}>{renderRow(item)}</Box>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={listStyles.content}
    />
  );
}

const useLoaded = create<{ Rows: List }>(() => ({ Rows: StillList }));

// On the web the gesture and animation libraries are a download of their own, which can fail
// offline. `React.lazy` would never try again.
function fetchDraggableList(): void {
  void import('./DraggableList')
    .catch(() => ({ default: StillList }))
    .then(({ default: Rows }) => useLoaded.setState({ Rows }));
}

/** Scrolls by itself. Its rows can be dragged by a `DragHandle` once the code for that has loaded. */
export function ReorderableList<Item extends { id: string }>(props: ListProps<Item>): ReactElement {
  const { Rows } = useLoaded();
  useEffect(fetchDraggableList, []);
  return <Rows {...props} />;
}
