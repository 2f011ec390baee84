import { ImportError } from '~/utils/errors';

import { assertWithinLimit, type ImportLimits } from '../limits';
import { parseJson, readObject } from './fields';
import type { TextSink } from '../m3u/lineSplitter';

// A string ends at a quote before a delimiter, or with the text. An unescaped quote inside a name
// therefore invalidates its own row only.
const STRING_PATTERN = /"(?:[^\\]|\\.)*?(?:"(?=\s*[,:\]}])|\\?$)/;
const TOKEN_PATTERN = new RegExp(`${STRING_PATTERN.source}|[[\\]{},]`, 'gs');
const ROW_BOUNDARY_PATTERN = /\}\s*,\s*\{/y;
/** Some panels send this for a kind that the subscription lacks. */
const ABSENT_LIST = 'null';
const MAX_CONSECUTIVE_MALFORMED_ROWS = 1000;

/**
 * Parses a JSON array that arrives in chunks, and holds one chunk and one row at most. Calls `onRow`
 * with each element, or with undefined for a malformed one. Also accepts an object of rows, which
 * is how PHP encodes an array with gaps in its indexes.
 */
export function createListParser(limits: ImportLimits, onRow: (row: unknown) => void): TextSink {
  let state: 'start' | 'array' | 'object' | 'closed' = 'start';
  /** Once the list is open, starts at the beginning of a row. */
  let pendingText = '';
  // The progress of `scanRows` through `pendingText`, so that a long row is scanned once.
  let scannedLength = 0;
  let depth = 0;
  let malformedRowCount = 0;

  function openList(): void {
    pendingText = pendingText.trimStart();
    if (pendingText.startsWith('[') || pendingText.startsWith('{')) {
      state = pendingText.startsWith('[') ? 'array' : 'object';
      pendingText = pendingText.slice(1);
    } else if (pendingText.startsWith(ABSENT_LIST)) {
      state = 'closed';
    } else if (!ABSENT_LIST.startsWith(pendingText)) {
      throw new ImportError('invalid-format', 'Response does not start with a JSON list');
    }
  }

  /**
   * The fast path: one `JSON.parse` call for all rows before the last `},{`. Returns false when
   * that boundary lies inside a row or a row is malformed, because the text is then not valid JSON.
   */
  function parseRowBatch(): boolean {
    if (state !== 'array' || pendingText.length > limits.maxLineLength) return false;
    const commaIndex = findLastRowBoundary(pendingText, scannedLength);
    const rows = commaIndex !== -1 && parseJson(`[${pendingText.slice(0, commaIndex)}]`);
    if (!Array.isArray(rows)) return false;
    for (const row of rows) onRow(row);
    pendingText = pendingText.slice(commaIndex + 1);
    scannedLength = 0;
    depth = 0;
    malformedRowCount = 0;
    return true;
  }

  /** The exact path: tracks the nesting depth, and parses each complete row on its own. */
  function scanRows(): void {
    const startIndex = scannedLength;
    let rowStartIndex = 0;
    for (const match of pendingText.slice(startIndex).matchAll(TOKEN_PATTERN)) {
      const token = match[0];
      const index = startIndex + match.index;
      // The last string can continue in the next chunk.
      scannedLength = token.startsWith('"') ? index : index + 1;
      const isListEnd = depth === 0 && token === (state === 'array' ? ']' : '}');
      if (isListEnd || (depth === 0 && token === ',')) {
        parseRow(pendingText.slice(rowStartIndex, index));
        rowStartIndex = index + 1;
      }
      if (isListEnd) {
        state = 'closed';
        return;
      }
      if (token === '[' || token === '{') depth++;
      if ((token === ']' || token === '}') && depth > 0) depth--;
    }
    pendingText = pendingText.slice(rowStartIndex);
    scannedLength -= rowStartIndex;
    assertWithinLimit(limits, 'maxLineLength', pendingText.length);
  }

  function parseRow(text: string): void {
    assertWithinLimit(limits, 'maxLineLength', text.length);
    if (text.trim() === '') return;
    const row =
      state === 'array' ? parseJson(text) : Object.values(readObject(parseJson(`{${text}}`)))[0];
    malformedRowCount = row === undefined ? malformedRowCount + 1 : 0;
    if (malformedRowCount > MAX_CONSECUTIVE_MALFORMED_ROWS)
      throw new ImportError('invalid-format', `List has malformedRowCount=${malformedRowCount}`);
    onRow(row);
  }

  const isOpen = () => state === 'array' || state === 'object';

  return {
    write(text) {
      if (state === 'closed') return;
      pendingText += text;
      if (state === 'start') openList();
      if (isOpen() && !parseRowBatch()) scanRows();
    },
    end() {
      if (state === 'start') throw new ImportError('invalid-format', 'Response has no JSON list');
      if (isOpen()) scanRows();
      if (isOpen()) throw new ImportError('incomplete', 'JSON list is unterminated');
    },
  };
}

/** Returns the index of the last comma between two objects after `minIndex`, or -1. */
function findLastRowBoundary(text: string, minIndex: number): number {
  let index = text.lastIndexOf('}');
  while (index > minIndex) {
    ROW_BOUNDARY_PATTERN.lastIndex = index;
    if (ROW_BOUNDARY_PATTERN.test(text)) return text.indexOf(',', index);
    index = text.lastIndexOf('}', index - 1);
  }
  return -1;
}
