import type { UseQueryResult } from '@tanstack/react-query';

import {
  listEpisodePage,
  listSeasons,
  type Episode,
  type EpisodeCursor,
  type Season,
} from '~/db/catalog/episodes';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

/** The error is an `ImportError` when the provider did not deliver the episodes of an API series. */
export function useSeasons(seriesId: string): UseQueryResult<Season[]> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'episodes',
    keyParts: ['seasons', seriesId],
    async read(scope) {
      await ensureSeriesEpisodes(storage, playlistId, seriesId);
      return listSeasons(scope, seriesId);
    },
  });
}

export function useEpisodePages(seriesId: string, season: number | undefined): PagedItems<Episode> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogPages({
    area: 'episodes',
    keyParts: ['pages', seriesId, season],
    enabled: season !== undefined,
    async readPage(scope, cursor: EpisodeCursor | null) {
      await ensureSeriesEpisodes(storage, playlistId, seriesId);
      return listEpisodePage(scope, { seriesId, season: season ?? 0 }, cursor);
    },
  });
}
