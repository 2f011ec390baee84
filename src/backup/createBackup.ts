import type { Storage } from '~/db/storage';
import { listKnownCategories } from '~/db/user/knownCategories';
import { listPlaylists, type Playlist } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';

import { BACKUP_APP, BACKUP_VERSION, backupSchema, type Backup, type SectionRow } from './format';
import { listReferences } from './referenceRows';
import { readSectionRows } from './sectionRows';
import { SECTIONS } from './sections';

/** What user.db does not hold. */
export type AppState = Pick<Backup, 'hasParentalControls' | 'activePlaylistId' | 'preferences'>;

/** Copies only from user.db, which holds no password, full link, stream URL or PIN. */
export async function createBackup(storage: Storage, appState: AppState): Promise<Backup> {
  const playlists = await listPlaylists(storage.userDatabase);
  return backupSchema.parse({
    ...appState,
    app: BACKUP_APP,
    version: BACKUP_VERSION,
    createdAt: new Date().toISOString(),
    playlists: await Promise.all(playlists.map((playlist) => readPlaylistData(storage, playlist))),
  });
}

async function readPlaylistData(
  { userDatabase: database, secrets }: Storage,
  playlist: Playlist
): Promise<object> {
  const sections: Record<string, SectionRow[]> = {};
  for (const [name, section] of Object.entries(SECTIONS))
    sections[name] = await readSectionRows(database, playlist.id, section);

  const usedIds = new Set(
    Object.values(sections).flatMap((rows) => rows.map((row) => row.referenceId))
  );
  const references = await listReferences(database, playlist.id);
  return {
    // A file's username is read from its stream URLs, so it can be a token.
    playlist: playlist.type === 'file' ? { ...playlist, username: null } : playlist,
    hasCustomGuide: Boolean((await readPlaylistSecrets(secrets, playlist))?.epgUrl),
    references: references.filter(({ id }) => usedIds.has(id)),
    // Those without preferences too: any other category is new, and awaits the guardian's review.
    categories: await listKnownCategories(database, playlist.id),
    sections,
  };
}
