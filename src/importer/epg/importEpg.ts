import uuid from 'react-native-uuid';

import { deleteDatabaseFiles } from '~/db/database';
import { countScheduledChannels } from '~/db/epg/programmes';
import { findEpgDatabase, getEpgLocation, type Storage } from '~/db/storage';
import { getPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { createPasswordMasker } from '~/iptv/credentials';
import { DEFAULT_IMPORT_LIMITS, type ImportLimits } from '~/iptv/limits';
import { getNowSec, HOUR_SEC } from '~/utils/clock';
import { createErrorLogger } from '~/utils/diagnostics';
import { ImportError, throwIfCancelled, toImportError, type ImportFailure } from '~/utils/errors';

import type { Scheduler } from '../scheduler';
import { listGuideUrls } from './guideUrls';
import { writeEpg, type WrittenEpg } from './writeEpg';

type EpgImportOptions = {
  /** Selects among many sources, where the viewer has not chosen countries. */
  deviceCountries?: string[];
  /** Replaces the playlist's own sources. */
  urls?: string[];
  /** The center of the stored time window. */
  nowSec?: number;
  limits?: ImportLimits;
  signal?: AbortSignal;
  scheduler?: Scheduler;
};

const MAX_GUIDE_AGE_SEC = 12 * HOUR_SEC;

/** True when the guide is older than the catalog, or than `MAX_GUIDE_AGE_SEC`. */
export function isEpgStale(
  { epgRefreshedAt, lastRefreshedAt }: Pick<Playlist, 'epgRefreshedAt' | 'lastRefreshedAt'>,
  nowSec: number
): boolean {
  if (lastRefreshedAt === null) return false;
  if (epgRefreshedAt === null || epgRefreshedAt < lastRefreshedAt) return true;
  // The age is negative after the phone's clock has been set back.
  return Math.abs(nowSec - Date.parse(epgRefreshedAt) / 1000) > MAX_GUIDE_AGE_SEC;
}

/** True when an early retry would download the same oversized or unsupported file. */
export function isUnusableFile(failure: ImportFailure | null): boolean {
  return failure?.code === 'size-limit-exceeded' || failure?.fileFormat !== undefined;
}

/**
 * Writes a new EPG file, and activates it with one update of the playlist's row. A failure leaves
 * the previous guide as it was, and is stored as `epgError`. Rejects with `ImportError`.
 */
export async function importEpg(
  storage: Storage,
  playlistId: string,
  options: EpgImportOptions = {}
): Promise<void> {
  try {
    await replaceEpg(storage, playlistId, options);
  } catch (cause) {
    const error = toImportError(cause, 'unexpected');
    if (error.code === 'cancelled' || options.signal?.aborted) throw error;
    await updatePlaylist(storage.userDatabase, playlistId, {
      epgError: error.failure,
      ...(isUnusableFile(error.failure) && { epgRefreshedAt: new Date().toISOString() }),
    }).catch(createErrorLogger('storeEpgError'));
    throw error;
  }
}

async function replaceEpg(
  storage: Storage,
  playlistId: string,
  options: EpgImportOptions
): Promise<void> {
  const { nowSec = getNowSec(), limits = DEFAULT_IMPORT_LIMITS, signal } = options;
  const playlist = await getPlaylist(storage.userDatabase, playlistId);

  const secrets = await readPlaylistSecrets(storage.secrets, playlist);
  const urls =
    options.urls ?? (await listGuideUrls(storage, playlistId, secrets, options.deviceCountries));
  if (urls.length === 0) return activateEpg(storage, playlist, null);

  const maskPassword = createPasswordMasker(
    secrets?.password ? { username: playlist.username ?? '', password: secrets.password } : null
  );
  const generation = uuid.v4();
  const location = getEpgLocation(playlistId, generation);
  let activeGeneration: string | null = null;
  try {
    const writeOptions = {
      urls,
      nowSec,
      limits,
      maskPassword,
      signal,
      scheduler: options.scheduler,
    };
    const epg = await writeEpg(storage, playlist, location, writeOptions);
    throwIfCancelled(signal);
    if (await hasLostScheduledChannels(storage, playlistId, epg, nowSec))
      throw new ImportError(
        'incomplete',
        `Guide has scheduledChannelCount=${epg.scheduledChannelCount}`
      );
    if (epg.hasChannels) activeGeneration = generation;
    await activateEpg(storage, playlist, activeGeneration);
  } finally {
    if (activeGeneration === null) await deleteDatabaseFiles(storage.files, location);
  }
}

/** A provider serves an empty guide while it rebuilds it, and one of several sources can fail. */
async function hasLostScheduledChannels(
  storage: Storage,
  playlistId: string,
  { scheduledChannelCount, hasFailedSource }: WrittenEpg,
  nowSec: number
): Promise<boolean> {
  if (scheduledChannelCount > 0 && !hasFailedSource) return false;
  const database = await findEpgDatabase(storage, playlistId);
  return (
    database !== null && scheduledChannelCount < (await countScheduledChannels(database, nowSec))
  );
}

/** A null `generation` records that the playlist has no guide. */
async function activateEpg(
  storage: Storage,
  { id, epgGeneration: previousGeneration }: Playlist,
  generation: string | null
): Promise<void> {
  await updatePlaylist(storage.userDatabase, id, {
    epgGeneration: generation,
    epgError: null,
    epgRefreshedAt: new Date().toISOString(),
  });
  await storage.guides.closeDatabase(id);
  if (previousGeneration)
    await deleteDatabaseFiles(storage.files, getEpgLocation(id, previousGeneration));
}
