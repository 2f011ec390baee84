import { getCatalogLocation, type Storage } from '~/db/storage';
import { findPlaylist } from '~/db/user/playlists';

type RefreshRequest = { playlistId: string; isMetered: boolean; signal: AbortSignal };

const MAX_CATALOG_AGE_MS = 24 * 60 * 60 * 1000;

// Providers block clients that request the whole playlist repeatedly.
const RETRY_DELAY_AFTER_CANCEL_MS = 5 * 60 * 1000;
const RETRY_DELAY_AFTER_FAILURE_MS = 60 * 60 * 1000;

/** Returns a function that calls `runRefresh` for a playlist that is due. It never rejects. */
export function createBackgroundRefresh(
  storage: Storage,
  runRefresh: (playlistId: string, signal: AbortSignal) => Promise<unknown>
): (request: RefreshRequest) => Promise<void> {
  const retryTimesByPlaylistId = new Map<string, number>();

  return async ({ playlistId, isMetered, signal }) => {
    if (Date.now() < (retryTimesByPlaylistId.get(playlistId) ?? 0)) return;
    try {
      const isDue = await isRefreshDue(storage, playlistId, isMetered);
      if (!isDue || signal.aborted || storage.imports.isImporting(playlistId, 'catalog')) return;
      await runRefresh(playlistId, signal);
    } catch {
      // The Playlists screen displays the failure from `lastError`.
      const delayMs = signal.aborted ? RETRY_DELAY_AFTER_CANCEL_MS : RETRY_DELAY_AFTER_FAILURE_MS;
      retryTimesByPlaylistId.set(playlistId, Date.now() + delayMs);
    }
  };
}

async function isRefreshDue(
  { userDatabase, files }: Storage,
  playlistId: string,
  isMetered: boolean
): Promise<boolean> {
  const playlist = await findPlaylist(userDatabase, playlistId);
  if (!playlist?.catalogGeneration || !playlist.lastRefreshedAt) return false;

  const { directory, name } = getCatalogLocation(playlistId, playlist.catalogGeneration);
  const isPurged = !(await files.listFileNames(directory)).includes(name);
  // The age is negative after the phone's clock has been set back.
  const ageMs = Math.abs(Date.now() - Date.parse(playlist.lastRefreshedAt));
  return isPurged || (!isMetered && ageMs > MAX_CATALOG_AGE_MS);
}
