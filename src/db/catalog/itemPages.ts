import { and, sql, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import { matchCategoryFilter, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { IS_SORTABLE, items } from './schema';
import { listItemsAt, listMatchPositions, MATCH_BATCH_SIZE } from './search';

export type ItemCursor = {
  /** The last item of the previous page, or the last match of the current batch. */
  position: number;
  /** The matches of the current batch that no page has returned yet. */
  batch?: { positions: number[]; isLast: boolean };
};

type ItemPage<Kind extends ContentKind> = Page<ItemByKind[Kind], ItemCursor>;

/** Each key is unique, and follows `kind` in its index. */
const SORT_KEYS: Record<SortOrder, SQL> = {
  provider: sql`items.position`,
  title: sql`items.title_sort_key, items.position`,
  year: sql`items.year_sort_key, items.position`,
};

/** Returns the page after `cursor`. */
export function listItemPage<Kind extends ContentKind>(
  scope: CatalogScope,
  filter: ItemFilter<Kind>,
  cursor: ItemCursor | null
): Promise<ItemPage<Kind>> {
  return filter.search?.trim()
    ? listMatchPage(scope, filter, cursor)
    : listSortedPage(scope, filter, cursor);
}

/** Returns the first page of a search for `title`, which starts with the exact matches. */
export async function findItemsByTitle<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  title: string,
  categoryId: string | null = null
): Promise<ItemByKind[Kind][]> {
  const page = await listMatchPage(scope, { kind, categoryId, search: title }, null);
  return page.items;
}

async function listSortedPage<Kind extends ContentKind>(
  scope: CatalogScope,
  filter: ItemFilter<Kind>,
  cursor: ItemCursor | null
): Promise<ItemPage<Kind>> {
  const sortOrder: SortOrder = filter.sortOrder ?? 'provider';
  const sortKey = SORT_KEYS[sortOrder];
  const pageItems = await selectItems(scope, filter.kind, {
    where: and(
      sortOrder === 'provider' ? undefined : IS_SORTABLE,
      cursor
        ? sql`(${sortKey}) > (SELECT ${sortKey} FROM items WHERE position = ${cursor.position})`
        : undefined,
      matchCategoryFilter(scope, filter, items)
    ),
    orderBy: [sortKey],
    limit: PAGE_SIZE,
  });
  return createPage(pageItems, ({ position }) => ({ position }));
}

async function listMatchPage<Kind extends ContentKind>(
  scope: CatalogScope,
  filter: ItemFilter<Kind>,
  cursor: ItemCursor | null
): Promise<ItemPage<Kind>> {
  let { position = 0, batch } = cursor ?? {};
  if (!batch?.positions.length) {
    const positions = await listMatchPositions(scope, filter, position);
    batch = { positions, isLast: positions.length < MATCH_BATCH_SIZE };
    position = Math.max(position, ...positions);
  }

  const remainingBatch = { ...batch, positions: batch.positions.slice(PAGE_SIZE) };
  const isLastPage = batch.isLast && remainingBatch.positions.length === 0;
  return {
    items: await listItemsAt(scope, filter.kind, batch.positions.slice(0, PAGE_SIZE)),
    nextCursor: isLastPage ? null : { position, batch: remainingBatch },
  };
}
