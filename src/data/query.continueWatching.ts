import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import chunk from 'lodash/chunk';

import type { Series } from '~/db/catalog/items';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { listContinueWatching, type ContinueWatchingItem } from '~/playback/continueWatching';
import { getSeriesProgress, type SeriesProgress } from '~/playback/seriesProgress';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useCatalogQuery } from './useCatalogQuery';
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

/** Fetches the episodes of `seriesIds`, then reloads Continue Watching. */
function useFetchMissingEpisodes(seriesIds: string[]): void {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  useCatalogQuery({
    area: 'episodes',
    keyParts: ['missing', seriesIds],
    enabled: seriesIds.length > 0,
    async read() {
      const errors: unknown[] = [];
      const fetchEpisodes = (seriesId: string) =>
        ensureSeriesEpisodes(storage, playlistId, seriesId).catch((error) => errors.push(error));
      for (const batch of chunk(seriesIds, MAX_CONCURRENT_REQUEST_COUNT)) {
        await Promise.all(batch.map(fetchEpisodes));
      }
      await reloadQueries(
        queryClient,
        queryKeys.getAreaKey(playlistId, 'history', 'continueWatching')
      );
      // A failed query runs again when the tab is focused or the connection returns.
      if (errors.length > 0) throw errors[0];
      return null;
    },
  });
}

/** The error is an `ImportError` when the provider did not deliver the episodes of an API series. */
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
