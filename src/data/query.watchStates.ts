import { useValue } from '@legendapp/state/react';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Movie, Series } from '~/db/catalog/items';
import {
  readMovieWatchStates,
  readSeriesWatchStates,
  type WatchState,
} from '~/playback/watchStates';
import { settingsStore$ } from '~/store/store-settings';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogAccess } from './useCatalogAccess';
import { useStorage } from './useStorage';

/** All posters of a kind share one query, and each re-renders only when its own state changes. */
export function useWatchState({ kind, id, groupKey }: Movie | Series): WatchState | undefined {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const { getQueryOptions, openScope } = useCatalogAccess();
  const mergeKey = useValue(settingsStore$.mergesVersions) ? groupKey : id;
  const readWatchStates = kind === 'movie' ? readMovieWatchStates : readSeriesWatchStates;
  return useQuery({
    ...getQueryOptions('history', ['watchStates', kind]),
    enabled: useIsFocused(),
    queryFn: async () => readWatchStates({ scope: await openScope(), userDatabase, playlistId }),
    select: (watchStates) => watchStates.get(mergeKey),
  }).data;
}
