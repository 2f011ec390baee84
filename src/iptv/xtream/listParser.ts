import { ImportError } from '~/utils/errors';

import { createLimitError, type ImportLimits } from '../limits';
import { parseJson, readObject } from './fields';
import {
  findLastObjectBoundary,
  findSeparator,
  findToken,
  hasArrayEnd,
  isRowRemainder,
  splitAtSeparators,
  type ListType,
} from './rowBoundaries';
import type { TextSink } from '../m3u/lineSplitter';

/** Some panels send this for a kind that the subscription lacks. */
const ABSENT_LIST = 'null';
const MAX_CONSECUTIVE_MALFORMED_ROWS = 1000;
const LIST_CONTINUATION_PATTERN = /^[\s\]}]*,/;

/**
 * Parses a JSON list that arrives in chunks, and holds one chunk and `maxLineLength` characters at
 * most. Calls `onRow` with each element, or with undefined for a malformed one.
 */
export function createListParser(limits: ImportLimits, onRow: (row: unknown) => void): TextSink {
  const { maxLineLength } = limits;
  /** `closing` follows a closing bracket, which was a stray one if another row comes after it. */
  let state: 'start' | 'open' | 'closing' | 'closed' = 'start';
  let listType: ListType = 'array';
  let pendingText = '';
  // The progress through `pendingText`, so that a long row is scanned once.
  let rowStartIndex = 0;
  let scanIndex = 0;
  let depth = 0;
  let malformedRowCount = 0;
  let firstKey: string | undefined;

  function openList(): void {
    pendingText = pendingText.trimStart();
    if (pendingText.startsWith('[') || pendingText.startsWith('{')) {
      state = 'open';
      listType = pendingText.startsWith('[') ? 'array' : 'object';
      startRow(1);
    } else if (pendingText.startsWith(ABSENT_LIST)) {
      state = 'closed';
    } else if (!ABSENT_LIST.startsWith(pendingText)) {
      throw new ImportError('invalid-format', 'Response does not start with a JSON list');
    }
  }

  function startRow(index: number): void {
    rowStartIndex = index;
    scanIndex = index;
    depth = 0;
  }

  const isRowTooLong = (endIndex: number) => endIndex - rowStartIndex > maxLineLength;

  /** Cuts the text at `maxLineLength`, because the chunks decide how much more has arrived. */
  const getRowText = (endIndex: number) =>
    pendingText.slice(rowStartIndex, Math.min(endIndex, rowStartIndex + maxLineLength));

  /**
   * The fast path: one `JSON.parse` call for all rows before the last `},{`. Returns false when
   * that boundary lies inside a row or a row is malformed, because the text is then not valid JSON.
   */
  function readRowBatch(): boolean {
    if (state !== 'open' || listType !== 'array') return false;
    if (malformedRowCount > 0 || isRowTooLong(pendingText.length)) return false;
    const commaIndex = findLastObjectBoundary(pendingText, scanIndex);
    const rows = commaIndex !== -1 && parseJson(`[${getRowText(commaIndex)}]`);
    if (!Array.isArray(rows)) return false;
    for (const row of rows) onRow(row);
    firstKey ??= getFirstKey(rows[0]);
    startRow(commaIndex + 1);
    return true;
  }

  /** The exact path: reads one row at a time, until more text is needed. */
  function readRows(): void {
    let hasProgress = true;
    while (hasProgress && (state === 'open' || state === 'closing'))
      hasProgress = state === 'open' ? readRow() : reopenList();
  }

  function readRow(): boolean {
    const endIndex = scanToRowEnd();
    if (isRowTooLong(endIndex)) {
      if (resynchronizeRows(endIndex)) return true;
      throw createLimitError(limits, 'maxLineLength', endIndex - rowStartIndex);
    }
    if (endIndex === pendingText.length) return false;

    const rowText = getRowText(endIndex);
    const row = parseRow(rowText);
    if (row === undefined && resynchronizeRows(endIndex)) return true;
    emitRow(rowText, row);
    if (pendingText[endIndex] !== ',') state = 'closing';
    startRow(endIndex + 1);
    return true;
  }

  /** Returns the index of the comma or bracket after the row, or else the length of the text. */
  function scanToRowEnd(): number {
    const listEnd = listType === 'array' ? ']' : '}';
    let match = findToken(pendingText, scanIndex);
    while (match) {
      const { 0: token, index } = match;
      if (depth === 0 && (token === ',' || token === listEnd)) return index;
      if (token === '[' || token === '{') depth++;
      if ((token === ']' || token === '}') && depth > 0) depth--;
      // The last string can continue in the next chunk.
      scanIndex = token.startsWith('"') ? index : index + 1;
      match = findToken(pendingText, index + token.length);
    }
    return pendingText.length;
  }

  /**
   * A row with an unclosed bracket or quote seems to include the rows after it. Emits those before
   * `endIndex` except the last, where scanning resumes. Returns false when it finds only one row.
   */
  function resynchronizeRows(endIndex: number): boolean {
    const rowTexts = splitAtSeparators(getRowText(endIndex), listType, firstKey).slice(0, -1);
    for (const rowText of rowTexts) consumeRow(rowText);
    return rowTexts.length > 0;
  }

  function reopenList(): boolean {
    const trailingText = getRowText(pendingText.length);
    const commaIndex = findSeparator(trailingText, listType);
    if (commaIndex === -1) {
      if (isRowTooLong(pendingText.length)) state = 'closed';
      return false;
    }
    state = 'open';
    consumeRow(trailingText.slice(0, commaIndex));
    return true;
  }

  function consumeRow(rowText: string): void {
    emitRow(rowText, parseRow(rowText));
    startRow(rowStartIndex + rowText.length + 1);
  }

  function isRow(rowText: string): boolean {
    return malformedRowCount > 0 ? !isRowRemainder(rowText) : rowText.trim() !== '';
  }

  function parseRow(rowText: string): unknown {
    if (!isRow(rowText)) return undefined;
    if (listType === 'array') return parseJson(rowText);
    return Object.values(readObject(parseJson(`{${rowText}}`)))[0];
  }

  function emitRow(rowText: string, row: unknown): void {
    if (!isRow(rowText)) return;
    malformedRowCount = row === undefined ? malformedRowCount + 1 : 0;
    if (malformedRowCount > MAX_CONSECUTIVE_MALFORMED_ROWS) throw createMalformedListError();
    firstKey ??= getFirstKey(row);
    onRow(row);
  }

  return {
    write(text) {
      if (state === 'closed') return;
      pendingText = pendingText.slice(rowStartIndex) + text;
      scanIndex -= rowStartIndex;
      rowStartIndex = 0;
      if (state === 'start') openList();
      if (!readRowBatch()) readRows();
    },
    end() {
      if (state === 'start') throw new ImportError('invalid-format', 'Response has no JSON list');
      readRows();
      while (state === 'open' && resynchronizeRows(pendingText.length)) readRows();

      const remainingText = getRowText(pendingText.length);
      if (state === 'open' && listType === 'array' && hasArrayEnd(remainingText))
        emitRow(remainingText, undefined);
      else if (state === 'open' || LIST_CONTINUATION_PATTERN.test(remainingText))
        throw new ImportError('incomplete', 'JSON list is unterminated');
    },
  };
}

function getFirstKey(row: unknown): string | undefined {
  return Object.keys(readObject(row))[0];
}

function createMalformedListError(): ImportError {
  return new ImportError(
    'invalid-format',
    `List exceeds MAX_CONSECUTIVE_MALFORMED_ROWS=${MAX_CONSECUTIVE_MALFORMED_ROWS}`,
    { maxMalformedRowCount: MAX_CONSECUTIVE_MALFORMED_ROWS }
  );
}
