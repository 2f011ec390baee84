import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { applyCategoryPreferences, listCategories, type Category } from '~/db/catalog/categories';
import type { Storage } from '~/db/storage';
import { listCategoryPreferences } from '~/db/user/categoryPreferences';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

export function getCategoriesQuery(
  storage: Storage,
  playlistId: string
): { queryKey: QueryKey; queryFn: () => Promise<Category[]> } {
  return {
    queryKey: queryKeys.getAreaKey(playlistId, 'categories'),
    async queryFn() {
      const categories = await listCategories(await storage.catalogs.getDatabase(playlistId));
      return applyCategoryPreferences(
        categories,
        await listCategoryPreferences(storage.userDatabase, playlistId)
      );
    },
  };
}

/** Returns every category of the active playlist in provider order, locked and hidden ones too. */
export function useCategories(): UseQueryResult<Category[]> {
  return useQuery(getCategoriesQuery(useStorage(), useActivePlaylistId()));
}
