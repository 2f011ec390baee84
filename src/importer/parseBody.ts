import type { FileLocation } from '~/services/files';
import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

import type { CatalogSourceContext } from './catalogSource';
import { readBodyChunks } from './readBodyChunks';

type TextParser<Result> = { write(text: string): void; end(): Result };

/**
 * One JavaScript task parses the names of one chunk. Each size holds at most about 100 entries: an
 * M3U entry or a category can have 80 bytes, and an API item has more than 200.
 */
export const CHUNK_BYTES = { m3u: 8 * 1024, categories: 8 * 1024, items: 24 * 1024 };

const REPLACEMENT_CHARACTER = '\ufffd';
// Up to both limits, replacement characters are damaged bytes and not a wrong encoding.
const MAX_DAMAGED_CHARACTER_COUNT = 50;
const MAX_DAMAGED_CHARACTER_RATIO = 1 / 5000;
// In any other encoding, UTF-16 text has a NUL beside each ASCII character.
const MISREAD_UTF16_PATTERN = /^[^\0]{0,3}(?:\0[\n\r -~]){4}/;
const NON_ASCII_START_PATTERN = /^[^\s -~]/;

/**
 * Passes the text of a downloaded playlist or list to `parser`, and returns its result. Rejects as
 * `text-encoding` when the text shows that the playlist's encoding is wrong.
 */
export async function parseBody<Result>(
  { files, playlist: { textEncoding }, limits, onChunkProcessed }: CatalogSourceContext,
  location: FileLocation,
  parser: TextParser<Result>,
  chunkBytes: number
): Promise<Result> {
  let byteCount = 0;
  let characterCount = 0;
  let replacementCount = 0;

  async function* readChunks(): AsyncGenerator<Uint8Array> {
    for await (const chunk of readBodyChunks(files, location, limits, chunkBytes)) {
      byteCount += chunk.length;
      yield chunk;
    }
  }

  for await (const text of decodeChunks(readChunks(), textEncoding)) {
    if (characterCount === 0 && hasUtf16Mismatch(text, textEncoding))
      throw createEncodingError(textEncoding);
    characterCount += text.length;
    replacementCount += text.split(REPLACEMENT_CHARACTER).length - 1;
    parser.write(text);
    await onChunkProcessed(text.length);
  }
  // The parser's error comes first: no encoding turns a video into a playlist.
  const result = parser.end();

  const maxReplacementCount = Math.max(
    // Each valid non-ASCII character has more than one byte, and is evidence for the encoding.
    byteCount - characterCount,
    Math.min(characterCount * MAX_DAMAGED_CHARACTER_RATIO, MAX_DAMAGED_CHARACTER_COUNT)
  );
  if (replacementCount > maxReplacementCount) throw createEncodingError(textEncoding);
  return result;
}

function hasUtf16Mismatch(firstText: string, textEncoding: string): boolean {
  const isReadAsUtf16 = textEncoding.startsWith('utf-16');
  return (isReadAsUtf16 ? NON_ASCII_START_PATTERN : MISREAD_UTF16_PATTERN).test(firstText);
}

function createEncodingError(textEncoding: string): ImportError {
  return new ImportError('text-encoding', `Body is not in textEncoding=${textEncoding}`);
}
