import { useQueryClient } from '@tanstack/react-query';

import { getConnectionLimit, isSameAccount } from '~/db/user/playlists';
import { createImportJob } from '~/jobs/catalogJobs';
import type { ImportChoices } from '~/jobs/job';

import { activatePlaylist } from './actions.playlists';
import { getCachedPlaylists } from './query.playlists';
import { useRuntime } from './useRuntime';

/** Returns a function that starts the import that Loading displays. */
export function useStartImport(): (playlistId: string, choices?: ImportChoices) => void {
  const queryClient = useQueryClient();
  const { jobs, jobEnvironment, playback } = useRuntime();

  return (playlistId, choices) => {
    // The cache has a playlist that was saved after the caller's last render.
    const playlists = getCachedPlaylists(queryClient);
    const playlist = playlists.find(({ id }) => id === playlistId);
    if (!playlist) return;

    const job = createImportJob(jobEnvironment, playlist, choices);
    const state = jobs.getJobState(job.key);
    const isAlreadyStarted = state?.status === 'active' && !state.isAutomatic && !state.isAborted;
    if (isAlreadyStarted && !choices) return;

    const { request } = playback.getState();
    // Otherwise the import would wait for the mini player to free the only connection.
    if (
      job.usesProviderConnection &&
      request &&
      isSameAccount(playlists, request.playlistId, playlistId) &&
      getConnectionLimit(playlist) === 1
    )
      void playback.stopPlayback();
    void jobs.startJob(job).then((outcome) => {
      if (outcome === 'succeeded' && playlist.catalogGeneration === null)
        activatePlaylist(playlistId);
    });
  };
}
