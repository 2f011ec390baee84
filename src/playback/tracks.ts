import findKey from 'lodash/findKey';
import isEqual from 'lodash/isEqual';
import minBy from 'lodash/minBy';

import type { MediaTrack } from '~/services/player';
import { foldText, joinCaption } from '~/utils/text';

// expo-video reports ISO 639 codes and VLC reports English names. Hermes has no Intl.DisplayNames.
const ALIASES_BY_LANGUAGE_NAME = {
  Türkçe: ['tr', 'tur', 'turkish'],
  English: ['en', 'eng', 'english'],
  Deutsch: ['de', 'deu', 'ger', 'german'],
  Français: ['fr', 'fra', 'fre', 'french'],
  Español: ['es', 'spa', 'spanish'],
  Italiano: ['it', 'ita', 'italian'],
  Português: ['pt', 'por', 'portuguese'],
  Nederlands: ['nl', 'nld', 'dut', 'dutch'],
  Polski: ['pl', 'pol', 'polish'],
  Română: ['ro', 'ron', 'rum', 'romanian'],
  Svenska: ['sv', 'swe', 'swedish'],
  Azərbaycanca: ['az', 'aze', 'azerbaijani'],
  Kurdî: ['ku', 'kur', 'kurdish'],
  Ελληνικά: ['el', 'ell', 'gre', 'greek'],
  Русский: ['ru', 'rus', 'russian'],
  Українська: ['uk', 'ukr', 'ukrainian'],
  العربية: ['ar', 'ara', 'arabic'],
  فارسی: ['fa', 'fas', 'per', 'persian'],
  हिन्दी: ['hi', 'hin', 'hindi'],
  日本語: ['ja', 'jpn', 'japanese'],
  한국어: ['ko', 'kor', 'korean'],
  中文: ['zh', 'zho', 'chi', 'chinese'],
};
const UNDETERMINED_LANGUAGE = 'und';

// The folded words that mark a track as partial or supplementary.
const ROLE_PATTERNS = [
  /\b(?:forced|zorunlu|signs)\b/,
  /\b(?:sdh|cc|hearing|isitme)\b/,
  /\b(?:comment|yorum)/,
  /\b(?:descri|betimleme)/,
];

function findLanguageName(alias: string): string | undefined {
  return findKey(ALIASES_BY_LANGUAGE_NAME, (aliases) => aliases.includes(alias.toLowerCase()));
}

/** Returns the same name on both engines. A language outside the table keeps its reported form. */
export function getLanguageName({ language }: MediaTrack): string | null {
  const [code] = language?.split(/[-_]/, 1) ?? [];
  if (!code || code === UNDETERMINED_LANGUAGE) return null;
  return findLanguageName(code) ?? language;
}

/** Returns the language, and the label where it says more. Empty when the track has neither. */
export function getTrackName(track: MediaTrack): string {
  const languageName = getLanguageName(track);
  const label = findLanguageName(track.label) ?? track.label;
  return languageName && label.includes(languageName) ? label : joinCaption([languageName, label]);
}

type TrackPreference = {
  chosenTrack: MediaTrack | null;
  /** A result of `getLanguageName`. */
  languageName: string | null;
  /** A result of `getTrackName`. */
  trackName: string | null;
};

function countRoleDifferences(firstName: string, secondName: string): number {
  return ROLE_PATTERNS.filter(
    (pattern) => pattern.test(foldText(firstName)) !== pattern.test(foldText(secondName))
  ).length;
}

/**
 * Returns the chosen track if the stream has it, else the one with the remembered name, else the
 * one in the remembered language whose role, such as forced or commentary, is closest.
 */
export function selectTrack(
  tracks: MediaTrack[],
  { chosenTrack, languageName, trackName }: TrackPreference
): MediaTrack | undefined {
  return (
    tracks.find((track) => isEqual(track, chosenTrack)) ??
    tracks.find((track) => getTrackName(track) === trackName) ??
    minBy(
      tracks.filter((track) => languageName !== null && getLanguageName(track) === languageName),
      (track) => countRoleDifferences(track.label, trackName ?? '')
    )
  );
}
