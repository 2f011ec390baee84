import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listSeasonEpisodes } from '~/db/catalog/episodeProgress';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { describeEpisode } from '~/db/user/itemTargets';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';

import { useMarkWatched } from './actions.history';
import { useActivePlaylistId } from './query.playlists';
import { useCatalogAccess } from './useCatalogAccess';
import { useStorage } from './useStorage';

/** Without `episode`, the change applies to the whole season. */
export type WatchedChange = { season: number; episode?: Episode; isWatched: boolean };

export function useMarkEpisodesWatched(
  series: Series
): UseMutationResult<void, Error, WatchedChange> {
  const { openScope } = useCatalogAccess();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  const markWatched = useMarkWatched().mutateAsync;
  return useMutation({
    async mutationFn({ season, episode, isWatched }) {
      await ensureSeriesEpisodes(storage, playlistId, series.id);
      const episodes = episode
        ? [episode]
        : await listSeasonEpisodes(await openScope(), series, season);
      const targets = episodes.map((seasonEpisode) => describeEpisode(series, seasonEpisode));
      await markWatched({ targets, isWatched });
    },
  });
}
