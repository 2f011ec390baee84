import { File, FileMode, Paths } from 'expo-file-system';

import {
  READ_CHUNK_BYTES,
  type DiskSpace,
  type DownloadRequest,
  type FileLocation,
  type FileService,
} from '~/services/files';
import { HttpStatusError } from '~/utils/errors';
import { rejectOnAbort } from '~/utils/rejectOnAbort';
import { encodeUrl } from '~/utils/urls';

import { getDirectory, getFile } from './directories';
import { rethrowStorageError } from './rethrowStorageError';

const HTTP_STATUS_PATTERN = /\bHTTP (\d{3})\b/;

async function deleteFile(location: FileLocation): Promise<void> {
  const file = getFile(location);
  if (file.exists) file.delete();
}

async function downloadFile({
  url,
  headers,
  destination,
  signal,
  onProgress,
}: DownloadRequest): Promise<void> {
  await deleteFile(destination);
  const task = File.createDownloadTask(encodeUrl(url), getFile(destination), {
    headers,
    signal,
    sessionType: 'foreground',
    onProgress: ({ bytesWritten, totalBytes }) =>
      onProgress(bytesWritten, totalBytes > 0 ? totalBytes : null),
  });
  // On Android, the task's promise can stay pending after a cancel in the middle of the body.
  await rejectOnAbort(task.downloadAsync(), signal).catch(rethrowDownloadError);
}

export function rethrowDownloadError(error: unknown): never {
  const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  if (status) throw new HttpStatusError(Number(status));
  rethrowStorageError(error);
}

async function readRange(
  location: FileLocation,
  offset: number,
  byteCount: number
): Promise<Uint8Array> {
  const handle = getFile(location).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

async function getDiskSpace(): Promise<DiskSpace | null> {
  const { availableDiskSpace: availableBytes, totalDiskSpace: totalBytes } = Paths;
  // iOS returns null when it cannot read the volume's attributes.
  return availableBytes === null || totalBytes === null ? null : { availableBytes, totalBytes };
}

async function* readChunks(
  location: FileLocation,
  chunkBytes = READ_CHUNK_BYTES
): AsyncGenerator<Uint8Array> {
  const handle = getFile(location).open(FileMode.ReadOnly);
  try {
    for (;;) {
      const chunk = await handle.readBytes(chunkBytes);
      if (chunk.length === 0) return;
      yield chunk;
    }
  } finally {
    handle.close();
  }
}

export const deviceFileService: FileService = {
  downloadFile,
  readChunks,
  readRange,
  getDiskSpace,
  getFileSize: async (location) => getFile(location).size,
  deleteFile,
  writeText: (location, text) => getFile(location).write(text),
  moveFile: (source, destination) =>
    getFile(source).move(getFile(destination), { overwrite: true }),
  getFileUri: (location) => getFile(location).uri,
  listFileNames: async (directory) =>
    getDirectory(directory)
      .list()
      .map(({ name }) => name),
};
