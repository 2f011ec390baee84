import { listItemCategoryIds } from '~/db/catalog/streamCategories';
import { findCatalogDatabase, type Storage } from '~/db/storage';
import type { Download } from '~/db/user/downloads';
import { getTargetKind, type ItemTarget } from '~/db/user/itemTargets';
import type { CategoryAddress } from '~/db/user/knownCategories';
import { openCatalog } from '~/parental/categories';
import type { LockPolicy } from '~/parental/lockPolicy';

/** Returns the categories that list the stream of `target`, apart from its own. */
export async function listOtherCategories(
  storage: Storage,
  playlistId: string,
  target: ItemTarget
): Promise<CategoryAddress[]> {
  const { database, categories } = await openCatalog(storage, playlistId);
  const { streamCategoryIds } = await listItemCategoryIds(database, target.itemType, target.itemId);
  return categories
    .filter(({ id }) => streamCategoryIds.includes(id))
    .filter(({ kind, name }) => kind !== getTargetKind(target) || name !== target.categoryName)
    .map(({ kind, name }) => ({ kind, name }));
}

/** Returns the category that protects `download`, even during an unlock. It needs no catalog. */
export async function findDownloadLock(
  storage: Storage,
  lockPolicy: LockPolicy,
  { reference, otherCategories }: Download
): Promise<CategoryAddress | null> {
  const { playlistId, groupKey, categoryName } = reference;
  if (!lockPolicy.isEnabled()) return null;
  if (groupKey !== null && (await findCatalogDatabase(storage, playlistId)))
    return lockPolicy.findProtectingCategory(storage, reference);

  const ownCategory = { kind: getTargetKind(reference), name: categoryName };
  for (const category of [ownCategory, ...otherCategories]) {
    if (await lockPolicy.isStoredCategoryProtected(storage, playlistId, category)) return category;
  }
  return null;
}
