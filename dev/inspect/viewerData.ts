import { createFullScope } from '~/db/catalog/scope';
import type { Storage } from '~/db/storage';
import { addFavorites } from '~/db/user/favorites';
import { findItemTarget } from '~/db/user/itemTargets';
import { CONTENT_KINDS } from '~/iptv/types';
import { openCatalog, updateCategories } from '~/parental/categories';

import { UsageError, type InspectOptions } from './options';

const ITEM_TYPES = [...CONTENT_KINDS, 'episode'] as const;

/** Stores each `--favorite` and `--lock`. */
export async function saveViewerData(
  storage: Storage,
  playlistId: string,
  { favoriteIds, lockedCategoryNames }: InspectOptions
): Promise<void> {
  for (const itemId of favoriteIds) await addFavorite(storage, playlistId, itemId);
  for (const name of lockedCategoryNames) await lockCategories(storage, playlistId, name);
}

async function addFavorite(storage: Storage, playlistId: string, itemId: string): Promise<void> {
  const scope = createFullScope(await storage.catalogs.getDatabase(playlistId));
  for (const itemType of ITEM_TYPES) {
    const target = await findItemTarget(scope, itemType, itemId);
    if (target) return addFavorites(storage.userDatabase, playlistId, [target]);
  }
  throw new UsageError(`--favorite=${itemId} is not the id of an item`);
}

/** Locks the category of each kind that has `name`. */
async function lockCategories(storage: Storage, playlistId: string, name: string): Promise<void> {
  const { categories } = await openCatalog(storage, playlistId);
  const categoryIds = categories.filter((category) => category.name === name).map(({ id }) => id);
  if (categoryIds.length === 0)
    throw new UsageError(`--lock=${name} is not the name of a category`);
  await updateCategories(storage, playlistId, categoryIds, { locked: true });
}
