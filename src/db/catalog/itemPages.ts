import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import { excludesFewCategories, matchCategories, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { categories, IS_SORTABLE, items } from './schema';
import { listItemsAt, listMatchPositions, MATCH_BATCH_SIZE } from './search';

export type ItemCursor = {
  /** The last item of the previous page, or the last match of the current batch. */
  position: number;
  /** The matches of the current batch that no page has returned yet. */
  batch?: { positions: number[]; isLast: boolean };
};

type ItemPage<Kind extends ContentKind> = Page<ItemByKind[Kind], ItemCursor>;

/** Each key is unique, and follows `category_position` in its index. */
const SORT_ORDERS: Record<SortOrder, { sortKey: SQL; index: SQL }> = {
  provider: { sortKey: sql`items.position`, index: sql`items_by_category` },
  title: { sortKey: sql`items.search_text, items.position`, index: sql`items_by_title` },
  year: { sortKey: sql`items.year_sort_key`, index: sql`items_by_year` },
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
  const usesKindIndex = sortOrder === 'provider' && (await excludesFewCategories(scope, filter));
  const pageItems = await selectItems(scope, filter.kind, {
    where: usesKindIndex
      ? and(eq(items.kind, filter.kind), gt(items.position, cursor?.position ?? 0))
      : inArray(
          items.position,
          mergeCategories(await matchCategories(scope, filter), sortOrder, cursor)
        ),
    orderBy: [SORT_ORDERS[sortOrder].sortKey],
    limit: PAGE_SIZE,
  });
  return createPage(pageItems, ({ position }) => ({ position }));
}

/**
 * Returns a subquery of the page's positions. SQLite reads each category in index order, and leaves
 * it at the first row that is past the page. So one index serves both a category and All.
 */
function mergeCategories(
  isListedCategory: SQL | undefined,
  sortOrder: SortOrder,
  cursor: ItemCursor | null
): SQL {
  const { sortKey, index } = SORT_ORDERS[sortOrder];
  const isListedItem = and(
    isListedCategory,
    eq(items.categoryPosition, categories.position),
    sortOrder === 'provider' ? undefined : IS_SORTABLE,
    cursor
      ? sql`(${sortKey}) > (SELECT ${sortKey} FROM items WHERE position = ${cursor.position})`
      : undefined
  );
  // Without INDEXED BY, the planner sorts every item for the first page.
  return sql`(
    SELECT items.position FROM categories CROSS JOIN items INDEXED BY ${index}
    WHERE ${isListedItem} ORDER BY ${sortKey} LIMIT ${PAGE_SIZE}
  )`;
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
