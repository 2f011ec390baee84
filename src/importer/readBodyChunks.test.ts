import { gzipSync } from 'node:zlib';

import chunk from 'lodash/chunk';
import range from 'lodash/range';

import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import { decodeAllChunks } from '~/utils/decodeChunks';

import { readBodyChunks } from './readBodyChunks';

const TEXT = range(100).join();
const GZIP_BYTES = gzipSync(TEXT);
// A shorter file reads as an empty body, which no import accepts.
const MIN_BYTES_WITH_DATA = 12;

function readBody(bytes, maxChunkBytes = Infinity) {
  const files = {
    async *readChunks(_location, chunkBytes) {
      for (const part of chunk(bytes, Math.min(chunkBytes, maxChunkBytes)))
        yield Uint8Array.from(part);
    },
  };
  return decodeAllChunks(readBodyChunks(files, null, DEFAULT_IMPORT_LIMITS));
}

it('rejects a gzip file as incomplete wherever its data is cut', async () => {
  for (const length of range(MIN_BYTES_WITH_DATA, GZIP_BYTES.length))
    await expect(readBody(GZIP_BYTES.subarray(0, length))).rejects.toMatchObject({
      code: 'incomplete',
    });
});

it('reads a gzip file with a line break after it', async () => {
  expect(await readBody(Buffer.concat([GZIP_BYTES, Buffer.from('\r\n')]))).toBe(TEXT);
});

it.each([3, 2048])('reads several gzip members in chunks of %i bytes', async (chunkBytes) => {
  const members = [gzipSync('a'), GZIP_BYTES, gzipSync('bc')];

  expect(await readBody(Buffer.concat(members), chunkBytes)).toBe(`a${TEXT}bc`);
});
