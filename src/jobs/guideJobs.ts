import { listGuideSources } from '~/db/catalog/guideSources';
import { findEpgDatabase, type Storage } from '~/db/storage';
import { updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { listGuideUrls } from '~/importer/epg/guideUrls';
import { importEpg, isEpgStale } from '~/importer/epg/importEpg';
import { DEFAULT_GUIDE_COUNT } from '~/iptv/xmltv/selectGuideUrls';
import { createErrorLogger } from '~/utils/diagnostics';

import { getImportJobKey } from './catalogJobs';
import type { JobRunner } from './createJobRunner';
import type { FindDueJob } from './job';

const RETRY_DELAY_MS = 15 * 60_000;

export const findDueGuideImport: FindDueJob = async (environment, playlist, conditions) => {
  const { storage, listDeviceCountries, reportChange } = environment;
  if (!conditions.isActivePlaylist) return null;
  const isDue =
    isEpgStale(playlist, conditions.nowMs / 1000) || (await isGuideUnreadable(storage, playlist));
  if (!isDue) return null;

  const deviceCountries = listDeviceCountries();
  return {
    key: `guide:${playlist.id}`,
    name: 'importEpg',
    playlist,
    priority: 'low',
    usesProviderConnection: await hasProviderGuide(storage, playlist, deviceCountries),
    allowsMetered: true,
    // A guide holds only the channels of the catalog that it was imported for.
    blockedByKey: getImportJobKey(playlist),
    retryDelayMs: RETRY_DELAY_MS,
    async run(context) {
      await importEpg(storage, playlist.id, {
        deviceCountries,
        signal: context.signal,
        scheduler: context,
      });
      void reportChange(playlist.id, 'guide');
      await reportChange(playlist.id, 'playlists');
    },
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

/** True when the system has purged the EPG file, or the file is damaged. */
async function isGuideUnreadable(storage: Storage, playlist: Playlist): Promise<boolean> {
  if (playlist.epgGeneration === null) return false;
  return !(await findEpgDatabase(storage, playlist.id).catch(createErrorLogger('openEpgFile')));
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
