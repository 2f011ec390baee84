/** PHP encodes an array with gaps in its indexes as an object of rows. */
export type ListType = 'array' | 'object';

// A string ends at a quote before a delimiter, or with the text. An unescaped quote inside a name
// therefore invalidates its own row only.
const STRING_PATTERN = /"(?:[^\\]|\\.)*?(?:"(?=\s*[,:\]}])|\\?$)/;
const TOKEN_PATTERN = new RegExp(`${STRING_PATTERN.source}|[[\\]{},]`, 'gs');
const ADJACENT_OBJECTS_PATTERN = /\}\s*,\s*\{/y;
const FIRST_KEY_PATTERN = /\{\s*"([^"]*)/;
const ROW_REMAINDER_PATTERN = /^[\s,\]}]*(?:$|"[^"]*"\s*:(?!\s*\{))/;

// The comma before an object and its first key. A JSON string cannot contain `{"a`, so these
// patterns need no knowledge of the quotes and brackets before them.
const SEPARATOR_PATTERNS: Record<ListType, RegExp> = {
  array: /,(?=\s*\{\s*"\w)/,
  object: /,(?=\s*"\d+"\s*:\s*\{\s*"\w)/,
};

/** Finds the next string, bracket or comma. */
export function findToken(text: string, fromIndex: number): RegExpExecArray | null {
  TOKEN_PATTERN.lastIndex = fromIndex;
  return TOKEN_PATTERN.exec(text);
}

/** Returns the index of the last comma between two objects after `minIndex`, or -1. */
export function findLastObjectBoundary(text: string, minIndex: number): number {
  let index = text.lastIndexOf('}');
  while (index > minIndex) {
    ADJACENT_OBJECTS_PATTERN.lastIndex = index;
    if (ADJACENT_OBJECTS_PATTERN.test(text)) return text.indexOf(',', index);
    index = text.lastIndexOf('}', index - 1);
  }
  return -1;
}

/** Returns the index of the first comma before an object, or -1. */
export function findSeparator(text: string, listType: ListType): number {
  return text.search(SEPARATOR_PATTERNS[listType]);
}

/** True for the fields and brackets that follow a stray closing bracket within a row. */
export function isRowRemainder(text: string): boolean {
  return ROW_REMAINDER_PATTERN.test(text);
}

/**
 * Splits `text` into rows without relying on balanced brackets or quotes in any one of them.
 * `firstKey` is the first key of a valid row, if one is known.
 */
export function splitAtSeparators(text: string, listType: ListType, firstKey?: string): string[] {
  const parts = text.split(SEPARATOR_PATTERNS[listType]);
  if (parts.length === 1) return parts;

  const rows: string[][] = [];
  let rowKey: string | undefined;
  let openBrackets: string[] = [];
  let tokens: string[] = [];
  for (const part of parts) {
    const key = FIRST_KEY_PATTERN.exec(part)?.[1];
    // A valid row has separators too, in its arrays. There, an object is the next row only if it
    // starts like a row and follows no nested object, as after `{"id":1,"category_ids":[4`.
    const followsNestedObject = openBrackets[0] === '{' && tokens.at(-1) === '}';
    const startsLikeRow = key === rowKey || key === firstKey;
    if (openBrackets.at(-1) !== '[' || (startsLikeRow && !followsNestedObject)) {
      rows.push([]);
      rowKey = key;
      openBrackets = [];
    }
    rows.at(-1)?.push(part);
    tokens = part.match(TOKEN_PATTERN) ?? [];
    updateOpenBrackets(openBrackets, tokens);
  }
  return rows.map((rowParts) => rowParts.join(','));
}

/** True when the last token of `rowText` is a `]` that cannot belong to the row. */
export function hasArrayEnd(rowText: string): boolean {
  const tokens = rowText.match(TOKEN_PATTERN) ?? [];
  const openBrackets: string[] = [];
  updateOpenBrackets(openBrackets, tokens.slice(0, -1));
  return tokens.at(-1) === ']' && openBrackets.at(-1) !== '[';
}

function updateOpenBrackets(openBrackets: string[], tokens: string[]): void {
  for (const token of tokens) {
    if (token === '[' || token === '{') openBrackets.push(token);
    if (token === ']' || token === '}') openBrackets.pop();
  }
}
