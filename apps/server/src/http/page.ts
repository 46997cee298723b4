/** Makes a page from rows that were read with a limit of `size + 1`. */
export function toPage<Item>(
  rows: Item[],
  size: number,
  cursorOf: (last: Item) => string,
): { items: Item[]; nextCursor: string | null } {
  const items = rows.slice(0, size);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > size ? cursorOf(last) : null };
}
