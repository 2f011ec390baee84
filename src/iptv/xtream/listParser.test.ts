import * as fc from 'fast-check';

import { describeImportFailure } from '~/i18n/describeImportFailure';
import { createTranslator } from '~/i18n/translator';
import { ImportError } from '~/utils/errors';

import { DEFAULT_IMPORT_LIMITS } from '../limits';
import { createListParser } from './listParser';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };
const SMALL_LIMITS = { ...DEFAULT_IMPORT_LIMITS, maxLineLength: 20 };

const MALFORMED_ROWS = {
  'a missing value': '{"name":}',
  'an invalid escape': '{"name":"A\\xB"}',
  'a raw line break': '{"name":"A\nB"}',
  'an unescaped quote': '{"name":"12" Vinyl"}',
};

const UNBALANCED_ROWS = {
  'no closing brace': '{"name":"A"',
  'no closing bracket': '{"ids":[1,2}',
  'a stray closing bracket': '{"id":2}]',
  'stray closing brackets': '{"ids":1]],"name":"A"}',
};

function parseChunks(chunks, limits = DEFAULT_IMPORT_LIMITS) {
  const rows = [];
  const parser = createListParser(limits, (row) => rows.push(row));
  chunks.forEach(parser.write);
  parser.end();
  return rows;
}

/** Returns the rows, or the failure of an `ImportError`. */
function getOutcome(chunks, limits = DEFAULT_IMPORT_LIMITS) {
  try {
    return parseChunks(chunks, limits);
  } catch (error) {
    if (error instanceof ImportError) return error.failure;
    throw error;
  }
}

function splitText(text, cutIndexes) {
  const indexes = [
    0,
    ...cutIndexes.map((index) => index % (text.length + 1)).sort((a, b) => a - b),
  ];
  return indexes.map((startIndex, index) => text.slice(startIndex, indexes[index + 1]));
}

it.each([
  ['an array', '[{"id":1},{"id":2}]'],
  ['an indented array', '\r\n[\r\n  { "id": 1 },\r\n  { "id": 2 }\r\n]\r\n'],
  ['an array after a byte order mark', '\ufeff[{"id":1},{"id":2}]'],
  ['an array with a trailing comma', '[{"id":1},{"id":2},]'],
  ['an array before trailing text', '[{"id":1},{"id":2}]<!-- cached -->'],
  ['an object of rows, in its order', '{"7":{"id":1},"3":{"id":2}}'],
])('parses %s', (_description, text) => {
  expect(parseChunks([text])).toEqual([{ id: 1 }, { id: 2 }]);
});

it.each(['[]', '{}', 'null', 'false'])('finds no rows in %s', (text) => {
  expect(parseChunks([text])).toEqual([]);
});

describe.each(Object.entries(MALFORMED_ROWS))('a row with %s', (_description, row) => {
  it.each([
    ['an array', `[{"id":1},${row},{"id":3}]`],
    ['an object of rows', `{"1":{"id":1},"2":${row},"3":{"id":3}}`],
  ])('is one undefined row of %s', (_listType, text) => {
    expect(parseChunks([text])).toEqual([{ id: 1 }, undefined, { id: 3 }]);
  });

  it('does not hide that the list is cut', () => {
    expect(getOutcome([`[${row},{"id":2},{"ids":[3]`])).toEqual({ code: 'incomplete' });
  });
});

it.each(Object.entries(UNBALANCED_ROWS))('rejects a list whose row has %s', (_description, row) => {
  expect(getOutcome([`[{"id":1},${row},{"id":3}]`])).toEqual({ code: 'incomplete' });
});

it.each(['[{"id":1,"parts":[{"id":2},{"id":3}]', '[{"id":1,"parts":[2,{"name":"A"}]'])(
  'rejects %s, which is cut after a nested array, as incomplete',
  (text) => {
    expect(getOutcome([text])).toEqual({ code: 'incomplete' });
  }
);

it.each([
  ['[{"id":},null,[{"id":2}]]', [undefined, null, [{ id: 2 }]]],
  ['{"a":{"id":},"b":{"id":2}}', [undefined, { id: 2 }]],
])('keeps rows of any shape after the malformed row of %s', (text, expectedRows) => {
  expect(parseChunks([text])).toEqual(expectedRows);
});

it('accepts 1,000 consecutive malformed rows', () => {
  expect(parseChunks([`[${'{"id":},'.repeat(1000)}{"id":2}]`])).toHaveLength(1001);
});

it('names the limit when 1,001 consecutive rows are malformed', () => {
  const failure = getOutcome([`[${'{"id":},'.repeat(1001)}{"id":2}]`]);

  expect(describeImportFailure(createTranslator('en'), failure).title).toBe(
    'More than 1,000 entries in a row are damaged'
  );
});

it('accepts any number of malformed rows between valid ones', () => {
  expect(parseChunks([`[${'{"id":},{"id":1},'.repeat(1001)}]`])).toHaveLength(2002);
});

it('emits rows before the list ends', () => {
  const onRow = jest.fn();

  createListParser(DEFAULT_IMPORT_LIMITS, onRow).write('[{"id":1},{"id":2},{"id"');

  expect(onRow.mock.calls).toEqual([[{ id: 1 }], [{ id: 2 }]]);
});

it.each(['', 'Blocked', '<html><body>[]</body></html>'])('rejects %j as invalid-format', (text) => {
  expect(getOutcome([text])).toEqual({ code: 'invalid-format' });
});

it('rejects a row that exceeds maxLineLength before that row ends', () => {
  const parser = createListParser(SMALL_LIMITS, jest.fn());

  expect(() => parser.write(`[{"name":"${'a'.repeat(20)}`)).toThrow('maxLineLength=20');
});

it('accepts a list that exceeds maxLineLength when no row does', () => {
  const text = JSON.stringify(Array(50).fill({ id: 1 }));

  expect(parseChunks([text], SMALL_LIMITS)).toHaveLength(50);
});

describe('properties', () => {
  const syntaxText = fc.string({
    unit: fc.constantFrom('},{', '{', '}', '[', ']', '"', '\\', ',', ':', ' ', '1', '"a":', '{}'),
    maxLength: 30,
    size: 'max',
  });
  const rows = fc.array(
    fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.record({ name: syntaxText, parts: fc.array(fc.record({ id: fc.nat() })) })
    )
  );
  const listText = fc
    .tuple(rows, fc.constantFrom('', ' ', '\t'))
    .map(([values, indent]) => JSON.stringify(values, null, indent));
  const cutIndexes = fc.array(fc.nat(), { maxLength: 20 });

  it('equals JSON.parse for any valid list and any chunk boundaries', () => {
    fc.assert(
      fc.property(listText, cutIndexes, (text, indexes) => {
        expect(parseChunks(splitText(text, indexes))).toEqual(JSON.parse(text));
      }),
      PROPERTY_OPTIONS
    );
  });

  it('rejects a list that is cut at any index as incomplete', () => {
    fc.assert(
      fc.property(listText, fc.nat(), (text, index) => {
        const prefix = text.slice(0, 1 + (index % (text.length - 1)));
        expect(getOutcome([prefix])).toEqual({ code: 'incomplete' });
      }),
      PROPERTY_OPTIONS
    );
  });

  it('keeps every valid row between malformed ones, for any chunk boundaries', () => {
    const malformedRows = fc.array(fc.constantFrom(...Object.values(MALFORMED_ROWS)));
    const limits = { ...DEFAULT_IMPORT_LIMITS, maxLineLength: 60 };
    fc.assert(
      fc.property(malformedRows, cutIndexes, (rowTexts, indexes) => {
        const text = `[${rowTexts.map((row, id) => `${row},{"id":${id}}`).join()}]`;
        expect(parseChunks(splitText(text, indexes), limits)).toEqual(
          rowTexts.flatMap((_row, id) => [undefined, { id }])
        );
      }),
      PROPERTY_OPTIONS
    );
  });

  it('gives malformed text the same rows or ImportError for any chunk boundaries', () => {
    fc.assert(
      fc.property(syntaxText, cutIndexes, (body, indexes) => {
        const text = `[${body}]`;
        expect(getOutcome(splitText(text, indexes), SMALL_LIMITS)).toEqual(
          getOutcome([text], SMALL_LIMITS)
        );
      }),
      { ...PROPERTY_OPTIONS, numRuns: 2000 }
    );
  });
});
