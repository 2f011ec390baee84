import type { FileLocation } from '~/services/files';
import type { StorageServices } from '~/services/services';

import { openDatabase, type Database } from './database';
import { createDatabasePool, type DatabasePool } from './databasePool';
import { findPlaylist } from './user/playlists';
import catalogMigrations from '../../drizzle/catalog/migrations';
import epgMigrations from '../../drizzle/epg/migrations';
import userMigrations from '../../drizzle/user/migrations';

/** The storage services and the databases that are open on them. */
export type Storage = StorageServices & {
  userDatabase: Database;
  catalogs: DatabasePool;
  /** Read it through `findEpgDatabase`. */
  guides: DatabasePool;
};

/** The playlist was never imported, or the system has purged its catalog file. */
export class CatalogMissingError extends Error {
  constructor(playlistId: string) {
    super(`No catalog file exists for playlistId=${playlistId}`);
    this.name = 'CatalogMissingError';
  }
}

class EpgMissingError extends Error {}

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

export function openEpgFile({ sql }: StorageServices, location: FileLocation): Promise<Database> {
  return openDatabase(sql, location, epgMigrations);
}

/** Returns null when the playlist has no guide, or the system has purged its EPG file. */
export async function findEpgDatabase(
  { guides }: Storage,
  playlistId: string
): Promise<Database | null> {
  try {
    return await guides.getDatabase(playlistId);
  } catch (error) {
    if (error instanceof EpgMissingError) return null;
    throw error;
  }
}

export async function openStorage(services: StorageServices): Promise<Storage> {
  const { sql, files, secrets } = services;
  const userDatabase = await openDatabase(sql, USER_DATABASE_LOCATION, userMigrations);

  // Opening a missing file would create an empty database.
  const hasFile = async ({ directory, name }: FileLocation) =>
    (await files.listFileNames(directory)).includes(name);

  const catalogs = createDatabasePool(async (playlistId) => {
    const generation = (await findPlaylist(userDatabase, playlistId))?.catalogGeneration;
    const location = generation ? getCatalogLocation(playlistId, generation) : null;
    if (!location || !(await hasFile(location))) throw new CatalogMissingError(playlistId);
    return openCatalogFile(services, location);
  });

  const guides = createDatabasePool(async (playlistId) => {
    const generation = (await findPlaylist(userDatabase, playlistId))?.epgGeneration;
    const location = generation ? getEpgLocation(playlistId, generation) : null;
    if (!location || !(await hasFile(location)))
      throw new EpgMissingError(`No EPG file exists for playlistId=${playlistId}`);
    return openEpgFile(services, location);
  });

  return {
    sql,
    files,
    secrets,
    userDatabase,
    catalogs,
    guides,
  };
}
