import type { Movie, Series } from '~/db/catalog/items';
import { resolveSimilarTitles, type SimilarTitle } from '~/db/catalog/similarTitles';
import { mergeDetails, type TitleDetails } from '~/iptv/titleDetails';
import type { TmdbTitle } from '~/services/tmdb';

import { useActivePlaylist } from './query.playlists';
import { useProviderDetails } from './query.providerDetails';
import { useTmdbDetails } from './query.tmdb';
import { useCatalogQuery } from './useCatalogQuery';

export type DetailsState = {
  /** Null until TMDB or the provider has answered with details. A failure is not reported. */
  details: TitleDetails | null;
  isLoading: boolean;
  refetch: () => void;
};

export function useTitleDetails(item: Movie | Series): DetailsState {
  const hasProviderApi = useActivePlaylist()?.type === 'api';
  const provider = useProviderDetails(item.kind, item.id);
  const tmdb = useTmdbDetails({
    ...item,
    tmdbId: item.tmdbId ?? provider.data?.tmdbId ?? null,
    year: item.year ?? provider.data?.year ?? null,
  });
  const isProviderPending = hasProviderApi && provider.isPending;
  // A match by title alone can be a remake, so it waits for the provider's id and year.
  const isUnconfirmed = item.year === null && (isProviderPending || tmdb.isPlaceholderData);
  return {
    details: mergeDetails(isUnconfirmed ? null : (tmdb.data ?? null), provider.data ?? null),
    isLoading: isProviderPending || tmdb.isFetching,
    refetch() {
      void provider.refetch();
      void tmdb.refetch();
    },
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
