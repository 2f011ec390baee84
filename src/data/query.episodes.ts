import type { UseQueryResult } from '@tanstack/react-query';

import {
  listEpisodePage,
  listSeasons,
  type Episode,
  type EpisodeCursor,
  type Season,
} from '~/db/catalog/episodes';

import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';

export function useSeasons(seriesId: string): UseQueryResult<Season[]> {
  return useCatalogQuery({
    area: 'episodes',
    keyParts: ['seasons', seriesId],
    read: (scope) => listSeasons(scope, seriesId),
  });
}

export function useEpisodePages(seriesId: string, season: number | undefined): PagedItems<Episode> {
  return useCatalogPages({
    area: 'episodes',
    keyParts: ['pages', seriesId, season],
    enabled: season !== undefined,
    readPage: (scope, cursor: EpisodeCursor | null) =>
      listEpisodePage(scope, { seriesId, season: season ?? 0 }, cursor),
  });
}
