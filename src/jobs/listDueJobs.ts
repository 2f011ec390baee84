import { listPlaylists, selectActivePlaylist } from '~/db/user/playlists';
import { createErrorLogger } from '~/utils/diagnostics';

import { findDueRefresh } from './catalogJobs';
import { findDueDownload } from './downloadJobs';
import { findDueEpisodeCheck } from './episodeJobs';
import { findDueGuideImport } from './guideJobs';
import type { DueConditions, FindDueJob, Job, JobEnvironment } from './job';

const DUE_JOB_FINDERS: FindDueJob[] = [
  findDueRefresh,
  findDueDownload,
  findDueGuideImport,
  findDueEpisodeCheck,
];

/** Lists every job that runs without the viewer starting it. */
export async function listDueJobs(
  environment: JobEnvironment,
  conditions: DueConditions
): Promise<Job[]> {
  const playlists = await listPlaylists(environment.storage.userDatabase);
  const activePlaylist = selectActivePlaylist(
    playlists,
    environment.getSettings().activePlaylistId
  );
  const dueJobs: Job[] = [];
  for (const playlist of playlists) {
    const playlistConditions = { ...conditions, isActivePlaylist: playlist === activePlaylist };
    for (const findDueJob of DUE_JOB_FINDERS) {
      // A finder that cannot read a purged catalog must not prevent its refresh.
      const job = await findDueJob(environment, playlist, playlistConditions).catch(
        createErrorLogger('findDueJob')
      );
      if (job) dueJobs.push(job);
    }
  }
  return dueJobs;
}
