import {
  useMutation,
  useQueryClient,
  type Query,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { CategoryChanges } from '~/db/user/knownCategories';
import { updateCategories } from '~/parental/categories';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

type CategoryUpdate = { categoryIds: string[]; changes: CategoryChanges };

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

export function reloadCategories(queryClient: QueryClient, playlistId: string): Promise<void> {
  return reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'categories'));
}

/** A reset drops the cached rows, which an invalidation would display until the refetch ends. */
export function resetScopedQueries(queryClient: QueryClient): void {
  void queryClient.resetQueries({
    predicate: (query: Query) => query.meta?.hasCatalogScope === true,
  });
}
