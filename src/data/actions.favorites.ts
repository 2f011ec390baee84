import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Database } from '~/db/database';
import { moveFavorite, restoreFavorites, type FavoriteMove } from '~/db/user/favoriteOrder';
import {
  addFavorites,
  getFavoriteKey,
  removeFavorite,
  type FavoriteList,
  type FavoriteRow,
  type ListId,
} from '~/db/user/favorites';
import type { ItemTarget } from '~/db/user/itemTargets';
import { deleteNamedList, saveNamedList, type NamedList } from '~/db/user/namedLists';

import { getFavoriteKeysQuery, useFavoriteList } from './query.favorites';
import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

type Mutation<Variables, Result = void> = UseMutationResult<Result, Error, Variables>;

/** The update is optimistic, and is reverted when the write fails. */
export function useSaveFavorite(): (target: ItemTarget, isFavorite: boolean) => Promise<void> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  const list = useFavoriteList(null);

  return async function saveFavorite(target, isFavorite) {
    const { queryKey } = getFavoriteKeysQuery(storage, list, target.itemType);
    await queryClient.cancelQueries({ queryKey });
    const favoriteKeys = new Set(queryClient.getQueryData<ReadonlySet<string>>(queryKey));
    if (isFavorite) favoriteKeys.add(getFavoriteKey(list, target));
    else favoriteKeys.delete(getFavoriteKey(list, target));
    queryClient.setQueryData(queryKey, favoriteKeys);

    try {
      if (isFavorite) await addFavorites(storage.userDatabase, list.playlistId, [target]);
      else await removeFavorite(storage.userDatabase, list, target);
    } finally {
      await reloadQueries(queryClient, queryKeys.getAreaKey(list.playlistId, 'favorites'));
    }
  };
}

/** The writes run one at a time, so each sees the order that the previous one left. */
function useFavoritesMutation<Variables, Result>(
  write: (database: Database, variables: Variables) => Promise<Result>
): Mutation<Variables, Result> {
  const queryClient = useQueryClient();
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useMutation({
    scope: { id: 'favorites' },
    mutationFn: (variables) => write(userDatabase, variables),
    onSettled: () => reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'favorites')),
  });
}

export function useAddFavorites(listId: ListId): Mutation<ItemTarget[]> {
  const playlistId = useActivePlaylistId();
  return useFavoritesMutation((database, targets) =>
    addFavorites(database, playlistId, targets, listId)
  );
}

/** The list is a variable, because the viewer can select another one while a card fades out. */
export function useRemoveFavorite(): Mutation<
  { list: FavoriteList; target: ItemTarget },
  FavoriteRow[]
> {
  return useFavoritesMutation((database, { list, target }) =>
    removeFavorite(database, list, target)
  );
}

export function useRestoreFavorites(): Mutation<FavoriteRow[]> {
  return useFavoritesMutation(restoreFavorites);
}

export function useMoveFavorite(listId: ListId): Mutation<FavoriteMove> {
  const list = useFavoriteList(listId);
  return useFavoritesMutation((database, move) => moveFavorite(database, list, move));
}

/** Without an `id`, it creates a list. */
export function useSaveNamedList(): Mutation<{ id?: number; name: string }, NamedList> {
  const playlistId = useActivePlaylistId();
  return useFavoritesMutation((database, list) => saveNamedList(database, { ...list, playlistId }));
}

export function useDeleteNamedList(): Mutation<number> {
  return useFavoritesMutation(deleteNamedList);
}
