import type { Storage } from '~/db/storage';
import { listPlaylists } from '~/db/user/playlists';
import { importPlaylist } from '~/importer/importPlaylist';
import { savePlaylist } from '~/importer/savePlaylist';

import { UsageError, type InspectOptions } from './options';

export type InspectedPlaylist = { playlistId: string; skippedCount: number };

/** Imports `options.sourceUrl` into the stored playlist, or selects that playlist as it is. */
export async function importSource(
  storage: Storage,
  { sourceUrl }: InspectOptions
): Promise<InspectedPlaylist> {
  const [storedPlaylist] = await listPlaylists(storage.userDatabase);
  if (!sourceUrl) {
    if (!storedPlaylist?.catalogGeneration)
      throw new UsageError('Pass SOURCE, or a --data-directory that holds a library');
    return { playlistId: storedPlaylist.id, skippedCount: 0 };
  }

  const playlistId = await savePlaylist(
    storage,
    { name: 'Inspected', type: 'm3u', m3uUrl: sourceUrl.trim() },
    storedPlaylist?.id
  );
  const { skippedCount } = await importPlaylist(storage, playlistId);
  return { playlistId, skippedCount };
}
