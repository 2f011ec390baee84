import { deleteDatabaseFiles } from '~/db/database';
import {
  copyDatabase,
  deleteSnapshots,
  listSnapshots,
  USER_DATABASE_LOCATION,
  type Snapshot,
} from '~/db/snapshots';
import { openUserFile } from '~/db/storage';
import { requireFullReview } from '~/parental/requireFullReview';
import type { StorageServices } from '~/services/services';

import { releaseRetainedFiles, retainDownloadedFiles } from './downloadedFiles';

/** Replaces user.db, which must be closed. After an interruption, the next launch offers it again. */
export async function restoreSnapshot(
  services: StorageServices,
  { location }: Snapshot
): Promise<void> {
  // The snapshot lacks a lock whose renewal failed. It is changed before the copy, so that user.db
  // never exists without the review.
  const snapshotDatabase = await openUserFile(services, location);
  try {
    await requireFullReview(snapshotDatabase);
  } finally {
    await snapshotDatabase.close();
  }
  await retainDownloadedFiles(services.files);
  await deleteDatabaseFiles(services.files, USER_DATABASE_LOCATION);
  await copyDatabase(services.sql, location, USER_DATABASE_LOCATION.name);
}

/** Empties user.db, which must be closed. The PIN and the settings stay. */
export async function resetUserDatabase({ files }: StorageServices): Promise<void> {
  // Without any user file, the next launch would count as the first and delete the PIN.
  await files.writeText(USER_DATABASE_LOCATION, '');
  await deleteSnapshots(files, await listSnapshots(files));
  await releaseRetainedFiles(files);
}
