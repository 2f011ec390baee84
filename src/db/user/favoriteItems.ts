import type { ContentKind } from '~/iptv/types';

import type { CatalogScope, ItemByKind } from '../catalog/items';
import type { Database } from '../database';
import { readResolvedPage, type Page } from '../paging';
import { listFavoritePage, type Favorite, type FavoriteCursor, type ListId } from './favorites';
import { resolvePlayableTargets, type ResolvedTarget } from './resolveTargets';

export type FavoriteItem<Kind extends ContentKind> = ResolvedTarget<Favorite, Kind> & {
  id: string;
};

type FavoriteFilter<Kind> = {
  userDatabase: Database;
  playlistId: string;
  kind: Kind;
  listId?: ListId;
};

/** Returns favorites in the viewer's order, without those that have no version in `scope`. */
export function listFavoriteItemPage<Kind extends ContentKind>(
  scope: CatalogScope,
  { userDatabase, playlistId, kind, listId = null }: FavoriteFilter<Kind>,
  cursor: FavoriteCursor | null
): Promise<Page<FavoriteItem<Kind>, FavoriteCursor>> {
  const hasKind = (item: ItemByKind[ContentKind]): item is ItemByKind[Kind] => item.kind === kind;
  const list = { playlistId, listId, mergesVersions: scope.mergesVersions };
  return readResolvedPage(
    cursor,
    (pageCursor) => listFavoritePage(userDatabase, list, kind, pageCursor),
    async (favorites) =>
      (await resolvePlayableTargets(scope, favorites)).flatMap(({ target, item }) =>
        hasKind(item) ? { id: target.itemId, target, item } : []
      )
  );
}
