import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Database } from '~/db/database';
import { clearHistory } from '~/db/user/clearHistory';
import { deleteHistoryEntries, type HistoryTarget } from '~/db/user/history';
import { getTargetKind, type ItemTarget } from '~/db/user/itemTargets';
import { saveWatchedMarks } from '~/db/user/watchedMarks';
import { settingsStore$ } from '~/store/store-settings';

import { lockPolicy } from './lockPolicy';
import { useActivePlaylistId } from './query.playlists';
import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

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

function saveMarks(
  database: Database,
  playlistId: string,
  targets: ItemTarget[],
  isWatched: boolean
): Promise<void> {
  const { mergesVersions } = settingsStore$.peek();
  return saveWatchedMarks(database, playlistId, { targets, isWatched, mergesVersions });
}

export function useSaveWatchedMarks(): (
  targets: ItemTarget[],
  isWatched: boolean
) => Promise<void> {
  return useHistoryWrite(saveMarks);
}

export function useDeleteHistoryEntries(): (targets: HistoryTarget[]) => Promise<void> {
  return useHistoryWrite((database, playlistId, targets: HistoryTarget[]) =>
    deleteHistoryEntries(database, playlistId, targets, settingsStore$.peek())
  );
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
