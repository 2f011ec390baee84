import { getCatalogLocation, getEpgLocation, type Storage } from '~/db/storage';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import type { FileLocation } from '~/services/files';

/** Returns the status of a playlist that is not being imported. */
export function getIdleStatus({ lastError, catalogGeneration }: Playlist): Playlist['status'] {
  if (lastError) return 'error';
  return catalogGeneration ? 'ready' : 'new';
}

export function getDatabaseLocations({
  id,
  catalogGeneration,
  epgGeneration,
}: Playlist): FileLocation[] {
  return [
    ...(catalogGeneration ? [getCatalogLocation(id, catalogGeneration)] : []),
    ...(epgGeneration ? [getEpgLocation(id, epgGeneration)] : []),
  ];
}

/** Removes what an interrupted import left behind. Runs at launch, before any import starts. */
export async function recoverStorage({ userDatabase, files }: Storage): Promise<void> {
  const playlists = await listPlaylists(userDatabase);
  for (const playlist of playlists.filter(({ status }) => status === 'loading')) {
    await updatePlaylist(userDatabase, playlist.id, { status: getIdleStatus(playlist) });
  }

  for (const name of await files.listFileNames('downloads')) {
    await files.deleteFile({ directory: 'downloads', name });
  }

  const activeLocations = playlists.flatMap(getDatabaseLocations);
  for (const name of await files.listFileNames('catalogs')) {
    // The prefix test keeps an active database's journal.
    const isActive = activeLocations.some((location) => name.startsWith(location.name));
    if (!isActive) await files.deleteFile({ directory: 'catalogs', name });
  }
}
