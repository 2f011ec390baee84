import type { ImportLimits } from '~/iptv/limits';
import { DEFAULT_TEXT_ENCODING } from '~/iptv/textEncodings';
import type { FileLocation, FileService } from '~/services/files';
import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

import { readBodyChunks } from '../readBodyChunks';

const MAX_DECLARATION_BYTES = 256;
// `\xff\xfe` is the byte order mark of UTF-16. That of UTF-8 prevents a match, and so prevails.
const DECLARATION_PATTERN = /^(?:\xff\xfe)?\s*<\?xml[^>]*\sencoding\s*=\s*["']([\w.:-]+)/i;
const UNSUPPORTED_SIGNATURES = { XZ: '\xfd7zXZ\0', ZIP: 'PK\x03\x04' };

/** Yields the text of a plain or gzip guide, in the encoding of its XML declaration. */
export async function* readGuideText(
  files: FileService,
  location: FileLocation,
  limits: ImportLimits
): AsyncGenerator<string> {
  const encoding = await readDeclaredEncoding(
    readBodyChunks(files, location, limits, MAX_DECLARATION_BYTES)
  );
  yield* decodeChunks(readBodyChunks(files, location, limits), encoding);
}

async function readDeclaredEncoding(chunks: AsyncIterable<Uint8Array>): Promise<string> {
  for await (const chunk of chunks) {
    const prolog = String.fromCharCode(...chunk.subarray(0, MAX_DECLARATION_BYTES));
    assertSupportedFormat(prolog);
    const encoding = DECLARATION_PATTERN.exec(prolog.replaceAll('\0', ''))?.[1];
    // .NET declares UTF-16 in any document that it writes to a string, however that is saved.
    const isFalseUtf16 = /^utf-16/i.test(encoding ?? '') && !prolog.includes('\0');
    return encoding && !isFalseUtf16 ? encoding : DEFAULT_TEXT_ENCODING;
  }
  return DEFAULT_TEXT_ENCODING;
}

function assertSupportedFormat(prolog: string): void {
  for (const [fileFormat, signature] of Object.entries(UNSUPPORTED_SIGNATURES)) {
    if (prolog.startsWith(signature))
      throw new ImportError('invalid-format', `Guide has fileFormat=${fileFormat}`, { fileFormat });
  }
}
