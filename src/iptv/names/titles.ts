import { memoizeParser } from '~/utils/memoizeParser';
import { trimTrailing } from '~/utils/text';

export type CleanTitle = {
  title: string;
  year: number | null;
  /** Language, dubbing and subtitle tags, such as `TR Dublaj`. */
  languageLabel: string | null;
  /** The language tags followed by the quality tags, such as `TR Dublaj 4K`. */
  label: string | null;
};

const MIN_RELEASE_YEAR = 1900;
const MAX_RELEASE_YEAR = new Date().getFullYear() + 1;

type TagType = 'languageCode' | 'languageName' | 'translation' | 'quality' | 'encoding';

const TAG_WORDS: Record<TagType, string> = {
  languageCode: 'TR EN DE FR NL ES IT PT RU AR AZ PL GR KU UK US TUR ENG GER',
  languageName:
    'türkçe turkce turkish ingilizce i̇ngilizce english german french dual multi sub subs dub',
  translation:
    'dublaj dublajlı dublajli altyazı altyazi altyazılı altyazili dubbed subbed multisub vostfr',
  quality: 'sd hd fhd uhd 4k 8k hdr hdr10 480p 576p 720p 1080p 1080i 2160p',
  encoding:
    'x264 x265 h264 h265 hevc xvid webrip webdl web-dl bluray blu-ray brrip bdrip dvdrip hdrip hdtv remux aac ac3 dts 10bit',
};

const TAG_TYPES = new Map(
  (Object.keys(TAG_WORDS) as TagType[]).flatMap((type) =>
    TAG_WORDS[type].split(' ').map((word) => [word, type] as const)
  )
);

const FILE_EXTENSION_PATTERN = /\.(?:mkv|mp4|avi)$/i;
const PREFIX_PATTERN =
  /^(?:[[|(]([^\]|)]{2,24})[\]|)]\s*[-:|]?|([A-Z\d][A-Z\d -]{1,15}?)\s*(?:[:|]|\s[-–]\s))\s*/;
const WORD_SEPARATOR_PATTERN = /[\s,/|+-]+/;
const YEAR_PATTERN = /^\d{4}$/;
const TRAILING_SEPARATORS = ' -–|:,_';
// Each suffix costs a scan of the text before it.
const MAX_SUFFIX_COUNT = 12;

type Tags = { year: number | null; languages: string[]; qualities: string[] };

/** Removes the tags, quality marks and release year around a movie or series name. */
export function cleanTitle(name: string): CleanTitle {
  const tags: Tags = { year: null, languages: [], qualities: [] };
  const title = removePrefixes(removeSuffixes(replaceFileNameDots(name), tags), tags);
  const languageLabel = joinTags(tags.languages);
  return {
    title: title || name,
    year: tags.year,
    languageLabel,
    label:
      tags.qualities.length > 0 ? joinTags([...tags.languages, ...tags.qualities]) : languageLabel,
  };
}

/** Returns true for text such as `[TR] 1080p`, which has no word but tags. */
export function hasOnlyTags(text: string): boolean {
  return text.split(/[\s.[\]()]+/).every((word) => word === '' || getTagType(word) !== undefined);
}

function joinTags(words: string[]): string | null {
  return words.length > 1 ? [...new Set(words)].join(' ') : (words[0] ?? null);
}

function getTagType(word: string): TagType | undefined {
  // Language codes match in upper case only: "It" and "Us" are titles.
  return TAG_TYPES.get(word) ?? TAG_TYPES.get(word.toLowerCase());
}

function isReleaseYear(word: string): boolean {
  return (
    word.length === 4 &&
    YEAR_PATTERN.test(word) &&
    Number(word) >= MIN_RELEASE_YEAR &&
    Number(word) <= MAX_RELEASE_YEAR
  );
}

/** Turns `Son.Vapur.2019.x264.mkv` into words, and leaves `S.W.A.T.` and `Dr. No` as they are. */
function replaceFileNameDots(name: string): string {
  if (!name.includes('.')) return name;
  const baseName = name.replace(FILE_EXTENSION_PATTERN, '');
  const parts = baseName.split('.');
  const hasDottedTag = parts.slice(1).some((part) => getTagType(part) !== undefined);
  const hasDottedWords = !baseName.includes(' ') && /[a-zçğıöşü]{2}\.[A-ZÇĞİÖŞÜ\d]/.test(baseName);
  // A release group follows the codec, as in `x264-GROUP`.
  return hasDottedTag || hasDottedWords
    ? parts.join(' ').replace(/\b([xh]26[45])-\w+$/i, '$1')
    : baseName;
}

/** Returns null unless every word of `text` is a tag or a year. */
const parseTags = memoizeParser((text): Tags | null => {
  const tags: Tags = { year: null, languages: [], qualities: [] };
  for (const word of getTagType(text) ? [text] : text.trim().split(WORD_SEPARATOR_PATTERN)) {
    const type = getTagType(word);
    if (isReleaseYear(word)) tags.year ??= Number(word);
    else if (type === undefined) return null;
    else if (type === 'quality') tags.qualities.push(word);
    else if (type !== 'encoding') tags.languages.push(word);
  }
  return tags;
});

/** Adds the words of `text` to `tags` and returns true, if every word is a tag or the year. */
function collectTags(text: string, tags: Tags): boolean {
  const newTags = parseTags(text);
  if (!newTags || (newTags.year !== null && tags.year !== null)) return false;

  tags.year ??= newTags.year;
  // Suffixes are read from right to left, so new words go before those already collected.
  tags.languages.unshift(...newTags.languages);
  tags.qualities.unshift(...newTags.qualities);
  return true;
}

function removePrefixes(text: string, tags: Tags): string {
  const match = PREFIX_PATTERN.exec(text);
  if (!match || match[0].length === text.length) return text;
  const prefix = match[1] ?? match[2] ?? '';
  // "2001: A Space Odyssey" starts with its title, not with a year.
  if (isReleaseYear(prefix) || !collectTags(prefix, tags)) return text;
  return removePrefixes(text.slice(match[0].length), tags);
}

function removeSuffixes(name: string, tags: Tags): string {
  let text = trimTrailing(name, TRAILING_SEPARATORS);
  for (let suffixCount = 0; suffixCount < MAX_SUFFIX_COUNT; suffixCount++) {
    const lastCharacter = text[text.length - 1];
    const isBracketed = lastCharacter === ')' || lastCharacter === ']';
    const startIndex = text.lastIndexOf(isBracketed ? (lastCharacter === ')' ? '(' : '[') : ' ');
    if (startIndex <= 0) return text;

    const suffix = text.slice(startIndex + 1, isBracketed ? -1 : undefined);
    const rest = text.slice(0, startIndex);
    if (!isBracketed && isTitleWord(suffix, rest, tags)) return text;
    // Square brackets always hold a provider's note; parentheses can belong to the title.
    if (!collectTags(suffix, tags) && lastCharacter !== ']') return text;
    text = trimTrailing(rest, TRAILING_SEPARATORS);
  }
  return text;
}

/** Tells the last word of `Johnny English`, `THIS IS US` or `TR - 1917` from a tag. */
function isTitleWord(word: string, precedingText: string, tags: Tags): boolean {
  const type = getTagType(word);
  if (type === undefined && !isReleaseYear(word)) return true;
  if (hasOnlyTags(precedingText.replace(/[-–:|]/g, ' '))) return true;
  if (type !== 'languageCode' && type !== 'languageName') return false;
  const followsSeparator =
    '-–|)]'.includes(precedingText.slice(-1)) || isReleaseYear(precedingText.slice(-4));
  const precedesTranslation = getTagType(tags.languages[0] ?? '') === 'translation';
  return !followsSeparator && !precedesTranslation && word !== 'TR';
}
