import { Gunzip } from 'fflate';
import range from 'lodash/range';

import { assertWithinLimit, type ImportLimits } from '~/iptv/limits';
import { READ_CHUNK_BYTES, type FileLocation, type FileService } from '~/services/files';
import { createErrorLogger } from '~/utils/diagnostics';
import { ImportError, toImportError } from '~/utils/errors';

// Inflating runs in JavaScript. Small reads keep each task short, because every read yields.
const GZIP_CHUNK_BYTES = 2048;
const GZIP_SIGNATURE = [0x1f, 0x8b];
const SIZE_FIELD_BYTES = 4;
/** The size field, and up to three bytes that fflate ignores after it, such as a line break. */
const TAIL_BYTES = SIZE_FIELD_BYTES + 3;

/**
 * Yields the content of a plain or gzip file. `limits` applies to the decompressed size, and
 * `chunkBytes` to a plain file.
 */
export async function* readBodyChunks(
  files: FileService,
  location: FileLocation,
  limits: ImportLimits,
  chunkBytes?: number
): AsyncGenerator<Uint8Array> {
  yield* (await isGzipFile(files, location))
    ? inflateChunks(readAhead(files.readChunks(location, GZIP_CHUNK_BYTES)), limits)
    : readAhead(files.readChunks(location, chunkBytes));
}

/** Requests the next chunk before it yields one, so that the file is read during the parsing. */
async function* readAhead(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  const iterator = (async function* () {
    yield* chunks;
  })();
  try {
    let result = await iterator.next();
    while (!result.done) {
      const nextResult = iterator.next();
      // A caller that stops early never awaits it.
      nextResult.catch(createErrorLogger('readChunk'));
      yield result.value;
      result = await nextResult;
    }
  } finally {
    await iterator.return();
  }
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
  let memberStartCount = 0;
  let tail: number[] = [];
  const gunzip = new Gunzip((inflatedChunk) => {
    // One read can inflate to 2 MB.
    for (let index = 0; index < inflatedChunk.length; index += READ_CHUNK_BYTES)
      inflatedChunks.push(inflatedChunk.subarray(index, index + READ_CHUNK_BYTES));
    byteCount += inflatedChunk.length;
  });
  gunzip.onmember = () => (memberStartCount = byteCount);

  function inflateChunk(chunk: Uint8Array, isLast: boolean): Uint8Array[] {
    try {
      gunzip.push(chunk, isLast);
    } catch (error) {
      throw toImportError(error, isLast ? 'incomplete' : 'invalid-format');
    }
    assertWithinLimit(limits, 'maxBodyBytes', byteCount);
    return inflatedChunks.splice(0);
  }

  for await (const chunk of chunks) {
    tail = [...tail, ...chunk.subarray(-TAIL_BYTES)].slice(-TAIL_BYTES);
    yield* inflateChunk(chunk, false);
  }
  yield* inflateChunk(new Uint8Array(), true);
  assertSizeField(tail, byteCount - memberStartCount);
}

/** A gzip file ends with the size of its last member. fflate accepts a cut between two codes. */
function assertSizeField(tail: number[], memberByteCount: number): void {
  const view = new DataView(Uint8Array.from(tail).buffer);
  const sizes = range(0, tail.length - SIZE_FIELD_BYTES + 1, 1).map((offset) =>
    view.getUint32(offset, true)
  );
  if (!sizes.includes(memberByteCount % 2 ** 32))
    throw new ImportError(
      'incomplete',
      `gzip file does not end with memberByteCount=${memberByteCount}`
    );
}
