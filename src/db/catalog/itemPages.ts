import { and, eq, lt, notInArray, sql, type Column, type SQL } from 'drizzle-orm';

import { AVERAGE_RATING, toRatingSortKey } from '~/iptv/sortKeys';
import type { ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { createPage, PAGE_SIZE, type Page } from '../paging';
import { findCategory } from './categories';
import { getSortKey, matchFirstVersions, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { IS_SORTABLE, items } from './schema';
import { getMergeKey } from './scope';
import { continueSearch, listItemsAt, startSearch, type SearchState } from './search';

/** A sorted list continues after the item at `position`, and a search from `search`. */
export type ItemCursor = { position?: number; search?: SearchState };

type ItemPage<Kind extends ContentKind> = Page<ItemByKind[Kind], ItemCursor>;

/** Recently Added or Top Rated. */
export type Ranking = { kind: 'movie' | 'series'; sortOrder: 'added' | 'rating' };

const RANKING_CONDITIONS = {
  added: lt(items.addedSortKey, 0),
  rating: lt(items.ratingSortKey, toRatingSortKey(AVERAGE_RATING)),
};

// Sorting a smaller category is faster than finding its rows in the index of the whole kind.
const MIN_INDEXED_ITEM_COUNT = 400;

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

/** Like a sorted All, without the titles that have no date, or no credible rating above average. */
export function listRankingPage(
  scope: CatalogScope,
  ranking: Ranking,
  cursor: ItemCursor | null
): Promise<ItemPage<Ranking['kind']>> {
  const filter = { ...ranking, categoryId: null };
  return listSortedPage(scope, filter, cursor, RANKING_CONDITIONS[ranking.sortOrder]);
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
  cursor: ItemCursor | null,
  condition?: SQL
): Promise<ItemPage<Kind>> {
  const { sortOrder = 'provider', excludedKeys } = filter;
  const sortKey = getSortKey(sortOrder, items);
  const pageItems = await selectItems(scope, filter.kind, {
    where: and(
      await matchSortIndex(scope, filter),
      cursor
        ? sql`(${sortKey}) > (SELECT ${sortKey} FROM items WHERE position = ${cursor.position})`
        : undefined,
      condition,
      excludedKeys && notInArray(getMergeKey<Column>(scope, items), selectValues(excludedKeys)),
      matchFirstVersions(scope, filter, sortOrder)
    ),
    orderBy: [sortKey],
    limit: PAGE_SIZE,
  });
  return createPage(pageItems, ({ position }) => ({ position }));
}

/** Returns the condition without which SQLite does not use the index of `sortOrder`. */
async function matchSortIndex(
  { database }: CatalogScope,
  { kind, categoryId, sortOrder = 'provider' }: ItemFilter
): Promise<SQL | undefined> {
  if (sortOrder === 'provider') return undefined;
  const category = categoryId === null ? undefined : await findCategory(database, categoryId);
  if (category && category.itemCount < MIN_INDEXED_ITEM_COUNT) return undefined;
  return and(eq(items.kind, kind), IS_SORTABLE);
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
