import { and, eq, sql, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import { matchFirstVersions, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { IS_SORTABLE, items } from './schema';
import { continueSearch, listItemsAt, startSearch, type SearchState } from './search';

/** A sorted list continues after the item at `position`, and a search from `search`. */
export type ItemCursor = { position?: number; search?: SearchState };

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

/** Returns the first page of the versions that match `title`, starting with the exact matches. */
export async function findItemsByTitle<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  title: string,
  categoryId: string | null = null
): Promise<ItemByKind[Kind][]> {
  const filter = { kind, categoryId, search: title };
  const { positions } = await startSearch({ ...scope, mergesVersions: false }, filter);
  return listItemsAt(scope, kind, positions.slice(0, PAGE_SIZE));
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
      // A sort index serves only a query that states its kind and its condition.
      sortOrder === 'provider' ? undefined : and(eq(items.kind, filter.kind), IS_SORTABLE),
      cursor
        ? sql`(${sortKey}) > (SELECT ${sortKey} FROM items WHERE position = ${cursor.position})`
        : undefined,
      matchFirstVersions(scope, filter)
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
  let search = cursor?.search ?? (await startSearch(scope, filter));
  while (search.positions.length < PAGE_SIZE && search.hasMoreBatches)
    search = await continueSearch(scope, filter, search);

  const remainingPositions = search.positions.slice(PAGE_SIZE);
  const isLastPage = remainingPositions.length === 0 && !search.hasMoreBatches;
  return {
    items: await listItemsAt(scope, filter.kind, search.positions.slice(0, PAGE_SIZE)),
    nextCursor: isLastPage ? null : { search: { ...search, positions: remainingPositions } },
  };
}
