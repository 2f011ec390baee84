import escapeRegExp from 'lodash/escapeRegExp';

import { foldText } from './text';

/** Matches names that contain `filter` from the start of a word: `DE |` omits `WORLDWIDE | News`. */
export function createNameMatcher(filter: string): (name: string) => boolean {
  const foldedFilter = foldText(filter.trim());
  const wordStart = /^[a-z]/.test(foldedFilter) ? '(?:^|[^a-z])' : '';
  const pattern = new RegExp(wordStart + escapeRegExp(foldedFilter));
  return (name) => pattern.test(foldText(name));
}
