import { CURSOR_RULE } from '@habit/contract/operation';
import type { Page } from '@habit/contract/operations/community-shapes';
import { invalidField, type ApiError } from './errors';

export function badCursor(): ApiError {
  return invalidField('cursor', CURSOR_RULE);
}

/** Makes a page from rows that were read with a limit of `size + 1`. */
export function toPage<Item>(
  rows: Item[],
  size: number,
  cursorOf: (last: Item) => string,
): Page<Item> {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > size ? cursorOf(last) : null };
}
