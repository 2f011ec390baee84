import { decodeText, NAME_TERMINATORS } from './markup';

type ChildTag = { startPrefix: string; endPrefix: string };
type ChildText = { startTag: string; text: string };

export const TITLE_TAG: ChildTag = { startPrefix: '<title', endPrefix: '</title' };
export const DESCRIPTION_TAG: ChildTag = { startPrefix: '<desc', endPrefix: '</desc' };
export const NAME_TAG: ChildTag = { startPrefix: '<display-name', endPrefix: '</display-name' };

const LANGUAGE_PATTERN = /\slang\s*=\s*["']([a-z]+)/i;

/**
 * Returns the non-empty `tag` elements of normalized `content`. Their only attribute is `lang`, so
 * the first `>` ends the start tag.
 */
export function listChildTexts(content: string, { startPrefix, endPrefix }: ChildTag): ChildText[] {
  const children = [];
  let startIndex = content.indexOf(startPrefix);
  while (startIndex !== -1) {
    let index = startIndex + startPrefix.length;
    const tagEndIndex = content.indexOf('>', index);
    if (NAME_TERMINATORS.includes(content.charAt(index)) && content[tagEndIndex - 1] !== '/') {
      index = content.indexOf(endPrefix, index);
      if (index === -1) break;
      const text = decodeText(content.slice(tagEndIndex + 1, index));
      if (text !== '') children.push({ startTag: content.slice(startIndex, tagEndIndex), text });
    }
    startIndex = content.indexOf(startPrefix, index);
  }
  return children;
}

/** Returns the text in `language`, else the first text, else null. */
export function findChildText(content: string, tag: ChildTag, language: string): string | null {
  const children = listChildTexts(content, tag);
  const translation = children.length > 1 ? findTranslation(children, language) : undefined;
  return (translation ?? children[0])?.text ?? null;
}

function findTranslation(children: ChildText[], language: string): ChildText | undefined {
  return children.find(
    ({ startTag }) => LANGUAGE_PATTERN.exec(startTag)?.[1]?.toLowerCase() === language
  );
}
