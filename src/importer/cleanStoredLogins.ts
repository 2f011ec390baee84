import type { Storage } from '~/db/storage';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets, type PlaylistSecrets } from '~/db/user/playlistSecrets';
import { normalizeServerUrl, removeEmbeddedCredential } from '~/iptv/xtream/urls';

/**
 * Removes the logins that version 1.0 let into user.db. It runs at launch instead of as a
 * migration, because it needs the secrets.
 */
export async function cleanStoredLogins({ userDatabase, secrets }: Storage): Promise<void> {
  let hasChanged = false;
  for (const playlist of await listPlaylists(userDatabase)) {
    const serverUrl = cleanServerUrl(playlist, await readPlaylistSecrets(secrets, playlist));
    if (serverUrl === playlist.serverUrl) continue;
    await updatePlaylist(userDatabase, playlist.id, { serverUrl });
    hasChanged = true;
  }
  // The file keeps replaced text in its free space.
  if (hasChanged) await userDatabase.executeSql('VACUUM');
}

function cleanServerUrl(playlist: Playlist, secrets: PlaylistSecrets | null): string | null {
  if (playlist.serverUrl === null) return null;
  const username = playlist.username ?? '';
  const password = secrets?.loginPassword ?? '';
  const serverUrl = normalizeServerUrl(playlist.serverUrl, { username, password });
  // An address that has served a library holds a credential only by chance.
  const hasServedLibrary = playlist.catalogGeneration !== null && !secrets?.replacedAccount;
  return hasServedLibrary
    ? serverUrl
    : removeEmbeddedCredential(removeEmbeddedCredential(serverUrl, password), username);
}
