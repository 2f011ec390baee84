import { and, countDistinct, sql, type Column } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';

import { matchListed } from './itemFilter';
import { items } from './schema';
import { getMergeKey, matchUnlocked, type CatalogScope } from './scope';

/** Counts the rows that All lists. */
export async function countAll(scope: CatalogScope, kind: ContentKind): Promise<number> {
  const [row] = await scope.database
    .select({ rowCount: countDistinct(getMergeKey<Column>(scope, items)) })
    .from(items)
    .where(and(matchListed(scope, { kind, categoryId: null }, items), matchUnlocked(scope, items)));
  return row?.rowCount ?? 0;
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
