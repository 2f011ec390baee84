import { decodeText, NAME_TERMINATORS } from './markup';

type ChildTag = { startPrefix: string; endPrefix: string };
export type ChildText = { startIndex: number; textIndex: number; endIndex: number; text: string };

export const TITLE_TAG: ChildTag = { startPrefix: '<title', endPrefix: '</title' };
export const DESCRIPTION_TAG: ChildTag = { startPrefix: '<desc', endPrefix: '</desc' };
export const NAME_TAG: ChildTag = { startPrefix: '<display-name', endPrefix: '</display-name' };

const LANGUAGE_PATTERN = /\slang\s*=\s*["']([a-z]+)/i;

/** Returns the non-empty `tag` elements of normalized `content`. */
export function listChildTexts(content: string, tag: ChildTag): ChildText[] {
  const children = [];
  let child = findNextChild(content, tag, 0);
  while (child) {
    children.push(child);
    child = findNextChild(content, tag, child.endIndex);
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

/** The only attribute of these elements is `lang`, so the first `>` ends the start tag. */
function findNextChild(content: string, tag: ChildTag, fromIndex: number): ChildText | null {
  const { startPrefix, endPrefix } = tag;
  let startIndex = content.indexOf(startPrefix, fromIndex);
  while (startIndex !== -1) {
    let endIndex = startIndex + startPrefix.length;
    if (NAME_TERMINATORS.includes(content.charAt(endIndex))) {
      const textIndex = content.indexOf('>', endIndex) + 1;
      endIndex = content[textIndex - 2] === '/' ? textIndex : content.indexOf(endPrefix, textIndex);
      if (textIndex === 0 || endIndex === -1) return null;
      const text = decodeText(content.slice(textIndex, endIndex));
      if (text !== '') return { startIndex, textIndex, endIndex, text };
    }
    startIndex = content.indexOf(startPrefix, endIndex);
  }
  return null;
}
