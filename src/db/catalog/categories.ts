import { asc } from 'drizzle-orm';

import type { CategoryRecord } from '~/iptv/types';

import type { Database } from '../database';
import { categories } from './schema';
import type { CategoryPreference } from '../user/categoryPreferences';

export type CatalogCategory = CategoryRecord & { itemCount: number };

/** A category with the viewer's preferences applied. `locked` has effect while the lock is active. */
export type Category = CatalogCategory & { locked: boolean; hidden: boolean; pinned: boolean };

export function listCategories(database: Database): Promise<CatalogCategory[]> {
  const { id, kind, name, isAdult, itemCount } = categories;
  return database
    .select({ id, kind, name, isAdult, itemCount })
    .from(categories)
    .orderBy(asc(categories.position))
    .all();
}

export function applyCategoryPreferences(
  catalogCategories: CatalogCategory[],
  preferences: CategoryPreference[]
): Category[] {
  const preferencesById = new Map(
    preferences.map((preference) => [preference.categoryId, preference])
  );
  return catalogCategories.map((category) => {
    const preference = preferencesById.get(category.id);
    const isAdult = preference?.isAdult ?? category.isAdult;
    return {
      ...category,
      isAdult,
      locked: preference?.locked ?? isAdult,
      hidden: preference?.hidden ?? false,
      pinned: preference?.pinned ?? false,
    };
  });
}
