import { listGuideSources } from '~/db/catalog/guideSources';
import type { Database } from '~/db/database';
import { endsBy, isVersion1Guide, lacksSelectedChannels } from '~/db/epg/coverage';
import { findEpgDatabase, type Storage } from '~/db/storage';
import { listGuideChoices } from '~/db/user/channelPreferences';
import { updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { readGuideSelection } from '~/importer/epg/guideSelection';
import { listGuideUrls } from '~/importer/epg/guideUrls';
import { importEpg, isEpgStale, isUnusableFile } from '~/importer/epg/importEpg';
import { DEFAULT_GUIDE_COUNT } from '~/iptv/xmltv/selectGuideUrls';
import { HOUR_SEC } from '~/utils/clock';
import { createErrorLogger } from '~/utils/diagnostics';

import { getImportJobKey } from './catalogJobs';
import type { JobRunner } from './createJobRunner';
import type { FindDueJob, Job, JobEnvironment } from './job';

const RETRY_DELAY_MS = 15 * 60_000;
/** On a metered connection, a guide is downloaded only when it ends within this time. */
const MIN_REMAINING_SEC = 6 * HOUR_SEC;

export const getGuideJobKey = ({ id }: Pick<Playlist, 'id'>): string => `guide:${id}`;

/** The import that the viewer starts with Retry. */
export async function createGuideJob(
  { storage, listDeviceCountries, reportChange }: JobEnvironment,
  playlist: Playlist
): Promise<Job> {
  const deviceCountries = listDeviceCountries();
  return {
    key: getGuideJobKey(playlist),
    name: 'importEpg',
    playlist,
    priority: 'high',
    usesProviderConnection: await hasProviderGuide(storage, playlist, deviceCountries),
    allowsMetered: true,
    // A guide holds only the channels of the catalog that it was imported for.
    blockedByKey: getImportJobKey(playlist),
    retryDelayMs: RETRY_DELAY_MS,
    async run(context) {
      try {
        await importEpg(storage, playlist.id, {
          deviceCountries,
          signal: context.signal,
          scheduler: context,
        });
        void reportChange(playlist.id, 'guide');
      } finally {
        await reportChange(playlist.id, 'playlists');
      }
    },
  };
}

export const findDueGuideImport: FindDueJob = async (environment, playlist, conditions) => {
  if (!conditions.isActivePlaylist) return null;
  const { storage } = environment;
  const nowSec = conditions.nowMs / 1000;
  const database =
    (await findEpgDatabase(storage, playlist.id).catch(createErrorLogger('openEpgFile'))) ?? null;
  if (!isEpgStale(playlist, nowSec) && !(await isGuideLacking(storage, playlist, database)))
    return null;

  return {
    ...(await createGuideJob(environment, playlist)),
    priority: 'low',
    allowsMetered: await isGuideUrgent(storage, playlist, database, nowSec),
  };
};

/** Makes the guide due after a change of the viewer's countries, if they select its sources. */
export async function expireCountryGuides(
  storage: Storage,
  jobs: Pick<JobRunner, 'runWithoutJobs'>,
  playlistId: string
): Promise<void> {
  const sources = await listGuideSources(await storage.catalogs.getDatabase(playlistId));
  if (sources.length <= DEFAULT_GUIDE_COUNT) return;
  await jobs.runWithoutJobs(playlistId, () =>
    updatePlaylist(storage.userDatabase, playlistId, { epgRefreshedAt: null })
  );
}

/** True when the EPG file is purged, damaged or from version 1, or lacks a channel that is now needed. */
async function isGuideLacking(
  storage: Storage,
  playlist: Playlist,
  database: Database | null
): Promise<boolean> {
  if (playlist.epgGeneration === null || isUnusableFile(playlist.epgError)) return false;
  if (!database || (await isVersion1Guide(database))) return true;
  return lacksSelectedChannels(database, await readGuideSelection(storage, playlist.id));
}

/** True without a guide, after a change of its sources, and when it is about to end. */
async function isGuideUrgent(
  storage: Storage,
  playlist: Playlist,
  database: Database | null,
  nowSec: number
): Promise<boolean> {
  if (playlist.epgRefreshedAt === null) return true;
  if (isUnusableFile(playlist.epgError)) return false;
  const choices = await listGuideChoices(storage.userDatabase, playlist.id);
  return !database || endsBy(database, choices, nowSec + MIN_REMAINING_SEC);
}

/** A guide from another host takes none of the provider's connections. */
async function hasProviderGuide(
  storage: Storage,
  playlist: Playlist,
  deviceCountries: string[]
): Promise<boolean> {
  const providerUrl = playlist.serverUrl ?? playlist.m3uUrl;
  if (providerUrl === null) return true;
  const { hostname } = new URL(providerUrl);
  const secrets = await readPlaylistSecrets(storage.secrets, playlist);
  const guideUrls = await listGuideUrls(storage, playlist.id, secrets, deviceCountries);
  // A provider can serve `xmltv.php` under a second host name.
  return guideUrls.some(
    (url) => url.toLowerCase().includes(hostname) || url.includes('/xmltv.php')
  );
}
