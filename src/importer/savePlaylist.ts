import uuid from 'react-native-uuid';

import { getPlaylistLogin } from '~/api/xtreamAccount';
import type { Storage } from '~/db/storage';
import { findPlaylist, insertPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import {
  readPlaylistSecrets,
  writePlaylistSecrets,
  type PlaylistSecrets,
} from '~/db/user/playlistSecrets';
import { findUrlCredentials } from '~/iptv/credentials';
import type { PlaylistForm, PlaylistFormValues } from '~/iptv/playlistForm';
import { findLinkLogin } from '~/iptv/xtream/urls';

/** Creates a playlist from a validated `form`, or edits `editedPlaylistId`. Returns the id. */
export async function savePlaylist(
  { userDatabase, secrets }: Storage,
  form: PlaylistForm,
  editedPlaylistId?: string
): Promise<string> {
  const id = editedPlaylistId ?? uuid.v4();
  const playlist = await findPlaylist(userDatabase, id);
  const credentials = form.type === 'api' ? form : findUrlCredentials(form.m3uUrl);
  const customUserAgent = form.userAgent || null;
  const columns = {
    name: form.name,
    type: form.type,
    serverUrl: form.type === 'api' ? form.serverUrl : null,
    m3uUrl: form.type === 'm3u' ? new URL(form.m3uUrl).origin : null,
    username: credentials?.username ?? null,
    passwordRef: `playlist.${id}`,
    customUserAgent,
    // The working user-agent takes precedence, so a new custom one has to reset it.
    workingUserAgent:
      playlist?.customUserAgent === customUserAgent ? playlist.workingUserAgent : null,
    epgOffsetMinutes: form.epgOffsetMinutes ?? 0,
    // The edit can name another guide and another account. The next imports set these again.
    epgRefreshedAt: null,
    accountExpiresAt: null,
  };

  const previousSecrets = playlist && (await readPlaylistSecrets(secrets, playlist));
  await writePlaylistSecrets(secrets, columns, {
    loginPassword: credentials?.password ?? null,
    m3uUrl: form.type === 'm3u' ? form.m3uUrl : null,
    epgUrl: form.epgUrl || null,
    replacedAccount: previousSecrets
      ? getReplacedAccount(playlist, previousSecrets, columns)
      : undefined,
  });
  try {
    if (playlist) await updatePlaylist(userDatabase, id, columns);
    else
      await insertPlaylist(userDatabase, { ...columns, id, createdAt: new Date().toISOString() });
  } catch (error) {
    // The secure store is not part of the SQL transaction.
    if (previousSecrets) await writePlaylistSecrets(secrets, columns, previousSecrets);
    else await secrets.deleteSecret(columns.passwordRef);
    throw error;
  }
  return id;
}

function getReplacedAccount(
  playlist: Playlist,
  { password, replacedAccount }: PlaylistSecrets,
  edited: Pick<Playlist, 'serverUrl' | 'm3uUrl' | 'username'>
): PlaylistSecrets['replacedAccount'] {
  const { serverUrl, m3uUrl, username, catalogGeneration } = playlist;
  const isSameAccount =
    (serverUrl ?? m3uUrl) === (edited.serverUrl ?? edited.m3uUrl) && username === edited.username;
  return isSameAccount || !catalogGeneration ? replacedAccount : { catalogGeneration, password };
}

/** The inverse of `savePlaylist`. A `get.php` link also fills the API fields. */
export function getFormValues(
  playlist: Playlist,
  secrets: PlaylistSecrets | null
): PlaylistFormValues {
  const m3uUrl = secrets?.m3uUrl ?? '';
  return {
    name: playlist.name,
    type: playlist.type,
    serverUrl: playlist.serverUrl ?? findLinkLogin(m3uUrl)?.serverUrl ?? '',
    username: playlist.username ?? '',
    password: secrets?.loginPassword ?? '',
    m3uUrl,
    userAgent: playlist.customUserAgent ?? '',
    epgUrl: secrets?.epgUrl ?? '',
    epgOffsetMinutes: playlist.epgOffsetMinutes,
  };
}

/** Turns the playlist of a `get.php` link into an API playlist with the same login. */
export async function switchToProviderApi(storage: Storage, playlistId: string): Promise<void> {
  const playlist = await findPlaylist(storage.userDatabase, playlistId);
  if (!playlist) throw new Error(`No playlist has playlistId=${playlistId}`);
  const secrets = await readPlaylistSecrets(storage.secrets, playlist);
  await savePlaylist(
    storage,
    { ...getFormValues(playlist, secrets), ...getPlaylistLogin(playlist, secrets), type: 'api' },
    playlistId
  );
}
