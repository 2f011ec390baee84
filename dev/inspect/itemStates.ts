import { observable } from '@legendapp/state';
import { asc, eq } from 'drizzle-orm';
import { selectItems, type CatalogScope, type ItemByKind } from '~/db/catalog/items';
import { items } from '~/db/catalog/schema';
import type { Storage } from '~/db/storage';
import { getFavoriteKey, listFavoriteKeys } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';
import { createLockPolicy } from '~/parental/lockPolicy';

type ItemState = { groupKey: string; isFavorite: boolean; isLocked: boolean };

export type GetItemState = (item: ItemByKind[ContentKind]) => ItemState;

export function listAllVersions<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind
): Promise<ItemByKind[Kind][]> {
  return selectItems(scope, kind, { where: eq(items.kind, kind), orderBy: [asc(items.position)] });
}

/** `isLocked` is as with parental controls on. */
export async function readItemStates(storage: Storage, playlistId: string): Promise<GetItemState> {
  const scope = await createLockPolicy(observable(true)).openScope(storage, playlistId);
  const list = { playlistId, listId: null, mergesVersions: true };
  const openIds = new Set<string>();
  const favoriteKeys = new Set<string>();
  for (const kind of CONTENT_KINDS) {
    for (const { id } of await listAllVersions(scope, kind)) openIds.add(id);
    for (const key of await listFavoriteKeys(storage.userDatabase, list, kind))
      favoriteKeys.add(key);
  }
  return (item) => ({
    groupKey: item.groupKey,
    isFavorite: favoriteKeys.has(getFavoriteKey(list, describeItem(item))),
    isLocked: !openIds.has(item.id),
  });
}
