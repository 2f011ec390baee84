import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import orderBy from 'lodash/orderBy';

import { shouldRetryRequest } from '~/api/tmdbClient';
import { findTmdbPerson, type PersonLookup } from '~/api/tmdbPeople';
import { resolveTmdbTitles, type ResolvedTitle } from '~/db/catalog/tmdbTitles';
import type { TmdbPerson } from '~/services/tmdb';

import { useTmdbContext } from './query.tmdb';
import { queryKeys } from './queryKeys';
import { useCatalogQuery } from './useCatalogQuery';
import { useExcludeAdultItems } from './useExcludeAdultItems';

/** The result is null when TMDB does not know the person, and without an API key. */
export function useTmdbPerson(lookup: PersonLookup): UseQueryResult<TmdbPerson | null> {
  const context = useTmdbContext();
  return useQuery({
    queryKey: queryKeys.getTmdbKey('person', lookup, context?.language),
    retry: shouldRetryRequest,
    queryFn: () => context && findTmdbPerson(context, lookup),
  });
}

/** Returns the movies and series of `person`, the best known first. */
export function usePersonTitles({ titlesByType }: TmdbPerson): UseQueryResult<ResolvedTitle[]> {
  const excludeAdultItems = useExcludeAdultItems();
  return useCatalogQuery({
    area: 'details',
    keyParts: ['personTitles', titlesByType],
    async read(viewerScope) {
      const scope = await excludeAdultItems(viewerScope);
      const movies = await resolveTmdbTitles(scope, { kind: 'movie' }, titlesByType.movie);
      const series = await resolveTmdbTitles(scope, { kind: 'series' }, titlesByType.tv);
      return orderBy([...movies, ...series], 'voteCount', 'desc');
    },
  });
}
