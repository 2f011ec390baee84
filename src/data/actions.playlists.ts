import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { deletePlaylist } from '~/importer/deletePlaylist';
import { discardPlaylistTransfers } from '~/jobs/downloadJobs';
import { deleteSelectedCategories } from '~/store/store-browsing';
import { settingsStore$ } from '~/store/store-settings';
import { clearPreferredItemId } from '~/store/store-versions';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

/** Every query key holds the playlist's id, so the next render has no row of the previous one. */
export function activatePlaylist(playlistId: string): void {
  settingsStore$.activePlaylistId.set(playlistId);
}

/** After the active playlist is deleted, `useActivePlaylistId` returns the oldest one left. */
export function useDeletePlaylist(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const { storage, jobs, jobEnvironment, playback } = useRuntime();
  return useMutation({
    async mutationFn(playlistId) {
      if (playback.getState().request?.playlistId === playlistId) await playback.stopPlayback();
      try {
        await jobs.runWithoutJobs(playlistId, async () => {
          await discardPlaylistTransfers(jobEnvironment, playlistId);
          await deletePlaylist(storage, playlistId);
        });
      } finally {
        await reloadQueries(queryClient, queryKeys.playlists);
      }
      deleteSelectedCategories(playlistId);
      clearPreferredItemId();
      queryClient.removeQueries({ queryKey: queryKeys.getPlaylistKey(playlistId) });
    },
  });
}
