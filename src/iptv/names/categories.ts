import type { ContentKind } from '../types';
import { isFeedTag, splitFeedTags } from './feedTags';
import { parseHeading } from './headings';
import { createNameKey, foldWords, joinWords } from './nameKeys';
import { normalizeName } from './normalizeName';
import { findPrefixOrJoinedCode, removeSpacedCode, trimOrnaments } from './prefixes';
import {
  findRegionWords,
  getCountry,
  getRegionType,
  isBareCode,
  parseCountryCode,
  parseRegionCode,
  type RegionCode,
  type RegionMatch,
} from './regions';
import {
  getQuality,
  getTag,
  getTranslation,
  joinTags,
  type Quality,
  type Translation,
} from './tags';

export type CategoryName = {
  kind: ContentKind;
  /** Empty for the group of uncategorized items. */
  displayName: string;
  code: RegionCode | null;
  /** The ISO 3166 code, where `code` is a country. */
  country: string | null;
  /** What the prefix alone would mean: `GB` in `UK| UKRAINE`. */
  prefixCode: RegionCode | null;
  /** The removed tags, which tell `SPORT SD` from `SPORT HEVC`. */
  label: string | null;
  /** The default for items whose names state none. */
  quality: Quality | null;
  /** The default for titles whose names state none. */
  translation: Translation | null;
  isRadio: boolean;
  nameKey: string;
};

const MAX_PREFIX_COUNT = 3;
const SECTION_WORDS = new Set('vod srs film films filme movie movies dizi serie series'.split(' '));
const RADIO_PATTERN = /\b(?:radios?|radyo(?:lar)?)\b|радио/;
const FLAG_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}/u;
const FLAG_LETTER_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
// Providers abbreviate these topics to the code of a country.
const TOPIC_CODE_PATTERN = /^(?:hr horse racing|mu music|ki kids)\b/;

/** It is slow beside the rules for items, so call it once for each category. */
export function parseCategoryName(kind: ContentKind, providerName: string | null): CategoryName {
  // A stored name can be from an earlier version of `normalizeName`.
  const name = normalizeName(providerName ?? '');
  const { rest, prefixCode, prefixTags } = splitPrefixes(parseHeading(name) || name);
  const { text, tagWords: suffixTags } = splitFeedTags(rest);
  const tagWords = [...prefixTags, ...suffixTags];
  const foldedName = foldWords(name);
  const code = TOPIC_CODE_PATTERN.test(foldedName)
    ? null
    : (selectRegion(kind, prefixCode, text) ?? findBareCode(text) ?? findFlagCountry(name));
  const country = getCountry(code);
  // `TR | HEVC` has no name but its tag.
  const displayName = removeSpacedCode(text, country) || joinTags(tagWords) || name;
  const qualities = new Set(tagWords.flatMap((word) => getTag(word)?.quality ?? []));
  return {
    kind,
    displayName,
    code,
    country,
    prefixCode,
    label: text ? joinTags(tagWords) : null,
    quality: qualities.size === 1 ? getQuality(tagWords) : null,
    translation: getTranslation(foldedName.split(' ')),
    isRadio: kind === 'live' && RADIO_PATTERN.test(foldedName),
    // A name of symbols alone is its own key.
    nameKey: createNameKey(
      kind,
      joinWords(foldWords(displayName)) || name.replaceAll('|', ''),
      code
    ),
  };
}

function splitPrefixes(name: string) {
  let rest = name;
  let prefixCode: RegionCode | null = null;
  const prefixTags: string[] = [];
  const keptWords: string[] = [];
  for (let prefixCount = 0; prefixCount < MAX_PREFIX_COUNT; prefixCount++) {
    const prefix = findPrefixOrJoinedCode(rest);
    if (!prefix || trimOrnaments(rest.slice(prefix.text.length)) === '') break;
    const nameWords = prefix.unknownWords.filter((word) => !SECTION_WORDS.has(foldWords(word)));
    // The first word of `SPORT | EFL` or `NETFLIX | KIDS` is part of the name.
    if (nameWords.length > 0 && !isBareCode(prefix.words[0] ?? '')) break;
    rest = rest.slice(prefix.text.length);
    // In `EU | FR | SPORT`, the country follows its area.
    if (prefixCode === null || getRegionType(prefixCode) === 'area' || isCountryName(prefix.words))
      prefixCode = prefix.code ?? prefixCode;
    prefixTags.push(...prefix.words.filter(isFeedTag));
    keptWords.push(...nameWords);
  }
  return { rest: [...keptWords, rest].join(' '), prefixCode, prefixTags };
}

function isCountryName(words: string[]): boolean {
  return findRegionWords(words.join(' '))[0]?.type === 'country';
}

/** A country's name overrides the prefix, because providers improvise codes: `CH| CHINA`. */
function selectRegion(
  kind: ContentKind,
  prefixCode: RegionCode | null,
  text: string
): RegionCode | null {
  const matches = findRegionWords(text);
  const findCode = (isMatch: (match: RegionMatch) => boolean) => matches.find(isMatch)?.code;
  const prefixType = prefixCode === null ? null : getRegionType(prefixCode);
  const isCountry = (match: RegionMatch) =>
    match.type === 'country' ||
    (match.type === 'ambiguousCountry' &&
      prefixType !== 'country' &&
      match.text === foldWords(text));

  if (prefixType === 'country' || prefixType === 'language') {
    // The prefix of `DE | KOREA FILME` is the language of the titles.
    if (kind !== 'live') return prefixCode;
    // The last word of `AR | MBC USA` is an audience.
    const isAudience = (match: RegionMatch) => match.wordIndex > 0 && match.text.length <= 3;
    return findCode((match) => isCountry(match) && !isAudience(match)) ?? prefixCode;
  }
  return (
    findCode(isCountry) ??
    findCode(({ type }) => type === 'adjective' || type === 'language') ??
    findCode(({ type }) => type === 'area') ??
    prefixCode
  );
}

/** Only at either end, and not where it is a word: `CINE DE TERROR`, `EN YENİLER`, `THIS IS US`. */
function findBareCode(text: string): RegionCode | null {
  const words = text.split(/[ _|()[\]]+/).filter(Boolean);
  const code = words.find(
    (word, index) =>
      isBareCode(word) &&
      (index === 0 ? word !== 'EN' : index === words.length - 1 && !text.endsWith(' US'))
  );
  return code ? parseRegionCode(code) : null;
}

function findFlagCountry(name: string): string | null {
  const letters = [...(FLAG_PATTERN.exec(name)?.[0] ?? '')].map((symbol) =>
    String.fromCharCode((symbol.codePointAt(0) ?? 0) - FLAG_LETTER_OFFSET)
  );
  return parseCountryCode(letters.join(''));
}
