import { deleteSnapshots, listSnapshots } from '~/db/snapshots';
import type { Storage } from '~/db/storage';
import { deletePlaylistRow, findPlaylist } from '~/db/user/playlists';
import { createErrorLogger } from '~/utils/diagnostics';
import { retryAfterFreeingSpace } from '~/utils/storageFull';

import { deleteFiles } from './deleteFiles';
import { deleteDownloadedFiles } from './downloadedFiles';

/**
 * Deletes the rows, files and secrets of a playlist that has no active job. After a rejection, the
 * playlist still has its rows, secrets and downloaded files.
 */
export async function deletePlaylist(storage: Storage, playlistId: string): Promise<void> {
  const { userDatabase, secrets, files } = storage;
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist) return;

  // Deleting rows needs space for a journal, which is at most as large as a snapshot.
  await retryAfterFreeingSpace(
    () => deletePlaylistRow(userDatabase, playlistId),
    async () => {
      await deleteDatabases(storage, playlistId);
      await deleteSnapshots(files, await listSnapshots(files));
    }
  );

  // `recoverStorage` completes a step that fails. Secure storage comes last, because it needs space.
  await deleteDatabases(storage, playlistId).catch(createErrorLogger('deleteDatabases'));
  await deleteDownloadedFiles(files, playlistId).catch(createErrorLogger('deleteDownloadedFiles'));
  await secrets.deleteSecret(playlist.passwordRef).catch(createErrorLogger('deleteSecret'));
}

async function deleteDatabases(
  { catalogs, guides, files }: Storage,
  playlistId: string
): Promise<void> {
  await catalogs.closeDatabase(playlistId);
  await guides.closeDatabase(playlistId);
  await deleteFiles(files, 'catalogs', (fileName) => fileName.includes(`-${playlistId}-`));
}
