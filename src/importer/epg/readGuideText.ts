import { Gunzip } from 'fflate';

import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { READ_CHUNK_BYTES, type FileLocation, type FileService } from '~/services/files';
import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

// Inflating runs in JavaScript. Small reads keep each task short, because every read yields.
const GZIP_CHUNK_BYTES = 2048;
const GZIP_SIGNATURE = [0x1f, 0x8b];

/** Yields the text of a plain or gzip file. `limits` applies to the decompressed size. */
export async function* readGuideText(
  files: FileService,
  location: FileLocation,
  limits: ImportLimits
): AsyncGenerator<string> {
  const chunks = (await isGzipFile(files, location))
    ? inflateChunks(files.readChunks(location, GZIP_CHUNK_BYTES), limits)
    : files.readChunks(location);
  yield* decodeChunks(chunks);
}

/** Servers label gzip files inconsistently, so neither the extension nor a header is reliable. */
async function isGzipFile(files: FileService, location: FileLocation): Promise<boolean> {
  for await (const header of files.readChunks(location, GZIP_SIGNATURE.length))
    return GZIP_SIGNATURE.every((byte, index) => header[index] === byte);
  return false;
}

async function* inflateChunks(
  chunks: AsyncIterable<Uint8Array>,
  limits: ImportLimits
): AsyncGenerator<Uint8Array> {
  const inflatedChunks: Uint8Array[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((inflatedChunk) => {
    // One read can inflate to 2 MB.
    for (let index = 0; index < inflatedChunk.length; index += READ_CHUNK_BYTES)
      inflatedChunks.push(inflatedChunk.subarray(index, index + READ_CHUNK_BYTES));
    byteCount += inflatedChunk.length;
  });

  // The scanner detects a truncated file, by its missing end tag.
  for await (const chunk of chunks) {
    try {
      gunzip.push(chunk);
    } catch {
      throw new ImportError('invalid-format', `gzip data is invalid after byteCount=${byteCount}`);
    }
    assertWithinLimit(limits, 'maxBodyBytes', byteCount);
    yield* inflatedChunks.splice(0);
  }
}
