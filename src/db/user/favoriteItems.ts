import type { ContentKind } from '~/iptv/types';

import { findItems, type CatalogScope, type ItemByKind } from '../catalog/items';
import type { Database } from '../database';
import { MIN_PAGE_SIZE, type Page } from '../paging';
import {
  listFavoritePage,
  type Favorite,
  type FavoriteCursor,
  type FavoriteTarget,
} from './favorites';

/** A favorite with its catalog item. The item of an episode is its series. */
export type FavoriteItem<Kind extends ContentKind> = {
  id: string;
  target: FavoriteTarget;
  item: ItemByKind[Kind];
};

type FavoriteFilter<Kind> = { userDatabase: Database; playlistId: string; kind: Kind };

/** Returns the newest first. It reads past favorites whose item is absent or excluded. */
export async function listFavoriteItemPage<Kind extends ContentKind>(
  scope: CatalogScope,
  { userDatabase, playlistId, kind }: FavoriteFilter<Kind>,
  cursor: FavoriteCursor | null
): Promise<Page<FavoriteItem<Kind>, FavoriteCursor>> {
  const items: FavoriteItem<Kind>[] = [];
  let nextCursor = cursor;
  do {
    const page = await listFavoritePage(userDatabase, playlistId, kind, nextCursor);
    items.push(...(await resolveFavorites(scope, kind, page.items)));
    nextCursor = page.nextCursor;
  } while (nextCursor !== null && items.length < MIN_PAGE_SIZE);
  return { items, nextCursor };
}

const getCatalogItemId = ({ itemId, episode }: Favorite) => episode?.seriesId ?? itemId;

async function resolveFavorites<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  favorites: Favorite[]
): Promise<FavoriteItem<Kind>[]> {
  const items = await findItems(scope, kind, favorites.map(getCatalogItemId));
  const itemsById = new Map(items.map((item) => [item.id, item]));
  return favorites.flatMap((favorite) => {
    const { itemId, episode } = favorite;
    const item = itemsById.get(getCatalogItemId(favorite));
    const target: FavoriteTarget = episode
      ? { itemType: 'episode', itemId, episode }
      : { itemType: kind, itemId };
    return item ? [{ id: itemId, target, item }] : [];
  });
}
