import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listSeasonEpisodes } from '~/db/catalog/episodeProgress';
import type { Episode } from '~/db/catalog/episodes';
import type { Series } from '~/db/catalog/items';
import { getEpisodeTarget } from '~/db/user/history';

import { useMarkWatched } from './actions.history';
import { useCatalogAccess } from './useCatalogAccess';

/** Without `episode`, the change applies to the whole season. */
export type WatchedChange = { season: number; episode?: Episode; isWatched: boolean };

export function useMarkEpisodesWatched(
  series: Series
): UseMutationResult<void, Error, WatchedChange> {
  const { openScope } = useCatalogAccess();
  const markWatched = useMarkWatched().mutateAsync;
  return useMutation({
    async mutationFn({ season, episode, isWatched }) {
      const episodes = episode
        ? [episode]
        : await listSeasonEpisodes(await openScope(), series, season);
      await markWatched({ targets: episodes.map(getEpisodeTarget), isWatched });
    },
  });
}
