import { memoizeParser } from '~/utils/memoizeParser';

import { findPrefix, parsePrefix, type Prefix } from './prefixes';
import { isBareCode, parseRegionCode } from './regions';
import { getTag, type Tag } from './tags';

export type TitlePrefix = Prefix & {
  languages: string[];
  qualities: string[];
  /** The one word that is no tag, such as the `AMZ` of `4K-AMZ - `. */
  platform: string | null;
};

const LANGUAGE_CODE_PATTERN = /^[A-Z]{2}$/;
// A longer code has no vowels, unlike the title in `DUNE - Part Two`.
const PLATFORM_CODE_PATTERN = /^[A-Z](?:[A-Z]{0,2}|[^AEIOU]{3,4})\+?$/;
const THREE_LETTER_PATTERN = /^[A-Z]{3}$/;
const PLATFORM_NAME_PATTERN = /^[A-ZÇĞİÖŞÜ+]{2,}$/;

// The form `WORD: ` also starts titles, so there a platform must be known or name the category.
const PLATFORMS = new Set(
  'NF NETFLIX AMZ AMAZON PRIME APPLE+ DISNEY DISNEY+ D+ A+ HBO EXXEN TABII BLUTV GAIN'.split(' ')
);
// Any other three letters before a dash are a title's, as in `RRR - ` and `SAW - `.
const THREE_LETTER_PLATFORMS = new Set(
  'MAX SKY OSN BLU TOD TRT BBC ITV ATV NFX DIS DSC DSN UNV DWA PMT STZ TOP NEW VOD VIP DOC SOC'.split(
    ' '
  )
);
// These have the form of a prefix in `CSI - Miami`, `RE:BORN` and `WALL·E`.
const TITLE_ACRONYMS = new Set(
  'CSI NCIS FBI JFK SAS SWAT LOL UFC WWE AEW NBA TMNT REC WALL UP RE AI ET MI GI'.split(' ')
);

/** `previousPrefix` is the prefix that was removed before `text`. */
export function findTitlePrefix(
  text: string,
  previousPrefix: TitlePrefix | null,
  categoryName: string
): TitlePrefix | null {
  const candidate = findPrefix(text);
  const prefix = candidate && parseTitlePrefix(candidate.text);
  if (!prefix) return null;
  // `NL - IT: CHAPTER TWO` has one prefix.
  if (previousPrefix?.code && prefix.code && prefix.form !== 'symbol') return null;
  if (prefix.platform === null) return prefix;
  return isPlatform(prefix.platform, prefix, previousPrefix === null, categoryName) ? prefix : null;
}

const parseTitlePrefix = memoizeParser((text): TitlePrefix | null => {
  const prefix = parsePrefix(text);
  const { words } = prefix;
  const otherWords = words.filter((word) => !isPrefixTag(word));
  if (otherWords.length > 1 || TITLE_ACRONYMS.has(words[0] ?? '')) return null;
  return {
    ...prefix,
    languages: words.filter(isLanguageTag),
    qualities: words.filter(isQualityTag),
    platform: otherWords[0] ?? null,
  };
});

/** Tells `NF - `, `DIS:` and `TABII : ` from the start of `13: The Musical` or `CSI: Miami`. */
function isPlatform(word: string, prefix: Prefix, isFirst: boolean, categoryName: string): boolean {
  if (PLATFORMS.has(prefix.form === 'punctuation' ? word : word.toUpperCase())) return true;
  if (!PLATFORM_NAME_PATTERN.test(word)) return false;
  if (prefix.form === 'symbol') return true;
  if (!isFirst) return false;
  return isPlatformCode(word, prefix) || categoryName.toUpperCase() === word;
}

function isPlatformCode(word: string, { form, words, unknownWords }: Prefix): boolean {
  if (!PLATFORM_CODE_PATTERN.test(word)) return false;
  if (unknownWords.length === 0) return true;
  if (form === 'dash' && words.length === 1 && THREE_LETTER_PATTERN.test(word))
    return THREE_LETTER_PLATFORMS.has(word);
  return form !== 'punctuation';
}

/** Returns true for the text before the title of `4K-TR - 1917`. */
export function isOnlyPrefix(text: string): boolean {
  return text.split(' ').every(isPrefixPart);
}

const isPrefixPart = memoizeParser((text) =>
  text
    .split(/[^\p{L}\d+]+/u)
    .every((word) => word === '' || PLATFORMS.has(word) || isPrefixTag(word))
);

/** Returns null for the tags of channels, which are ordinary words in a title. */
export function getTitleTagType(word: string): Tag['type'] | null {
  if (isBareCode(word)) return 'language';
  const type = getTag(word)?.type ?? null;
  return type === 'feed' || type === 'backup' ? null : type;
}

export function isQualityTag(word: string): boolean {
  return word === '3D' || getTitleTagType(word) === 'quality';
}

function isLanguageTag(word: string): boolean {
  const type = getTitleTagType(word);
  const isCode = LANGUAGE_CODE_PATTERN.test(word) && parseRegionCode(word) !== null;
  return isCode || type === 'language' || type === 'translation';
}

function isPrefixTag(word: string): boolean {
  return isLanguageTag(word) || isQualityTag(word) || getTitleTagType(word) === 'encoding';
}
