import { memoizeParser } from '~/utils/memoizeParser';

import { trimOrnaments } from './prefixes';
import { getTag, replaceSmallCapitals, splitSuperscripts } from './tags';

// A text in brackets, a tag of two words, or a word.
const TOKEN_PATTERN =
  /\([^()]*\)|\[[^[\]]*\]|(?:full|ultra) hd\b|\d\d fps\b|(?:opc?|backup|yedek) \d\d?$|[^ ([]+|[([]/gi;
const SYMBOL_PATTERN = /[^A-Za-zÀ-ž\d ]/;
const FEED_TAG_TYPES = new Set(['quality', 'encoding', 'feed', 'backup']);
const BRACKETED_NUMBER_PATTERN = /^[[(]\d[\])]$/;
const LEADING_BACKUP_PATTERN = /^(?:backup|yedek)\b|^[[(]/i;
// `TRT 4K` is a channel of its own, and no form tells it from `ATV 4K`.
const NAMES_ENDING_IN_TAG = new Set(['trt 4k', 'rai 4k', 'tvp 4k', 'wwe raw', 'sports hq']);

const MAX_CACHED_TOKEN_COUNT = 20_000;

/** Separates a channel's or category's name from its quality, encoding and backup tags. */
export function splitFeedTags(name: string): { text: string; tagWords: string[] } {
  if (!SYMBOL_PATTERN.test(name)) return splitTagTokens(name);
  const superscripts = splitSuperscripts(name);
  const { text, tagWords } = splitTagTokens(trimOrnaments(superscripts.text));
  return { text: trimOrnaments(text), tagWords: tagWords.concat(superscripts.tagWords) };
}

function splitTagTokens(text: string): { text: string; tagWords: string[] } {
  const nameTokens: string[] = [];
  let tagWords: string[] = [];
  let previousToken = '';
  splitTokens(text).forEach((token) => {
    const tokenTags = readTokenTags(token, previousToken);
    if (tokenTags) tagWords = tagWords.concat(tokenTags);
    else nameTokens.push(token);
    previousToken = token;
  });
  return { text: nameTokens.join(' ').trim(), tagWords };
}

function splitTokens(text: string): string[] {
  const words = text.split(' ');
  return words.some(isPhrasePart) ? (text.match(TOKEN_PATTERN) ?? []) : words;
}

// `TOKEN_PATTERN` is slow without a JIT, and few names need it.
const isPhrasePart = memoizeParser(
  (word) => /[([]|^(?:full|ultra|fps|opc?|backup|yedek)$/i.test(word),
  MAX_CACHED_TOKEN_COUNT
);

function readTokenTags(token: string, previousToken: string): string[] | null {
  const tagWords = parseToken(token);
  if (!tagWords) {
    // `Vadi HD [2]` is a backup, but `Event [2]` is not.
    const isBackupNumber =
      token.length === 3 && BRACKETED_NUMBER_PATTERN.test(token) && parseToken(previousToken);
    return isBackupNumber ? [`ALT ${token.charAt(1)}`] : null;
  }
  // The first word of `HD Suisse` or `ALT Radio` is part of the name.
  if (previousToken === '') return LEADING_BACKUP_PATTERN.test(token) ? tagWords : null;
  return NAMES_ENDING_IN_TAG.has(`${previousToken} ${token}`.toLowerCase()) ? null : tagWords;
}

/** Returns null unless `token` is one tag, such as `(LOW BIT)`, or only tags, such as `HD/4K`. */
const parseToken = memoizeParser((token): string[] | null => {
  const text = trimOrnaments(replaceSmallCapitals(token).replace(/[()[\]!]/g, ''));
  const words = isFeedTag(text) ? [text] : text.split(/[ /|,-]+/);
  return words.every(isFeedTag) ? words : null;
}, MAX_CACHED_TOKEN_COUNT);

export function isFeedTag(word: string): boolean {
  return FEED_TAG_TYPES.has(getTag(word)?.type ?? '');
}
