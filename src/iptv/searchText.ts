import { foldText } from '~/utils/text';

/** A private-use character. It starts the kind and category tokens in the search index. */
export const FILTER_TOKEN_PREFIX = '\ue000';

const IGNORED_CHARACTER_PATTERN = /['’‘`´ʼ\ue000]/g;

/** Returns the form in which titles are indexed and sorted, and queries are matched. */
export function toSearchText(text: string): string {
  return foldText(text).replace(IGNORED_CHARACTER_PATTERN, '');
}

/** Splits `query` into runs of letters and digits, so that no character of it is FTS5 syntax. */
export function getSearchWords(query: string): string[] {
  return toSearchText(query).match(/[\p{L}\p{N}]+/gu) ?? [];
}
