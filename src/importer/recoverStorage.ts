import { getCatalogLocation, getEpgLocation, openStorage, type Storage } from '~/db/storage';
import { deleteUnusedReferences } from '~/db/user/itemReferences';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { deleteOrphanedSecrets, deleteStaleSecrets } from '~/db/user/secretIndex';
import type { FileLocation, FileService } from '~/services/files';
import type { StorageServices } from '~/services/services';
import { createErrorLogger } from '~/utils/diagnostics';
import { retryAfterFreeingSpace } from '~/utils/storageFull';

import { cleanStoredLogins } from './cleanStoredLogins';
import { deleteFiles } from './deleteFiles';
import { deleteOrphanedFiles } from './downloadedFiles';

/** Returns the status of a playlist that is not being imported. */
export function getIdleStatus({ lastError, catalogGeneration }: Playlist): Playlist['status'] {
  if (lastError) return 'error';
  return catalogGeneration ? 'ready' : 'new';
}

function getDatabaseLocations({ id, catalogGeneration, epgGeneration }: Playlist): FileLocation[] {
  return [
    ...(catalogGeneration ? [getCatalogLocation(id, catalogGeneration)] : []),
    ...(epgGeneration ? [getEpgLocation(id, epgGeneration)] : []),
  ];
}

/** Opens the storage at launch. Only user.db is required: any other failure is logged. */
export async function openRecoveredStorage(services: StorageServices): Promise<Storage> {
  const { files } = services;
  await deleteStaleSecrets(services);
  // Only a pending migration needs space. The guides are imported again automatically.
  const storage = await retryAfterFreeingSpace(
    () => openStorage(services),
    async () => {
      await deleteFiles(files, 'downloads', () => true);
      await deleteFiles(files, 'catalogs', (fileName) => fileName.startsWith('epg-'));
    }
  );
  await recoverStorage(storage);
  return storage;
}

/** Removes what an interrupted import or deletion left. Must run before any import starts. */
export async function recoverStorage(storage: Storage): Promise<void> {
  const { userDatabase, files, secrets } = storage;
  const playlists = await listPlaylists(userDatabase);

  // Deleting files comes first: on a full disk, it frees the space that the other steps need.
  await deleteUnusedFiles(files, playlists).catch(createErrorLogger('deleteUnusedFiles'));
  await deleteOrphanedSecrets(secrets, playlists).catch(createErrorLogger('deleteOrphanedSecrets'));
  await cleanStoredLogins(storage).catch(createErrorLogger('cleanStoredLogins'));
  for (const { id } of playlists)
    await deleteUnusedReferences(userDatabase, id).catch(
      createErrorLogger('deleteUnusedReferences')
    );
  for (const playlist of playlists.filter(({ status }) => status === 'loading')) {
    await updatePlaylist(userDatabase, playlist.id, { status: getIdleStatus(playlist) }).catch(
      createErrorLogger('resetPlaylistStatus')
    );
  }
}

async function deleteUnusedFiles(files: FileService, playlists: Playlist[]): Promise<void> {
  const activeLocations = playlists.flatMap(getDatabaseLocations);
  const playlistIds = playlists.map(({ id }) => id);
  await deleteFiles(files, 'downloads', () => true);
  // The prefix test keeps an active database's journal.
  await deleteFiles(
    files,
    'catalogs',
    (fileName) => !activeLocations.some(({ name }) => fileName.startsWith(name))
  );
  await deleteOrphanedFiles(files, playlistIds);
}
