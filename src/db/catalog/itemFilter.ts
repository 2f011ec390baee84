import { and, eq, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { matchScope } from './exclusions';
import type { CatalogScope } from './items';
import { loadLayout } from './layout';
import { categories } from './schema';

export type ItemFilter<Kind extends ContentKind = ContentKind> = {
  kind: Kind;
  /** Null selects every category of `kind`. */
  categoryId: string | null;
  /** Matches titles by word prefixes, in any order. Matches are ranked, whatever `sortOrder` is. */
  search?: string;
  /** Channels are always in provider order. */
  sortOrder?: Kind extends 'live' ? never : SortOrder;
};

// Up to either limit, reading past the excluded items is cheaper than a lookup in every category.
const MAX_SKIPPED_CATEGORY_COUNT = 8;
const MAX_SKIPPED_CATEGORY_RATIO = 0.1;

export async function excludesFewCategories(
  { database, excludedCategoryIds }: CatalogScope,
  { categoryId }: Pick<ItemFilter, 'categoryId'>
): Promise<boolean> {
  if (categoryId !== null) return false;
  const excludedCount = excludedCategoryIds.length;
  if (excludedCount <= MAX_SKIPPED_CATEGORY_COUNT) return true;
  const { categoriesById } = await loadLayout(database);
  return excludedCount <= categoriesById.size * MAX_SKIPPED_CATEGORY_RATIO;
}

/** Returns the condition on `categories` that selects those whose items `filter` lists. */
export async function matchCategories(
  scope: CatalogScope,
  { kind, categoryId }: Pick<ItemFilter, 'kind' | 'categoryId'>
): Promise<SQL | undefined> {
  return and(
    eq(categories.kind, kind),
    categoryId === null ? undefined : eq(categories.id, categoryId),
    await matchScope(scope, categories.position)
  );
}
