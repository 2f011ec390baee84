import { and, between, or, sql } from 'drizzle-orm';
import range from 'lodash/range';
import uniq from 'lodash/uniq';

import type { Database } from '../database';
import { searchWords } from './schema';

// These functions build FTS5 expressions. Each `word` comes from `getSearchWords`, so it has only
// letters and digits, and none of its characters is FTS5 or GLOB syntax.

/** Shorter words are one letter away from too many others. */
export const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_CORRECTED_WORD_LENGTH = 24;
const MAX_CORRECTED_WORD_COUNT = 8;
const MAX_JOINED_WORD_COUNT = 8;
const MIN_SPLIT_LENGTH = 2;

/** With more completions, a prefix term is faster than one term for each. */
const MAX_COMPLETION_COUNT = 8;

const PREFIX_TERM_PATTERN = /"([^"]+)"\*/g;
const NUMBERED_WORD_PATTERN = /^(\D+)(\d+)$/;

/** Matches each of `words` as a prefix, in any order. */
export function createPrefixExpression(words: string[]): string {
  return joinTerms(words.map((_, index) => listSpellings(words, index)));
}

/**
 * Replaces each prefix term of `expression` with the terms that `listTerms` returns for it, if any.
 * FTS5 reads every hit of a prefix term before it returns the first.
 */
export async function expandPrefixes(
  expression: string,
  listTerms: (prefix: string) => Promise<string[]>
): Promise<string> {
  const expansionsByPrefix = new Map<string, string>();
  for (const [term, prefix = ''] of expression.matchAll(PREFIX_TERM_PATTERN)) {
    if (expansionsByPrefix.has(prefix)) continue;
    const terms = await listTerms(prefix);
    expansionsByPrefix.set(prefix, terms.length > 0 ? `(${terms.join(' OR ')})` : term);
  }
  return expression.replace(
    PREFIX_TERM_PATTERN,
    (term, prefix) => expansionsByPrefix.get(prefix) ?? term
  );
}

/** Matches what `createPrefixExpression` matches in the catalog of `database`. */
export function createExactExpression(database: Database, words: string[]): Promise<string> {
  return expandPrefixes(createPrefixExpression(words), (prefix) =>
    listCompletions(database, prefix)
  );
}

/** Also accepts one wrong, missing or extra letter, or a missing space, in each longer word. */
export async function createTolerantExpression(
  database: Database,
  words: string[]
): Promise<string> {
  const terms = [];
  for (const [index, word] of words.entries()) {
    const isCorrected =
      index < MAX_CORRECTED_WORD_COUNT &&
      word.length >= MIN_CORRECTED_WORD_LENGTH &&
      word.length <= MAX_CORRECTED_WORD_LENGTH;
    const corrections = isCorrected
      ? [...(await listSimilarWords(database, word)), ...listSplits(word)]
      : [];
    terms.push([...listSpellings(words, index), ...corrections]);
  }
  return expandPrefixes(joinTerms(terms), (prefix) => listCompletions(database, prefix));
}

/** Returns none for a prefix with too many, and for a short one, which the index has itself. */
async function listCompletions(database: Database, prefix: string): Promise<string[]> {
  if ([...prefix].length < MIN_CORRECTED_WORD_LENGTH) return [];
  const rows = await database.executeSql(
    `SELECT word FROM search_words WHERE word BETWEEN ? AND ? LIMIT ${MAX_COMPLETION_COUNT + 1}`,
    [prefix, `${prefix}\u{10ffff}`]
  );
  return rows.length > MAX_COMPLETION_COUNT ? [] : rows.map(([word]) => `"${word}"`);
}

function joinTerms(terms: string[][]): string {
  return uniq(terms.map((alternatives) => `(${alternatives.join(' OR ')})`)).join(' AND ');
}

/** `tv 8` also matches `TV8`, `g.o.r.a` `GORA`, and `trt1` `TRT 1`. */
function listSpellings(words: string[], index: number): string[] {
  const word = words[index] ?? '';
  const spellings = [`"${word}"*`];
  if (index > 0) spellings.push(`"${words[index - 1]}${word}"*`);
  if (index > 1 && index < MAX_JOINED_WORD_COUNT)
    spellings.push(`"${words.slice(0, index + 1).join('')}"*`);
  const [, letters, digits] = NUMBERED_WORD_PATTERN.exec(word) ?? [];
  if (digits) spellings.push(`("${letters}" AND "${digits}"*)`);
  return spellings;
}

/** Reads `word` as two words, with or without a number after them: `beinsports1`. */
function listSplits(word: string): string[] {
  const [, letters = word, digits] = NUMBERED_WORD_PATTERN.exec(word) ?? [];
  const characters = [...letters];
  const numberTerm = digits ? ` AND "${digits}"*` : '';
  return range(MIN_SPLIT_LENGTH, characters.length, 1).map((index) => {
    const [start, end] = [characters.slice(0, index).join(''), characters.slice(index).join('')];
    return `("${start}" AND "${end}"*${numberTerm})`;
  });
}

async function listSimilarWords(database: Database, word: string): Promise<string[]> {
  const characters = [...word];
  const patterns = range(characters.length + 1).flatMap((index) => {
    const start = characters.slice(0, index).join('');
    const end = characters.slice(index).join('');
    const endAfterLetter = characters.slice(index + 1).join('');
    return [`${start}?${endAfterLetter}`, `${start}?${end}`, `${start}${endAfterLetter}`];
  });
  // One edit leaves the start or the end intact. That test is cheaper than the patterns.
  const isCandidate = and(
    between(sql`length(word)`, characters.length - 1, characters.length + 1),
    sql`(word GLOB ${`${characters.slice(0, 2).join('')}*`} OR word GLOB ${`*${characters.slice(-2).join('')}`})`,
    sql`word NOT GLOB '*[0-9]*'`
  );
  const rows = await database
    .select()
    .from(searchWords)
    .where(and(isCandidate, or(...patterns.map((pattern) => sql`word GLOB ${pattern}`))));
  return rows.map((row) => `"${row.word}"`);
}
