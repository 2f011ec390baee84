import { asc, eq, getTableColumns, gt } from 'drizzle-orm';

import type { CategoryRecord } from '~/iptv/types';

import type { Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { categories } from './schema';

export type CatalogCategory = Pick<CategoryRecord, 'id' | 'kind' | 'name' | 'isAdult'> & {
  position: number;
  itemCount: number;
  groupCount: number;
};

const CATEGORY_SELECTION = createJsonSelection<CatalogCategory>(getTableColumns(categories));
// Bounds one JavaScript task when a playlist has thousands of categories.
const CATEGORIES_PER_READ = 500;

export function findCategory(
  database: Database,
  categoryId: string
): Promise<CatalogCategory | undefined> {
  return database.select().from(categories).where(eq(categories.id, categoryId)).get();
}

/** Returns the categories in provider order. */
export async function listCategories(database: Database): Promise<CatalogCategory[]> {
  const result: CatalogCategory[] = [];
  for (;;) {
    const query = database
      .select(CATEGORY_SELECTION)
      .from(categories)
      .where(gt(categories.position, result.at(-1)?.position ?? 0))
      .orderBy(asc(categories.position))
      .limit(CATEGORIES_PER_READ);
    const page = await readJsonRows(query);
    result.push(...page);
    if (page.length < CATEGORIES_PER_READ) return result;
  }
}
