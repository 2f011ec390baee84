import type { Storage } from '~/db/storage';
import { getPlaylist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import type { PlaylistForm } from '~/iptv/playlistForm';
import { logError } from '~/utils/diagnostics';
import { ImportError, type ImportErrorCode } from '~/utils/errors';

import { importPlaylist, type ImportOptions, type ImportResult } from './importPlaylist';
import { getFormValues } from './savePlaylist';

/** A server without the API can answer in any of these ways. */
const NO_ANSWER_CODES: ImportErrorCode[] = [
  'refused',
  'unauthorized',
  'provider-unavailable',
  'timeout',
  'unreachable',
  'invalid-format',
  'empty-playlist',
];

const isNoAnswer = (error: unknown) =>
  error instanceof ImportError && NO_ANSWER_CODES.includes(error.code);

/**
 * Imports the playlist. When a new login from a pasted link gets no answer from the API, imports
 * that link, and the playlist becomes an M3U playlist.
 */
export async function importWithFallback(
  storage: Storage,
  playlistId: string,
  options: ImportOptions = {}
): Promise<ImportResult> {
  try {
    return await importPlaylist(storage, playlistId, options);
  } catch (apiError) {
    const editedForm = isNoAnswer(apiError) && (await findLinkForm(storage, playlistId, options));
    if (!editedForm) throw apiError;
    logError('importFromApi', apiError);
    return importPlaylist(storage, playlistId, { ...options, editedForm }).catch((linkError) => {
      throw isNoAnswer(linkError) ? apiError : linkError;
    });
  }
}

async function findLinkForm(
  { userDatabase, secrets }: Storage,
  playlistId: string,
  { editedForm }: ImportOptions
): Promise<PlaylistForm | null> {
  const playlist = await getPlaylist(userDatabase, playlistId);
  // An API that has served the library is down only for the moment.
  if (playlist.catalogGeneration && !editedForm) return null;
  const storedForm = getFormValues(playlist, await readPlaylistSecrets(secrets, playlist));
  const form = editedForm ?? storedForm;
  if (form.type !== 'api' || !form.m3uUrl) return null;
  // The viewer is trying the API in place of this very link.
  if (storedForm.type === 'm3u' && storedForm.m3uUrl === form.m3uUrl) return null;
  return { ...form, type: 'm3u', m3uUrl: form.m3uUrl };
}
