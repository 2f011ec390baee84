import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryFunction,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import keyBy from 'lodash/keyBy';

import { shouldRetryRequest } from '~/api/tmdbClient';
import { findTmdbDetails, loadTmdbEpisodes, type TmdbContext } from '~/api/tmdbLookup';
import type { Movie, Series } from '~/db/catalog/items';
import { listItemCategoryIds } from '~/db/catalog/streamCategories';
import { useTranslator } from '~/i18n/useTranslator';
import { openCatalog } from '~/parental/categories';
import type { TmdbDetails, TmdbEpisode } from '~/services/tmdb';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useServices } from './useServices';
import { useStorage } from './useStorage';

type DetailsQuery = {
  queryKey: QueryKey;
  queryFn: QueryFunction<TmdbDetails | null>;
  retry: typeof shouldRetryRequest;
};

const TMDB_TYPES = { movie: 'movie', series: 'tv' } as const;

/** Returns null without an API key. */
export function useTmdbContext(): TmdbContext | null {
  const { tmdb } = useServices();
  const { userDatabase } = useStorage();
  const { language } = useTranslator();
  return tmdb && { client: tmdb, database: userDatabase, language };
}

function useDetailsQueryFactory(): (item: Movie | Series) => DetailsQuery {
  const context = useTmdbContext();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return ({ kind, id: itemId, cleanName, year, tmdbId }) => {
    const lookup = { type: TMDB_TYPES[kind], title: cleanName, year, providerTmdbId: tmdbId };
    return {
      queryKey: queryKeys.getTmdbKey('details', lookup, context?.language, playlistId, itemId),
      retry: shouldRetryRequest,
      async queryFn() {
        const { database, categories } = await openCatalog(storage, playlistId);
        const { streamCategoryIds } = await listItemCategoryIds(database, kind, itemId);
        // The title of an adult item never leaves the phone, wherever else it is listed.
        const isAdult = categories.some(
          (category) => category.isAdult && streamCategoryIds.includes(category.id)
        );
        return context && !isAdult ? findTmdbDetails(context, lookup) : null;
      },
    };
  };
}

/** The query is disabled without an API key. Its result is null without a good match. */
export function useTmdbDetails(item: Movie | Series): UseQueryResult<TmdbDetails | null> {
  const getDetailsQuery = useDetailsQueryFactory();
  return useQuery({
    ...getDetailsQuery(item),
    enabled: useServices().tmdb !== null,
    // The key changes when the provider's details add an id or a year to `item`.
    placeholderData: keepPreviousData,
  });
}

/** Returns a function to call on press-in, so that TMDB's details load during the transition. */
export function usePrefetchDetails(): (item: Movie | Series) => void {
  const queryClient = useQueryClient();
  const getDetailsQuery = useDetailsQueryFactory();
  return (item) => void queryClient.prefetchQuery(getDetailsQuery(item));
}

const indexByNumber = (episodes: TmdbEpisode[]) => keyBy(episodes, 'number');

/** Returns the season's episodes by number, or undefined while they are unavailable. */
export function useTmdbEpisodes(
  tmdbId: number | undefined,
  season: number | undefined
): Record<number, TmdbEpisode> | undefined {
  const context = useTmdbContext();
  const isEnabled = context !== null && tmdbId !== undefined && season !== undefined;
  return useQuery({
    queryKey: queryKeys.getTmdbKey('episodes', tmdbId, season, context?.language),
    retry: shouldRetryRequest,
    queryFn: isEnabled ? () => loadTmdbEpisodes(context, tmdbId, season) : skipToken,
    select: indexByNumber,
  }).data;
}
