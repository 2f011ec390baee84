import type { BatchItem } from 'drizzle-orm/batch';

import { listCategories, type CatalogCategory } from '~/db/catalog/categories';
import { listMoveDestinationIds } from '~/db/catalog/movedItems';
import type { Database } from '~/db/database';
import type { Storage } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import { openCatalog, type OpenCatalog } from '~/parental/categories';
import { locksStreamsEverywhere } from '~/parental/lockPolicy';
import { nameStoredPreferences } from '~/parental/nameStoredPreferences';
import { createCategoryStatements } from '~/parental/recordCategories';
import { createErrorLogger } from '~/utils/diagnostics';

/** Returns the statements that give the categories of `newCatalog` their locks and preferences. */
export async function prepareCategories(
  storage: Storage,
  playlist: Playlist,
  newCatalog: Database
): Promise<BatchItem<'sqlite'>[]> {
  const { userDatabase } = storage;
  const categories = await listCategories(newCatalog);
  // `openCatalog` also records the categories of a version 1 catalog that no screen has opened.
  const lockedItemDestinations = playlist.catalogGeneration
    ? await openCatalog(storage, playlist.id)
        .then((previous) => listLockedItemDestinations(previous, newCatalog, categories))
        .catch(createErrorLogger('readPreviousCategories'))
    : undefined;

  await nameStoredPreferences(userDatabase, playlist.id, { categories, isFromVersion1: false });
  return createCategoryStatements(userDatabase, playlist.id, categories, {
    isNewCatalog: true,
    lockedItemDestinations,
  });
}

/** Returns the `categories` that list an item which has left a locked one, except established ones. */
async function listLockedItemDestinations(
  previous: OpenCatalog,
  newCatalog: Database,
  categories: CatalogCategory[]
): Promise<CatalogCategory[]> {
  const destinationIds = new Set(
    await listMoveDestinationIds(previous.database, newCatalog, {
      sourceIds: previous.categories.filter(locksStreamsEverywhere).map(({ id }) => id),
      unreviewedIds: previous.categories
        .filter(({ needsReview }) => needsReview)
        .map(({ id }) => id),
    })
  );
  return categories.filter(({ id }) => destinationIds.has(id));
}
