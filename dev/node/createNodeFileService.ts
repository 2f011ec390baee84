import { createReadStream, statSync } from 'node:fs';
import { open, readdir, rename, rm, statfs, writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { READ_CHUNK_BYTES, type DownloadRequest, type FileService } from '~/services/files';
import { HttpStatusError } from '~/utils/errors';

import { getDirectoryPath, getFilePath } from './filePaths';

/** Also downloads `file:` URLs, so that a playlist on disk goes through the app's importer. */
export function createNodeFileService(dataDirectory: string): FileService {
  return {
    async downloadFile(request) {
      const { body, totalBytes } = await openBody(request);
      const file = await open(getFilePath(dataDirectory, request.destination), 'w');
      try {
        let receivedBytes = 0;
        // Node 20 never settles a read of a fetch body whose signal aborts after the last chunk.
        for await (const chunk of Readable.from(body, { signal: request.signal })) {
          await file.appendFile(chunk);
          receivedBytes += chunk.length;
          request.onProgress(receivedBytes, totalBytes);
        }
      } finally {
        await file.close();
      }
    },
    // One read for each chunk, as on a phone. A stream would add its own time to the benchmarks.
    async *readChunks(location, chunkBytes = READ_CHUNK_BYTES) {
      const file = await open(getFilePath(dataDirectory, location));
      try {
        for (;;) {
          const { buffer: bytes, bytesRead } = await file.read(new Uint8Array(chunkBytes));
          if (bytesRead === 0) return;
          yield bytes.subarray(0, bytesRead);
        }
      } finally {
        await file.close();
      }
    },
    readRange: (location, start, byteCount) =>
      buffer(
        createReadStream(getFilePath(dataDirectory, location), {
          start,
          end: start + byteCount - 1,
        })
      ),
    getFileSize: async (location) =>
      statSync(getFilePath(dataDirectory, location), { throwIfNoEntry: false })?.size ?? 0,
    async getDiskSpace() {
      const { bavail, blocks, bsize } = await statfs(dataDirectory);
      return { availableBytes: bavail * bsize, totalBytes: blocks * bsize };
    },
    writeText: (location, text) => writeFile(getFilePath(dataDirectory, location), text),
    moveFile: (source, destination) =>
      rename(getFilePath(dataDirectory, source), getFilePath(dataDirectory, destination)),
    getFileUri: (location) => pathToFileURL(getFilePath(dataDirectory, location)).href,
    listFileNames: (directory) => readdir(getDirectoryPath(dataDirectory, directory)),
    deleteFile: (location) => rm(getFilePath(dataDirectory, location), { force: true }),
  };
}

type OpenBody = { body: AsyncIterable<Uint8Array> | Uint8Array[]; totalBytes: number | null };

async function openBody({ url, headers, signal }: DownloadRequest): Promise<OpenBody> {
  if (url.startsWith('file:')) {
    const file = await open(fileURLToPath(url));
    const { size } = await file.stat();
    return { body: file.createReadStream(), totalBytes: size };
  }
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new HttpStatusError(response.status);
  const totalBytes = Number(response.headers.get('Content-Length')) || null;
  return { body: response.body ?? [], totalBytes };
}
