import { asc } from 'drizzle-orm';

import { createNamedCategoryId } from '~/iptv/ids';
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
    // Switching a playlist from M3U to the API changes its category ids, which must not unlock any.
    const m3uPreference = preferencesById.get(createNamedCategoryId(category.kind, category.name));
    const isAdult = preference?.isAdult ?? m3uPreference?.isAdult ?? category.isAdult;
    return {
      ...category,
      isAdult,
      locked: preference?.locked ?? m3uPreference?.locked ?? isAdult,
      hidden: preference?.hidden ?? m3uPreference?.hidden ?? false,
      pinned: preference?.pinned ?? m3uPreference?.pinned ?? false,
    };
  });
}
