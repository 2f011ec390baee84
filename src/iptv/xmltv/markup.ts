import { decodeHTMLStrict } from 'entities/decode';

import { memoizeParser } from '~/utils/memoizeParser';

type XmlAttributes = Record<string, string | undefined>;

export type XmlElement = {
  attributes: XmlAttributes;
  /** The markup between the start tag and the end tag. */
  content: string;
  endIndex: number;
};

const COMMENT_START = '<!--';
const COMMENT_END = '-->';
const CDATA_START = '<![CDATA[';
const CDATA_END = ']]>';
export const NAME_TERMINATORS = ' >/\n\r\t';

// A property key that the engine has seen before is faster than an equal new string.
const parseAttributeName = memoizeParser((text) => text.trim());

/**
 * Removes comments and rewrites CDATA sections as escaped text, so that every `<` in `markup`
 * starts a tag. `remainder` is the comment or section that `text` leaves unfinished.
 */
export function normalizeMarkup(text: string): { markup: string; remainder: string } {
  let markup = '';
  let index = 0;
  for (;;) {
    const startIndex = text.indexOf('<!', index);
    if (startIndex === -1) {
      const endIndex = text.endsWith('<') ? text.length - 1 : text.length;
      return { markup: markup + text.slice(index, endIndex), remainder: text.slice(endIndex) };
    }
    markup += text.slice(index, startIndex);

    const [opener, terminator] = getDelimiters(text, startIndex);
    const contentIndex = startIndex + opener.length;
    const endIndex = text.indexOf(terminator, contentIndex);
    if (endIndex === -1) return { markup, remainder: text.slice(startIndex) };
    if (opener === CDATA_START)
      markup += text.slice(contentIndex, endIndex).replaceAll('&', '&amp;').replaceAll('<', '&lt;');
    index = endIndex + terminator.length;
  }
}

function getDelimiters(text: string, index: number): [opener: string, terminator: string] {
  if (text.startsWith(COMMENT_START, index)) return [COMMENT_START, COMMENT_END];
  if (text.startsWith(CDATA_START, index)) return [CDATA_START, CDATA_END];
  // DOCTYPE and ENTITY declarations are dropped, so nothing is ever fetched or expanded.
  return ['<!', '>'];
}

/** `tagPrefix` is `<` and an element name. */
export function isTagAt(markup: string, tagPrefix: string, index: number): boolean {
  return (
    markup.startsWith(tagPrefix, index) &&
    NAME_TERMINATORS.includes(markup.charAt(index + tagPrefix.length))
  );
}

/**
 * Reads the element whose attributes begin at `attributesIndex` in normalized `markup`. Returns
 * null when `markup` ends before the element does.
 */
export function readElement(
  markup: string,
  attributesIndex: number,
  endTagPrefix: string
): XmlElement | null {
  const attributes: XmlAttributes = {};
  let index = attributesIndex;
  let tagEndIndex = markup.indexOf('>', index);
  while (index < tagEndIndex) {
    const equalsIndex = markup.indexOf('=', index);
    if (equalsIndex === -1 || equalsIndex > tagEndIndex) break;
    let quoteIndex = equalsIndex + 1;
    let quote = markup.charAt(quoteIndex);
    while (quote !== '"' && quote !== "'" && quote !== '>') quote = markup.charAt(++quoteIndex);
    if (quote === '>') break;

    const valueEndIndex = markup.indexOf(quote, quoteIndex + 1);
    if (valueEndIndex === -1) return null;
    attributes[parseAttributeName(markup.slice(index, equalsIndex))] = markup.slice(
      quoteIndex + 1,
      valueEndIndex
    );
    index = valueEndIndex + 1;
    // An attribute value can contain ">".
    if (index > tagEndIndex) tagEndIndex = markup.indexOf('>', index);
  }
  if (tagEndIndex === -1) return null;
  if (markup[tagEndIndex - 1] === '/')
    return { attributes, content: '', endIndex: tagEndIndex + 1 };

  const contentEndIndex = markup.indexOf(endTagPrefix, tagEndIndex);
  if (contentEndIndex === -1) return null;
  return {
    attributes,
    content: markup.slice(tagEndIndex + 1, contentEndIndex),
    endIndex: contentEndIndex + endTagPrefix.length,
  };
}

/** Guides use HTML entities without declaring them. An unescaped `&` stays as it is. */
export function decodeText(text: string): string {
  return (text.includes('&') ? decodeHTMLStrict(text) : text).trim();
}
