import uuid from 'react-native-uuid';

import type { Storage } from '~/db/storage';
import { insertPlaylist, updatePlaylist } from '~/db/user/playlists';
import { writePlaylistSecrets } from '~/db/user/playlistSecrets';
import { findUrlCredentials } from '~/iptv/credentials';
import type { PlaylistForm } from '~/iptv/playlistForm';

/** Creates a playlist from a validated `form`, or edits `editedPlaylistId`. Returns the id. */
export async function savePlaylist(
  storage: Storage,
  form: PlaylistForm,
  editedPlaylistId?: string
): Promise<string> {
  const id = editedPlaylistId ?? uuid.v4();
  const credentials = findUrlCredentials(form.m3uUrl);
  const columns = {
    name: form.name,
    type: form.type,
    m3uUrl: new URL(form.m3uUrl).origin,
    username: credentials?.username ?? null,
    passwordRef: `playlist.${id}`,
    workingUserAgent: null,
  };

  await writePlaylistSecrets(storage.secrets, columns, {
    password: credentials?.password ?? null,
    m3uUrl: form.m3uUrl,
    epgUrl: null,
  });
  if (editedPlaylistId) await updatePlaylist(storage.userDatabase, id, columns);
  else
    await insertPlaylist(storage.userDatabase, {
      ...columns,
      id,
      createdAt: new Date().toISOString(),
    });
  return id;
}
