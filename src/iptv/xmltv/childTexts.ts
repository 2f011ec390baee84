import { decodeText, NAME_TERMINATORS } from './markup';

type ChildTag = { startPrefix: string; endPrefix: string };
export type ChildText = { startIndex: number; textIndex: number; text: string };

export const TITLE_TAG: ChildTag = { startPrefix: '<title', endPrefix: '</title' };
export const DESCRIPTION_TAG: ChildTag = { startPrefix: '<desc', endPrefix: '</desc' };
export const NAME_TAG: ChildTag = { startPrefix: '<display-name', endPrefix: '</display-name' };

const LANGUAGE_PATTERN = /\slang\s*=\s*["']([a-z]+)/i;

/** Returns the non-empty elements of normalized `content` that have the given tag. */
export function listChildTexts(content: string, { startPrefix, endPrefix }: ChildTag): ChildText[] {
  const children = [];
  let startIndex = content.indexOf(startPrefix);
  while (startIndex !== -1) {
    let endIndex = startIndex + startPrefix.length;
    if (NAME_TERMINATORS.includes(content.charAt(endIndex))) {
      // The only attribute of these elements is `lang`, so the first `>` ends the start tag.
      const textIndex = content.indexOf('>', endIndex) + 1;
      endIndex = content[textIndex - 2] === '/' ? textIndex : content.indexOf(endPrefix, textIndex);
      if (textIndex === 0 || endIndex === -1) break;
      const text = decodeText(content.slice(textIndex, endIndex));
      if (text !== '') children.push({ startIndex, textIndex, text });
    }
    startIndex = content.indexOf(startPrefix, endIndex);
  }
  return children;
}

/** Returns the text of the first of `children` whose `lang` is `language`. */
export function findTranslation(
  content: string,
  children: ChildText[],
  language: string
): string | undefined {
  return children.find(({ startIndex, textIndex }) => {
    const startTag = content.slice(startIndex, textIndex);
    return LANGUAGE_PATTERN.exec(startTag)?.[1]?.toLowerCase() === language;
  })?.text;
}
