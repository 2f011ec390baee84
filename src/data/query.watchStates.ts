import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Movie, Series } from '~/db/catalog/items';
import {
  readMovieWatchStates,
  readSeriesWatchStates,
  type WatchState,
} from '~/playback/watchStates';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** All posters of a kind share one query, and each re-renders only when its own state changes. */
export function useWatchState({ kind, groupKey }: Movie | Series): WatchState | undefined {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const readWatchStates = kind === 'movie' ? readMovieWatchStates : readSeriesWatchStates;
  return useQuery({
    queryKey: queryKeys.getAreaKey(playlistId, 'history', 'watchStates', kind),
    enabled: useIsFocused(),
    queryFn: () => readWatchStates(storage, playlistId),
    select: (watchStates) => watchStates.get(groupKey),
  }).data;
}
