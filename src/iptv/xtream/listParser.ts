import { ImportError, UnexpectedBodyError } from '~/utils/errors';

import { assertWithinLimit, type ImportLimits } from '../limits';
import { parseJson, readObject } from './fields';

/**
 * The JSON type of the response. PHP encodes an array with gaps in its indexes as an object of
 * rows, and some panels send `null` or `false` instead of a list.
 */
type ListType = 'array' | 'object' | 'null' | 'false';

type ListParser = { write(text: string): void; end(): ListType };

const LIST_TYPES_BY_OPENING: [string, ListType][] = [
  ['[', 'array'],
  ['{', 'object'],
  ['null', 'null'],
  ['false', 'false'],
];
const MAX_CONSECUTIVE_MALFORMED_ROWS = 1000;

// A string ends at a quote before a delimiter, or with the text. An unescaped quote inside a name
// therefore invalidates its own row only.
const STRING_PATTERN = /"(?:[^\\]|\\.)*?(?:"(?=\s*[,:\]}])|\\?$)/;
const TOKEN_PATTERN = new RegExp(`${STRING_PATTERN.source}|[[\\]{},]`, 'gs');
const DELIMITER_PATTERN = /^[,\]}]/;

/**
 * Parses a JSON list that arrives in chunks, and holds one chunk and `maxLineLength` characters at
 * most. Calls `onRow` with each element, or with undefined for a balanced one that is not valid
 * JSON. Unbalanced brackets throw `ImportError`.
 */
export function createListParser(limits: ImportLimits, onRow: (row: unknown) => void): ListParser {
  let listType: ListType | undefined;
  let isClosed = false;
  let malformedRowCount = 0;
  let pendingText = '';
  // The progress through `pendingText`, so that a long row is scanned once.
  let rowStartIndex = 0;
  let scanIndex = 0;
  let depth = 0;

  function startRow(index: number): void {
    rowStartIndex = index;
    scanIndex = index;
    depth = 0;
  }

  function openList(): void {
    pendingText = pendingText.trimStart();
    const match = LIST_TYPES_BY_OPENING.find(([opening]) =>
      opening.startsWith(pendingText.slice(0, opening.length))
    );
    if (!match) throw new UnexpectedBodyError('invalid-format', 'Response is no JSON list');
    const [opening, type] = match;
    if (pendingText.length < opening.length) return;
    listType = type;
    isClosed = type === 'null' || type === 'false';
    startRow(opening.length);
  }

  /**
   * The fast path: one `JSON.parse` call for all rows before the last `},{`. Returns false when
   * that boundary lies inside a row or a row is malformed, because the text is then not valid JSON.
   */
  function readRowBatch(): boolean {
    const commaIndex = pendingText.lastIndexOf('},{') + 1;
    if (listType !== 'array' || commaIndex <= scanIndex) return false;
    if (pendingText.length - rowStartIndex > limits.maxLineLength) return false;
    const rows = parseJson(`[${pendingText.slice(rowStartIndex, commaIndex)}]`);
    if (!Array.isArray(rows)) return false;
    for (const row of rows) onRow(row);
    malformedRowCount = 0;
    startRow(commaIndex + 1);
    return true;
  }

  /** The exact path: reads one row at a time, until more text is needed. */
  function readRows(): void {
    while (!isClosed) {
      const endIndex = scanToRowEnd();
      assertWithinLimit(limits, 'maxLineLength', endIndex - rowStartIndex);
      if (endIndex === pendingText.length) return;
      readRow(pendingText.slice(rowStartIndex, endIndex));
      isClosed = pendingText[endIndex] !== ',';
      startRow(endIndex + 1);
    }
  }

  /** Returns the index of the comma or bracket after the row, or else the length of the text. */
  function scanToRowEnd(): number {
    TOKEN_PATTERN.lastIndex = scanIndex;
    for (;;) {
      const match = TOKEN_PATTERN.exec(pendingText);
      if (!match) return pendingText.length;
      const { 0: token, index } = match;
      if (depth === 0 && DELIMITER_PATTERN.test(token)) return index;
      if (token === '[' || token === '{') depth++;
      if (token === ']' || token === '}') depth--;
      // The last string can continue in the next chunk.
      scanIndex = token.startsWith('"') ? index : index + 1;
    }
  }

  function readRow(rowText: string): void {
    if (rowText.trim() === '') return;
    const row =
      listType === 'array'
        ? parseJson(rowText)
        : Object.values(readObject(parseJson(`{${rowText}}`)))[0];
    malformedRowCount = row === undefined ? malformedRowCount + 1 : 0;
    if (malformedRowCount > MAX_CONSECUTIVE_MALFORMED_ROWS) throw createMalformedListError();
    onRow(row);
  }

  return {
    write(text) {
      pendingText = pendingText.slice(rowStartIndex) + text;
      scanIndex -= rowStartIndex;
      rowStartIndex = 0;
      // Of the text after the list, `end` needs only the first character.
      if (isClosed) pendingText = pendingText.trimStart().slice(0, 1);
      if (!listType) openList();
      if (listType && !isClosed && !readRowBatch()) readRows();
    },
    end() {
      if (!listType) throw new UnexpectedBodyError('invalid-format', 'Response has no JSON list');
      readRows();
      // A delimiter after the list shows that a stray bracket closed it.
      if (!isClosed || DELIMITER_PATTERN.test(pendingText.slice(rowStartIndex).trimStart()))
        throw new ImportError('incomplete', 'JSON list has unbalanced brackets');
      return listType;
    },
  };
}

function createMalformedListError(): ImportError {
  return new ImportError(
    'invalid-format',
    `List exceeds MAX_CONSECUTIVE_MALFORMED_ROWS=${MAX_CONSECUTIVE_MALFORMED_ROWS}`,
    { maxMalformedRowCount: MAX_CONSECUTIVE_MALFORMED_ROWS }
  );
}
