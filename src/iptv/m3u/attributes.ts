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

/** The duration, or a word without a value, can precede the key. */
const parseKey = memoizeParser((text) => {
  const words = text.trim().toLowerCase();
  return words.slice(words.lastIndexOf(' ') + 1);
});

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
      const endIndex = findQuotedValueEnd(line, equalsIndex + 2, quote);
      attributes[key] = line.slice(equalsIndex + 2, endIndex).trim();
      index = line[endIndex] === quote ? endIndex + 1 : endIndex;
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

/** An unclosed quote ends at the next attribute, or else at the next comma. */
function findQuotedValueEnd(line: string, valueIndex: number, quote: string): number {
  const quoteIndex = line.indexOf(quote, valueIndex);
  if (quoteIndex === -1) return findComma(line, valueIndex);
  if (line[quoteIndex - 1] !== '=' || ' ,'.includes(line.charAt(quoteIndex + 1))) return quoteIndex;
  const keyOffset = line.slice(valueIndex, quoteIndex).lastIndexOf(' ');
  return keyOffset === -1 ? quoteIndex : valueIndex + keyOffset;
}

function findUnquotedValueEnd(line: string, valueIndex: number): number {
  UNQUOTED_VALUE_END_PATTERN.lastIndex = valueIndex;
  return UNQUOTED_VALUE_END_PATTERN.exec(line)?.index ?? line.length;
}
