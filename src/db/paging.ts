export const PAGE_SIZE = 60;

const MIN_PAGE_SIZE = PAGE_SIZE / 2;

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

/** For a list whose `resolveRows` drops absent or locked rows: reads on until it has half a page. */
export async function readResolvedPage<Row, Item, Cursor>(
  cursor: Cursor | null,
  readPage: (cursor: Cursor | null) => Promise<Page<Row, Cursor>>,
  resolveRows: (rows: Row[]) => Promise<Item[]>
): Promise<Page<Item, Cursor>> {
  const items: Item[] = [];
  let nextCursor = cursor;
  do {
    const page = await readPage(nextCursor);
    items.push(...(await resolveRows(page.items)));
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && items.length < MIN_PAGE_SIZE);
  return { items, nextCursor };
}

export async function readAllPages<Item, Cursor>(
  readPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<Item, Cursor> = await readPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
