import * as fc from 'fast-check';
import chunk from 'lodash/chunk';

import { decodeChunks } from '~/utils/decodeChunks';
import { ImportError } from '~/utils/errors';

import { mapM3u, parseM3uChunks } from '../../../test/parseM3u';

fc.configureGlobal({ seed: 20270107, numRuns: 100 });

const textArbitrary = fc
  .string({ unit: fc.constantFrom(..."aZ1 ,=:'İışğ€😀"), maxLength: 12 })
  .map((text) => `x${text}x`);
const entriesArbitrary = fc.array(
  fc.record({ name: textArbitrary, group: textArbitrary, id: textArbitrary }),
  { minLength: 1, maxLength: 5 }
);

// A title of the form x='y' is indistinguishable from an attribute after a comma.
const validEntriesArbitrary = entriesArbitrary.filter((entries) =>
  entries.every(({ name }) => !/^\w+='/.test(name))
);

function formatEntries(entries, { lineEnd = '\n', isReversed = false, isUpperCase = false } = {}) {
  const lines = entries.flatMap(({ name, group, id }, index) => {
    const attributes = Object.entries({ 'tvg-id': id, 'group-title': group }).map(
      ([key, value]) => `${isUpperCase ? key.toUpperCase() : key}="${value}"`
    );
    if (isReversed) attributes.reverse();
    return [`#EXTINF:-1 ${attributes.join(' ')},${name}`, `http://tv.example/${index}.ts`];
  });
  return ['#EXTM3U', ...lines].join(lineEnd);
}

async function parseBytes(text, chunkLength = Infinity) {
  const byteChunks = chunk(Buffer.from(text), chunkLength).map((bytes) => Uint8Array.from(bytes));
  const textChunks = [];
  for await (const textChunk of decodeChunks(byteChunks)) textChunks.push(textChunk);
  return parseM3uChunks(textChunks).entries.map(({ name, group, attributes }) => ({
    name,
    group,
    id: attributes['tvg-id'],
  }));
}

function assertEntriesSurvive(variantArbitrary, parseVariant) {
  return fc.assert(
    fc.asyncProperty(validEntriesArbitrary, variantArbitrary, async (entries, variant) => {
      expect(await parseVariant(entries, variant)).toEqual(entries);
    })
  );
}

it('does not depend on chunk boundaries', () =>
  assertEntriesSurvive(fc.integer({ min: 1, max: 40 }), (entries, chunkLength) =>
    parseBytes(formatEntries(entries, { lineEnd: '\r\n' }), chunkLength)
  ));

it('does not depend on line ends or blank lines', () =>
  assertEntriesSurvive(
    fc.constantFrom('\n', '\r', '\r\n', '\n\n', ' \r\n\t\r\n'),
    (entries, lineEnd) => parseBytes(formatEntries(entries, { lineEnd }))
  ));

it('does not depend on a byte order mark', () =>
  assertEntriesSurvive(fc.integer({ min: 1, max: 4 }), (entries, chunkLength) =>
    parseBytes(`\ufeff${formatEntries(entries)}`, chunkLength)
  ));

it('does not depend on attribute order or case', () =>
  assertEntriesSurvive(
    fc.record({ isReversed: fc.boolean(), isUpperCase: fc.boolean() }),
    (entries, style) => parseBytes(formatEntries(entries, style))
  ));

it('gives a result or an ImportError for arbitrary bytes', () => {
  const syntaxArbitrary = fc.constantFrom(
    '#EXTINF:',
    '#EXTHTTP:',
    '\n',
    '\nhttp://a/',
    'series/',
    'movie/',
    '"',
    '=',
    ',',
    '|',
    '%',
    '[',
    ')',
    ' S01E02'
  );
  const bytesArbitrary = fc.uint8Array().map((bytes) => new TextDecoder().decode(bytes));

  function getResultType(text) {
    try {
      return mapM3u(text).constructor;
    } catch (error) {
      return error instanceof ImportError ? ImportError : error.constructor;
    }
  }

  fc.assert(
    fc.property(
      fc.array(fc.oneof(syntaxArbitrary, bytesArbitrary), { maxLength: 40, size: 'max' }),
      (parts) => {
        expect([Array, ImportError]).toContain(getResultType(parts.join('')));
      }
    ),
    { numRuns: 500 }
  );
});
