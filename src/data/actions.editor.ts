import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { savePlaylist, switchToProviderApi } from '~/importer/savePlaylist';
import type { PlaylistForm } from '~/iptv/playlistForm';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';
import { useStorage } from './useStorage';

async function reloadEditedQueries(queryClient: QueryClient, playlistId: string): Promise<void> {
  await reloadQueries(queryClient, queryKeys.playlists);
  await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'secrets'));
  await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'epg'));
}

/** Resolves to the playlist's id. */
export function useSavePlaylist(
  editedPlaylistId: string | undefined
): UseMutationResult<string, Error, PlaylistForm> {
  const queryClient = useQueryClient();
  const { storage, jobs } = useRuntime();
  return useMutation({
    async mutationFn(form) {
      const saveForm = () => savePlaylist(storage, form, editedPlaylistId);
      const playlistId = editedPlaylistId
        ? await jobs.runWithoutJobs(editedPlaylistId, saveForm)
        : await saveForm();
      await reloadEditedQueries(queryClient, playlistId);
      return playlistId;
    },
  });
}

/** Takes the server URL of the playlist's `get.php` link. It starts no import. */
export function useSwitchToProviderApi(playlistId: string): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  const storage = useStorage();
  return useMutation({
    async mutationFn(serverUrl) {
      await switchToProviderApi(storage, playlistId, serverUrl);
      await reloadEditedQueries(queryClient, playlistId);
    },
  });
}
