import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { listSeasonEpisodes } from '~/db/catalog/episodeProgress';
import type { Series } from '~/db/catalog/items';
import { getEpisodeTarget } from '~/db/user/history';

import { useMarkWatched } from './actions.history';
import { useCatalogAccess } from './useCatalogAccess';

type SeasonUpdate = { season: number; isWatched: boolean };

export function useMarkSeasonWatched(series: Series): UseMutationResult<void, Error, SeasonUpdate> {
  const { openScope } = useCatalogAccess();
  const { mutateAsync: markWatched } = useMarkWatched();
  return useMutation({
    async mutationFn({ season, isWatched }) {
      const episodes = await listSeasonEpisodes(await openScope(), series, season);
      await markWatched({ targets: episodes.map(getEpisodeTarget), isWatched });
    },
  });
}
