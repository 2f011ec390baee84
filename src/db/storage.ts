import type { FileLocation } from '~/services/files';
import type { StorageServices } from '~/services/services';

import { escapeStoredPlaceholders } from './catalog/storedPlaceholders';
import { openDatabase, type Database } from './database';
import { createDatabasePool, type DatabasePool } from './databasePool';
import { readDatabaseState } from './databaseState';
import {
  findValidSnapshot,
  listSnapshots,
  USER_DATABASE_LOCATION,
  type Snapshot,
} from './snapshots';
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

/** The playlist was never imported, or its catalog file is purged, empty or corrupt. */
export class CatalogMissingError extends Error {
  constructor(playlistId: string) {
    super(`No catalog file exists for playlistId=${playlistId}`);
    this.name = 'CatalogMissingError';
  }
}

class EpgMissingError extends Error {}

export class UserDatabaseCorruptError extends Error {
  /** `snapshot` is null when no valid one exists. */
  constructor(readonly snapshot: Snapshot | null) {
    super('user.db failed its integrity check');
    this.name = 'UserDatabaseCorruptError';
  }
}

export function getCatalogLocation(playlistId: string, generation: string): FileLocation {
  return { directory: 'catalogs', name: `catalog-${playlistId}-${generation}.db` };
}

export function getEpgLocation(playlistId: string, generation: string): FileLocation {
  return { directory: 'catalogs', name: `epg-${playlistId}-${generation}.db` };
}

export function openUserFile({ sql }: StorageServices, location: FileLocation): Promise<Database> {
  return openDatabase(sql, location, userMigrations);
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

/** Returns null when the playlist has no guide, or its EPG file is purged, empty or corrupt. */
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

/** Returns null where `catalogs.getDatabase` rejects with `CatalogMissingError`. */
export async function findCatalogDatabase(
  { catalogs }: Storage,
  playlistId: string
): Promise<Database | null> {
  try {
    return await catalogs.getDatabase(playlistId);
  } catch (error) {
    if (error instanceof CatalogMissingError) return null;
    throw error;
  }
}

async function openUserDatabase(services: StorageServices): Promise<Database> {
  const state = await readDatabaseState(services, USER_DATABASE_LOCATION, { checksAllPages: true });
  // Without a snapshot, an empty file is a first launch.
  const isDataLost = state === 'empty' && (await listSnapshots(services.files)).length > 0;
  if (state === 'corrupt' || isDataLost)
    throw new UserDatabaseCorruptError(await findValidSnapshot(services));
  return openUserFile(services, USER_DATABASE_LOCATION);
}

export async function openStorage(services: StorageServices): Promise<Storage> {
  const { sql, files, secrets } = services;
  const userDatabase = await openUserDatabase(services);

  const isValidFile = async (location: FileLocation) =>
    (await readDatabaseState(services, location)) === 'valid';

  const catalogs = createDatabasePool(async (playlistId) => {
    const playlist = await findPlaylist(userDatabase, playlistId);
    if (!playlist?.catalogGeneration) throw new CatalogMissingError(playlistId);
    const location = getCatalogLocation(playlistId, playlist.catalogGeneration);
    if (!(await isValidFile(location))) throw new CatalogMissingError(playlistId);
    await escapeStoredPlaceholders(sql, location, playlist);
    return openCatalogFile(services, location);
  });

  const guides = createDatabasePool(async (playlistId) => {
    const generation = (await findPlaylist(userDatabase, playlistId))?.epgGeneration;
    const location = generation ? getEpgLocation(playlistId, generation) : null;
    if (!location || !(await isValidFile(location)))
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
