import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LiveChannel } from '~/db/catalog/items';
import { saveGuideChoice } from '~/db/user/channelPreferences';
import type { Playlist } from '~/db/user/playlists';
import type { GuideChoice } from '~/iptv/xmltv/matchKeys';
import { createGuideJob, getGuideJobKey } from '~/jobs/guideJobs';

import { useActivePlaylistId } from './query.playlists';
import { useJobState } from './useJobState';
import { useRuntime } from './useRuntime';

/** A null choice returns `channel` to automatic matching. */
export function useSaveGuideChoice(
  channel: LiveChannel
): UseMutationResult<void, Error, GuideChoice | null> {
  const { storage, jobs, jobEnvironment } = useRuntime();
  const playlistId = useActivePlaylistId();
  return useMutation({
    scope: { id: 'channelPreferences' },
    async mutationFn(choice) {
      await saveGuideChoice(storage.userDatabase, playlistId, channel, choice);
      await jobEnvironment.reportChange(playlistId, 'guide');
      // A guide channel that matched nothing has only its preview until the next import.
      void jobs.checkDueJobs();
    },
  });
}

export function useGuideRetry(playlist: Playlist): {
  isImporting: boolean;
  retryImport: () => void;
} {
  const { jobs, jobEnvironment } = useRuntime();
  const jobState = useJobState(getGuideJobKey(playlist));
  const { mutate } = useMutation({
    mutationFn: async () => jobs.startJob(await createGuideJob(jobEnvironment, playlist)),
  });
  return { isImporting: jobState?.status === 'active', retryImport: () => mutate() };
}
