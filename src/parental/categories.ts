import { observable } from '@legendapp/state';

import { applyCategoryPreferences, listCategories, type Category } from '~/db/catalog/categories';
import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import {
  listCategoryPreferences,
  updateCategoryPreferences,
  type CategoryPreferenceChanges,
} from '~/db/user/categoryPreferences';

/** The ids in `categories` are valid only in `database`, because a refresh can reassign them. */
export type OpenCatalog = { database: Database; categories: Category[] };

/** Increases after each change of a category preference. */
export const categoryRevision$ = observable(0);

// Every catalog query needs the categories. A refresh opens another `Database`, and so another entry.
const categoriesByCatalog = new WeakMap<Database, Promise<Category[]>>();

/** Returns the playlist's catalog with all its categories in provider order, locked ones too. */
export async function openCatalog(storage: Storage, playlistId: string): Promise<OpenCatalog> {
  const database = await storage.catalogs.getDatabase(playlistId);
  const categories =
    categoriesByCatalog.get(database) ?? readCategories(storage, playlistId, database);
  categoriesByCatalog.set(database, categories);
  try {
    return { database, categories: await categories };
  } catch (error) {
    categoriesByCatalog.delete(database);
    throw error;
  }
}

export async function updateCategories(
  storage: Storage,
  playlistId: string,
  categoryIds: string[],
  changes: CategoryPreferenceChanges
): Promise<void> {
  await updateCategoryPreferences(storage.userDatabase, playlistId, categoryIds, changes);
  categoriesByCatalog.delete(await storage.catalogs.getDatabase(playlistId));
  categoryRevision$.set((revision) => revision + 1);
}

async function readCategories(
  { userDatabase }: Storage,
  playlistId: string,
  database: Database
): Promise<Category[]> {
  return applyCategoryPreferences(
    await listCategories(database),
    await listCategoryPreferences(userDatabase, playlistId)
  );
}
