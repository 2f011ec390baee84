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
// An `=` after the comma can belong to one more attribute.
const XTREAM_LINE_PATTERN =
  /^#EXTINF:-1 tvg-id="([^"]*)" tvg-name="([^"]*)" tvg-logo="([^"]*)" group-title="([^"]*)",([^=]*)$/;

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
      ATTRIBUTE_KEY_PATTERN.lastIndex = commaIndex;
      if (!ATTRIBUTE_KEY_PATTERN.test(line)) break;
      index = commaIndex + 1;
    }

    const key = parseKey(line.slice(index, equalsIndex));
    const quote = line[equalsIndex + 1];
    if (quote === '"' || quote === "'") {
      const valueIndex = equalsIndex + 2;
      const quoteIndex = line.indexOf(quote, valueIndex);
      const isClosed = quoteIndex !== -1 && line[quoteIndex - 1] !== '=';
      const endIndex = isClosed ? quoteIndex : findUnclosedValueEnd(line, valueIndex, quoteIndex);
      attributes[key] = line.slice(valueIndex, endIndex).trim();
      index = endIndex === quoteIndex ? endIndex + 1 : endIndex;
    } else {
      index = findUnquotedValueEnd(line, equalsIndex + 1);
      attributes[key] = line.slice(equalsIndex + 1, index);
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
 * An unclosed quote ends at the next attribute, or else at the next comma. `quoteIndex` is -1, or
 * follows an `=`, which can also be the last character of the value.
 */
function findUnclosedValueEnd(line: string, valueIndex: number, quoteIndex: number): number {
  if (quoteIndex === -1) return findComma(line, valueIndex);
  if (' ,'.includes(line.charAt(quoteIndex + 1))) return quoteIndex;
  const keyOffset = line.slice(valueIndex, quoteIndex).lastIndexOf(' ');
  return keyOffset === -1 ? quoteIndex : valueIndex + keyOffset;
}

function findUnquotedValueEnd(line: string, valueIndex: number): number {
  UNQUOTED_VALUE_END_PATTERN.lastIndex = valueIndex;
  return UNQUOTED_VALUE_END_PATTERN.exec(line)?.index ?? line.length;
}
