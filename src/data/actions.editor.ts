import {
  useMutation,
  useQueryClient,
  type QueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { submitPlaylistForm, type Submission } from '~/importer/savePlaylist';
import type { PlaylistForm } from '~/iptv/playlistForm';

import { reloadQueries } from './queryClient';
import { queryKeys } from './queryKeys';
import { useRuntime } from './useRuntime';

async function reloadEditedQueries(queryClient: QueryClient, playlistId: string): Promise<void> {
  await reloadQueries(queryClient, queryKeys.playlists);
  await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'secrets'));
  await reloadQueries(queryClient, queryKeys.getAreaKey(playlistId, 'epg'));
}

export function useSubmitPlaylistForm(
  editedPlaylistId: string | undefined
): UseMutationResult<Submission, Error, PlaylistForm> {
  const queryClient = useQueryClient();
  const { storage, jobs } = useRuntime();
  return useMutation({
    async mutationFn(form) {
      const submitForm = () => submitPlaylistForm(storage, form, editedPlaylistId);
      const submission = editedPlaylistId
        ? await jobs.runWithoutJobs(editedPlaylistId, submitForm)
        : await submitForm();
      await reloadEditedQueries(queryClient, submission.playlistId);
      return submission;
    },
  });
}
