import { sql, type Column, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { ContentKind } from '~/iptv/types';
import { memoizeWeakly } from '~/utils/memoizeWeakly';

import type { Database } from '../database';
import type { CatalogScope } from './items';
import { loadLayout } from './layout';

type Exclusions = {
  /** One digit for each category position: 1 for an included category, 0 for an excluded one. */
  categoryMask: string;
  excludedCounts: Record<ContentKind, { categoryCount: number; itemCount: number }>;
};

// Cached, because the statements of one query share a scope.
const getExclusionLoader = memoizeWeakly(async (database: Database) =>
  memoizeWeakly((categoryIds: readonly string[]) => createExclusions(database, categoryIds))
);

export async function resolveExclusions(scope: CatalogScope): Promise<Exclusions> {
  const loadExclusions = await getExclusionLoader(scope.database);
  return loadExclusions(scope.excludedCategoryIds);
}

async function createExclusions(
  database: Database,
  categoryIds: readonly string[]
): Promise<Exclusions> {
  const { categoriesById, lastCategoryPosition, kinds } = await loadLayout(database);
  const digits = new Array<string>(lastCategoryPosition).fill('1');
  const excludedCounts = mapValues(kinds, () => ({ categoryCount: 0, itemCount: 0 }));
  for (const categoryId of categoryIds) {
    const category = categoriesById.get(categoryId);
    if (!category) continue;
    digits[category.position - 1] = '0';
    const counts = excludedCounts[category.kind];
    counts.categoryCount++;
    counts.itemCount += category.itemCount;
  }
  return { categoryMask: digits.join(''), excludedCounts };
}

/**
 * Returns the condition that `scope` includes the category at `categoryPosition`. It binds a mask,
 * because SQLite would index a list of thousands of ids again for each statement.
 */
export async function matchScope(scope: CatalogScope, categoryPosition: Column): Promise<SQL> {
  const { categoryMask } = await resolveExclusions(scope);
  // `substr` takes constant time on a BLOB, and linear time on text.
  return sql`substr(CAST(${categoryMask} AS BLOB), ${categoryPosition}, 1) = CAST('1' AS BLOB)`;
}
