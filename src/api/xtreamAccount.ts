import type { Storage } from '~/db/storage';
import { getPlaylist, updatePlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { getUserAgent } from '~/iptv/userAgents';
import { logError } from '~/utils/diagnostics';
import { ImportError } from '~/utils/errors';

import { createXtreamClient, type XtreamClient } from './xtreamClient';

export type AccountProblem = 'in-use' | 'expired' | 'banned' | 'rejected';

// An Xtream panel answers a wrong login with 512 or 513.
const SIGN_IN_FAILURE_STATUSES = [401, 512, 513];

/** Rejects with `ImportError` when the active catalog's account has no API login. */
export async function openXtreamClient(
  { userDatabase, secrets }: Storage,
  playlistId: string,
  signal?: AbortSignal
): Promise<XtreamClient> {
  const playlist = await getPlaylist(userDatabase, playlistId);
  const login = (await readPlaylistSecrets(secrets, playlist))?.catalogLogin;
  if (!login)
    throw new ImportError('credentials-missing', `No login exists for playlistId=${playlistId}`);
  return createXtreamClient({
    login,
    userAgent: getUserAgent(playlist),
    onUserAgentChange: (workingUserAgent) =>
      updatePlaylist(userDatabase, playlistId, { workingUserAgent }),
    textEncoding: playlist.textEncoding,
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
    if (status !== 'active') return status;
    return activeConnectionCount >= (maxConnectionCount ?? Infinity) ? 'in-use' : null;
  } catch (error) {
    logError('diagnoseAccount', error);
    if (
      error instanceof ImportError &&
      SIGN_IN_FAILURE_STATUSES.includes(error.failure.httpStatus ?? 0)
    )
      return 'rejected';
    // The playlist has no API login, or the API fails too. The stream's own error then stands.
    return null;
  }
}
