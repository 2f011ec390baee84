import { createFullScope } from '~/db/catalog/scope';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { listContinueWatching } from '~/playback/continueWatching';
import { logError } from '~/utils/diagnostics';
import { throwIfCancelled } from '~/utils/errors';
import { rejectOnAbort } from '~/utils/rejectOnAbort';

import { getImportJobKey } from './catalogJobs';
import type { FindDueJob } from './job';

const RETRY_DELAY_MS = 5 * 60_000;

/** Fetches the episodes that Continue Watching needs in order to name a series' next episode. */
export const findDueEpisodeFetch: FindDueJob = async (environment, playlist, conditions) => {
  const { storage, reportChange } = environment;
  const { id: playlistId, type, catalogGeneration } = playlist;
  if (!conditions.isActivePlaylist || type !== 'api' || catalogGeneration === null) return null;

  const scope = createFullScope(await storage.catalogs.getDatabase(playlistId));
  const watchContext = { scope, userDatabase: storage.userDatabase, playlistId };
  const { unresolvedSeriesIds } = await listContinueWatching(watchContext, 'series');
  if (unresolvedSeriesIds.length === 0) return null;

  return {
    key: `episodes:${playlistId}`,
    name: 'fetchEpisodes',
    playlist,
    priority: 'low',
    // These are the short requests that a detail screen also sends during playback.
    usesProviderConnection: false,
    allowsMetered: true,
    blockedByKey: getImportJobKey(playlist),
    retryDelayMs: RETRY_DELAY_MS,
    async run({ signal, runTransfer }) {
      const errors: unknown[] = [];
      for (const seriesId of unresolvedSeriesIds) {
        // A screen can share the request, so an abort ends only the wait for it.
        await runTransfer((transferSignal) =>
          rejectOnAbort(ensureSeriesEpisodes(storage, playlistId, seriesId), transferSignal)
        ).catch((error: unknown) => {
          logError('fetchSeriesEpisodes', error);
          errors.push(error);
        });
        throwIfCancelled(signal);
        await reportChange(playlistId, 'episodes');
      }
      if (errors.length > 0) throw errors[0];
    },
  };
};
