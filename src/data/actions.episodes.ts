import { useEffect, useEffectEvent } from 'react';

import { isApiSeries } from '~/importer/providerInfo';
import { createSeriesCheckJob } from '~/jobs/episodeJobs';
import type { JobOutcome } from '~/jobs/job';

import { useActivePlaylist } from './query.playlists';
import { useNetworkState } from './useNetworkState';
import { useRuntime } from './useRuntime';

/**
 * Checks `seriesIds` for new episodes now and on each reconnect, and returns a function that checks
 * again. Returns null for M3U series, whose episodes arrive with a refresh.
 */
export function useSeriesCheck(seriesIds: string[]): (() => Promise<JobOutcome>) | null {
  const { jobs, jobEnvironment } = useRuntime();
  const playlist = useActivePlaylist();
  const { isConnected } = useNetworkState();
  const startCheck =
    playlist && seriesIds.some(isApiSeries)
      ? () => jobs.startJob(createSeriesCheckJob(jobEnvironment, playlist, seriesIds))
      : null;

  const seriesKey = seriesIds.join();
  const checkSilently = useEffectEvent(() => void startCheck?.());
  useEffect(() => {
    if (isConnected) checkSilently();
  }, [seriesKey, isConnected]);
  return startCheck;
}
