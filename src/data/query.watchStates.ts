import { useValue } from '@legendapp/state/react';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { CategoryFilter, ItemFilter } from '~/db/catalog/itemFilter';
import { listItemPage, type ItemCursor } from '~/db/catalog/itemPages';
import type { Movie, Series } from '~/db/catalog/items';
import { countListedKeys } from '~/db/catalog/rowCounts';
import {
  readMovieWatchStates,
  readSeriesWatchStates,
  type WatchState,
} from '~/playback/watchStates';
import { settingsStore$ } from '~/store/store-settings';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogAccess } from './useCatalogAccess';
import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

type TitleKind = 'movie' | 'series';

function useWatchStatesQuery(kind: TitleKind) {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const { getQueryOptions, openScope } = useCatalogAccess();
  const readWatchStates = kind === 'movie' ? readMovieWatchStates : readSeriesWatchStates;
  return {
    ...getQueryOptions('history', ['watchStates', kind]),
    queryFn: async () => readWatchStates({ scope: await openScope(), userDatabase, playlistId }),
  };
}

/** All posters of a kind share one query, and each re-renders only when its own state changes. */
export function useWatchState({ kind, id, groupKey }: Movie | Series): WatchState | undefined {
  const mergeKey = useValue(settingsStore$.mergesVersions) ? groupKey : id;
  return useQuery({
    ...useWatchStatesQuery(kind),
    enabled: useIsFocused(),
    select: (watchStates) => watchStates.get(mergeKey),
  }).data;
}

/** Returns a function that lists the merge keys of the titles with the Watched badge. */
function useListWatchedKeys(kind: TitleKind): () => Promise<string[]> {
  const queryClient = useQueryClient();
  const watchStatesQuery = useWatchStatesQuery(kind);
  return async () => {
    const watchStates = await queryClient.fetchQuery(watchStatesQuery);
    return [...watchStates].flatMap(([key, { type }]) => (type === 'watched' ? key : []));
  };
}

/** With `hidesWatched`, the pages are read again after each history write. */
export function useTitlePages(
  filter: ItemFilter<TitleKind>,
  hidesWatched: boolean
): PagedItems<Movie | Series> {
  const listWatchedKeys = useListWatchedKeys(filter.kind);
  return useCatalogPages({
    area: hidesWatched ? 'history' : 'items',
    keyParts: ['titlePages', filter],
    async readPage(scope, cursor: ItemCursor | null) {
      const excludedKeys = hidesWatched ? await listWatchedKeys() : undefined;
      return listItemPage(scope, { ...filter, excludedKeys }, cursor);
    },
  });
}

/** Returns the number of titles that `hidesWatched` removes from the list of `filter`. */
export function useWatchedCount(
  filter: CategoryFilter & { kind: TitleKind },
  enabled: boolean
): number | undefined {
  const listWatchedKeys = useListWatchedKeys(filter.kind);
  return useCatalogQuery({
    area: 'history',
    keyParts: ['watchedCount', filter],
    enabled,
    read: async (scope) => countListedKeys(scope, filter, await listWatchedKeys()),
  }).data;
}
