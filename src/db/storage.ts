import type { FileLocation } from '~/services/files';
import type { StorageServices } from '~/services/services';

import { openDatabase, type Database } from './database';
import { createDatabasePool, type DatabasePool } from './databasePool';
import { findPlaylist } from './user/playlists';
import catalogMigrations from '../../drizzle/catalog/migrations';
import userMigrations from '../../drizzle/user/migrations';

/** The storage services and the databases that are open on them. */
export type Storage = StorageServices & {
  userDatabase: Database;
  catalogs: DatabasePool;
};

/** The playlist was never imported, or the system has purged its catalog file. */
export class CatalogMissingError extends Error {
  constructor(playlistId: string) {
    super(`No catalog file exists for playlistId=${playlistId}`);
    this.name = 'CatalogMissingError';
  }
}

const USER_DATABASE_LOCATION: FileLocation = { directory: 'user', name: 'user.db' };

export function getCatalogLocation(playlistId: string, generation: string): FileLocation {
  return { directory: 'catalogs', name: `catalog-${playlistId}-${generation}.db` };
}

export function getEpgLocation(playlistId: string, generation: string): FileLocation {
  return { directory: 'catalogs', name: `epg-${playlistId}-${generation}.db` };
}

export function openCatalogFile(
  { sql }: StorageServices,
  location: FileLocation
): Promise<Database> {
  return openDatabase(sql, location, catalogMigrations);
}

export async function openStorage(services: StorageServices): Promise<Storage> {
  const { sql, files, secrets } = services;
  const userDatabase = await openDatabase(sql, USER_DATABASE_LOCATION, userMigrations);

  const catalogs = createDatabasePool(async (playlistId) => {
    const generation = (await findPlaylist(userDatabase, playlistId))?.catalogGeneration;
    if (!generation) throw new CatalogMissingError(playlistId);
    const location = getCatalogLocation(playlistId, generation);
    // Opening a missing file would create an empty library.
    const fileNames = await files.listFileNames(location.directory);
    if (!fileNames.includes(location.name)) throw new CatalogMissingError(playlistId);
    return openCatalogFile(services, location);
  });

  return { sql, files, secrets, userDatabase, catalogs };
}
