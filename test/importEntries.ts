import { importPlaylist } from '~/importer/importPlaylist';

import { formatPlaylist } from './formatPlaylist';
import { serveBody } from './testProvider';
import { addM3uPlaylist, createTestStorage, openScope } from './testStorage';

const PLAYLIST_PATH = '/entries.m3u';

/** Imports `formatPlaylist` entries into new storage. `refreshEntries` resolves to the new scope. */
export async function importEntries(entries) {
  const storage = await createTestStorage();
  const playlistId = await addM3uPlaylist(
    storage,
    serveBody(formatPlaylist(entries), PLAYLIST_PATH)
  );

  async function refreshEntries(newEntries) {
    serveBody(formatPlaylist(newEntries), PLAYLIST_PATH);
    await importPlaylist(storage, playlistId);
    return openScope(storage, playlistId);
  }

  return { storage, playlistId, scope: await openScope(storage, playlistId), refreshEntries };
}
