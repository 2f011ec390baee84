import { memoizeParser } from '~/utils/memoizeParser';

export type Attributes = Record<string, string | undefined>;

export type AttributeLine = {
  /** Keys are in lower case. */
  attributes: Attributes;
  /** The text after the first comma outside quotes. */
  title: string;
};

const UNQUOTED_VALUE_END_PATTERN = /[\s,]|$/g;
const ATTRIBUTE_KEY_PATTERN = /,\s*[\w-]+=["']/y;
// Spaces after an `=`, unless the value is empty and the next attribute follows.
const VALUE_GAP_PATTERN = / +(?! |[\w-]+ *=)/y;
const QUOTED_ATTRIBUTE_PATTERN = /[ ,]*[\w-]+ *= *["'“]/y;
const UNQUOTED_ATTRIBUTE_PATTERN = / +[\w-]+ *=/y;
const TITLE_START_PATTERN = / *,/y;
// A word processor replaces typed quotes with typographic ones.
const CLOSING_QUOTES: Record<string, string | undefined> = { '"': '"', "'": "'", '“': '”' };
/** Bounds the scan for the end of each value. */
const MAX_INNER_QUOTE_COUNT = 16;
// An `=` after the comma can belong to one more attribute.
const XTREAM_LINE_PATTERN =
  /^#EXTINF:-?\d+ tvg-id="([^"]*)" tvg-name="([^"]*)" tvg-logo="([^"]*)" group-title="([^"]*)",([^=]*)$/;

/** The duration, or a word without a value, can precede the key. */
const parseKey = memoizeParser((text) => {
  const words = text.trim().toLowerCase();
  return words.slice(words.lastIndexOf(' ') + 1);
});

/**
 * A fast path for the `#EXTINF` line of an Xtream panel, the usual source of a large playlist.
 * Returns the result of `parseAttributeLine`, or null for any other line.
 */
export function parseXtreamLine(line: string): AttributeLine | null {
  const match = XTREAM_LINE_PATTERN.exec(line);
  if (!match) return null;
  return {
    attributes: {
      'tvg-id': match[1]?.trim(),
      'tvg-name': match[2]?.trim(),
      'tvg-logo': match[3]?.trim(),
      'group-title': match[4]?.trim(),
    },
    title: match[5]?.trim() ?? '',
  };
}

/** Parses the `key="value"` pairs and the title of `line`, from `startIndex`. */
export function parseAttributeLine(line: string, startIndex: number): AttributeLine {
  const attributes: Attributes = {};
  let index = startIndex;
  let commaIndex = findComma(line, index);

  for (;;) {
    const equalsIndex = line.indexOf('=', index);
    if (equalsIndex === -1) break;
    if (equalsIndex > commaIndex) {
      // Some lists put a comma before the attributes too: `#EXTINF:-1,tvg-id="a",Title`.
      if (!matchAt(ATTRIBUTE_KEY_PATTERN, line, commaIndex)) break;
      index = commaIndex + 1;
    }

    const key = parseKey(line.slice(index, equalsIndex));
    index = equalsIndex + 1;
    if (line[index] === ' ') index += matchAt(VALUE_GAP_PATTERN, line, index)?.[0].length ?? 0;
    const quote = CLOSING_QUOTES[line.charAt(index)];
    if (quote) {
      const endIndex = findQuotedValueEnd(line, index + 1, quote);
      attributes[key] = line.slice(index + 1, endIndex).trim();
      index = line[endIndex] === quote ? endIndex + 1 : endIndex;
    } else {
      const endIndex = matchAt(UNQUOTED_VALUE_END_PATTERN, line, index)?.index ?? line.length;
      attributes[key] = line.slice(index, endIndex);
      index = endIndex;
    }
    if (index > commaIndex) commaIndex = findComma(line, index);
  }
  return { attributes, title: line.slice(commaIndex + 1).trim() };
}

function findComma(line: string, startIndex: number): number {
  const index = line.indexOf(',', startIndex);
  return index === -1 ? line.length : index;
}

/**
 * A value can contain unescaped quotes and commas. It ends at the quote before the next attribute,
 * or else at the one before the title. An unclosed value ends at the next attribute or comma.
 */
function findQuotedValueEnd(line: string, valueIndex: number, quote: string): number {
  let firstIndex: number | undefined;
  // The first quote before a comma, and the first of those that closes no inner quotation.
  let titleIndex: number | undefined;
  let balancedTitleIndex: number | undefined;

  let index = line.indexOf(quote, valueIndex);
  for (let count = 0; index !== -1 && count <= MAX_INNER_QUOTE_COUNT; count++) {
    if (matchAt(QUOTED_ATTRIBUTE_PATTERN, line, index + 1)) return index;
    if (!titleIndex && matchAt(UNQUOTED_ATTRIBUTE_PATTERN, line, index + 1)) return index;
    const opensNextValue = line[index - 1] === '=' && !' ,'.includes(line.charAt(index + 1));
    if (opensNextValue) {
      firstIndex ??= valueIndex + line.slice(valueIndex, index).lastIndexOf(' ') + 1;
      break;
    }
    firstIndex ??= index;
    if (matchAt(TITLE_START_PATTERN, line, index + 1)) {
      titleIndex ??= index;
      if (count % 2 === 0) balancedTitleIndex ??= index;
    }
    index = line.indexOf(quote, index + 1);
  }
  return balancedTitleIndex ?? titleIndex ?? firstIndex ?? findComma(line, valueIndex);
}

/** `pattern` must have the sticky or the global flag. */
function matchAt(pattern: RegExp, line: string, index: number): RegExpExecArray | null {
  pattern.lastIndex = index;
  return pattern.exec(line);
}
