import {
  useMutation,
  useQueryClient,
  type Query,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { saveCountryChoice, type CountryChoice } from '~/db/user/countryChoices';
import type { CategoryChanges } from '~/db/user/knownCategories';
import type { MoveTarget } from '~/iptv/types';
import { expireCountryGuides } from '~/jobs/guideJobs';
import { chooseCountries, updateCategories } from '~/parental/categories';
import { moveCategories } from '~/parental/categoryMoves';
import { createErrorLogger } from '~/utils/diagnostics';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';
import { useStorage } from './useStorage';

type CategoryUpdate = { categoryIds: string[]; changes: CategoryChanges };
type CategoryMove = { categoryIds: string[]; target: MoveTarget };

export function useUpdateCategories(): UseMutationResult<void, Error, CategoryUpdate> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    async mutationFn({ categoryIds, changes }) {
      await updateCategories(storage, playlistId, categoryIds, changes);
      if (Object.keys(changes).some((name) => name !== 'pinned')) resetScopedQueries(queryClient);
      await reloadCategories(queryClient, playlistId);
    },
  });
}

export function useChooseCountries(): UseMutationResult<void, Error, CountryChoice['codes']> {
  const queryClient = useQueryClient();
  const { storage, jobs } = useRuntime();
  const playlistId = useActivePlaylistId();
  return useMutation({
    async mutationFn(codes) {
      await chooseCountries(storage, { playlistId, codes });
      expireCountryGuides(storage, jobs, playlistId).catch(
        createErrorLogger('expireCountryGuides')
      );
      resetScopedQueries(queryClient);
      await reloadCategories(queryClient, playlistId);
    },
  });
}

/** Stores the choice that keeps everything, which is what closing the offer means. */
export function useRecordCountryOffer(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    async mutationFn() {
      await saveCountryChoice(userDatabase, { playlistId, codes: null });
      await reloadCategories(queryClient, playlistId);
    },
  });
}

/** The categories move with the next import. */
export function useMoveCategories(): UseMutationResult<void, Error, CategoryMove> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    async mutationFn({ categoryIds, target }) {
      await moveCategories(storage, playlistId, categoryIds, target);
      // A move can lock the category that receives the entries.
      resetScopedQueries(queryClient);
      await reloadCategories(queryClient, playlistId);
    },
  });
}

export function reloadCategories(queryClient: QueryClient, playlistId: string): Promise<void> {
  return reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'categories'));
}

/** A reset drops the cached rows, which an invalidation would display until the refetch ends. */
export function resetScopedQueries(queryClient: QueryClient): void {
  void queryClient.resetQueries({
    predicate: (query: Query) => query.meta?.hasCatalogScope === true,
  });
}
