import { gzipSync } from 'node:zlib';

import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';

import { readGuideText } from './readGuideText';

const formatGuide = (encoding, text) => `<?xml version="1.0" encoding="${encoding}"?><tv>${text}`;
const TURKISH_BYTES = Buffer.from(formatGuide('ISO-8859-9', 'Ak\xfeam'), 'latin1');

it.each([
  ['no declaration', Buffer.from('<tv>Akşam')],
  ['a declared single-byte encoding', TURKISH_BYTES],
  ['a declaration inside gzip', gzipSync(TURKISH_BYTES)],
  ['declared UTF-16', Buffer.from(`\ufeff${formatGuide('UTF-16', 'Akşam')}`, 'utf16le')],
  ['UTF-8 that is declared as UTF-16', Buffer.from(formatGuide('utf-16', 'Akşam'))],
  ['a UTF-8 byte order mark', Buffer.from(`\ufeff${formatGuide('ISO-8859-1', 'Akşam')}`)],
])('decodes a guide with %s', async (_description, bytes) => {
  const files = { readChunks: () => [bytes] };

  let text = '';
  for await (const part of readGuideText(files, {}, DEFAULT_IMPORT_LIMITS)) text += part;

  expect(text).toContain('<tv>Akşam');
});
