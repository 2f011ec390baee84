import { notInArray, sql, type Column, type SQL } from 'drizzle-orm';

import type { Database } from '../database';

/** Every catalog query requires a scope, so that no caller can omit the parental filter. */
export type CatalogScope = {
  database: Database;
  /** Adult and manually locked categories. Their streams are locked wherever they are listed. */
  lockedCategoryIds: readonly string[];
  /** New categories, which are locked until their review. Their streams stay open elsewhere. */
  unreviewedCategoryIds: readonly string[];
  /** Lists and searches omit their rows. A lookup by id or by group does not. */
  hiddenCategoryIds: readonly string[];
  /** When false, each version is listed on its own, under the provider's name. */
  mergesVersions: boolean;
};

/** `items`, or an alias of it. */
export type ItemTable = Record<'id' | 'groupKey' | 'categoryPosition' | 'isShared', Column>;

/** For work that displays nothing, such as matching after a refresh. */
export function createFullScope(database: Database): CatalogScope {
  return {
    database,
    lockedCategoryIds: [],
    unreviewedCategoryIds: [],
    hiddenCategoryIds: [],
    mergesVersions: true,
  };
}

/** Returns the value or column that is equal for the rows which `scope` displays as one. */
export function getMergeKey<Key>(scope: CatalogScope, item: { id: Key; groupKey: Key }): Key {
  return scope.mergesVersions ? item.groupKey : item.id;
}

/** Returns the index of `items` that starts with the merge key. */
export function getMergeKeyIndex(scope: CatalogScope): SQL {
  return scope.mergesVersions ? sql`items_by_group` : sql`items_by_id`;
}

/** Returns the condition that neither the category nor the stream of `item` is locked. */
export function matchUnlocked(scope: CatalogScope, item: ItemTable): SQL {
  const { lockedCategoryIds, unreviewedCategoryIds } = scope;
  const isCategoryOpen = excludeCategories(item, [...lockedCategoryIds, ...unreviewedCategoryIds]);
  if (lockedCategoryIds.length === 0) return isCategoryOpen;
  // Without `+`, SQLite searches the index once for each locked category.
  return sql`${isCategoryOpen} AND NOT (${item.isShared} AND EXISTS (
    SELECT 1 FROM ${selectStreamCategories(item.id)}
    WHERE +category_position IN ${selectCategoryPositions(lockedCategoryIds)}))`;
}

/** Returns the condition that the category of `item` is not hidden. */
export function matchVisible(scope: CatalogScope, item: ItemTable): SQL {
  return excludeCategories(item, scope.hiddenCategoryIds);
}

/** Returns a subquery of the categories that list `itemId`, or one of that item's URLs. */
export function selectStreamCategories(itemId: Column | string): SQL {
  return sql`(
    SELECT coalesce(url_category.category_position, listing.category_position) AS category_position
    FROM items AS listing
    LEFT JOIN shared_urls ON shared_urls.item_id = listing.id
    LEFT JOIN shared_url_categories AS url_category ON url_category.stream_url = shared_urls.stream_url
    WHERE listing.id = ${itemId})`;
}

function excludeCategories(item: ItemTable, categoryIds: readonly string[]): SQL {
  if (categoryIds.length === 0) return sql`TRUE`;
  return notInArray(item.categoryPosition, selectCategoryPositions(categoryIds));
}

function selectCategoryPositions(categoryIds: readonly string[]): SQL {
  return sql`(
    SELECT categories.position FROM json_each(${JSON.stringify(categoryIds)})
    CROSS JOIN categories ON categories.id = value)`;
}
