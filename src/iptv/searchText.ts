import { foldText, isAscii } from '~/utils/text';

export type TitleSegment = { text: string; isMatch: boolean };

/** A private-use character. It starts the kind and category tokens in the search index. */
export const FILTER_TOKEN_PREFIX = '\ue000';

const APOSTROPHE_PATTERN = /['’‘`´ʼ]/g;
// The ranges are letters that were marks in Unicode 6.1, so SQLite's tokenizer splits words at
// them. A query word of two tokens is a phrase, which the search index rejects with an error.
const SEPARATOR_PATTERN = /(?:[^\p{L}\p{N}]|[\u19b0-\u19c0\u19c8\u19c9\u1cf2\u1cf3])+/gu;
const ASCII_SEPARATOR_PATTERN = /[^a-z0-9]+/g;
const SPECIAL_CHARACTER_PATTERN = /[^a-z0-9 ]/;
const TITLE_WORD_PATTERN = /([\p{L}\p{N}][\p{L}\p{N}\p{M}'’‘`´]*)/u;

/** Returns the form in which titles are indexed and sorted: folded words, joined by spaces. */
export function toSearchText(text: string): string {
  const foldedText = foldText(text);
  // An import calls this for every title, and most need no Unicode pattern.
  if (!SPECIAL_CHARACTER_PATTERN.test(foldedText)) return foldedText;
  const separatorPattern = isAscii(foldedText) ? ASCII_SEPARATOR_PATTERN : SEPARATOR_PATTERN;
  return foldedText.replace(APOSTROPHE_PATTERN, '').replace(separatorPattern, ' ').trim();
}

/** Splits `query` into runs of letters and digits, so that no character of it is FTS5 syntax. */
export function getSearchWords(query: string): string[] {
  return toSearchText(query).split(' ').filter(Boolean);
}

/** Splits `title` into the word prefixes that `query` matches and the text around them. */
export function splitAtMatches(title: string, query: string): TitleSegment[] {
  const queryWords = getSearchWords(query);
  return title
    .split(TITLE_WORD_PATTERN)
    .flatMap((part) => {
      const matchLength = getMatchLength(part, queryWords);
      return [
        { text: part.slice(0, matchLength), isMatch: true },
        { text: part.slice(matchLength), isMatch: false },
      ];
    })
    .filter(({ text }) => text !== '');
}

/** Folding changes the length of a word, so each prefix is folded on its own. */
function getMatchLength(titleWord: string, queryWords: string[]): number {
  let length = titleWord.length;
  while (length > 0 && !queryWords.includes(toSearchText(titleWord.slice(0, length)))) length--;
  return length;
}
