import { decodeText, isTagAt, readElement, type XmlElement } from './markup';

type ChildTag = { startPrefix: string; endPrefix: string };

export const TITLE_TAG: ChildTag = { startPrefix: '<title', endPrefix: '</title' };
export const DESCRIPTION_TAG: ChildTag = { startPrefix: '<desc', endPrefix: '</desc' };
export const NAME_TAG: ChildTag = { startPrefix: '<display-name', endPrefix: '</display-name' };

function findChild(content: string, tag: ChildTag, fromIndex: number): XmlElement | null {
  let index = content.indexOf(tag.startPrefix, fromIndex);
  while (index !== -1 && !isTagAt(content, tag.startPrefix, index))
    index = content.indexOf(tag.startPrefix, index + 1);
  return index === -1 ? null : readElement(content, index + tag.startPrefix.length, tag.endPrefix);
}

export function listChildTexts(content: string, tag: ChildTag): string[] {
  const texts = [];
  for (
    let child = findChild(content, tag, 0);
    child;
    child = findChild(content, tag, child.endIndex)
  )
    texts.push(decodeText(child.content));
  return texts.filter(Boolean);
}

/** Returns the non-empty text in `language`, else the first non-empty text, else null. */
export function findChildText(content: string, tag: ChildTag, language: string): string | null {
  let firstText: string | null = null;
  for (
    let child = findChild(content, tag, 0);
    child;
    child = findChild(content, tag, child.endIndex)
  ) {
    const text = decodeText(child.content);
    if (text === '') continue;
    if (child.attributes.lang?.toLowerCase().startsWith(language)) return text;
    firstText ??= text;
  }
  return firstText;
}
