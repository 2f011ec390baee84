import { trimTrailing } from '~/utils/text';

import { cleanTitle, hasOnlyTags } from './names/titles';

export type EpisodeName = {
  /** The text before the season and episode marker, not yet cleaned. */
  seriesName: string;
  season: number | null;
  number: number;
  /** The text after the marker, followed by any tags inside it. */
  remainder: string;
};

const SEASON =
  '(?:season|sezon(?:a|ul)?|staffel|saison|seizoen|temporada|stagione|säsong|сезон|الموسم)';
const PART = 'b[oö]l[uü]m';
const EPISODE = `(?:[eé]p[iİ][sz][oó]d(?:e|io|a|ul)|${PART}|blm|folge|aflevering|cap[ií]tulo|odcinek|avsnitt|серия|الحلقة)`;
const GAP = '[\\s.,_:|-]*';
// `\b` finds no word that starts with a non-ASCII letter or follows an underscore.
const WORD_START = '(?<![a-z\\d])';

// Turkish puts a number before its word or after it: `2. Sezon`, `Sezon 2`.
const ORDINAL_SEASON = `(?<season>\\d{1,2})[.ªº°]\\s*(?:${SEASON}|s(?![^\\s.,_:|-]))`;
const UNDOTTED_SEASON = `(?<season>\\d{1,2})\\s*${SEASON}`;
const NUMBERED_SEASON = `(?:${SEASON}${GAP}|s)(?<season>\\d{1,4})(?!\\d)`;
const ORDINAL_EPISODE = `(?<number>\\d{1,5})\\.?\\s*${EPISODE}`;
// An air date such as `09.03.2024` can follow the word.
const NUMBERED_EPISODE = `${EPISODE}${GAP}(?<number>\\d{1,5})\\b(?!\\.\\d\\d\\.)`;
const ABBREVIATED_EPISODE = '(?:e|ep\\.? ?)(?<number>\\d{1,5})\\b';
// Separators, and tags such as `Dublaj`.
const INFIX = '(?<infix>\\D{0,30}?)';
// `Kuzey Destanı 1. Bölüm (2010)` and `12x12 (2018)` are movies.
const NO_YEAR_AFTER = '(?!.*[([] ?(?:19|20)\\d\\d ?[)\\]])';

const compilePatterns = (patterns: string[]) =>
  patterns.map((pattern) => new RegExp(WORD_START + pattern, 'i'));

const EXPLICIT_PATTERNS = compilePatterns([
  `s(?<season>\\d{1,4})${GAP}(?:x?e|ep\\.? ?|bl ?|b(?=\\d\\d))(?<number>\\d{1,5})`,
  ...[ORDINAL_SEASON, NUMBERED_SEASON, UNDOTTED_SEASON].flatMap((season) => [
    `${season}${INFIX}${ORDINAL_EPISODE}`,
    `${season}${INFIX}${NUMBERED_EPISODE}`,
    `${season}${GAP}${ABBREVIATED_EPISODE}`,
    `${NUMBERED_EPISODE}${INFIX}${WORD_START}${season}`,
    `${ORDINAL_EPISODE}${INFIX}${WORD_START}${season}`,
  ]),
]);

const ON_DEMAND_PATTERNS = [
  ...EXPLICIT_PATTERNS,
  // In `Yıldız Yolu 4 Bölüm 2` and `Yıldız Yolu 4 Episode IV`, the number belongs to the title.
  ...compilePatterns([
    `(?<number>\\d{1,5})(?:\\.\\s*${EPISODE}|\\s*${PART})(?!\\s\\d{1,3}(?:\\s|$))${NO_YEAR_AFTER}`,
    // The Spanish and Portuguese code, and the British word for a season.
    't(?<season>\\d{1,2}) ?e(?<number>\\d{2,3})\\b',
    `series (?<season>\\d{1,2})${GAP}${NUMBERED_EPISODE}`,
  ]),
];

const VIDEO_FILE_PATTERNS = [
  ...ON_DEMAND_PATTERNS,
  ...compilePatterns([`(?<season>\\d{1,2})x(?<number>\\d{2,3})\\b${NO_YEAR_AFTER}`]),
];

// Movies such as "Dune: Bölüm 2" and channels such as "NDTV 24x7" match these too.
const SERIES_PATH_PATTERNS = [
  ...VIDEO_FILE_PATTERNS,
  ...compilePatterns([
    NUMBERED_EPISODE,
    ORDINAL_EPISODE,
    ABBREVIATED_EPISODE,
    '(?<season>\\d{1,2})x(?<number>\\d{1,3})\\b',
  ]),
];

/** The more an entry's other properties suggest an episode, the more forms of marker count. */
const PATTERNS_BY_EVIDENCE = {
  markedLive: EXPLICIT_PATTERNS,
  none: ON_DEMAND_PATTERNS,
  videoFile: VIDEO_FILE_PATTERNS,
  seriesPath: SERIES_PATH_PATTERNS,
};

export type EpisodeEvidence = keyof typeof PATTERNS_BY_EVIDENCE;

// Every pattern above contains one of these, so one test rules out most channels and movies.
const MARKER_PART_PATTERN = new RegExp(`(?:[ebx]|(?:ep\\.?|bl) ?)\\d|${EPISODE}`, 'i');

const SEASON_SUFFIX_PATTERN = new RegExp(
  `(?:\\b(?:${SEASON}\\s*|s)(\\d{1,2})|\\b(\\d{1,2})\\.?\\s*${SEASON})[)\\]]?$`,
  'i'
);
const SEASON_SEPARATORS = ' |:([-';
const INFIX_SEPARATOR_PATTERN = /[\s.,_:|/()[\]–-]+/g;
const AIR_DATE_PATTERN = /\(?\b\d{1,2}[./]\d{1,2}[./]\d{4}\b\)?/;
const LEADING_SEPARATOR_PATTERN = /^(?:-?e\d+)*[\s.:|_)\]–—-]*/i;

export function parseEpisodeName(name: string, evidence: EpisodeEvidence): EpisodeName | null {
  if (evidence !== 'seriesPath' && !MARKER_PART_PATTERN.test(name)) return null;
  const patterns = PATTERNS_BY_EVIDENCE[evidence];
  // Without a JIT, the iterator of `for...of` costs half as much as the first pattern.
  for (let index = 0; index < patterns.length; index++) {
    const match = patterns[index]?.exec(name);
    if (!match?.groups) continue;
    const { season, number, infix } = match.groups;
    // A panel can repeat the series name: `Pines S01 Pines - S01E02`.
    const repeatIndex = season ? name.lastIndexOf(` S${season} `, match.index - 2) : -1;
    const tags = infix?.replace(INFIX_SEPARATOR_PATTERN, ' ').trim();
    const remainder = name.slice(match.index + match[0].length);
    return {
      seriesName: name.slice(0, repeatIndex > 0 ? repeatIndex : match.index),
      season: season ? Number(season) : null,
      number: Number(number),
      remainder: tags ? `${remainder} ${tags}` : remainder,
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

type EpisodeRemainder = { title: string; languageLabel: string | null };

const EMPTY_REMAINDER: EpisodeRemainder = { title: '', languageLabel: null };

/** Reads the episode's own title and its language tags from the text after the marker. */
export function parseEpisodeRemainder(remainder: string): EpisodeRemainder {
  if (remainder === '') return EMPTY_REMAINDER;
  // The provider's own title can repeat the series name and the marker.
  const text = (parseEpisodeName(remainder, 'markedLive')?.remainder ?? remainder)
    .replace(AIR_DATE_PATTERN, '')
    .replace(LEADING_SEPARATOR_PATTERN, '');
  if (text === '' || /^(?:mkv|mp4|avi)$/i.test(text)) return EMPTY_REMAINDER;

  const { title, languageLabel } = cleanTitle(text);
  if (!hasOnlyTags(title)) return { title, languageLabel };
  // `cleanTitle` never removes the first word, so a dummy word exposes every tag.
  return { title: '', languageLabel: cleanTitle(`Episode - ${text}`).languageLabel };
}
