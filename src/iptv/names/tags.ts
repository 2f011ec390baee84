import { memoizeParser } from '~/utils/memoizeParser';

import { foldWords } from './nameKeys';

/** In ascending order. */
export const QUALITIES = ['SD', 'HD', 'FHD', '4K', '8K'] as const;

export type Quality = (typeof QUALITIES)[number];

export type Translation = 'dubbed' | 'subtitled';

export type Tag = {
  /** `feed` and `backup` occur in channel names only, and `note` after a movie's year. */
  type: 'quality' | 'encoding' | 'feed' | 'backup' | 'language' | 'translation' | 'note';
  quality?: Quality;
  translation?: Translation;
};

// The words are folded, and a phrase is written without its spaces.
const TAG_DEFINITIONS: [Tag, string][] = [
  [{ type: 'quality', quality: 'SD' }, 'sd lq'],
  [{ type: 'quality', quality: 'HD' }, 'hd hq'],
  [{ type: 'quality', quality: 'FHD' }, 'fhd fullhd hd+ fhd+ qhd'],
  [{ type: 'quality', quality: '4K' }, '4k 4k+ uhd ultrahd'],
  [{ type: 'quality', quality: '8K' }, '8k'],
  [{ type: 'quality' }, 'hdr hdr10'],
  [{ type: 'encoding' }, 'x264 x265 h264 h265 hevc xvid aac ac3 dts 10bit'],
  [{ type: 'encoding' }, 'webrip webdl bluray brrip bdrip dvdrip hdrip hdtv hdcam hdts remux'],
  [{ type: 'feed', quality: 'FHD' }, 'raw'],
  [{ type: 'feed' }, 'lowbit gecikmesiz not247 geoblocked matchtime maczamani eventonly'],
  [{ type: 'backup' }, 'backup bk bkp yedek alt alternatif alternativo respaldo secours ersatz'],
  [{ type: 'language' }, 'turkce turkish ingilizce english german french latino castellano'],
  [{ type: 'language' }, 'dual multi dualaudio multiaudio'],
  [{ type: 'language', translation: 'dubbed' }, 'dub vf'],
  [{ type: 'language', translation: 'subtitled' }, 'sub subs'],
  [{ type: 'translation', translation: 'dubbed' }, 'dublaj dublajli dubbed dublado dubbing lektor'],
  [{ type: 'translation', translation: 'subtitled' }, 'altyazi altyazili subbed multisub'],
  [{ type: 'translation', translation: 'subtitled' }, 'vostfr vose subtitulado legendado napisy'],
  [{ type: 'note' }, '3d imax extended unrated remastered yerli yabanci film aile bilim kurgu suc'],
  [{ type: 'note' }, 'aksiyon animasyon belgesel bilimkurgu dram fantastik gerilim komedi korku'],
  [{ type: 'note' }, 'macera romantik savas action comedy drama horror thriller western izle'],
];

const TAGS_BY_WORD = new Map(
  TAG_DEFINITIONS.flatMap(([tag, words]) => words.split(' ').map((word) => [word, tag] as const))
);

const MIN_LINE_COUNTS: Record<Quality, number> = {
  SD: 0,
  HD: 720,
  FHD: 1080,
  '4K': 2160,
  '8K': 4320,
};
const RESOLUTION_PATTERN = /^(\d{3,4})[pi](?:[2356]\d)?$/;
const INITIALS_PATTERN = /^[A-Z]\.[A-Z]\b/i;
const FRAME_RATE_PATTERN = /^\d{2,3}fps$/;
const NUMBERED_BACKUP_PATTERN = /^(?:op|opc|opcion|option|backup|bk|yedek|alt)\d{1,2}$/;

// Unicode normalization does not change small capitals.
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇғꜰʜᴋʟᴘʀꜱᴜᴠᴡ';
const SMALL_CAPITAL_LETTERS = 'ABCDEFFHKLPRSUVW';
const SMALL_CAPITAL_PATTERN = new RegExp(`[${SMALL_CAPITALS}]`, 'g');

const SUPERSCRIPT =
  '[²³¹\\u02b0-\\u02b8\\u02e1-\\u02e3\\u1d2c-\\u1d61\\u1d9c-\\u1dbf\\u2070-\\u207f\\u2c7d]';
const SUPERSCRIPT_WORD_PATTERN = new RegExp(`${SUPERSCRIPT}{2,}(?:/${SUPERSCRIPT}+)*`, 'g');
// These distinguish channels in any typeface, as in `ITV ⁺¹`.
const SIGNIFICANT_WORD_PATTERN = /^(?:[+\d]+|east|west|plus|max)$/i;

const MAX_CACHED_WORD_COUNT = 20_000;

/** `text` is a word or a phrase, in any case and with any punctuation: `H.265`, `LOW BIT`. */
export const getTag = memoizeParser((text): Tag | null => {
  if (INITIALS_PATTERN.test(text)) return null;
  const word = foldWords(replaceSmallCapitals(text)).replaceAll(' ', '');
  const lineCount = RESOLUTION_PATTERN.exec(word)?.[1];
  if (lineCount) {
    const quality = QUALITIES.findLast((name) => Number(lineCount) >= MIN_LINE_COUNTS[name]);
    return { type: 'quality', quality };
  }
  if (FRAME_RATE_PATTERN.test(word)) return { type: 'encoding' };
  if (NUMBERED_BACKUP_PATTERN.test(word)) return { type: 'backup' };
  return TAGS_BY_WORD.get(word) ?? null;
}, MAX_CACHED_WORD_COUNT);

export function replaceSmallCapitals(text: string): string {
  return text.replace(SMALL_CAPITAL_PATTERN, (character) =>
    SMALL_CAPITAL_LETTERS.charAt(SMALL_CAPITALS.indexOf(character))
  );
}

/** Returns the highest quality that one of `tagWords` states. */
export function getQuality(tagWords: string[]): Quality | null {
  let highestIndex = -1;
  tagWords.forEach((word) => {
    const quality = getTag(word)?.quality;
    if (quality) highestIndex = Math.max(highestIndex, QUALITIES.indexOf(quality));
  });
  return highestIndex === -1 ? null : (QUALITIES[highestIndex] ?? null);
}

/** Returns null where `words` name no translation, or both. */
export function getTranslation(words: string[]): Translation | null {
  const translations = new Set(words.flatMap((word) => getTag(word)?.translation ?? []));
  return translations.size === 1 ? ([...translations][0] ?? null) : null;
}

/** Any word in superscript is a tag. `tagWords` has them in plain capitals. */
export function splitSuperscripts(name: string): { text: string; tagWords: string[] } {
  const tagWords: string[] = [];
  const text = name.replace(SUPERSCRIPT_WORD_PATTERN, (superscript) => {
    const plainText = superscript.normalize('NFKC').toUpperCase();
    if (SIGNIFICANT_WORD_PATTERN.test(plainText)) return superscript;
    tagWords.push(...plainText.split(/[/()]/).filter(Boolean));
    return '';
  });
  return { text: tagWords.length > 0 ? text.replace(/ +/g, ' ').trim() : text, tagWords };
}

export function joinTags(tagWords: string[]): string | null {
  return tagWords.length > 1 ? [...new Set(tagWords)].join(' ') : (tagWords[0] ?? null);
}
