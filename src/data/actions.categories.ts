import {
  useMutation,
  useQueryClient,
  type Query,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { CategoryPreferenceChanges } from '~/db/user/categoryPreferences';
import { updateCategories } from '~/parental/categories';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

type CategoryUpdate = { categoryIds: string[]; changes: CategoryPreferenceChanges };

export function useUpdateCategories(): UseMutationResult<void, Error, CategoryUpdate> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    async mutationFn({ categoryIds, changes }) {
      await updateCategories(storage, playlistId, categoryIds, changes);
      await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'categories'));

      const changesScope = Object.keys(changes).some((name) => name !== 'pinned');
      // A reset drops the cached rows, which an invalidation would display until the refetch ends.
      if (changesScope)
        void queryClient.resetQueries({
          predicate: (query: Query) => query.meta?.hasCatalogScope === true,
        });
    },
  });
}
