import { memoizeParser } from '~/utils/memoizeParser';

import { cleanChannelName, foldChannelWords } from '../names/channels';
import { joinWords } from '../names/nameKeys';
import { normalizeName } from '../names/normalizeName';
import { findRegionWords, getCountry } from '../names/regions';

/** A playlist's or a guide's name for a channel, in the forms in which the two are compared. */
type GuideName = {
  /** Folded, without the provider's prefixes and tags. */
  cleanName: string;
  /** Also without filler words, notes in parentheses and the name of its own country. */
  coreName: string;
};

const FILLER_WORDS = new Set([
  ...'tv television televizyon televizyonu fernsehen digital'.split(' '),
  ...'channel kanal kanali canal canale chaine'.split(' '),
  ...'the le la el et und ve'.split(' '),
]);
// `A2TV` is `A2`, but `ATV` is not `A`.
const MIN_CORE_LENGTH = 2;
const JOINED_TV_PATTERN = /(?<=..)tv$/;
const LONG_WORD_PATTERN = /[^\d ]{3}/;
const NOTE_PATTERN = /\([^()]*\)/g;
const FEED_NOTE_PATTERN = /\d|\b(?:east|west|pacific)\b/i;

export function parseGuideName(name: string, country: string | null): GuideName {
  const { displayName, words } = cleanChannelName(normalizeName(name));
  const coreWords = foldChannelWords(removeNotes(displayName)).split(' ');
  if (
    coreWords.length > 1 &&
    country !== null &&
    parseCountryWord(coreWords.at(-1) ?? '') === country
  )
    coreWords.pop();
  return { cleanName: joinWords(words), coreName: removeFillerWords(coreWords) };
}

/** Returns the country that a name such as `TR: Vadi` states. */
export function getNameCountry(name: string): string | null {
  return getCountry(cleanChannelName(normalizeName(name)).nameCode);
}

const parseCountryWord = memoizeParser(
  (word) => findRegionWords(word).find(({ type }) => type === 'country')?.code ?? null
);

/** A time zone, a number, a country or a language in parentheses names another schedule. */
function removeNotes(displayName: string): string {
  if (!displayName.includes('(')) return displayName;
  return displayName.replace(NOTE_PATTERN, (note) =>
    FEED_NOTE_PATTERN.test(note) || findRegionWords(note).length > 0 ? note : ''
  );
}

function removeFillerWords(words: string[]): string {
  const coreName = joinWords(words.filter((word) => !FILLER_WORDS.has(word)).join(' '));
  // Only their first words tell `Kanal 7` from `TV 7`.
  const needsFirstWord = FILLER_WORDS.has(words[0] ?? '') && !LONG_WORD_PATTERN.test(coreName);
  return needsFirstWord || coreName.length < MIN_CORE_LENGTH
    ? joinWords(words.join(' '))
    : coreName.replace(JOINED_TV_PATTERN, '');
}
