import noop from 'lodash/noop';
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
import { readCatalogSource } from './readCatalogSource';
import { getIdleStatus } from './recoverStorage';
import { assertLibraryComplete, countActiveCatalog } from './smallerLibrary';

export type ImportProgress = {
  stage: 'downloading' | 'processing';
  receivedBytes: number;
  counts: CatalogCounts;
};

export type ImportOptions = {
  limits?: ImportLimits;
  timeoutMs?: number;
  signal?: AbortSignal;
  /**
   * The counts of a `SmallerLibraryError` that the viewer accepted. The new library is compared
   * with them instead of the active catalog, because this download can be cut too.
   */
  acceptedCounts?: CatalogCounts;
  /** Called when the playlist's status has become `loading`. */
  onStart?: () => void;
  onProgress?: (progress: ImportProgress) => void;
  /** Called when readers get the new catalog. Reads that began on the old one must restart. */
  onActivate?: () => void;
};

export type ImportResult = { counts: CatalogCounts; skippedCount: number };

/**
 * Writes a new catalog file, and activates it with one update of the playlist's row. A failure
 * before that update leaves the previous library as it was. Cancels a running import of the same
 * playlist. Rejects with `ImportError`.
 */
export async function importPlaylist(
  storage: Storage,
  playlistId: string,
  options: ImportOptions = {}
): Promise<ImportResult> {
  try {
    return await storage.imports.runImport(
      { playlistId, kind: 'catalog', signal: options.signal },
      (signal) => replaceCatalog(storage, playlistId, { ...options, signal })
    );
  } catch (error) {
    throw toImportError(error, 'unexpected');
  }
}

async function replaceCatalog(
  storage: Storage,
  playlistId: string,
  options: ImportOptions
): Promise<ImportResult> {
  const { userDatabase, files } = storage;
  throwIfCancelled(options.signal);
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist) throw new ImportError('cancelled', `No playlist has playlistId=${playlistId}`);

  const generation = uuid.v4();
  const location = getCatalogLocation(playlistId, generation);
  let catalog: ImportResult & CatalogSourceResult;
  try {
    await updatePlaylist(userDatabase, playlistId, { status: 'loading' });
    options.onStart?.();
    catalog = await writeCatalog(storage, playlist, location, options);
    const expectedCounts = options.acceptedCounts ?? (await countActiveCatalog(storage, playlist));
    if (expectedCounts) assertLibraryComplete(catalog.counts, expectedCounts);
    throwIfCancelled(options.signal);
    await updatePlaylist(userDatabase, playlistId, {
      ...catalog.playlistChanges,
      catalogGeneration: generation,
      status: 'ready',
      itemCount: getTotalItemCount(catalog.counts),
      lastRefreshedAt: new Date().toISOString(),
      lastError: null,
    });
  } catch (error) {
    // Deleting comes first: on a full disk, it frees the space that the update needs.
    // `recoverStorage` completes any cleanup of this function that fails.
    await deleteDatabaseFiles(files, location).catch(noop);
    await recordFailure(storage, playlist, toImportError(error, 'unexpected')).catch(noop);
    throw error;
  }

  const closing = storage.catalogs.closeDatabase(playlistId);
  options.onActivate?.();
  await closing.catch(noop);
  if (playlist.catalogGeneration) {
    const previousLocation = getCatalogLocation(playlistId, playlist.catalogGeneration);
    await deleteDatabaseFiles(files, previousLocation).catch(noop);
  }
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
    // An API import downloads its later lists during the `processing` stage.
    let stage: ImportProgress['stage'] = 'downloading';
    let receivedBytes = 0;
    const reportProgress = () => onProgress?.({ stage, receivedBytes, counts: writer.getCounts() });
    const sourceResult = await readCatalogSource({
      files: storage.files,
      playlist,
      secrets,
      writer,
      limits,
      timeoutMs,
      signal,
      onDownloadProgress(byteCount) {
        receivedBytes = byteCount;
        reportProgress();
      },
      async onChunkProcessed() {
        stage = 'processing';
        reportProgress();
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

function recordFailure(storage: Storage, playlist: Playlist, error: ImportError): Promise<void> {
  const lastError = error.code === 'cancelled' ? playlist.lastError : error.failure;
  const status = getIdleStatus({ ...playlist, lastError });
  return updatePlaylist(storage.userDatabase, playlist.id, { status, lastError });
}
