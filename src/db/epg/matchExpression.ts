import groupBy from 'lodash/groupBy';
import once from 'lodash/once';
import range from 'lodash/range';

import { splitWords } from '~/iptv/searchText';
import { foldText } from '~/utils/text';

import { createPrefixExpression, expandPrefixes } from '../catalog/matchExpressions';
import type { Database } from '../database';

const MAX_COMPLETION_COUNT = 100;
const MAX_WORD_COUNT = 10;
const MAX_QUERY_LENGTH = 200;

const MATCHING_WORDS = `search_words WHERE word BETWEEN ? AND ? AND word GLOB ? LIMIT ${MAX_COMPLETION_COUNT}`;

/** The tokenizer removes diacritics from Latin letters only, so these are Greek and Cyrillic. */
const getVariantsByLetter = once(() => {
  const letters = range(0x390, 0x500).map((code) => String.fromCharCode(code));
  return groupBy(letters, foldText);
});

/** Matches each word of `text` as a prefix, whatever its letter case and diacritics. */
export function createMatchExpression(database: Database, text: string): Promise<string> {
  // NFC restores what `foldText` only decomposes, such as Hangul. The tokenizer reads `ς` as `σ`.
  const foldedText = foldText(text.slice(0, MAX_QUERY_LENGTH))
    .normalize('NFC')
    .replaceAll('ς', 'σ');
  const expression = createPrefixExpression(splitWords(foldedText).slice(0, MAX_WORD_COUNT));
  return expandPrefixes(expression, (prefix) => listIndexedTerms(database, prefix));
}

/**
 * Returns the indexed words that start with `prefix`. For too many words, returns a prefix term for
 * each indexed spelling.
 */
async function listIndexedTerms(database: Database, prefix: string): Promise<string[]> {
  const variants = [...prefix].map((letter) => getVariantsByLetter()[letter] ?? [letter]);
  const parameters = [
    variants.map((letters) => letters[0]).join(''),
    `${variants.map((letters) => letters.at(-1)).join('')}\uffff`,
    `${variants.map((letters) => `[${letters.join('')}]`).join('')}*`,
  ];
  const words = await database.executeSql(`SELECT word FROM ${MATCHING_WORDS}`, parameters);
  if (words.length < MAX_COMPLETION_COUNT) return words.map(([word]) => `"${word}"`);

  const spellings = await database.executeSql(
    `SELECT DISTINCT substr(word, 1, ?) FROM ${MATCHING_WORDS}`,
    [variants.length, ...parameters]
  );
  return spellings.map(([spelling]) => `"${spelling}"*`);
}
