import { useValue } from '@legendapp/state/react';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { readAllPages } from '~/db/paging';
import type { Storage } from '~/db/storage';
import { listFavoriteItemPage, type FavoriteItem } from '~/db/user/favoriteItems';
import {
  getFavoriteKey,
  listFavoriteKeys,
  type FavoriteCursor,
  type FavoriteList,
  type ListId,
} from '~/db/user/favorites';
import type { ItemTarget } from '~/db/user/itemTargets';
import { listNamedLists, type NamedList } from '~/db/user/namedLists';
import { listOwnChannelPage, type OwnChannel, type OwnList } from '~/db/user/ownChannels';
import type { ContentKind, ItemType } from '~/iptv/types';
import { settingsStore$ } from '~/store/store-settings';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

export function useFavoriteList(listId: ListId): FavoriteList {
  const mergesVersions = useValue(settingsStore$.mergesVersions);
  return { playlistId: useActivePlaylistId(), listId, mergesVersions };
}

export function getFavoriteKeysQuery(
  { userDatabase }: Storage,
  list: FavoriteList,
  itemType: ItemType
): { queryKey: QueryKey; queryFn: () => Promise<ReadonlySet<string>> } {
  return {
    queryKey: queryKeys.getAreaKey(list.playlistId, 'favorites', 'keys', list, itemType),
    queryFn: async () => new Set(await listFavoriteKeys(userDatabase, list, itemType)),
  };
}

/** All callers share one query, and each re-renders only when its own item is toggled. */
export function useIsFavorite(target: ItemTarget, listId: ListId = null): boolean {
  const list = useFavoriteList(listId);
  const { data = false } = useQuery({
    ...getFavoriteKeysQuery(useStorage(), list, target.itemType),
    select: (favoriteKeys) => favoriteKeys.has(getFavoriteKey(list, target)),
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

/** Reads nothing while `list` is null. */
export function useOwnChannelPages(list: OwnList | null): PagedItems<OwnChannel> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogPages({
    area: list?.listType === 'recent' ? 'history' : 'favorites',
    keyParts: ['channelPages', list],
    enabled: list !== null,
    readPage: async (scope, cursor: FavoriteCursor | null) =>
      list
        ? listOwnChannelPage({ userDatabase, playlistId, scope }, list, cursor)
        : { items: [], nextCursor: null },
  });
}

export function useAllOwnChannels(list: OwnList | null): UseQueryResult<OwnChannel[]> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'favorites',
    keyParts: ['allChannels', list],
    enabled: list !== null,
    read: async (scope) =>
      list
        ? readAllPages((cursor: FavoriteCursor | null) =>
            listOwnChannelPage({ userDatabase, playlistId, scope }, list, cursor)
          )
        : [],
  });
}

export function useNamedLists(): UseQueryResult<NamedList[]> {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'favorites', 'namedLists'),
    queryFn: () => listNamedLists(userDatabase, playlistId),
  });
}
