import uuid from 'react-native-uuid';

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

const UNKNOWN_ACCOUNT_DETAILS = {
  accountExpiresAt: null,
  maxConnectionCount: null,
  serverTimeZone: null,
  serverUtcOffsetMinutes: null,
};

/** Creates a playlist from a validated `form`, or edits `editedPlaylistId`. Returns the id. */
export async function savePlaylist(
  { userDatabase, secrets }: Storage,
  form: PlaylistForm,
  editedPlaylistId?: string
): Promise<string> {
  const id = editedPlaylistId ?? uuid.v4();
  const playlist = await findPlaylist(userDatabase, id);
  const credentials = form.type === 'api' ? form : findUrlCredentials(form.m3uUrl);
  const account = {
    serverUrl: form.type === 'api' ? form.serverUrl : null,
    m3uUrl: form.type === 'm3u' ? new URL(form.m3uUrl).origin : null,
    username: credentials?.username ?? null,
  };
  const isAccountReplaced = playlist && getAccountKey(playlist) !== getAccountKey(account);
  const customUserAgent = form.userAgent || null;
  const columns = {
    ...account,
    name: form.name,
    type: form.type,
    passwordRef: `playlist.${id}`,
    customUserAgent,
    // The working user-agent takes precedence, so a new custom one has to reset it.
    workingUserAgent:
      playlist?.customUserAgent === customUserAgent ? playlist.workingUserAgent : null,
    epgOffsetMinutes: form.epgOffsetMinutes ?? 0,
    // The edit can name another guide, so the guide becomes due.
    epgRefreshedAt: null,
    ...(isAccountReplaced && UNKNOWN_ACCOUNT_DETAILS),
  };

  const previousSecrets = playlist ? await readPlaylistSecrets(secrets, playlist) : null;
  await writePlaylistSecrets(secrets, columns, {
    loginPassword: credentials?.password ?? null,
    m3uUrl: form.type === 'm3u' ? form.m3uUrl : null,
    epgUrl: form.epgUrl || null,
    replacedAccount: isAccountReplaced
      ? getCatalogAccount(playlist, previousSecrets)
      : previousSecrets?.replacedAccount,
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

function getAccountKey({
  serverUrl,
  m3uUrl,
  username,
}: Pick<Playlist, 'serverUrl' | 'm3uUrl' | 'username'>): string {
  return `${username}@${serverUrl ?? m3uUrl}`;
}

function getCatalogAccount(
  { catalogGeneration }: Playlist,
  secrets: PlaylistSecrets | null
): PlaylistSecrets['replacedAccount'] {
  const { password = null, catalogLogin = null } = secrets ?? {};
  return catalogGeneration ? { catalogGeneration, password, catalogLogin } : undefined;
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

/**
 * Turns the playlist of a `get.php` link into an API playlist. Its login is stored already, and the
 * link stays in the secrets, so that the viewer can return to it in the editor.
 */
export function switchToProviderApi(
  { userDatabase }: Storage,
  playlistId: string,
  serverUrl: string
): Promise<void> {
  return updatePlaylist(userDatabase, playlistId, { type: 'api', serverUrl, m3uUrl: null });
}
