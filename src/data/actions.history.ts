import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '~/db/database';
import {
  clearHistory,
  deleteHistoryEntries,
  markWatched,
  type HistoryTarget,
} from '~/db/user/history';

import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

type WatchedUpdate = { targets: HistoryTarget[]; isWatched: boolean };

/** Binds `write` to the active playlist, and reloads the `history` area after it. */
function useHistoryWrite<Inputs extends unknown[]>(
  write: (database: Database, playlistId: string, ...inputs: Inputs) => Promise<void>
): (...inputs: Inputs) => Promise<void> {
  const queryClient = useQueryClient();
  const { userDatabase } = useStorage();
  const playlistId = useActivePlaylistId();
  return useCallback(
    async (...inputs) => {
      await write(userDatabase, playlistId, ...inputs);
      await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'history'));
    },
    [write, queryClient, userDatabase, playlistId]
  );
}

function updateWatched(
  database: Database,
  playlistId: string,
  { targets, isWatched }: WatchedUpdate
): Promise<void> {
  if (isWatched) return markWatched(database, playlistId, targets);
  const itemIds = targets.map(({ itemId }) => itemId);
  return deleteHistoryEntries(database, playlistId, itemIds);
}

export function useMarkWatched(): UseMutationResult<void, Error, WatchedUpdate> {
  return useMutation({ mutationFn: useHistoryWrite(updateWatched) });
}

export function useDeleteHistoryEntries(): (itemIds: string[]) => Promise<void> {
  return useHistoryWrite(deleteHistoryEntries);
}

export function useClearHistory(): () => Promise<void> {
  return useHistoryWrite(clearHistory);
}
