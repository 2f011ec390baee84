import maxBy from 'lodash/maxBy';
import sum from 'lodash/sum';

import { trimTrailing } from '~/utils/text';

import type { Address } from './addresses';

const FIELDS = ['username', 'password', 'port'] as const;

type Field = (typeof FIELDS)[number];
type Candidate = { field: Field; value: string; score: number; endIndex: number };

const LABELS: Record<Field, string> = {
  username:
    'kullan[ıiİ]c[ıiİ](?: ?ad[ıiİ](?:n[ıiİ]z)?| [iİ]sm[iİ])?|k\\. ?ad[ıiİ]|user(?:[ _-]?(?:name|id))?|login|benutzer(?:name)?|nutzername',
  password: '[şs][iİ]fre(?:n[iİ]z)?|parola(?:n[ıiİ]z)?|pass(?: ?wor[dt]|wd)?|pwd?|kennwort',
  port: 'port(?:u| no)?',
};
const LABEL = String.raw`(?:${FIELDS.map((field) => `(${LABELS[field]})`).join('|')})(?![\p{L}\p{N}])`;
// "Adult password" labels a provider's own PIN.
const PIN_QUALIFIER = '(?:adult|parental|xxx|yeti[şs]kin|jugendschutz)[ -]';
const LABEL_PATTERN = new RegExp(String.raw`(?<![\p{L}\p{N}]|${PIN_QUALIFIER})${LABEL}`, 'giu');
// "User/Pass: deniz / secret"
const PAIR_PATTERN = new RegExp(
  String.raw`(?:${LABELS.username}) ?/ ?(?:${LABELS.password}) ?:\s*([^\s/]+) ?/ ?(\S+)`,
  'iu'
);
const ADDRESS_LABEL = 'server|sunucu|host|dns|portal|url|m3u|playlist|epg';
const NEXT_LABEL_PATTERN = new RegExp(
  String.raw`^[^\p{L}\p{N}]*(?:${LABEL}|${ADDRESS_LABEL})`,
  'iu'
);
const LABEL_WITH_COLON_PATTERN = new RegExp(`${NEXT_LABEL_PATTERN.source}(?: url)?[ )*_]*:`, 'iu');

// Arrows, box drawing, dingbats and emoji.
const SYMBOL = String.raw`[»•\u2190-\u2bff\ufe0f\u{1f000}-\u{1faff}]`;
const VERB = String.raw` (?:is|ist|lautet)(?![^\s:])`;
const SEPARATOR = String.raw`[ )\]*_.]*(?:[=-]+>|[:=\t]|[-–—|>](?=\s)|${SYMBOL})`;
const VALUE_PATTERN = new RegExp(
  String.raw`^(${VERB})?(?:(${SEPARATOR})|\s)(?:\s|${SYMBOL})*(?::\s+)?((?:(?!${SYMBOL})\S)+)`,
  'iu'
);
const QUOTED_PATTERN = /^["'“„‘](.+)["'”“’]$/;
const CONJUNCTION_PATTERN = /^(?:and|or|ve|veya|ile|und|oder|[&/+,])$/i;
const SENTENCE_END_PATTERN = /^[\p{L}-]+[.!?]$/u;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{N}]/u;

/** "Keep your password safe" scores 1. */
const MIN_SCORE = 2;

/**
 * Reads the values that follow labels such as "Şifre". Instructions use the same words, and a text
 * field turns line breaks into spaces, so the occurrence that looks most like a form's row wins.
 */
export function findLabelledValues(
  text: string,
  addresses: Address[]
): Record<Field, string | undefined> {
  const candidates: Candidate[] = [];
  for (const match of text.matchAll(LABEL_PATTERN)) {
    const { index } = match;
    if (addresses.some(({ startIndex, endIndex }) => index >= startIndex && index < endIndex))
      continue;
    const previousEndIndexes = [...addresses, ...candidates.slice(-2)]
      .map(({ endIndex }) => endIndex)
      .filter((endIndex) => endIndex <= index);
    const rowStartIndex = Math.max(text.lastIndexOf('\n', index) + 1, ...previousEndIndexes);
    const startsRow = !WORD_CHARACTER_PATTERN.test(text.slice(rowStartIndex, index));
    const candidate = readCandidate(text, match, startsRow);
    if (candidate) candidates.push(candidate);
  }

  const findValue = (field: Field) =>
    maxBy(
      candidates.filter((other) => other.field === field && other.score >= MIN_SCORE),
      'score'
    )?.value;
  const [, username = findValue('username'), password = findValue('password')] =
    PAIR_PATTERN.exec(text) ?? [];
  return { username, password, port: findValue('port') };
}

function readCandidate(text: string, label: RegExpExecArray, startsRow: boolean): Candidate | null {
  const field = FIELDS.find((_, index) => label[index + 1]);
  const labelEndIndex = label.index + label[0].length;
  const [match = '', verb, separator, word] = VALUE_PATTERN.exec(text.slice(labelEndIndex)) ?? [];
  if (!field || !word || CONJUNCTION_PATTERN.test(word)) return null;
  const endIndex = labelEndIndex + match.length;
  const isWordLabel =
    word.endsWith(':') || LABEL_WITH_COLON_PATTERN.test(text.slice(endIndex - word.length));
  // "Login details" is a heading.
  if (isWordLabel || (/^login$/i.test(label[0]) && !separator)) return null;

  const [restOfLine = ''] = text.slice(endIndex).split('\n', 1);
  const endsLine = !WORD_CHARACTER_PATTERN.test(restOfLine);
  const punctuation = (endsLine ? '' : ',;') + (verb && !separator ? '.' : '');
  const value = trimTrailing(word, punctuation).replace(QUOTED_PATTERN, '$1');
  if (field === 'port' && !/^\d{2,5}$/.test(value)) return null;

  const score = sum([
    separator ? 2 : 0,
    verb ? 2 : 0,
    startsRow ? 2 : 0,
    endsLine ? 1 : 0,
    NEXT_LABEL_PATTERN.test(restOfLine) ? 2 : 0,
    /\d/.test(value) || QUOTED_PATTERN.test(word) ? 1 : 0,
    SENTENCE_END_PATTERN.test(word) ? -1 : 0,
  ]);
  return { field, value, score, endIndex };
}
