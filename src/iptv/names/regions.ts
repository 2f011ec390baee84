import { alpha2ToAlpha3, alpha3ToAlpha2 } from 'i18n-iso-countries';
import arabic from 'i18n-iso-countries/langs/ar.json';
import german from 'i18n-iso-countries/langs/de.json';
import english from 'i18n-iso-countries/langs/en.json';
import spanish from 'i18n-iso-countries/langs/es.json';
import french from 'i18n-iso-countries/langs/fr.json';
import turkish from 'i18n-iso-countries/langs/tr.json';
import once from 'lodash/once';

import { memoizeParser } from '~/utils/memoizeParser';

import { foldWords } from './nameKeys';
import {
  AMBIGUOUS_COUNTRY_NAMES,
  AREA_WORDS,
  COUNTRY_ADJECTIVES,
  COUNTRY_ALIASES,
  IMPROVISED_CODES,
  LANGUAGE_WORDS,
  NON_REGION_CODES,
} from './regionWords';

/** A country (`TR`), a language in lower case (`ar`) or a group of countries (`EXYU`). */
export type RegionCode = string;

type RegionWord = {
  code: RegionCode;
  type: 'country' | 'ambiguousCountry' | 'adjective' | 'language' | 'area';
};

export type RegionMatch = RegionWord & { text: string; wordIndex: number };

const MAX_NAME_WORD_COUNT = 4;
const MIN_MISSPELT_NAME_LENGTH = 5;
// These are no words in common languages, so they count without a separator too: `TR ULUSAL`.
const BARE_CODES = new Set(
  'TR EN DE FR NL ES IT PT RU AR AZ PL GR KU UK US TUR ENG GER'.split(' ')
);

const CODES_BY_PREFIX = new Map(listWords(IMPROVISED_CODES));

export function getRegionType(code: RegionCode): 'country' | 'language' | 'area' {
  if (code.length > 2) return 'area';
  return code in LANGUAGE_WORDS ? 'language' : 'country';
}

/** Returns the ISO 3166 code, or null for a language or a group of countries. */
export function getCountry(code: RegionCode | null): string | null {
  return code !== null && getRegionType(code) === 'country' ? code : null;
}

/** Matches in upper case only: "It" and "Us" are titles. */
export function isBareCode(word: string): boolean {
  return BARE_CODES.has(word);
}

/** Reads an ISO 3166 code of two letters, or `UK`, in any case. */
export function parseCountryCode(text: string): string | null {
  const code = text.toUpperCase();
  if (code === 'UK') return 'GB';
  return code.length === 2 && alpha2ToAlpha3(code) ? code : null;
}

/** Reads a whole prefix or one word of it: `TR`, `ESP`, `EX-YU`, `HINDI`. */
export const parseRegionCode = memoizeParser((text): RegionCode | null => {
  const word = foldWords(text);
  if (NON_REGION_CODES.has(word)) return null;
  const regionWord = word.length > 2 ? getRegionWords().get(word) : undefined;
  return (
    CODES_BY_PREFIX.get(word) ??
    parseCountryCode(word) ??
    (word.length === 3 ? alpha3ToAlpha2(word.toUpperCase()) : undefined) ??
    (regionWord && regionWord.type !== 'ambiguousCountry' ? regionWord.code : null)
  );
});

/** Returns the country that shares the ISO 639 code of its language: `TR` for `tr`, not `AR`. */
export function getLanguageCountry(languageCode: string): string | null {
  const code = languageCode.toUpperCase();
  return isBareCode(code) && parseRegionCode(code) === code ? code : null;
}

const GUIDE_ID_SUFFIX_PATTERN = /\.([a-z]{2})\d?(?:@.*)?$/i;

/** Reads the country of a guide id such as `Vadi.tr` or `Vadi.tr@SD`. */
export function parseGuideIdCountry(epgChannelId: string): string | null {
  const suffix = GUIDE_ID_SUFFIX_PATTERN.exec(epgChannelId)?.[1]?.toLowerCase();
  return suffix && !NON_REGION_CODES.has(suffix) ? parseCountryCode(suffix) : null;
}

/** Builds the table of region names, which would otherwise lengthen an import's first parsing task. */
export function loadRegionNames(): void {
  getRegionWords();
}

/** Returns the countries, languages and areas that `text` names, from left to right. */
export function findRegionWords(text: string): RegionMatch[] {
  const words = foldWords(text).split(' ');
  const matches: RegionMatch[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const match = findLongestName(words, wordIndex);
    if (match) matches.push(match);
    wordIndex += match ? match.text.split(' ').length : 1;
  }
  return matches;
}

function findLongestName(words: string[], wordIndex: number): RegionMatch | null {
  const regionWords = getRegionWords();
  const maxWordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - wordIndex);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount--) {
    const text = words.slice(wordIndex, wordIndex + wordCount).join(' ');
    const regionWord =
      regionWords.get(text) ??
      (wordCount === 1 ? regionWords.get(getSpellingKey(text)) : undefined);
    if (regionWord) return { ...regionWord, text, wordIndex };
  }
  return null;
}

/** Gives one key to a name and its common misspellings: `ISREAL`, `SYRYA`, `MORROCO`. */
function getSpellingKey(name: string): string {
  if (name.length < MIN_MISSPELT_NAME_LENGTH) return name;
  return name
    .replaceAll('y', 'i')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiou]{2}/g, (vowels) => [...vowels].sort().join(''));
}

const getRegionWords = once(() => {
  const regionWords = new Map<string, RegionWord>();
  // A later entry replaces an earlier one, so English decides where two languages disagree.
  for (const locale of [arabic, french, german, spanish, turkish, english]) {
    for (const [code, names] of Object.entries(locale.countries)) {
      for (const name of [names].flat().map(foldWords)) {
        const type = AMBIGUOUS_COUNTRY_NAMES.has(name) ? 'ambiguousCountry' : 'country';
        regionWords.set(name, { code, type });
        if (locale === english) regionWords.set(getSpellingKey(name), { code, type });
      }
    }
  }
  for (const [type, wordsByCode] of [
    ['country', COUNTRY_ALIASES],
    ['adjective', COUNTRY_ADJECTIVES],
    ['language', LANGUAGE_WORDS],
    ['area', AREA_WORDS],
  ] as const)
    for (const [word, code] of listWords(wordsByCode)) regionWords.set(word, { code, type });
  return regionWords;
});

function listWords(wordsByCode: Record<RegionCode, string>): [string, RegionCode][] {
  return Object.entries(wordsByCode).flatMap(([code, words]) =>
    words.split(' ').map((word): [string, RegionCode] => [word.replaceAll('_', ' '), code])
  );
}
