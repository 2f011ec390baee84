import { open } from 'node:fs/promises';
import { Readable } from 'node:stream';

import type { MediaTransferService } from '~/services/mediaTransfers';
import { HttpStatusError } from '~/utils/errors';

import { createNodeFileService } from './createNodeFileService';
import { getFilePath } from './filePaths';

/** Resumes from the destination's size, as Android does. */
export function createNodeMediaTransfers(dataDirectory: string): MediaTransferService {
  const files = createNodeFileService(dataDirectory);
  return {
    supportsBackground: false,
    discardTransfer: files.deleteFile,
    async transferFile({ url, headers, destination, validator, signal, onProgress }) {
      const offset = await files.getFileSize(destination);
      const rangeHeaders = {
        Range: `bytes=${offset}-`,
        ...(validator && { 'If-Range': validator }),
      };
      const response = await fetch(url, {
        headers: offset > 0 ? { ...headers, ...rangeHeaders } : headers,
        signal,
      });
      if (!response.ok) throw new HttpStatusError(response.status);

      const isPartial = response.status === 206;
      let receivedBytes = isPartial ? offset : 0;
      const contentLength = Number(response.headers.get('Content-Length'));
      const totalBytes = contentLength > 0 ? receivedBytes + contentLength : null;
      const file = await open(getFilePath(dataDirectory, destination), isPartial ? 'a' : 'w');
      try {
        for await (const chunk of Readable.from(response.body ?? [], { signal })) {
          await file.appendFile(chunk);
          receivedBytes += chunk.length;
          onProgress(receivedBytes, totalBytes);
        }
      } finally {
        await file.close();
      }
    },
  };
}
