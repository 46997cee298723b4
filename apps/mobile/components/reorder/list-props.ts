import type { ReactElement } from 'react';

export interface ListProps<Item extends { id: string }> {
  items: Item[];
  header: ReactElement;
  footer: ReactElement;
  /** `drag` lifts the row, and is missing while dragging isn't possible. */
  renderRow: (item: Item, drag?: () => void) => ReactElement;
  /** Resolves once `items` is in the new order, or will not be. */
  onReorder: (items: Item[]) => Promise<void>;
}

export type List = <Item extends { id: string }>(props: ListProps<Item>) => ReactElement;
