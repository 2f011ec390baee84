import { useQueryClient } from '@tanstack/react-query';

import { addFavorite, removeFavorite, type FavoriteTarget } from '~/db/user/favorites';

import { getFavoriteIdsQuery } from './query.favorites';
import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** Hearts change before the write, and change back when it fails. */
export function useSaveFavorite(): (target: FavoriteTarget, isFavorite: boolean) => Promise<void> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const playlistId = useActivePlaylistId();

  return async function saveFavorite(target, isFavorite) {
    const { queryKey } = getFavoriteIdsQuery(storage, playlistId, target.itemType);
    await queryClient.cancelQueries({ queryKey });
    const previousIds = queryClient.getQueryData<ReadonlySet<string>>(queryKey);
    const favoriteIds = new Set(previousIds);
    if (isFavorite) favoriteIds.add(target.itemId);
    else favoriteIds.delete(target.itemId);
    queryClient.setQueryData(queryKey, favoriteIds);

    try {
      const writeFavorite = isFavorite ? addFavorite : removeFavorite;
      await writeFavorite(storage.userDatabase, playlistId, target);
    } finally {
      await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'favorites'));
    }
  };
}
