import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { Storage } from '~/db/storage';
import { openCatalog, type Category } from '~/parental/categories';

import { useActivePlaylistId } from './query.playlists';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

function getCategoriesQuery(
  storage: Storage,
  playlistId: string
): { queryKey: QueryKey; queryFn: () => Promise<Category[]> } {
  return {
    queryKey: queryKeys.getAreaKey(playlistId, 'categories'),
    queryFn: async () => (await openCatalog(storage, playlistId)).categories,
  };
}

/** Returns every category of the active playlist in provider order, locked and hidden ones too. */
export function useCategories(): UseQueryResult<Category[]> {
  return useQuery(getCategoriesQuery(useStorage(), useActivePlaylistId()));
}
