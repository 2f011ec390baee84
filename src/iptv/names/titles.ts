import { memoizeParser } from '~/utils/memoizeParser';
import { isAscii, trimTrailing } from '~/utils/text';

import { YEAR_TOLERANCE } from '../titleMatch';
import type { CategoryName } from './categories';
import { createNameKey, foldWords, joinWords } from './nameKeys';
import { ORNAMENTS } from './prefixes';
import { parseCountryCode, parseRegionCode, type RegionCode } from './regions';
import {
  getQuality,
  getTranslation,
  joinTags,
  splitSuperscripts,
  type Quality,
  type Translation,
} from './tags';
import {
  findTitlePrefix,
  getTitleTagType,
  isOnlyPrefix,
  isQualityTag,
  type TitlePrefix,
} from './titlePrefixes';

type CleanTitle = {
  title: string;
  year: number | null;
  /** Language, origin, dubbing and subtitle tags, such as `TR Dublaj`. */
  languageLabel: string | null;
  /** The platform, language and quality tags, such as `NF TR Dublaj 4K`. */
  label: string | null;
};

export type TitleName = CleanTitle & {
  /** The language of this version, from the name or else the category. */
  code: RegionCode | null;
  translation: Translation | null;
  quality: Quality | null;
  /** Null for a name without a letter or digit. */
  nameKey: string | null;
};

type Tags = { year: number | null; languages: string[]; qualities: string[] };

type TitleParts = Tags & {
  title: string;
  platform: string | null;
  /** The country in a suffix such as `(US)`, as the provider wrote it. */
  origin: string | null;
  /** Text after the year that may name another video, such as `Trailer`. */
  note: string;
};

const MIN_RELEASE_YEAR = 1900;
// Providers list few older films, so the number in `Çanakkale 1915` is part of the title.
const MIN_BARE_YEAR = 1930;
const MAX_RELEASE_YEAR = new Date().getFullYear() + 1;

const FILE_EXTENSION_PATTERN = /\.(?:mkv|mp4|avi)$/i;
const WORD_SEPARATOR_PATTERN = /[\s,/|+-]+/;
const YEAR_PATTERN = /^\d{4}$/;
const ORIGIN_PATTERN = /^[A-Z]{2}$/;
const NOTE_PATTERN = /^(.+\((\d{4})\)) [-–|: ]*(.+)$/;
const BARE_YEAR_NOTE_PATTERN = /^(.+ \d{4}) (\D+)$/;
const TWO_WORD_QUALITY_PATTERN = / (?:full|ultra) hd$/i;
// The number belongs to `Class of 1984` and `Space: 1999`.
const OPEN_PHRASE_PATTERN = / of$|:$/i;
const PART_PATTERN = /\d|\b(?:part|partie|parte|teil|vol|chapter|[ivx]+)\b|bölüm|kısım/i;
// A rating, or a format whose words are no tags on their own.
const REMARK_PATTERN =
  / (?:\(?(?:imdb:? ?|⭐\ufe0f? ?)\d[.,]\d(?:\/10)?\)?|dolby (?:vision|atmos))/gi;
const RELEASE_DETAILS_PATTERN = / (?:480|576|720|1080|2160)p (?!.*\b(?:cd|part) ?\d).*/i;
const OUTER_ORNAMENT_PATTERN = new RegExp(`^[${ORNAMENTS}]{1,8} | [${ORNAMENTS}]{1,8}$`, 'g');
const TRAILING_SEPARATORS = ' -–—|:,_•●';
const MAX_PREFIX_COUNT = 3;
// Each suffix costs a scan of the text before it.
const MAX_SUFFIX_COUNT = 12;

/** `providerYear` is the year that an API row states beside the name. */
export function parseTitleName(
  name: string,
  category: CategoryName,
  providerYear: number | null = null
): TitleName {
  // A group without a prefix can be a series' own, and then it names no platform.
  const parts = splitTitle(name, category.prefixCode ? category.displayName : '', providerYear);
  const { title, languageLabel, label } = describeTitle(parts);
  const year = parts.year ?? providerYear;
  const language = parseLanguage(parts.languages.join(' '));
  const foldedTitle = joinWords(foldWords(parts.note ? `${title} ${parts.note}` : title));
  const origin = parts.origin ? `(${parseCountryCode(parts.origin)})` : '';
  return {
    title,
    year,
    languageLabel,
    label,
    code: language.code ?? category.code,
    translation: language.translation ?? category.translation,
    quality: getQuality(parts.qualities) ?? category.quality,
    nameKey: foldedTitle ? createNameKey(category.kind, foldedTitle + origin, year) : null,
  };
}

/** Removes the tags, quality marks and release year around a movie or series name. */
export function cleanTitle(name: string): CleanTitle {
  return describeTitle(splitTitle(name, '', null));
}

/** Returns true for text such as `[TR] 1080p`, which has no word but tags. */
export function hasOnlyTags(text: string): boolean {
  return text.split(/[\s.[\]()]+/).every((word) => {
    const type = getTitleTagType(word);
    return word === '' || (type !== null && type !== 'note');
  });
}

function splitTitle(name: string, categoryName: string, providerYear: number | null): TitleParts {
  const { text, tagWords } = isAscii(name)
    ? { text: name, tagWords: [] }
    : splitSuperscripts(name.replace(OUTER_ORNAMENT_PATTERN, ''));
  const parts: TitleParts = {
    title: replaceFileNameDots(text.includes(' ') ? text : text.replaceAll('_', ' ').trim()),
    year: null,
    languages: [],
    qualities: tagWords,
    platform: null,
    origin: null,
    note: '',
  };
  removeSuffixes(parts, providerYear);
  if (parts.year === null) removeReleaseDetails(parts, providerYear);
  if (parts.year === null) removeNote(parts);
  if (parts.year === null) removeGenres(parts, providerYear);
  removePrefixes(parts, categoryName);
  parts.title ||= name;
  return parts;
}

function describeTitle({
  title,
  year,
  languages,
  qualities,
  platform,
  origin,
}: TitleParts): CleanTitle {
  const languageLabel = joinTags(origin ? [...languages, origin] : languages);
  // Beside a language, an origin would read as a second language.
  let labelWords = origin && languages.length === 0 ? [origin] : languages;
  if (platform) labelWords = [platform, ...labelWords];
  return { title, year, languageLabel, label: joinTags(labelWords.concat(qualities)) };
}

const parseLanguage = memoizeParser((languageTags) => {
  const words = languageTags.split(' ');
  return {
    code: words.map(parseRegionCode).find((code) => code !== null),
    translation: getTranslation(words),
  };
});

export function isReleaseYear(word: string): boolean {
  return (
    word.length === 4 &&
    YEAR_PATTERN.test(word) &&
    Number(word) >= MIN_RELEASE_YEAR &&
    Number(word) <= MAX_RELEASE_YEAR
  );
}

/** Turns `Son.Vapur.2019.x264.mkv` into words, and does not change `S.W.A.T.` or `Dr. No`. */
function replaceFileNameDots(name: string): string {
  if (!name.includes('.')) return name;
  const baseName = name.replace(FILE_EXTENSION_PATTERN, '');
  const parts = baseName.split('.');
  const hasDottedTag = parts.slice(1).some((part) => /^\S+$/.test(part) && hasOnlyTags(part));
  const hasDottedWords = !baseName.includes(' ') && /[a-zçğıöşü]{2}\.[A-ZÇĞİÖŞÜ\d]/.test(baseName);
  // A release group follows the codec, as in `x264-GROUP`.
  return hasDottedTag || hasDottedWords
    ? parts.join(' ').replace(/\b([xh]26[45])-\w+$/i, '$1')
    : baseName;
}

/** Returns null unless every word of `text` is a tag or a year. */
const parseTags = memoizeParser((text): Tags | null => {
  const tags: Tags = { year: null, languages: [], qualities: [] };
  for (const word of getTitleTagType(text) ? [text] : text.trim().split(WORD_SEPARATOR_PATTERN)) {
    const type = getTitleTagType(word);
    if (isReleaseYear(word)) tags.year ??= Number(word);
    else if (type === null) return null;
    else if (isQualityTag(word)) tags.qualities.push(word);
    else if (type === 'language' || type === 'translation') tags.languages.push(word);
  }
  return tags;
});

/** Adds the words of `text` to `tags` and returns true, if every word is a tag or the year. */
function collectTags(text: string, tags: Tags): boolean {
  const newTags = parseTags(text);
  if (!newTags || (newTags.year !== null && tags.year !== null)) return false;

  tags.year ??= newTags.year;
  prependTags(newTags, tags);
  return true;
}

/** A name is read from its end, so new words go before those already collected. */
function prependTags({ languages, qualities }: Omit<Tags, 'year'>, tags: Tags): void {
  if (languages.length > 0) tags.languages = languages.concat(tags.languages);
  if (qualities.length > 0) tags.qualities = qualities.concat(tags.qualities);
}

function removePrefixes(parts: TitleParts, categoryName: string): void {
  let previousPrefix: TitlePrefix | null = null;
  for (let prefixCount = 0; prefixCount < MAX_PREFIX_COUNT; prefixCount++) {
    const prefix = findTitlePrefix(parts.title, previousPrefix, categoryName);
    if (!prefix) return;
    parts.platform ??= prefix.platform;
    prependTags(prefix, parts);
    parts.title = parts.title.slice(prefix.text.length);
    previousPrefix = prefix;
  }
}

function removeSuffixes(parts: TitleParts, providerYear: number | null): void {
  parts.title = trimTrailing(parts.title, TRAILING_SEPARATORS);
  for (let suffixCount = 0; suffixCount < MAX_SUFFIX_COUNT; suffixCount++) {
    const text = parts.title;
    const lastCharacter = text[text.length - 1];
    const isBracketed = lastCharacter === ')' || lastCharacter === ']';
    const startIndex = isBracketed
      ? text.lastIndexOf(lastCharacter === ')' ? '(' : '[')
      : findLastTagIndex(text);
    if (startIndex <= 0) return;

    const suffix = text.slice(startIndex + 1, isBracketed ? -1 : undefined);
    const rest = text.slice(0, startIndex);
    if (!isBracketed && isTitleWord(suffix, rest, parts, providerYear)) return;
    if (lastCharacter === ')' && isOrigin(suffix)) parts.origin = suffix;
    // Square brackets always hold a provider's note; parentheses can belong to the title.
    else if (!collectTags(suffix, parts) && lastCharacter !== ']') return;
    parts.title = trimTrailing(rest, TRAILING_SEPARATORS);
  }
}

/** Returns the index of the space before the last word, or before `Full HD`. */
function findLastTagIndex(text: string): number {
  const isTwoWords = text.endsWith(' HD') && TWO_WORD_QUALITY_PATTERN.test(text);
  return text.lastIndexOf(' ', isTwoWords ? text.length - ' HD'.length - 1 : undefined);
}

function isOrigin(text: string): boolean {
  return ORIGIN_PATTERN.test(text) && !isQualityTag(text) && parseCountryCode(text) !== null;
}

/** Removes remarks, and the codecs and release group that follow the resolution in a file's name. */
function removeReleaseDetails(parts: TitleParts, providerYear: number | null): void {
  const details = RELEASE_DETAILS_PATTERN.exec(parts.title)?.[0] ?? '';
  const title = parts.title.replace(details, '').replace(REMARK_PATTERN, '');
  if (title === parts.title) return;
  for (const word of details.split(' ').reverse()) collectTags(word, parts);
  parts.title = title;
  removeSuffixes(parts, providerYear);
}

/** Removes the text after the year in `Finch (2021) TOM HANKS`, unless it numbers a part. */
function removeNote(parts: TitleParts): void {
  if (!parts.title.includes(') ')) return;
  const [, titleWithYear, year = '', note = ''] = NOTE_PATTERN.exec(parts.title) ?? [];
  if (!titleWithYear || !isReleaseYear(year)) return;

  parts.title = titleWithYear;
  removeSuffixes(parts, null);
  if (PART_PATTERN.test(note)) parts.title += ` ${note}`;
  // Providers add an actor's name in capitals.
  else if (note !== note.toUpperCase()) parts.note = note;
}

/** After a bare year, only known words are a note: `Kum 2021 Bilim Kurgu`, but not `Cup 2020 Final`. */
function removeGenres(parts: TitleParts, providerYear: number | null): void {
  if (!parts.title.includes(' 19') && !parts.title.includes(' 20')) return;
  const [, titleWithYear, note = ''] = BARE_YEAR_NOTE_PATTERN.exec(parts.title) ?? [];
  if (!titleWithYear || !collectTags(note, parts)) return;
  parts.title = titleWithYear;
  removeSuffixes(parts, providerYear);
}

/** Tells the last word of `Johnny English`, `THIS IS US` or `TR - 1917` from a tag. */
function isTitleWord(
  word: string,
  precedingText: string,
  tags: Tags,
  providerYear: number | null
): boolean {
  const type = getTitleTagType(word);
  if (type === null && !isReleaseYear(word)) return !isJoinedTranslation(word);
  if (isOnlyPrefix(precedingText)) return true;

  const followsSeparator = '-–—|)]'.includes(precedingText.slice(-1));
  if (type === null)
    return !followsSeparator && !isPlausibleBareYear(Number(word), precedingText, providerYear);
  if (type !== 'language' && type !== 'note') return false;

  const followsYear = isReleaseYear(trimTrailing(precedingText, ')').slice(-4));
  if (type === 'note') return !followsYear && !endsWithVersionTag(precedingText);
  const precedesTranslation = getTitleTagType(tags.languages[0] ?? '') === 'translation';
  return !followsSeparator && !followsYear && !precedesTranslation && word !== 'TR';
}

function endsWithVersionTag(text: string): boolean {
  const type = getTitleTagType(text.slice(text.lastIndexOf(' ') + 1));
  return type === 'quality' || type === 'translation';
}

/** Returns true for `TR-Dublaj`. */
function isJoinedTranslation(word: string): boolean {
  return word.includes('-') && getTranslation(word.split('-')) !== null;
}

function isPlausibleBareYear(
  year: number,
  precedingText: string,
  providerYear: number | null
): boolean {
  return providerYear === null
    ? year >= MIN_BARE_YEAR && !OPEN_PHRASE_PATTERN.test(precedingText.slice(-3))
    : Math.abs(year - providerYear) <= YEAR_TOLERANCE;
}
