import type { Storage } from '~/db/storage';
import { deletePlaylistRow, findPlaylist } from '~/db/user/playlists';

import { deleteFiles } from './deleteFiles';

/** Deletes the secrets, rows, databases and subtitle files of a playlist that has no active job. */
export async function deletePlaylist(storage: Storage, playlistId: string): Promise<void> {
  const { userDatabase, secrets, files } = storage;
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist) return;

  // The secrets go first, so that an interruption cannot leave a password without a playlist.
  await secrets.deleteSecret(playlist.passwordRef);
  // Without the row, no import starts, no database reopens, and launch removes any file left.
  await deletePlaylistRow(userDatabase, playlistId);

  await storage.catalogs.closeDatabase(playlistId);
  await storage.guides.closeDatabase(playlistId);
  await deleteFiles(files, 'catalogs', (fileName) => fileName.includes(`-${playlistId}-`));
  await deleteFiles(files, 'subtitles', (fileName) => fileName.startsWith(`${playlistId}-`));
}
