import type { BatchItem } from 'drizzle-orm/batch';

import type { CatalogCategory } from '~/db/catalog/categories';
import type { Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import { openCatalog } from '~/parental/categories';
import { nameStoredPreferences } from '~/parental/nameStoredPreferences';
import { createCategoryStatements } from '~/parental/recordCategories';
import { createErrorLogger } from '~/utils/diagnostics';

/** Returns the statements that give a new catalog's `categories` their locks and preferences. */
export async function prepareCategories(
  storage: Storage,
  playlist: Playlist,
  categories: CatalogCategory[]
): Promise<BatchItem<'sqlite'>[]> {
  const { userDatabase } = storage;
  // This records the categories of a version 1 catalog that no screen has opened.
  if (playlist.catalogGeneration)
    await openCatalog(storage, playlist.id).catch(createErrorLogger('readPreviousCategories'));

  await nameStoredPreferences(userDatabase, playlist.id, { categories, isFromVersion1: false });
  return createCategoryStatements(userDatabase, playlist.id, categories, { isNewCatalog: true });
}
