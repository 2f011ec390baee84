import { and, eq, not, sql, type Column, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { items } from './schema';
import {
  getMergeKey,
  getMergeKeyIndex,
  matchUnlocked,
  matchVisible,
  type CatalogScope,
  type ItemTable,
} from './scope';

export type ItemFilter<Kind extends ContentKind = ContentKind> = {
  kind: Kind;
  /** Null selects every category of `kind`. */
  categoryId: string | null;
  /** Matches titles by word prefixes, in any order. Matches are ranked, whatever `sortOrder` is. */
  search?: string;
  /** For movies and series. The default is provider order. */
  sortOrder?: SortOrder;
  /** The merge keys that a list omits. A search omits none. */
  excludedKeys?: string[];
};

export type CategoryFilter = Pick<ItemFilter, 'kind' | 'categoryId'>;

type ListedTable = ItemTable & Record<'kind' | 'isEmptySlot', Column>;

const earlierItems = alias(items, 'earlier_items');

/** Each key is unique, and follows `kind` in its index. */
const SORT_KEYS = {
  provider: ['position'],
  added: ['addedSortKey', 'position'],
  rating: ['ratingSortKey', 'position'],
  title: ['titleSortKey', 'position'],
  year: ['yearSortKey', 'position'],
} as const;

export function getSortKey(sortOrder: SortOrder, item: typeof items | typeof earlierItems): SQL {
  const columns = SORT_KEYS[sortOrder].map((name) => item[name]);
  return sql.join(columns, sql`, `);
}

/** Returns the condition that `item` is in a visible category that `filter` selects. */
export function matchCategoryFilter(
  scope: CatalogScope,
  { kind, categoryId }: CategoryFilter,
  item: ListedTable
): SQL | undefined {
  const categoryPosition = sql`(SELECT position FROM categories WHERE id = ${categoryId} AND kind = ${kind})`;
  return and(
    categoryId === null ? eq(item.kind, kind) : eq(item.categoryPosition, categoryPosition),
    matchVisible(scope, item)
  );
}

/**
 * Returns the condition for `selectItems` that lists each group once: as its first row that
 * `filter` selects and that is neither hidden nor locked. Where `sortOrder` compares them, that is
 * its newest or best rated row.
 */
export function matchFirstVersions(
  scope: CatalogScope,
  filter: CategoryFilter,
  sortOrder: SortOrder = 'provider'
): SQL | undefined {
  const versionOrder = sortOrder === 'added' || sortOrder === 'rating' ? sortOrder : 'provider';
  const isEarlierVersion = and(
    eq(getMergeKey<Column>(scope, earlierItems), getMergeKey<Column>(scope, items)),
    sql`(${getSortKey(versionOrder, earlierItems)}) < (${getSortKey(versionOrder, items)})`,
    matchListed(scope, filter, earlierItems),
    matchUnlocked(scope, earlierItems)
  );
  // Without INDEXED BY, SQLite reads every earlier row of the kind or the category.
  const index = getMergeKeyIndex(scope);
  return and(
    matchListed(scope, filter, items),
    sql`NOT EXISTS (SELECT 1 FROM items AS earlier_items INDEXED BY ${index} WHERE ${isEarlierVersion})`
  );
}

/** Returns the condition that a list without a search has `item`, unless it is locked. */
export function matchListed(
  scope: CatalogScope,
  filter: CategoryFilter,
  item: ListedTable
): SQL | undefined {
  return and(
    matchCategoryFilter(scope, filter, item),
    omitsEmptySlots(scope, filter) ? not(item.isEmptySlot) : undefined
  );
}

/** An empty event slot is listed in its category, but not in All. */
export function omitsEmptySlots(
  scope: CatalogScope,
  { kind, categoryId }: CategoryFilter
): boolean {
  return scope.mergesVersions && kind === 'live' && categoryId === null;
}
