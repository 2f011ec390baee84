import { and, eq, lt, not, sql, type Column, type SQL } from 'drizzle-orm';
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
  /** Channels are always in provider order. */
  sortOrder?: Kind extends 'live' ? never : SortOrder;
};

export type CategoryFilter = Pick<ItemFilter, 'kind' | 'categoryId'>;

type ListedTable = ItemTable & Record<'kind' | 'isEmptySlot', Column>;

const earlierItems = alias(items, 'earlier_items');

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
 * `filter` selects and that is neither hidden nor locked.
 */
export function matchFirstVersions(scope: CatalogScope, filter: CategoryFilter): SQL | undefined {
  const isEarlierVersion = and(
    eq(getMergeKey<Column>(scope, earlierItems), getMergeKey<Column>(scope, items)),
    lt(earlierItems.position, items.position),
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
