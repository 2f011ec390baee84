import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Series } from '~/db/catalog/items';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { listContinueWatching, type ContinueWatchingItem } from '~/playback/continueWatching';
import { getSeriesProgress, type SeriesProgress } from '~/playback/seriesProgress';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useCatalogQuery } from './useCatalogQuery';
import { useNetworkState } from './useNetworkState';
import { useStorage } from './useStorage';

const MAX_CONCURRENT_REQUEST_COUNT = 3;

export function useContinueWatching(kind: 'movie' | 'series'): ContinueWatchingItem[] {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const { data } = useCatalogQuery({
    area: 'history',
    keyParts: ['continueWatching', kind],
    read: (scope) => listContinueWatching({ scope, userDatabase, playlistId }, kind),
  });
  useFetchMissingEpisodes(data?.unresolvedSeriesIds ?? []);
  return data?.items ?? [];
}

/** Fetches one batch and reloads Continue Watching, whose result then names the next batch. */
function useFetchMissingEpisodes(seriesIds: string[]): void {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const { isConnected } = useNetworkState();
  const batch = seriesIds.slice(0, MAX_CONCURRENT_REQUEST_COUNT);
  useCatalogQuery({
    area: 'episodes',
    keyParts: ['missing', batch],
    enabled: isConnected && batch.length > 0,
    async read() {
      await Promise.allSettled(batch.map((id) => ensureSeriesEpisodes(storage, playlistId, id)));
      await reloadQueries(
        queryClient,
        queryKeys.getAreaKey(playlistId, 'history', 'continueWatching')
      );
      return null;
    },
  });
}

export function useSeriesProgress(series: Series): UseQueryResult<SeriesProgress> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'history',
    keyParts: ['seriesProgress', series.id],
    async read(scope) {
      await ensureSeriesEpisodes(storage, playlistId, series.id);
      return getSeriesProgress({ scope, userDatabase: storage.userDatabase, playlistId }, series);
    },
  });
}
