import type { Storage } from '~/db/storage';
import { findPlaylist, updatePlaylist, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets, type PlaylistSecrets } from '~/db/user/playlistSecrets';
import { getUserAgent } from '~/iptv/userAgents';
import { findLinkLogin, type XtreamLogin } from '~/iptv/xtream/urls';
import { ImportError } from '~/utils/errors';

import { createXtreamClient, type XtreamClient } from './xtreamClient';

export type AccountProblem = 'in-use' | 'expired';

/** Returns true for an M3U link that holds an API login, such as a `get.php` link. */
export function canUseProviderApi(secrets: PlaylistSecrets | null | undefined): boolean {
  return findLinkLogin(secrets?.m3uUrl ?? '') !== null;
}

/** Returns the login of an API playlist, or of a `get.php` link. Throws when there is none. */
export function getPlaylistLogin(
  { id, serverUrl, username }: Playlist,
  secrets: PlaylistSecrets | null
): XtreamLogin {
  if (serverUrl && username && secrets?.loginPassword)
    return { serverUrl, username, password: secrets.loginPassword };
  const login = findLinkLogin(secrets?.m3uUrl ?? '');
  if (!login) throw new ImportError('credentials-missing', `No login exists for playlistId=${id}`);
  return login;
}

/** Rejects with `ImportError` when the playlist has no API login. */
export async function openXtreamClient(
  { userDatabase, secrets }: Storage,
  playlistId: string,
  signal?: AbortSignal
): Promise<XtreamClient> {
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist) throw new ImportError('cancelled', `No playlist has playlistId=${playlistId}`);
  return createXtreamClient({
    login: getPlaylistLogin(playlist, await readPlaylistSecrets(secrets, playlist)),
    userAgent: getUserAgent(playlist),
    onUserAgentChange: (workingUserAgent) =>
      updatePlaylist(userDatabase, playlistId, { workingUserAgent }),
    signal,
  });
}

/** Asks the provider why a stream failed. Resolves to null when the account does not explain it. */
export async function diagnoseAccount(
  storage: Storage,
  playlistId: string
): Promise<AccountProblem | null> {
  try {
    const client = await openXtreamClient(storage, playlistId);
    const { status, activeConnectionCount, maxConnectionCount } = await client.getAccount();
    if (status === 'expired' || status === 'banned') return 'expired';
    return activeConnectionCount >= (maxConnectionCount ?? Infinity) ? 'in-use' : null;
  } catch {
    // The playlist has no API login, or the API fails too. The stream's own error then stands.
    return null;
  }
}
