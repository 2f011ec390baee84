import { memoizeParser } from '~/utils/memoizeParser';
import { isAscii } from '~/utils/text';

import { trimOrnaments } from './prefixes';
import { getTag, replaceSmallCapitals, splitSuperscripts } from './tags';

// A text in brackets, a tag of two words, or a word.
const TOKEN_PATTERN =
  /\([^()]*\)|\[[^[\]]*\]|(?:full|ultra) hd\b|\d\d fps\b|(?:opc?|backup|yedek) \d\d?$|[^ ([]+|[([]/gi;
const FEED_TAG_TYPES = new Set(['quality', 'encoding', 'feed', 'backup']);
const BRACKETED_NUMBER_PATTERN = /^[[(]\d[\])]$/;
const LEADING_BACKUP_PATTERN = /^(?:backup|yedek)\b|^[[(]/i;
// `TRT 4K` is a channel of its own, and no form tells it from `ATV 4K`.
const NAMES_ENDING_IN_TAG = new Set(['trt 4k', 'rai 4k', 'tvp 4k', 'wwe raw', 'sports hq']);

const MAX_CACHED_TOKEN_COUNT = 20_000;

/** Separates a channel's or category's name from its quality, encoding and backup tags. */
export function splitFeedTags(name: string): { text: string; tagWords: string[] } {
  const superscripts = isAscii(name) ? null : splitSuperscripts(name);
  const tagWords: string[] = [];
  let previousToken = '';

  const text = trimOrnaments(superscripts?.text ?? name).replace(TOKEN_PATTERN, (token) => {
    const tokenTags = readTokenTags(token, previousToken);
    previousToken = token;
    if (!tokenTags) return token;
    tagWords.push(...tokenTags);
    return '';
  });
  return {
    text: tagWords.length > 0 ? trimOrnaments(text).replace(/  +/g, ' ') : text,
    tagWords: superscripts ? tagWords.concat(superscripts.tagWords) : tagWords,
  };
}

function readTokenTags(token: string, previousToken: string): string[] | null {
  const tagWords = parseToken(token);
  if (!tagWords) {
    // `Vadi HD [2]` is a backup, but `Event [2]` is not.
    const isBackupNumber = parseToken(previousToken) && BRACKETED_NUMBER_PATTERN.test(token);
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
