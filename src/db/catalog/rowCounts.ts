import { and, eq, notInArray, sql, type Column, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { matchListed, omitsEmptySlots, type CategoryFilter } from './itemFilter';
import { categories, items } from './schema';
import { getMergeKey, getMergeKeyIndex, matchUnlocked, type CatalogScope } from './scope';

// Pages share the connection, and run between two batches.
const COUNT_BATCH_SIZE = 20_000;

/** Counts the rows that All lists. It reads one index, because reading each row takes a second. */
export async function countAll(
  scope: CatalogScope,
  kind: ContentKind,
  batchSize = COUNT_BATCH_SIZE
): Promise<number> {
  const mergeKey = getMergeKey<Column>(scope, items);
  let rowCount = 0;
  let lastKey = '';
  for (;;) {
    const [endKey] = await scope.database.get<[string | null]>(sql`
      SELECT max(key) FROM (
        SELECT ${mergeKey} AS key FROM items WHERE key > ${lastKey} ORDER BY key LIMIT ${batchSize})`);
    if (endKey === null) return rowCount;
    const [batchCount] = await scope.database.get<[number]>(sql`
      SELECT count(DISTINCT ${mergeKey}) FROM items INDEXED BY ${getMergeKeyIndex(scope)}
      WHERE ${mergeKey} > ${lastKey} AND ${mergeKey} <= ${endKey}
        AND +category_position IN ${selectListedCategories(scope, kind)}
        AND position NOT IN ${selectRowsLockedElsewhere(scope, kind)}
        AND position NOT IN ${selectOmittedSlots(scope, kind)}`);
    rowCount += batchCount;
    lastKey = endKey;
  }
}

/** Counts the rows of the open categories that list a locked stream. Other counts are stored. */
export async function countPartlyLockedCategories(
  scope: CatalogScope,
  kind: ContentKind
): Promise<Record<string, number>> {
  const rows = await scope.database.values<[categoryId: string, rowCount: number]>(sql`
    WITH locked_rows AS MATERIALIZED ${selectRowsLockedElsewhere(scope, kind)}
    SELECT categories.id, (
      SELECT count(DISTINCT ${getMergeKey<Column>(scope, items)}) FROM items
      WHERE category_position = categories.position AND items.position NOT IN locked_rows)
    FROM categories
    WHERE position IN (SELECT category_position FROM items WHERE items.position IN locked_rows)`);
  return Object.fromEntries(rows);
}

/** Counts the `mergeKeys` that the list of `filter` has. */
export async function countListedKeys(
  scope: CatalogScope,
  filter: CategoryFilter,
  mergeKeys: string[]
): Promise<number> {
  const [keyCount] = await scope.database.get<[number]>(sql`
    SELECT count(*) FROM json_each(${JSON.stringify(mergeKeys)}) AS merge_key
    WHERE EXISTS (
      SELECT 1 FROM items INDEXED BY ${getMergeKeyIndex(scope)}
      WHERE ${getMergeKey<Column>(scope, items)} = merge_key.value
        AND ${matchListed(scope, filter, items)} AND ${matchUnlocked(scope, items)})`);
  return keyCount;
}

/** For each set of categories, counts the rows that All would list if only that set were visible. */
export async function countCategorySets(
  scope: CatalogScope,
  kind: ContentKind,
  categoryIdSets: string[][]
): Promise<number[]> {
  const isListed = matchListed(
    { ...scope, hiddenCategoryIds: [] },
    { kind, categoryId: null },
    items
  );
  const rows = await scope.database.values<[number]>(sql`
    SELECT (
      SELECT count(DISTINCT ${getMergeKey<Column>(scope, items)})
      FROM json_each(id_set.value) AS category_id
      CROSS JOIN categories ON categories.id = category_id.value
      CROSS JOIN items ON items.category_position = categories.position
      WHERE categories.kind = ${kind} AND ${isListed} AND ${matchUnlocked(scope, items)})
    FROM json_each(${JSON.stringify(categoryIdSets)}) AS id_set
    ORDER BY id_set.key`);
  return rows.flat();
}

/** Returns a subquery of the positions of the categories that are neither locked nor hidden. */
function selectListedCategories(scope: CatalogScope, kind: ContentKind): SQL {
  const { lockedCategoryIds, unreviewedCategoryIds, hiddenCategoryIds } = scope;
  const excludedIds = [...lockedCategoryIds, ...unreviewedCategoryIds, ...hiddenCategoryIds];
  const isListed = and(
    eq(categories.kind, kind),
    notInArray(categories.id, selectValues(excludedIds))
  );
  return sql`(SELECT position FROM categories WHERE ${isListed})`;
}

/** Returns a subquery of the positions of the rows in listed categories whose stream is locked. */
function selectRowsLockedElsewhere(scope: CatalogScope, kind: ContentKind): SQL {
  if (scope.lockedCategoryIds.length === 0) return selectValues([]);
  return sql`(
    SELECT position FROM items INDEXED BY shared_items
    WHERE kind = ${kind} AND is_shared AND category_position IN ${selectListedCategories(scope, kind)}
      AND NOT (${matchUnlocked(scope, items)}))`;
}

function selectOmittedSlots(scope: CatalogScope, kind: ContentKind): SQL {
  if (!omitsEmptySlots(scope, { kind, categoryId: null })) return selectValues([]);
  return sql`(SELECT position FROM items INDEXED BY empty_slots WHERE kind = ${kind} AND is_empty_slot)`;
}
