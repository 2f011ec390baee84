import { trimTrailing } from '~/utils/text';

import { cleanTitle, hasOnlyTags } from './names/titles';

export type EpisodeName = {
  /** The text before the season and episode marker, not yet cleaned. */
  seriesName: string;
  season: number | null;
  number: number;
  /** The text after the marker. */
  remainder: string;
};

const SEASON = '(?:season|sezon)';
const EPISODE = '(?:ep[iİ]sode|b[oö]l[uü]m)';
const GAP = '[\\s.,_:|-]*';
const WORD_START = '(?:\\b|_)';

const compilePattern = (pattern: string) => new RegExp(pattern, 'i');

// Group 1 is the season, and is empty where the form has none. Group 2 is the episode number.
const EXPLICIT_PATTERNS = [
  `${WORD_START}s(\\d{1,4})${GAP}e(\\d{1,5})`,
  `${WORD_START}(\\d{1,2})\\.\\s*${SEASON}${GAP}(\\d{1,5})\\.?\\s*${EPISODE}`,
  `${WORD_START}${SEASON}${GAP}(\\d{1,4})${GAP}${EPISODE}${GAP}(\\d{1,5})\\b(?!\\.\\d\\d\\.)`,
  `${WORD_START}(\\d{1,2})\\s*${SEASON}${GAP}(\\d{1,5})\\.?\\s*${EPISODE}`,
].map(compilePattern);

// Channels such as "NDTV 24x7" match these too, so they apply to on-demand URLs only.
const VIDEO_FILE_PATTERNS = [
  ...EXPLICIT_PATTERNS,
  ...[
    `${WORD_START}(\\d{1,2})x(\\d{2,3})\\b`,
    `${WORD_START}()(\\d{1,5})\\.?\\s*${EPISODE}(?!\\s\\d{1,3}(?:\\s|$))`,
  ].map(compilePattern),
];

// Movies such as "Dune: Bölüm 2" and "4x4" match these too, so they apply under /series/ only.
const SERIES_PATH_PATTERNS = [
  ...VIDEO_FILE_PATTERNS,
  ...[`${WORD_START}()${EPISODE}${GAP}(\\d{1,5})`, `${WORD_START}(\\d{1,2})x(\\d)\\b`].map(
    compilePattern
  ),
];

const PATTERNS_BY_URL_TYPE = {
  seriesPath: SERIES_PATH_PATTERNS,
  videoFile: VIDEO_FILE_PATTERNS,
  other: EXPLICIT_PATTERNS,
};

export type EpisodeUrlType = keyof typeof PATTERNS_BY_URL_TYPE;

// Every pattern above contains one of these, so one test rules out most channels and movies.
const MARKER_PART_PATTERN = compilePattern(`[ex]\\d|${EPISODE}`);

const SEASON_SUFFIX_PATTERN = new RegExp(
  `(?:\\b(?:${SEASON}\\s*|s)(\\d{1,2})|\\b(\\d{1,2})\\.?\\s*${SEASON})[)\\]]?$`,
  'i'
);
const SEASON_SEPARATORS = ' |:([-';
const AIR_DATE_PATTERN = /\(?\b\d{1,2}[./]\d{1,2}[./]\d{4}\b\)?/;
const LEADING_SEPARATOR_PATTERN = /^(?:-?e\d+)*[\s.:|_)\]–-]*/i;

export function parseEpisodeName(name: string, urlType: EpisodeUrlType): EpisodeName | null {
  if (urlType !== 'seriesPath' && !MARKER_PART_PATTERN.test(name)) return null;
  const patterns = PATTERNS_BY_URL_TYPE[urlType];
  // Without a JIT, the iterator of `for...of` costs half as much as the first pattern.
  for (let index = 0; index < patterns.length; index++) {
    const match = patterns[index]?.exec(name);
    if (!match) continue;
    return {
      seriesName: name.slice(0, match.index),
      season: match[1] ? Number(match[1]) : null,
      number: Number(match[2]),
      remainder: name.slice(match.index + match[0].length),
    };
  }
  return null;
}

/** Separates the season from a name such as `Kuzey İskelesi 2. Sezon`. */
export function splitSeasonSuffix(name: string): { name: string; season: number | null } {
  const match = SEASON_SUFFIX_PATTERN.exec(name);
  return match
    ? {
        name: trimTrailing(name.slice(0, match.index), SEASON_SEPARATORS),
        season: Number(match[1] ?? match[2]),
      }
    : { name, season: null };
}

export type EpisodeRemainder = { title: string; languageLabel: string | null };

const EMPTY_REMAINDER: EpisodeRemainder = { title: '', languageLabel: null };

/** Reads the episode's own title and its language tags from the text after the marker. */
export function parseEpisodeRemainder(remainder: string): EpisodeRemainder {
  if (remainder === '') return EMPTY_REMAINDER;
  const text = remainder.replace(AIR_DATE_PATTERN, '').replace(LEADING_SEPARATOR_PATTERN, '');
  if (text === '' || /^(?:mkv|mp4|avi)$/i.test(text)) return EMPTY_REMAINDER;

  const { title, languageLabel } = cleanTitle(text);
  if (!hasOnlyTags(title)) return { title, languageLabel };
  // `cleanTitle` never removes the first word, so a dummy word exposes every tag.
  return { title: '', languageLabel: cleanTitle(`Episode - ${text}`).languageLabel };
}
