import { foldText, isAscii } from '~/utils/text';

import type { ContentKind } from '../types';

// A key is `kind:name|qualifier`. The qualifier is a region code, a year or empty. It comes last,
// so that the keys of one name are adjacent in an index.
const QUALIFIER_SEPARATOR = '|';
const CHARACTER_AFTER_SEPARATOR = '}';

const EMOJI_SELECTOR = '\ufe0f';
const SPECIAL_CHARACTER_PATTERN = /[^a-z\d ]/;
const ASCII_SEPARATOR_PATTERN = /[^a-z\d+]+/g;
// The marks that `foldText` leaves distinguish words of other scripts.
const SEPARATOR_PATTERN = /[^\p{L}\p{N}\p{M}+]+/gu;
const NON_NUMERIC_SPACE_PATTERN = / (?!\d)|(?<!\d) /g;

/** Returns the words of `text` without case, accents and punctuation, joined by spaces. */
export function foldWords(text: string): string {
  const foldedText = foldText(text);
  // An import calls this for every name, and most need no Unicode pattern.
  if (!SPECIAL_CHARACTER_PATTERN.test(foldedText)) return foldedText.trim();
  if (isAscii(foldedText)) return foldedText.replace(ASCII_SEPARATOR_PATTERN, ' ').trim();
  const letters = foldText(text.normalize('NFKD')).replaceAll(EMOJI_SELECTOR, '');
  return letters.replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Keeps only the spaces between digits: `tv 8` equals `tv8`, but `tv 8 5` is not `tv 85`. */
export function joinWords(foldedWords: string): string {
  return foldedWords.replace(NON_NUMERIC_SPACE_PATTERN, '');
}

export function createNameKey(
  kind: ContentKind,
  foldedName: string,
  qualifier: string | number | null
): string {
  return `${kind}:${foldedName}${QUALIFIER_SEPARATOR}${qualifier ?? ''}`;
}

/** Returns false for the key of a name without a region code or a year. */
export function hasQualifier(nameKey: string): boolean {
  return !nameKey.endsWith(QUALIFIER_SEPARATOR);
}

/** `start <= key < end` holds for the keys of the same kind and name, with any qualifier. */
export function getNameKeyRange(nameKey: string): { start: string; end: string } {
  const stem = nameKey.slice(0, nameKey.lastIndexOf(QUALIFIER_SEPARATOR));
  return { start: stem + QUALIFIER_SEPARATOR, end: stem + CHARACTER_AFTER_SEPARATOR };
}

/** Returns true for keys that are equal apart from a qualifier that only one of them has. */
export function areNameKeysCompatible(first: string, second: string): boolean {
  return (
    first === second ||
    first === getNameKeyRange(second).start ||
    second === getNameKeyRange(first).start
  );
}
