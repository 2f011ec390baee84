import type { Page } from '~/db/paging';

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
