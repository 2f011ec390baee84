export const PAGE_SIZE = 60;

/** A list that drops absent or locked items after its query reads on until it has this many. */
export const MIN_PAGE_SIZE = PAGE_SIZE / 2;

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
