import type { Storage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';
import {
  createPlaylistFormSchema,
  EMPTY_FORM_VALUES,
  type PlaylistForm,
} from '~/iptv/playlistForm';

import { UsageError, type InspectOptions } from './options';

export type InspectedPlaylist = { playlistId: string; skippedCount: number };

const PLAYLIST_NAME = 'Inspected';

/** Imports `options.sourceUrl` into the stored playlist, or selects that playlist as it is. */
export async function importSource(
  storage: Storage,
  options: InspectOptions
): Promise<InspectedPlaylist> {
  const [storedPlaylist] = await listPlaylists(storage.userDatabase);
  if (!options.sourceUrl) {
    if (!storedPlaylist?.catalogGeneration)
      throw new UsageError('Pass SOURCE, or a --data-directory that holds a library');
    return { playlistId: storedPlaylist.id, skippedCount: 0 };
  }

  const form = {
    ...createForm(options.sourceUrl, options),
    textEncoding: options.textEncoding ?? storedPlaylist?.textEncoding,
  };
  const playlistId = storedPlaylist?.id ?? (await savePlaylist(storage, form));
  const editedForm = storedPlaylist && form;
  const { skippedCount } = await importPlaylist(storage, playlistId, { editedForm });
  return { playlistId, skippedCount };
}

function createForm(sourceUrl: string, { username, password }: InspectOptions): PlaylistForm {
  // The editor's schema would reject the `file:` URL of a playlist on disk.
  if (username === undefined && password === undefined)
    return { name: PLAYLIST_NAME, type: 'm3u', m3uUrl: sourceUrl.trim() };

  const { data: form } = createPlaylistFormSchema([]).safeParse({
    ...EMPTY_FORM_VALUES,
    name: PLAYLIST_NAME,
    type: 'api',
    serverUrl: sourceUrl,
    username: username ?? '',
    password: password ?? '',
  });
  if (!form) throw new UsageError('Pass an HTTP server URL with both --username and --password');
  return form;
}
