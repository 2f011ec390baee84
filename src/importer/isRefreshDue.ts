import { getCatalogLocation, type Storage } from '~/db/storage';
import { findPlaylist } from '~/db/user/playlists';
import type { NetworkState } from '~/services/connectivity';

const MAX_CATALOG_AGE_MS = 24 * 60 * 60 * 1000;

/**
 * A catalog is due when it is over 24 hours old and the connection is not metered. One that the
 * system has purged is due on any connection. A playlist that was never imported is never due.
 */
export async function isRefreshDue(
  { userDatabase, files }: Storage,
  playlistId: string,
  { isMetered }: Pick<NetworkState, 'isMetered'>
): Promise<boolean> {
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist?.catalogGeneration || !playlist.lastRefreshedAt) return false;

  const { directory, name } = getCatalogLocation(playlistId, playlist.catalogGeneration);
  if (!(await files.listFileNames(directory)).includes(name)) return true;

  // The age is negative after the phone's clock has been set back.
  const ageMs = Math.abs(Date.now() - Date.parse(playlist.lastRefreshedAt));
  return !isMetered && ageMs > MAX_CATALOG_AGE_MS;
}
