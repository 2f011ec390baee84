import { asc, eq, gt } from 'drizzle-orm';

import type { CategoryRecord } from '~/iptv/types';

import type { Database } from '../database';
import { categories } from './schema';

export type CatalogCategory = Pick<CategoryRecord, 'id' | 'kind' | 'name' | 'isAdult'> & {
  position: number;
  itemCount: number;
  groupCount: number;
};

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
    const page = await database
      .select()
      .from(categories)
      .where(gt(categories.position, result.at(-1)?.position ?? 0))
      .orderBy(asc(categories.position))
      .limit(CATEGORIES_PER_READ);
    result.push(...page);
    if (page.length < CATEGORIES_PER_READ) return result;
  }
}
