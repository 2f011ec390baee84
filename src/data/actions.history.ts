import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '~/db/database';
import { clearHistory } from '~/db/user/clearHistory';
import { deleteHistoryEntries, markWatched } from '~/db/user/history';
import { getTargetKind, type ItemTarget } from '~/db/user/itemTargets';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

type WatchedUpdate = { targets: ItemTarget[]; isWatched: boolean };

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
  return (isWatched ? markWatched : deleteHistoryEntries)(database, playlistId, targets);
}

export function useMarkWatched(): UseMutationResult<void, Error, WatchedUpdate> {
  return useMutation({ mutationFn: useHistoryWrite(updateWatched) });
}

export function useDeleteHistoryEntries(): (targets: ItemTarget[]) => Promise<void> {
  return useHistoryWrite(deleteHistoryEntries);
}

export function useClearHistory(): () => Promise<void> {
  const storage = useStorage();
  return useHistoryWrite(async (database, playlistId) => {
    await clearHistory(database, playlistId, {
      scope: await lockPolicy.openScope(storage, playlistId),
      async isUnlistedTargetLocked(target) {
        const category = { kind: getTargetKind(target), name: target.categoryName };
        return (
          lockPolicy.isLockActive() &&
          lockPolicy.isStoredCategoryProtected(storage, playlistId, category)
        );
      },
    });
  });
}
