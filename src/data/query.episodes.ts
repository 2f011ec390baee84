import type { UseQueryResult } from '@tanstack/react-query';

import { listEpisodePage, type Episode, type EpisodeCursor } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import type { SeriesProgress } from '~/playback/seriesProgress';
import { readSeriesProgress } from '~/playback/seriesRecords';
import { findUpcomingVersion, type VersionEpisode } from '~/playback/versionEpisodes';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogPages, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';
import { useWatchQuery } from './useWatchQuery';

/** The error is an `ImportError` when the provider did not deliver the episodes of an API series. */
export function useSeriesProgress(series: Series): UseQueryResult<SeriesProgress> {
  const storage = useStorage();
  return useWatchQuery(['seriesProgress', series.id, series.groupKey], async (context) => {
    await ensureSeriesEpisodes(storage, context.playlistId, series.id);
    return readSeriesProgress(context, series);
  });
}

export function useUpcomingVersion(versions: Series[]): VersionEpisode | null {
  const { data } = useWatchQuery(['upcomingVersion', versions.map(({ id }) => id)], (context) =>
    findUpcomingVersion(context, versions)
  );
  return data ?? null;
}

/** Lists the episodes of `season` from `startNumber` on. */
export function useEpisodePages(
  seriesId: string,
  season: number | undefined,
  startNumber = 0
): PagedItems<Episode> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogPages({
    area: 'episodes',
    keyParts: ['pages', seriesId, season, startNumber],
    enabled: season !== undefined,
    async readPage(scope, cursor: EpisodeCursor | null) {
      await ensureSeriesEpisodes(storage, playlistId, seriesId);
      const startCursor = { number: startNumber, position: 0 };
      return listEpisodePage(scope, { seriesId, season: season ?? 0 }, cursor ?? startCursor);
    },
  });
}
