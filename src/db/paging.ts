export const PAGE_SIZE = 60;

export type Page<Item, Cursor> = {
  items: Item[];
  /** Null on the last page. */
  nextCursor: Cursor | null;
};

/** `items` is the result of a keyset query with a limit of `PAGE_SIZE`. */
export function createPage<Item, Cursor>(
  items: Item[],
  getCursor: (lastItem: Item) => Cursor
): Page<Item, Cursor> {
  const lastItem = items[PAGE_SIZE - 1];
  return { items, nextCursor: lastItem === undefined ? null : getCursor(lastItem) };
}
