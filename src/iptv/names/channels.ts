import { memoizeLast, memoizeParser } from '~/utils/memoizeParser';
import { splitOnce } from '~/utils/text';

import type { CategoryName } from './categories';
import { isFeedTag, splitFeedTags } from './feedTags';
import { createNameKey, foldWords, joinWords } from './nameKeys';
import { findPrefixOrJoinedCode, removeSpacedCode, type Prefix } from './prefixes';
import {
  getCountry,
  isBareCode,
  parseGuideIdCountry,
  parseRegionCode,
  type RegionCode,
} from './regions';
import { getQuality, getTag, joinTags, type Quality } from './tags';

type ChannelName = {
  displayName: string;
  code: RegionCode | null;
  quality: Quality | null;
  /** The removed tags, such as `FHD HEVC`. They tell the versions of a channel apart. */
  label: string | null;
  isBackup: boolean;
  /** A numbered event channel that has no event now. */
  isEmptySlot: boolean;
  isRadio: boolean;
  /** Null for a name without a letter or digit, and for a manifest's file name. */
  nameKey: string | null;
};

// An entry without a name gets its file name, and unrelated channels share `index.m3u8`.
const MANIFEST_NAME_PATTERN = /^[a-z]+(?:m3u8|mpd)$/;

/** What a name says without its category. */
type CleanChannelName = {
  displayName: string;
  /** The folded words that identify the channel, in one spelling. */
  words: string;
  nameCode: RegionCode | null;
  tagWords: string[];
};

const MAX_PREFIX_COUNT = 3;
const PACKAGE_NAME_PATTERN = /^[A-Z+]{2,10}$/;
// As in `Vadi-HD` and `Vadi 1HD`.
const JOINED_QUALITY_PATTERN = /(?:(\d)|[.-])([FU]?HD|SD)$/;
const NUMBER_PATTERN = /^\d+$/;
// Each of `CHANNEL_NUMBER_PATTERNS` starts like this, so one test rules out most names.
const NUMBER_START_PATTERN = /^[[(#]?\d/;
const CHANNEL_NUMBER_PATTERNS = [
  // `12 - `, `12 | ` and `[12] `, but not the year of `1990 - Hits`.
  /^[[(#]?(?!(?:19|20)\d\d)\d{1,4}(?:[\])](?: -)?| ?[-–|:]) /,
  // `01. `, `101. ` and `001-`, but not `1. Lig` or `101.5 FM`.
  /^(?:0\d{1,3}|\d{3})(?:\. |[.-](?=[A-Z]))/,
  // `001 `, but not `360 TV` or `007 Cinema`.
  /^(?!007 )0\d{2,3} /,
];
const COUNTRY_SUFFIX_PATTERN = /^ [[(]([A-Z]{2})[\])]/;
const COUNTRY_SUFFIX_LENGTH = ' (TR)'.length;
const SLOT_NUMBER_PATTERN = /\d ?[:|-]$/;
const NO_EVENT_PATTERN =
  /\b(?:no (?:event|match|game)s?|sin eventos?|(?:etkinlik|yayin|mac) yok)\b/;
const EVENT_PATTERN = /\d ?[:|] \D| vs?\.? | VS\.? | @ |\d:\d\d/;
const SLOT_WORDS = '(?:(?:ppv|events?|eventos?|live|feed|stream|match|game) ?)+';
const SLOT_WORD_PATTERN = new RegExp(`^${SLOT_WORDS}$`);
const SLOT_NAME_PATTERN = new RegExp(`^${SLOT_WORDS}\\d+$`);
const RADIO_PATTERN = /\b(?:radio(?! canada)|radyo(?:su)?|fm)\b/;
const TELEVISION_PATTERN = /\btv\b/;
// `Star TV` and `STAR` are one channel, but `ATV` and `A` are not.
const MIN_LENGTH_BEFORE_TV = 3;

const SPELLINGS = new Map(
  Object.entries({
    one: '1',
    two: '2',
    three: '3',
    four: '4',
    five: '5',
    plus: '+',
    and: '',
    jr: 'junior',
    sports: 'sport',
    international: 'int',
  })
);
const MAX_CACHED_WORD_COUNT = 20_000;

export function parseChannelName(
  name: string,
  category: CategoryName,
  epgChannelId?: string | null
): ChannelName {
  const { displayName, words, nameCode, tagWords } = cleanChannelName(
    removeSpacedCode(name, category.country)
  );
  const code =
    selectRegion(nameCode, category) ?? (epgChannelId ? parseGuideIdCountry(epgChannelId) : null);
  const quality = getQuality(tagWords);
  const isEmptySlot = SLOT_NUMBER_PATTERN.test(name.slice(-3)) || NO_EVENT_PATTERN.test(words);
  const isRadio =
    quality === null &&
    (category.isRadio || RADIO_PATTERN.test(words)) &&
    !TELEVISION_PATTERN.test(words);

  const foldedName = removeTvSuffix(joinWords(words));
  // Each category numbers its own event slots, so their keys have no code.
  const keyCode = isEmptySlot || SLOT_NAME_PATTERN.test(foldedName) ? null : code;
  return {
    displayName,
    code,
    quality: quality ?? category.quality,
    label: joinTags(tagWords),
    isBackup: tagWords.some((word) => getTag(word)?.type === 'backup'),
    isEmptySlot,
    isRadio,
    nameKey:
      foldedName && !MANIFEST_NAME_PATTERN.test(foldedName)
        ? createNameKey('live', isRadio ? `${foldedName}(radio)` : foldedName, keyCode)
        : null,
  };
}

/** Returns true for a display name that states an event, as in `PPV 3: Lodos vs Poyraz`. */
export function isEventName(displayName: string): boolean {
  return EVENT_PATTERN.test(displayName) && !NO_EVENT_PATTERN.test(foldWords(displayName));
}

export function cleanChannelName(name: string): CleanChannelName {
  let rest = removeChannelNumber(name);
  let code: RegionCode | null = null;
  let packageName = '';
  let prefixTags: string[] = [];
  for (let prefixCount = 0; prefixCount < MAX_PREFIX_COUNT; prefixCount++) {
    const prefix = findPrefixOrJoinedCode(rest);
    if (!prefix) break;
    const remainder = rest.slice(prefix.text.length);
    if (prefixCount === 0 && isPackagePrefix(prefix, remainder))
      packageName = `${prefix.unknownWords[0]} `;
    else if (!isKnownPrefix(prefix, code)) break;
    code = prefix.code ?? code;
    prefixTags = prefixTags.concat(prefix.words.filter(isFeedTag));
    rest = removeChannelNumber(remainder);
  }

  const { text, tagWords } = splitFeedTags(
    rest.replaceAll('_', ' ').replace(JOINED_QUALITY_PATTERN, '$1 $2')
  );
  const suffixCountry = findCountrySuffix(text);
  code ??= suffixCountry;
  const cleanText =
    suffixCountry && suffixCountry === code ? text.slice(0, -COUNTRY_SUFFIX_LENGTH) : text;
  return {
    displayName: cleanText || name,
    // An unknown package can be a brand, and `SKY: NEWS` is not `BBC: NEWS`.
    words: foldChannelWords(packageName + cleanText),
    nameCode: code,
    tagWords: prefixTags.concat(tagWords),
  };
}

/** Keeps a number that is the name, as in `24 | HD`, or an event slot's, as in `01 | PPV`. */
function removeChannelNumber(name: string): string {
  if (!NUMBER_START_PATTERN.test(name)) return name;
  const pattern = CHANNEL_NUMBER_PATTERNS.find((candidate) => candidate.test(name));
  if (!pattern) return name;
  const remainder = name.replace(pattern, '');
  const words = foldWords(remainder);
  const isSlot =
    EVENT_PATTERN.test(remainder) || NO_EVENT_PATTERN.test(words) || SLOT_WORD_PATTERN.test(words);
  return isSlot || remainder.split(' ').every(isFeedTag) ? name : remainder;
}

function isKnownPrefix(prefix: Prefix, earlierCode: RegionCode | null): boolean {
  if (prefix.unknownWords.length > 0) return false;
  // `Brazil - Chile` and `UK: BRA - CHI` name events.
  if (prefix.code !== null && getCountry(earlierCode) !== null) return false;
  return (
    prefix.form !== 'dash' || (prefix.isUpperCase && prefix.words.every((word) => word.length <= 4))
  );
}

/** Tells `ZIRVE: Vadi` and `TR ZIRVE: Vadi` from `VADI | HD`, `VADI | 2` and `AL VADI: News`. */
function isPackagePrefix({ form, code, words, unknownWords }: Prefix, remainder: string): boolean {
  if (unknownWords.length !== 1 || !PACKAGE_NAME_PATTERN.test(unknownWords[0] ?? '')) return false;
  const [nextWord] = splitOnce(remainder, ' ');
  if (isFeedTag(nextWord) || NUMBER_PATTERN.test(nextWord)) return false;
  return code === null ? form !== 'dash' && words.length === 1 : isBareCode(words[0] ?? '');
}

/** Reads the country of `Vadi (TR)` or `Vadi [TR]`. */
function findCountrySuffix(text: string): string | null {
  const code = COUNTRY_SUFFIX_PATTERN.exec(text.slice(-COUNTRY_SUFFIX_LENGTH))?.[1];
  return code && isBareCode(code) ? getCountry(parseRegionCode(code)) : null;
}

// A guide name folds the same text twice.
export const foldChannelWords = memoizeLast((text) =>
  text.split(' ').map(foldChannelWord).filter(Boolean).join(' ')
);

// Some providers disguise brands, as in `E$PN`.
const foldChannelWord = memoizeParser((word) => {
  const foldedWord = foldWords(word.replaceAll('$', 's')).replace(/^0(?=\d$)/, '');
  return SPELLINGS.get(foldedWord) ?? foldedWord;
}, MAX_CACHED_WORD_COUNT);

function removeTvSuffix(foldedName: string): string {
  const hasSuffix = foldedName.endsWith('tv') && foldedName.length - 2 >= MIN_LENGTH_BEFORE_TV;
  return hasSuffix ? foldedName.slice(0, -2) : foldedName;
}

/** The category knows better what `UK:` means in `UK| UKRAINE`, and `LA:` in `LA| PERU`. */
function selectRegion(nameCode: RegionCode | null, category: CategoryName): RegionCode | null {
  if (nameCode === null || nameCode === category.prefixCode) return category.code;
  return getCountry(nameCode) ?? category.country ?? nameCode;
}
