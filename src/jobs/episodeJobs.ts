import difference from 'lodash/difference';

import { filterFetchedWithin } from '~/db/catalog/providerDetails';
import { getCatalogItemId } from '~/db/user/itemTargets';
import type { Playlist } from '~/db/user/playlists';
import { listCheckedSeries } from '~/db/user/seriesHistory';
import { checkSeriesEpisodes, isApiSeries } from '~/importer/providerInfo';
import { logError } from '~/utils/diagnostics';
import { ImportError, throwIfCancelled, type ImportErrorCode } from '~/utils/errors';
import { rejectOnAbort } from '~/utils/rejectOnAbort';

import { getImportJobKey } from './catalogJobs';
import type { FindDueJob, Job, JobEnvironment } from './job';

const CHECK_INTERVAL_MS = 2 * 60 * 60_000;
const RETRY_DELAY_MS = 5 * 60_000;
// Providers block clients that send many requests. The remaining series follow after the delay.
const MAX_SERIES_PER_RUN = 30;
const ACCOUNT_ERROR_CODES: ImportErrorCode[] = [
  'unauthorized',
  'expired',
  'refused',
  'unreachable',
];

/** Creates the check that a series' screen starts. */
export function createSeriesCheckJob(
  environment: JobEnvironment,
  playlist: Playlist,
  seriesIds: string[]
): Job {
  return {
    ...createCheckJob(environment, playlist, seriesIds),
    key: `episodes:${playlist.id}:${seriesIds.join()}`,
    priority: 'high',
  };
}

/** Checks the favorite and recently watched series after each launch, and then at an interval. */
export const findDueEpisodeCheck: FindDueJob = async (environment, playlist, conditions) => {
  const { storage, launchedAtMs } = environment;
  const { id: playlistId, type, catalogGeneration } = playlist;
  const { isActivePlaylist, nowMs } = conditions;
  if (!isActivePlaylist || type !== 'api' || catalogGeneration === null) return null;

  const targets = await listCheckedSeries(storage.userDatabase, playlistId);
  const seriesIds = targets.map(getCatalogItemId).filter(isApiSeries);
  const catalog = await storage.catalogs.getDatabase(playlistId);
  const checkedIds = await filterFetchedWithin(catalog, seriesIds, {
    // Both bounds allow for a clock that has been set back.
    startMs: Math.max(Math.min(launchedAtMs, nowMs), nowMs - CHECK_INTERVAL_MS),
    endMs: nowMs + CHECK_INTERVAL_MS,
  });
  const dueIds = difference(seriesIds, checkedIds).slice(0, MAX_SERIES_PER_RUN);
  return dueIds.length > 0 ? createCheckJob(environment, playlist, dueIds) : null;
};

function createCheckJob(
  { storage, reportChange }: JobEnvironment,
  playlist: Playlist,
  seriesIds: string[]
): Job {
  return {
    key: `episodes:${playlist.id}`,
    name: 'checkEpisodes',
    playlist,
    priority: 'low',
    // These are the short requests that a detail screen also sends during playback.
    usesProviderConnection: false,
    allowsMetered: true,
    blockedByKey: getImportJobKey(playlist),
    retryDelayMs: RETRY_DELAY_MS,
    async run({ signal, runTransfer }) {
      const errors: unknown[] = [];
      for (const seriesId of seriesIds) {
        // A screen can share the request, so an abort ends only the wait for it.
        await runTransfer((transferSignal) =>
          rejectOnAbort(checkAndReport(seriesId), transferSignal)
        ).catch((error: unknown) => {
          throwIfCancelled(signal);
          if (affectsEverySeries(error)) throw error;
          logError('checkSeriesEpisodes', error);
          errors.push(error);
        });
      }
      if (errors.length > 0) throw errors[0];
    },
  };

  async function checkAndReport(seriesId: string): Promise<void> {
    if (await checkSeriesEpisodes(storage, playlist.id, seriesId))
      await reportChange(playlist.id, 'episodes');
  }
}

function affectsEverySeries(error: unknown): boolean {
  // Status 404 can mean that the provider has removed one series.
  return (
    error instanceof ImportError &&
    ACCOUNT_ERROR_CODES.includes(error.code) &&
    error.failure.httpStatus !== 404
  );
}
