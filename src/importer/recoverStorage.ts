import { getCatalogLocation, getEpgLocation, type Storage } from '~/db/storage';
import { listPlaylists, updatePlaylist, type Playlist } from '~/db/user/playlists';
import type { FileLocation } from '~/services/files';

import { deleteFiles } from './deleteFiles';

/** Returns the status of a playlist that is not being imported. */
export function getIdleStatus({ lastError, catalogGeneration }: Playlist): Playlist['status'] {
  if (lastError) return 'error';
  return catalogGeneration ? 'ready' : 'new';
}

function getDatabaseLocations({ id, catalogGeneration, epgGeneration }: Playlist): FileLocation[] {
  return [
    ...(catalogGeneration ? [getCatalogLocation(id, catalogGeneration)] : []),
    ...(epgGeneration ? [getEpgLocation(id, epgGeneration)] : []),
  ];
}

/** Removes what an interrupted import or deletion left. Runs at launch, before any import starts. */
export async function recoverStorage({ userDatabase, files }: Storage): Promise<void> {
  const playlists = await listPlaylists(userDatabase);
  const activeLocations = playlists.flatMap(getDatabaseLocations);

  // Deleting comes first: on a full disk, it frees the space that the updates need.
  await deleteFiles(files, 'downloads', () => true);
  // The prefix test keeps an active database's journal.
  await deleteFiles(
    files,
    'catalogs',
    (fileName) => !activeLocations.some(({ name }) => fileName.startsWith(name))
  );
  await deleteFiles(
    files,
    'subtitles',
    (fileName) => !playlists.some(({ id }) => fileName.startsWith(`${id}-`))
  );

  for (const playlist of playlists.filter(({ status }) => status === 'loading')) {
    await updatePlaylist(userDatabase, playlist.id, { status: getIdleStatus(playlist) });
  }
}
