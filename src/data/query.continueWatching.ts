import type { UseQueryResult } from '@tanstack/react-query';

import type { Series } from '~/db/catalog/items';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { listContinueWatching, type ContinueWatchingItem } from '~/playback/continueWatching';
import { getSeriesProgress, type SeriesProgress } from '~/playback/seriesProgress';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogQuery } from './useCatalogQuery';
import { useStorage } from './useStorage';

export function useContinueWatching(kind: 'movie' | 'series'): ContinueWatchingItem[] {
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  const { data } = useCatalogQuery({
    area: 'history',
    keyParts: ['continueWatching', kind],
    read: (scope) => listContinueWatching({ scope, userDatabase, playlistId }, kind),
  });
  return data?.items ?? [];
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
