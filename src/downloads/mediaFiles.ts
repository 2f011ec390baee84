import sum from 'lodash/sum';

import type { Storage } from '~/db/storage';
import { selectDownloads, updateDownload, type Download } from '~/db/user/downloads';
import { deleteFiles } from '~/importer/deleteFiles';
import { readRetainedNames } from '~/importer/downloadedFiles';
import type { DiskSpace, FileLocation, FileService } from '~/services/files';
import { splitOnce } from '~/utils/text';

export type MediaUsage = {
  /** Of every playlist. */
  usedBytes: number;
  /** The part of `usedBytes` that no download has, because a restored snapshot lacked its row. */
  unreferencedBytes: number;
  diskSpace: DiskSpace | null;
};

export function getVideoLocation({
  baseName,
  extension,
}: Pick<Download, 'baseName' | 'extension'>): FileLocation {
  return { directory: 'media', name: extension ? `${baseName}.${extension}` : baseName };
}

export function getPosterLocation({ baseName }: Download): FileLocation {
  return { directory: 'media', name: `${baseName}.jpg` };
}

export async function findPosterUri(
  files: FileService,
  download: Download
): Promise<string | null> {
  const location = getPosterLocation(download);
  return (await files.getFileSize(location)) > 0 ? files.getFileUri(location) : null;
}

/** Lists the files before the rows, so that the file of a new download is never included. */
async function listUnreferencedNames({ files, userDatabase }: Storage): Promise<string[]> {
  const fileNames = await files.listFileNames('media');
  const baseNames = new Set((await selectDownloads(userDatabase)).map(({ baseName }) => baseName));
  return fileNames.filter((name) => !baseNames.has(splitOnce(name, '.')[0]));
}

async function sumFileSizes(files: FileService, names: string[]): Promise<number> {
  return sum(
    await Promise.all(names.map((name) => files.getFileSize({ directory: 'media', name })))
  );
}

export async function readMediaUsage(storage: Storage): Promise<MediaUsage> {
  const { files } = storage;
  return {
    usedBytes: await sumFileSizes(files, await files.listFileNames('media')),
    unreferencedBytes: await sumFileSizes(files, await listUnreferencedNames(storage)),
    diskSpace: await files.getDiskSpace(),
  };
}

export async function deleteUnreferencedFiles(
  storage: Storage,
  retainedNames = new Set<string>()
): Promise<void> {
  const names = new Set(await listUnreferencedNames(storage));
  await deleteFiles(storage.files, 'media', (name) => names.has(name) && !retainedNames.has(name));
}

/** Makes the rows and the files agree. Must run before any transfer starts. */
export async function recoverDownloads(storage: Storage): Promise<void> {
  const { files, userDatabase } = storage;
  await deleteUnreferencedFiles(storage, await readRetainedNames(files));
  for (const download of await selectDownloads(userDatabase)) {
    const receivedBytes = await files.getFileSize(getVideoLocation(download));
    if (receivedBytes === download.receivedBytes) continue;
    // A system backup restores user.db without the files.
    const statusChanges: Partial<Download> =
      download.status === 'saved' ? { status: 'failed', failure: { code: 'file-missing' } } : {};
    await updateDownload(userDatabase, download.id, { receivedBytes, ...statusChanges });
  }
}
