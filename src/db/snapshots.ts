import sortBy from 'lodash/sortBy';
import uuid from 'react-native-uuid';

import type { FileLocation, FileService } from '~/services/files';
import type { StorageServices } from '~/services/services';
import type { SqlService } from '~/services/sql';
import { createTaskQueue } from '~/utils/createTaskQueue';
import { createErrorLogger } from '~/utils/diagnostics';

import { deleteDatabaseFiles } from './database';
import { readDatabaseState } from './databaseState';

/** A copy of user.db, in the same directory. */
export type Snapshot = { location: FileLocation; createdAtMs: number };

export const USER_DATABASE_LOCATION: FileLocation = { directory: 'user', name: 'user.db' };

const SNAPSHOT_NAME_PATTERN = /^snapshot-(\d+)-[\w-]+\.db$/;

/** Returns the newest first. There are several only after an interrupted renewal. */
export async function listSnapshots(files: FileService): Promise<Snapshot[]> {
  const snapshots = (await files.listFileNames('user')).flatMap((name): Snapshot[] => {
    const match = SNAPSHOT_NAME_PATTERN.exec(name);
    return match ? [{ location: { directory: 'user', name }, createdAtMs: Number(match[1]) }] : [];
  });
  return sortBy(snapshots, ({ createdAtMs }) => -createdAtMs);
}

export async function findValidSnapshot(services: StorageServices): Promise<Snapshot | null> {
  for (const snapshot of await listSnapshots(services.files))
    if (await isValidDatabase(services, snapshot.location)) return snapshot;
  return null;
}

export async function deleteSnapshots(files: FileService, snapshots: Snapshot[]): Promise<void> {
  for (const { location } of snapshots) await deleteDatabaseFiles(files, location);
}

/** Deletes the previous snapshot only once the new one has passed an integrity check. */
export async function renewSnapshot(services: StorageServices): Promise<void> {
  const { sql, files } = services;
  const previousSnapshots = await listSnapshots(files);
  const name = `snapshot-${Date.now()}-${uuid.v4()}.db`;
  const location: FileLocation = { directory: 'user', name };
  try {
    await copyDatabase(sql, USER_DATABASE_LOCATION, name);
    if (!(await isValidDatabase(services, location)))
      throw new Error(`Snapshot name=${name} failed its integrity check`);
  } catch (error) {
    await deleteDatabaseFiles(files, location);
    throw error;
  }
  await deleteSnapshots(files, previousSnapshots);
}

/** Returns a function that queues a renewal, unless one is queued and has not started. */
export function createSnapshotRenewer(services: StorageServices): () => void {
  const enqueueTask = createTaskQueue();
  let isQueued = false;
  return () => {
    if (isQueued) return;
    isQueued = true;
    enqueueTask(() => {
      isQueued = false;
      return renewSnapshot(services);
    }).catch(createErrorLogger('renewSnapshot'));
  };
}

/** Copies within the directory of `source`, on its own connection, so that it delays no read. */
export async function copyDatabase(
  sql: SqlService,
  source: FileLocation,
  destinationName: string
): Promise<void> {
  const connection = await sql.openConnection(source);
  try {
    await connection.executeScript('PRAGMA busy_timeout = 5000');
    const [row] = await connection.executeSql('SELECT file FROM pragma_database_list');
    const directoryPath = String(row?.[0]).slice(0, -source.name.length);
    await connection.executeSql('VACUUM INTO ?', [directoryPath + destinationName]);
  } finally {
    await connection.close();
  }
}

async function isValidDatabase(
  services: StorageServices,
  location: FileLocation
): Promise<boolean> {
  return (await readDatabaseState(services, location, { checksAllPages: true })) === 'valid';
}
