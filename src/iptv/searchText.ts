import { foldText, isAscii } from '~/utils/text';

import type { ItemRecord } from './types';

type TitleSegment = { text: string; isMatch: boolean };

/** A private-use character. It starts the kind and category tokens in the search index. */
export const FILTER_TOKEN_PREFIX = '\ue000';

const APOSTROPHE_PATTERN = /['’‘`´ʼ]/g;
// The ranges are letters that were marks in Unicode 6.1, so SQLite's tokenizer splits words at
// them. A query word of two tokens is a phrase, which the search index rejects with an error.
const SEPARATOR_PATTERN = /(?:[^\p{L}\p{N}]|[\u19b0-\u19c0\u19c8\u19c9\u1cf2\u1cf3])+/gu;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9]+/g;
const SPECIAL_CHARACTER_PATTERN = /[^a-z0-9 ]/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}\p{M}]/u;
// Punctuation inside a word, as in `Spider-Man`, `G.O.R.A.` or `L'Avventura`.
const COMPOUND_PATTERN = /[^ ][-–.·*&/'’‘`´ʼ][^ ]/;
const COMPOUND_SEPARATOR_PATTERN = /[ :|()[\]]/;

/** Returns the form in which text is indexed: folded words, joined by spaces. */
export function toSearchText(text: string): string {
  const foldedText = foldText(text);
  // An import calls this for every title, and most need no Unicode pattern.
  if (!SPECIAL_CHARACTER_PATTERN.test(foldedText)) return foldedText;
  const separatorPattern = isAscii(foldedText) ? ASCII_SEPARATOR_PATTERN : SEPARATOR_PATTERN;
  return foldedText.replace(APOSTROPHE_PATTERN, '').replace(separatorPattern, ' ').trim();
}

/** Returns the words that find `item`. The provider's name includes its title and its label. */
export function toIndexText({
  providerName,
  title,
  year,
}: Pick<ItemRecord, 'providerName' | 'title' | 'year'>): string {
  const text = `${toSearchText(providerName)} ${year ?? ''}`;
  return COMPOUND_PATTERN.test(title) ? `${text} ${listCompoundSpellings(title).join(' ')}` : text;
}

/** Returns `spiderman` for `Spider-Man`, and `avventura` for `L'Avventura`. */
function listCompoundSpellings(title: string): string[] {
  return title
    .split(COMPOUND_SEPARATOR_PATTERN)
    .filter((word) => COMPOUND_PATTERN.test(word))
    .flatMap((word) => [word, ...word.split(APOSTROPHE_PATTERN).slice(1)])
    .map((word) => toSearchText(word).replaceAll(' ', ''))
    .filter((word) => word.length > 1);
}

/** Splits `query` into runs of letters and digits, so that no character of it is FTS5 syntax. */
export function getSearchWords(query: string): string[] {
  return toSearchText(query).split(' ').filter(Boolean);
}

/** Like `getSearchWords`, for an index that folds the words itself. */
export function splitWords(query: string): string[] {
  return query.replace(APOSTROPHE_PATTERN, '').split(SEPARATOR_PATTERN).filter(Boolean);
}

/** Splits `title` into the word prefixes that `query` matches and the text around them. */
export function splitAtMatches(title: string, query: string): TitleSegment[] {
  const words = getSearchWords(query);
  const spellings = words.flatMap((word, index) => [word, word + (words[index + 1] ?? '')]);
  const characters = [...title];
  // Folding changes the length of text, so each character is folded on its own.
  const foldedCharacters = characters.map((character) => toSearchText(character).trim());

  const segments: TitleSegment[] = [];
  for (let index = 0; index < characters.length;) {
    const startsWord =
      foldedCharacters[index] !== '' && !WORD_CHARACTER_PATTERN.test(characters[index - 1] ?? '');
    const matchLength = startsWord ? getMatchLength(foldedCharacters.slice(index), spellings) : 0;
    const endIndex = index + Math.max(matchLength, 1);
    const text = characters.slice(index, endIndex).join('');
    const lastSegment = segments.at(-1);
    if (matchLength === 0 && lastSegment?.isMatch === false) lastSegment.text += text;
    else segments.push({ text, isMatch: matchLength > 0 });
    index = endIndex;
  }
  return segments;
}

/** Returns the largest number of leading `foldedCharacters` that join to one of `spellings`. */
function getMatchLength(foldedCharacters: string[], spellings: string[]): number {
  let prefix = '';
  let matchLength = 0;
  for (const [index, character] of foldedCharacters.entries()) {
    prefix += character;
    if (!spellings.some((spelling) => spelling.startsWith(prefix))) break;
    if (character !== '' && spellings.includes(prefix)) matchLength = index + 1;
  }
  return matchLength;
}
