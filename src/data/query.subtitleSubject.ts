import type { UseQueryResult } from '@tanstack/react-query';

import { findEpisode } from '~/db/catalog/episodes';
import { findItem, type Movie, type Series } from '~/db/catalog/items';
import type { SubtitleSubject } from '~/services/subtitles';

import { useTitleDetails } from './query.details';
import type { SubtitleTarget } from './query.subtitles';
import { useCatalogQuery } from './useCatalogQuery';

/** For an episode, `item` is its series. */
export type SubtitledTitle = Pick<SubtitleSubject, 'episode'> & { item: Movie | Series };

export function useSubtitledTitle({
  itemType,
  itemId,
}: SubtitleTarget): UseQueryResult<SubtitledTitle | null> {
  return useCatalogQuery<SubtitledTitle | null>({
    area: 'items',
    keyParts: ['subtitledTitle', itemType, itemId],
    async read(scope) {
      if (itemType === 'movie') {
        const movie = await findItem(scope, 'movie', itemId);
        return movie && { item: movie, episode: null };
      }
      const match = await findEpisode(scope, itemId);
      if (!match) return null;
      const { season, number } = match.episode;
      return { item: match.series, episode: { season, number } };
    },
  });
}

export function useDetectedSubject({ item, episode }: SubtitledTitle): SubtitleSubject {
  const { tmdbId } = useTitleDetails(item);
  return { title: item.cleanName, tmdbId, episode };
}
