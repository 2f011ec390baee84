import type { UseQueryResult } from '@tanstack/react-query';

import { findItem, type Movie, type Series } from '~/db/catalog/items';
import { resolveTmdbTitles, type ResolvedTitle } from '~/db/catalog/tmdbTitles';
import { loadProviderDetails } from '~/importer/providerInfo';
import { mergeDetails, type TitleDetails } from '~/iptv/titleDetails';
import type { ProviderDetails } from '~/iptv/xtream/details';
import type { TmdbTitle } from '~/services/tmdb';

import { useActivePlaylist, useActivePlaylistId } from './query.playlists';
import { useTmdbDetails } from './query.tmdb';
import { useCatalogQuery } from './useCatalogQuery';
import { useStorage } from './useStorage';

export type DetailsState = {
  /** Null until TMDB or the provider has answered with details. A failure is not reported. */
  details: TitleDetails | null;
  /** The id of TMDB's match. It is the provider's unverified id only when TMDB is unavailable. */
  tmdbId: number | null;
  isLoading: boolean;
  refetch: () => void;
};

export function useTitleDetails(item: Movie | Series): DetailsState {
  const hasProviderApi = useActivePlaylist()?.type === 'api';
  const provider = useProviderDetails(item.kind, item.id);
  const providerTmdbId = item.tmdbId ?? provider.data?.tmdbId ?? null;
  const tmdb = useTmdbDetails({
    ...item,
    tmdbId: providerTmdbId,
    year: item.year ?? provider.data?.year ?? null,
  });
  const isProviderPending = hasProviderApi && provider.isPending;
  // A match by title alone can be a remake, so it waits for the provider's id and year.
  const isUnconfirmed = item.year === null && (isProviderPending || tmdb.isPlaceholderData);
  const match = isUnconfirmed ? null : (tmdb.data ?? null);
  const isTmdbUnavailable = tmdb.data === undefined && !tmdb.isFetching;
  return {
    details: mergeDetails(match, provider.data ?? null),
    tmdbId: isTmdbUnavailable ? providerTmdbId : (match?.id ?? null),
    isLoading: isProviderPending || tmdb.isFetching,
    refetch() {
      void provider.refetch();
      void tmdb.refetch();
    },
  };
}

/** The result is null for an M3U playlist, a locked item, and an item that has no details. */
function useProviderDetails(
  kind: 'movie' | 'series',
  itemId: string
): UseQueryResult<ProviderDetails | null> {
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useCatalogQuery({
    area: 'details',
    keyParts: ['provider', kind, itemId],
    async read(scope) {
      if (!(await findItem(scope, kind, itemId))) return null;
      return loadProviderDetails(storage, playlistId, { kind, itemId });
    },
  });
}

export function useSimilarTitles(item: Movie | Series, titles: TmdbTitle[]): ResolvedTitle[] {
  const { data } = useCatalogQuery({
    area: 'details',
    keyParts: ['similar', item.id, titles],
    enabled: titles.length > 0,
    read: (scope) =>
      resolveTmdbTitles(scope, { kind: item.kind, excludedGroupKey: item.groupKey }, titles),
  });
  return data ?? [];
}
