import { hasDefaultKeys } from '~/db/catalog/defaultKeys';
import { findCatalogDatabase } from '~/db/storage';
import type { Playlist } from '~/db/user/playlists';
import { importWithFallback } from '~/importer/importWithFallback';
import type { ImportErrorCode } from '~/utils/errors';

import type { FindDueJob, ImportChoices, Job, JobEnvironment } from './job';

const MAX_CATALOG_AGE_MS = 24 * 60 * 60_000;
const RETRY_DELAY_MS = 60 * 60_000;
const MISSING_ITEMS_RETRY_DELAY_MS = 60_000;

/** After one of these, each retry downloads the library only to fail again. */
const PERSISTENT_ERROR_CODES: ImportErrorCode[] = [
  'text-encoding',
  'size-limit-exceeded',
  'storage-full',
];

/** A first import has its own key, so that the refresh that follows it does not replace its state. */
export function getImportJobKey({ id, catalogGeneration }: Playlist): string {
  return `${catalogGeneration === null ? 'firstImport' : 'refresh'}:${id}`;
}

/** Creates the import that the viewer starts. */
export function createImportJob(
  { storage, reportChange }: JobEnvironment,
  playlist: Playlist,
  choices: ImportChoices = {}
): Job {
  return {
    key: getImportJobKey(playlist),
    name: 'importPlaylist',
    playlist,
    priority: 'high',
    usesProviderConnection: (choices.editedForm ?? playlist).type !== 'file',
    allowsMetered: true,
    retryDelayMs: playlist.hasChannelsOnly ? MISSING_ITEMS_RETRY_DELAY_MS : RETRY_DELAY_MS,
    importChoices: choices,
    async run(context) {
      try {
        const { counts } = await importWithFallback(storage, playlist.id, {
          ...choices,
          channelsOnly: playlist.catalogGeneration === null,
          signal: context.signal,
          scheduler: context,
          onProgress: context.reportProgress,
          onStart: () => void reportChange(playlist.id, 'playlists'),
          onActivate: () => void reportChange(playlist.id, 'catalog'),
        });
        context.reportProgress({ counts });
      } finally {
        await reportChange(playlist.id, 'playlists');
      }
    },
  };
}

export const findDueRefresh: FindDueJob = async (environment, playlist, conditions) => {
  const { storage } = environment;
  const { id, catalogGeneration, lastRefreshedAt, lastError } = playlist;
  if (!catalogGeneration || !lastRefreshedAt) return null;

  const job = createImportJob(environment, playlist);
  const missingItemsJob: Job = {
    ...job,
    priority: 'normal',
    allowsMetered: !lastError || !PERSISTENT_ERROR_CODES.includes(lastError.code),
    retryDelayMs: MISSING_ITEMS_RETRY_DELAY_MS,
  };
  if (playlist.hasChannelsOnly) return missingItemsJob;
  if (!conditions.isActivePlaylist) return null;
  const catalog = await findCatalogDatabase(storage, id);
  if (!catalog) return missingItemsJob;

  if (playlist.type === 'file') return null;

  // The age is negative after the phone's clock has been set back.
  const isStale = Math.abs(conditions.nowMs - Date.parse(lastRefreshedAt)) > MAX_CATALOG_AGE_MS;
  // A migrated catalog has no groups until it is imported again.
  const isDue = isStale || hasTemporaryKindFailure(playlist) || (await hasDefaultKeys(catalog));
  return isDue ? { ...job, priority: 'low', allowsMetered: false } : null;
};

/** True when a kind is missing because the provider answered with a status such as 503. */
function hasTemporaryKindFailure({ kindFailures }: Playlist): boolean {
  return Object.values(kindFailures).some(
    ({ code, httpStatus }) => code === 'provider-unavailable' && httpStatus !== undefined
  );
}
