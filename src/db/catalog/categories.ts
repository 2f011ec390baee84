import { asc, gt } from 'drizzle-orm';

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
