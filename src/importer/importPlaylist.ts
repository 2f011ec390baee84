import uuid from 'react-native-uuid';

import { countCatalog, getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { createCatalogWriter } from '~/db/catalog/writer';
import { deleteDatabaseFiles } from '~/db/database';
import { getCatalogLocation, openCatalogFile, type Storage } from '~/db/storage';
import { findPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { DEFAULT_IMPORT_LIMITS, type ImportLimits } from '~/iptv/limits';
import type { FileLocation } from '~/services/files';
import { ImportError, throwIfCancelled, toImportError } from '~/utils/errors';

import type { CatalogSourceResult } from './catalogSource';
import { readM3uSource } from './readM3uSource';
import { getIdleStatus } from './recoverStorage';

export type ImportProgress = {
  stage: 'downloading' | 'processing';
  receivedBytes: number;
  counts: CatalogCounts;
};

export type ImportOptions = {
  limits?: ImportLimits;
  timeoutMs?: number;
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
};

export type ImportResult = { counts: CatalogCounts; skippedCount: number };

/**
 * Writes a new catalog file, and activates it with one update of the playlist's row. A failure
 * before that update leaves the previous library as it was. Rejects with `ImportError`.
 */
export async function importPlaylist(
  storage: Storage,
  playlistId: string,
  options: ImportOptions = {}
): Promise<ImportResult> {
  const { userDatabase, files } = storage;
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist) throw new ImportError('cancelled', `No playlist has playlistId=${playlistId}`);

  const generation = uuid.v4();
  const location = getCatalogLocation(playlistId, generation);
  let catalog: ImportResult & CatalogSourceResult;
  try {
    await updatePlaylist(userDatabase, playlistId, { status: 'loading' });
    catalog = await writeCatalog(storage, playlist, location, options);
    throwIfCancelled(options.signal);
    await updatePlaylist(userDatabase, playlistId, {
      ...catalog.playlistChanges,
      catalogGeneration: generation,
      status: 'ready',
      itemCount: getTotalItemCount(catalog.counts),
      lastRefreshedAt: new Date().toISOString(),
      lastError: null,
    });
  } catch (cause) {
    const error = toImportError(cause, 'unexpected');
    // Deleting comes first: on a full disk, it frees the space that the update needs.
    await deleteDatabaseFiles(files, location);
    await recordFailure(storage, playlist, error);
    throw error;
  }

  await storage.catalogs.closeDatabase(playlistId);
  if (playlist.catalogGeneration)
    await deleteDatabaseFiles(files, getCatalogLocation(playlistId, playlist.catalogGeneration));
  return { counts: catalog.counts, skippedCount: catalog.skippedCount };
}

async function writeCatalog(
  storage: Storage,
  playlist: Playlist,
  location: FileLocation,
  { limits = DEFAULT_IMPORT_LIMITS, timeoutMs, signal, onProgress }: ImportOptions
): Promise<ImportResult & CatalogSourceResult> {
  const secrets = await readPlaylistSecrets(storage.secrets, playlist);
  if (!secrets)
    throw new ImportError('credentials-missing', `No secrets exist for playlistId=${playlist.id}`);

  const database = await openCatalogFile(storage, location);
  try {
    const writer = createCatalogWriter(database);
    let receivedBytes = 0;
    const sourceResult = await readM3uSource({
      files: storage.files,
      playlist,
      secrets,
      writer,
      limits,
      timeoutMs,
      signal,
      onDownloadProgress(byteCount) {
        receivedBytes = byteCount;
        onProgress?.({ stage: 'downloading', receivedBytes, counts: writer.getCounts() });
      },
      async onChunkProcessed() {
        onProgress?.({ stage: 'processing', receivedBytes, counts: writer.getCounts() });
        await writer.waitForCapacity();
        throwIfCancelled(signal);
      },
    });
    await writer.finishWriting();

    const counts = await countCatalog(database);
    if (getTotalItemCount(counts) === 0)
      throw new ImportError('empty-playlist', 'Catalog has itemCount=0');
    return { ...sourceResult, counts };
  } finally {
    await database.close();
  }
}

async function recordFailure(
  storage: Storage,
  playlist: Playlist,
  error: ImportError
): Promise<void> {
  const lastError = error.code === 'cancelled' ? playlist.lastError : error.failure;
  const status = getIdleStatus({ ...playlist, lastError });
  // If this update fails too, the caller still receives `error`, and launch resets the status.
  await updatePlaylist(storage.userDatabase, playlist.id, { status, lastError }).catch(
    () => undefined
  );
}
