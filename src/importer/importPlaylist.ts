import uuid from 'react-native-uuid';

import { getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { deleteDatabaseFiles } from '~/db/database';
import { getCatalogLocation, type Storage } from '~/db/storage';
import {
  activateCatalog,
  getPlaylist,
  updatePlaylist,
  type NewPlaylist,
  type Playlist,
} from '~/db/user/playlists';
import { createErrorLogger } from '~/utils/diagnostics';
import { throwIfCancelled, toImportError, type ImportFailure } from '~/utils/errors';

import { buildCatalog, type BuildOptions, type BuiltCatalog } from './buildCatalog';
import { getIdleStatus } from './recoverStorage';
import { savePlaylist } from './savePlaylist';

export type ImportOptions = BuildOptions & {
  /** Called when the playlist's status has become `loading`. */
  onStart?: () => void;
  /** Called when readers get the new catalog. Reads that began on the old one must restart. */
  onActivate?: () => void;
};

export type ImportResult = { counts: CatalogCounts; skippedCount: number };

/**
 * Writes a new catalog file, and activates it in one transaction. A failure before that leaves the
 * previous library as it was. Imports of one playlist must not overlap.
 * Rejects with `ImportError`.
 */
export async function importPlaylist(
  storage: Storage,
  playlistId: string,
  options: ImportOptions = {}
): Promise<ImportResult> {
  try {
    return await replaceCatalog(storage, playlistId, options);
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
  const playlist = await getPlaylist(userDatabase, playlistId);

  const generation = uuid.v4();
  const location = getCatalogLocation(playlistId, generation);
  let catalog: BuiltCatalog;
  try {
    await updatePlaylist(userDatabase, playlistId, { status: 'loading' });
    options.onStart?.();
    catalog = await buildCatalog(storage, playlist, location, options);
    throwIfCancelled(options.signal);
    if (options.editedForm) await savePlaylist(storage, options.editedForm, playlistId);
    const playlistChanges: Partial<NewPlaylist> = {
      hasChannelsOnly: false,
      kindFailures: {},
      ...catalog.playlistChanges,
      catalogGeneration: generation,
      status: 'ready',
      itemCount: getTotalItemCount(catalog.counts),
      lastRefreshedAt: new Date().toISOString(),
      lastError: null,
    };
    await activateCatalog(userDatabase, playlistId, playlistChanges, catalog.userStatements);
  } catch (error) {
    // Deleting comes first: on a full disk, it frees the space that the update needs.
    // `recoverStorage` completes any cleanup of this function that fails.
    await deleteDatabaseFiles(files, location).catch(createErrorLogger('deleteFailedCatalog'));
    const importError = toImportError(error, 'unexpected');
    const changes = getFailureChanges(playlist, importError.failure, options);
    await updatePlaylist(userDatabase, playlistId, changes).catch(
      createErrorLogger('recordFailure')
    );
    throw importError;
  }

  const closing = storage.catalogs.closeDatabase(playlistId);
  options.onActivate?.();
  await closing.catch(createErrorLogger('closePreviousCatalog'));
  if (playlist.catalogGeneration) {
    const previousLocation = getCatalogLocation(playlistId, playlist.catalogGeneration);
    await deleteDatabaseFiles(files, previousLocation).catch(
      createErrorLogger('deletePreviousCatalog')
    );
  }
  return { counts: catalog.counts, skippedCount: catalog.skippedCount };
}

function getFailureChanges(
  playlist: Playlist,
  failure: ImportFailure,
  { editedForm }: ImportOptions
): Partial<NewPlaylist> {
  const hasSlowFirstByte = playlist.hasSlowFirstByte || failure.firstByteTimeoutMs !== undefined;
  // The failure of an unsaved edit says nothing about the stored login.
  if (failure.code === 'cancelled' || editedForm)
    return { hasSlowFirstByte, status: getIdleStatus(playlist) };
  return {
    hasSlowFirstByte,
    status: 'error',
    lastError: failure,
    ...(failure.code === 'expired' && { accountExpiresAt: failure.expiresAt }),
  };
}
