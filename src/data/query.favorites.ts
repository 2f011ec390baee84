import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { LiveChannel } from '~/db/catalog/items';
import type { Storage } from '~/db/storage';
import { listFavoriteItemPage, type FavoriteItem } from '~/db/user/favoriteItems';
import { listFavoriteIds, type FavoriteCursor } from '~/db/user/favorites';
import type { ContentKind, ItemType } from '~/iptv/types';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogPages, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

export function getFavoriteIdsQuery(
  { userDatabase }: Storage,
  playlistId: string,
  itemType: ItemType
): { queryKey: QueryKey; queryFn: () => Promise<ReadonlySet<string>> } {
  return {
    queryKey: queryKeys.getAreaKey(playlistId, 'favorites', 'ids', itemType),
    queryFn: async () => new Set(await listFavoriteIds(userDatabase, playlistId, itemType)),
  };
}

/** All callers share one query, and each re-renders only when its own item is toggled. */
export function useIsFavorite(itemType: ItemType, itemId: string): boolean {
  const { data = false } = useQuery({
    ...getFavoriteIdsQuery(useStorage(), useActivePlaylistId(), itemType),
    select: (favoriteIds) => favoriteIds.has(itemId),
  });
  return data;
}

/** Includes the items of hidden categories. */
export function useFavoritePages<Kind extends ContentKind>(
  kind: Kind
): PagedItems<FavoriteItem<Kind>> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogPages({
    area: 'favorites',
    keyParts: ['pages', kind],
    readPage: (scope, cursor: FavoriteCursor | null) =>
      listFavoriteItemPage(scope, { userDatabase, playlistId, kind }, cursor),
  });
}

export function useFavoriteChannelPages(): PagedItems<LiveChannel> {
  const pages = useFavoritePages('live');
  return useMemo(() => ({ ...pages, items: pages.items.map(({ item }) => item) }), [pages]);
}
