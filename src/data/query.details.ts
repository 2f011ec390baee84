import type { Movie, Series } from '~/db/catalog/items';
import { resolveSimilarTitles, type SimilarTitle } from '~/db/catalog/similarTitles';
import { mergeDetails, type TitleDetails } from '~/iptv/titleDetails';
import type { TmdbTitle } from '~/services/tmdb';

import { useProviderDetails } from './query.providerDetails';
import { useTmdbDetails } from './query.tmdb';
import { useCatalogQuery } from './useCatalogQuery';

type DetailsState = {
  /** Null until TMDB or the provider has answered with details. A failure is not reported. */
  details: TitleDetails | null;
  isLoading: boolean;
};

export function useTitleDetails(item: Movie | Series): DetailsState {
  const provider = useProviderDetails(item.kind, item.id);
  const tmdb = useTmdbDetails({
    ...item,
    tmdbId: item.tmdbId ?? provider.data?.tmdbId ?? null,
    year: item.year ?? provider.data?.year ?? null,
  });
  return {
    details: mergeDetails(tmdb.data ?? null, provider.data ?? null),
    isLoading: provider.isPending || tmdb.isFetching,
  };
}

export function useSimilarTitles(item: Movie | Series, titles: TmdbTitle[]): SimilarTitle[] {
  const { data } = useCatalogQuery({
    area: 'details',
    keyParts: ['similar', item.id, titles],
    excludesHidden: true,
    enabled: titles.length > 0,
    read: (scope) => resolveSimilarTitles(scope, item, titles),
  });
  return data ?? [];
}
