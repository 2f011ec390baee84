import dayjs from 'dayjs';

import { assertFileSize, discardStagedFile, getStagedLocation } from '~/importer/openedFiles';
import type { FileLocation, FileService } from '~/services/files';
import { decodeAllChunks } from '~/utils/decodeChunks';

import { MAX_BACKUP_BYTES, parseBackup, type Backup } from './format';

/** The next launch deletes the file: the receiving app can read it after the share sheet closes. */
export async function writeBackupFile(files: FileService, backup: Backup): Promise<FileLocation> {
  const name = `seyir-backup-${dayjs(backup.createdAt).format('YYYY-MM-DD')}.json`;
  const location: FileLocation = { directory: 'downloads', name };
  await files.writeText(location, JSON.stringify(backup));
  assertFileSize(await files.getFileSize(location), MAX_BACKUP_BYTES);
  return location;
}

/** Reads and deletes a staged file. */
export async function readBackupFile(files: FileService, fileId: string): Promise<Backup> {
  const location = getStagedLocation(fileId);
  try {
    assertFileSize(await files.getFileSize(location), MAX_BACKUP_BYTES);
    return parseBackup(await decodeAllChunks(files.readChunks(location)));
  } finally {
    await discardStagedFile(files, location);
  }
}
