import { listEpisodePage, type Episode, type EpisodeCursor } from '~/db/catalog/episodes';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';

import { useActivePlaylistId } from './query.playlists';
import { useCatalogPages, type PagedItems } from './useCatalogQuery';
import { useStorage } from './useStorage';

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
