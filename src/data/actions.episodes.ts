import { isApiSeries } from '~/importer/providerInfo';
import { createSeriesCheckJob } from '~/jobs/episodeJobs';
import type { JobOutcome } from '~/jobs/job';

import { useActivePlaylist } from './query.playlists';
import { useRuntime } from './useRuntime';

/** Returns null for an M3U series, whose episodes arrive with a refresh. */
export function useStartEpisodeCheck(seriesId: string): (() => Promise<JobOutcome>) | null {
  const { jobs, jobEnvironment } = useRuntime();
  const playlist = useActivePlaylist();
  if (!playlist || !isApiSeries(seriesId)) return null;
  return () => jobs.startJob(createSeriesCheckJob(jobEnvironment, playlist, seriesId));
}
