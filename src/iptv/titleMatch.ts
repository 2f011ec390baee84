import orderBy from 'lodash/orderBy';

import type { TmdbTitle } from '~/services/tmdb';

import { getSearchWords } from './searchText';

/** The cleaned title and the year of a playlist's movie or series. */
export type LocalTitle = { title: string; year: number | null };

// A premiere and a local release are often in consecutive years.
export const YEAR_TOLERANCE = 1;
const DOMINANT_VOTE_RATIO = 10;

const IGNORED_WORDS = new Set(['the', 'and', 've']);
const DIGITS_BY_NUMERAL = new Map(
  ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'].map((numeral, index) => [numeral, index + 2])
);
const PART_SEPARATOR_PATTERN = /\s[-–/|]\s|[()]/;

/** Splits a title such as `Son Fener - The Last Harbor Light` or `Son Fener (Harbor Light)`. */
export function splitTitleParts(title: string): string[] {
  return title.split(PART_SEPARATOR_PATTERN).flatMap((part) => part.trim() || []);
}

/** Returns the search words that are the same in every spelling of `title`. */
export function getInvariantWords(title: string): string[] {
  const words = getSearchWords(title);
  const invariantWords = words.filter(
    (word) => !IGNORED_WORDS.has(word) && !DIGITS_BY_NUMERAL.has(word) && !/^\d$/.test(word)
  );
  return invariantWords.length > 0 ? invariantWords : words;
}

/** An unknown `year` of the playlist's item is compatible with every candidate. */
export function isYearCompatible({ year }: LocalTitle, candidate: TmdbTitle): boolean {
  if (year === null) return true;
  return candidate.year !== null && Math.abs(year - candidate.year) <= YEAR_TOLERANCE;
}

/** Requires a compatible year, and that the title or each of its parts names `candidate`. */
export function isTitleMatch(
  local: LocalTitle,
  candidate: TmdbTitle,
  translatedTitles: string[] = []
): boolean {
  const candidateKeys = getTitleKeys(candidate, translatedTitles);
  const isCandidateTitle = (title: string) => candidateKeys.includes(getTitleKey(title));
  // Cleaning reads the last word of a title such as `Harbor Light 1984` as the year.
  if (local.year !== null && isCandidateTitle(`${local.title} ${local.year}`)) return true;

  const parts = splitTitleParts(local.title);
  return (
    isYearCompatible(local, candidate) &&
    (isCandidateTitle(local.title) || (parts.length > 1 && parts.every(isCandidateTitle)))
  );
}

/** The check of an id that the provider supplied. With an equal year, extra words are allowed. */
export function isProviderMatch(
  local: LocalTitle,
  candidate: TmdbTitle,
  translatedTitles: string[] = []
): boolean {
  const localKey = getTitleKey(local.title);
  const hasOverlap = getTitleKeys(candidate, translatedTitles).some(
    (key) => localKey.includes(key) || key.includes(localKey)
  );
  const hasEqualYear = local.year !== null && local.year === candidate.year;
  return (hasEqualYear && hasOverlap) || isTitleMatch(local, candidate, translatedTitles);
}

/** Prefers the exact year. Returns null when no match has ten times the votes of the others. */
export function selectBestMatch({ year }: LocalTitle, matches: TmdbTitle[]): TmdbTitle | null {
  const sameYearMatches = matches.filter((match) => year !== null && match.year === year);
  const [first, second] = orderBy(
    sameYearMatches.length > 0 ? sameYearMatches : matches,
    'voteCount',
    'desc'
  );
  if (!first) return null;
  return !second || first.voteCount > second.voteCount * DOMINANT_VOTE_RATIO ? first : null;
}

function getTitleKeys({ title, originalTitle }: TmdbTitle, translatedTitles: string[]): string[] {
  return [title, originalTitle, ...translatedTitles].map(getTitleKey).filter(Boolean);
}

/** Gives one key to spellings that differ in case, accents, spacing, punctuation or numerals. */
export function getTitleKey(title: string): string {
  return getSearchWords(title)
    .filter((word) => !IGNORED_WORDS.has(word))
    .map((word) => DIGITS_BY_NUMERAL.get(word) ?? word)
    .join('');
}
