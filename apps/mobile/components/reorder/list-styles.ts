import { space } from '@/constants/tokens';
import { listContent } from '../Screen';

// The space between rows is part of each cell, since a drag moves the others by one cell's height.
export const listStyles = {
  content: [listContent, { gap: 0 }],
  cell: { paddingBottom: space.sm },
};
