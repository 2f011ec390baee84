import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { savePlaylist } from '~/importer/savePlaylist';
import type { PlaylistForm } from '~/iptv/playlistForm';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useStorage } from './useStorage';

/** Resolves to the playlist's id. */
export function useSavePlaylist(
  editedPlaylistId: string | undefined
): UseMutationResult<string, Error, PlaylistForm> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  return useMutation({
    async mutationFn(form) {
      const playlistId = await savePlaylist(storage, form, editedPlaylistId);
      await reloadQueries(queryClient, queryKeys.playlists);
      await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'secrets'));
      return playlistId;
    },
  });
}
