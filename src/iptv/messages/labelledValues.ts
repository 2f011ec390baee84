import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

import { trimTrailing } from '~/utils/text';

import type { Address } from './addresses';

const FIELDS = ['username', 'password', 'port'] as const;

type Field = (typeof FIELDS)[number];
type Candidate = {
  field: Field;
  value: string;
  score: number;
  isAmbiguous: boolean;
  endIndex: number;
};

const LABELS: Record<Field, string> = {
  username:
    'kullan[ıiİ]c[ıiİ](?: ?ad[ıiİ](?:n[ıiİ]z)?| [iİ]sm[iİ]| kodu)?|k(?:ull?)?\\. ?ad[ıiİ]|user(?:[ _-]?(?:name|id))?|benutzer(?:name)?|nutzername|login|line|account|hesap|konto|u',
  password:
    '[şs][iİ]fre(?:n[iİ]z|s[iİ])?|parola(?:n[ıiİ]z|s[ıiİ])?|pass(?: ?wor[dt]|wd)?|pwd?|kennwort|p',
  port: 'port(?:u| no)?',
};
const LABEL = String.raw`(?:${FIELDS.map((field) => `(${LABELS[field]})`).join('|')})(?![\p{L}\p{N}])`;
// "Adult password" labels a provider's own PIN.
const PIN_QUALIFIER = String.raw`(?:adult|parental|xxx|yeti[şs]kin|ebeveyn|jugendschutz|\+18|18\+)(?: kanal| channels?)?[ -]`;
// These also occur in headings, and in rows such as "Account: Premium".
const AMBIGUOUS_LABEL_PATTERN = /^(?:login|line|account|hesap|konto|u|p)$/i;
const LABEL_PATTERN = new RegExp(String.raw`(?<![\p{L}\p{N}]|${PIN_QUALIFIER})${LABEL}`, 'giu');
const WHOLE_LABEL_PATTERN = new RegExp(`^${LABEL}$`, 'iu');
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
// "Password (case-sensitive):"
const NOTE = String.raw` ?\([^()\n]{1,40}\)`;
const SEPARATOR = String.raw`(?:${NOTE})?[ )\]*_."]*(?:[=-]+>|:-(?=\s)|[:=\t]|[-–—|>;](?=\s)|${SYMBOL})`;
const VALUE_PATTERN = new RegExp(
  String.raw`^(${VERB})?(?:(${SEPARATOR})|\s)(?:\s|${SYMBOL})*(?::\s+)?((?:(?!${SYMBOL})\S)+)`,
  'iu'
);
const QUOTED_PATTERN = /^["'“„‘[](.+)["'”“’\]]$/;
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

  const findBest = (field: Field, nearIndex = 0) =>
    sortBy(
      candidates.filter((other) => other.field === field && other.score >= MIN_SCORE),
      ({ isAmbiguous }) => isAmbiguous,
      ({ score }) => -score,
      ({ endIndex }) => Math.abs(endIndex - nearIndex)
    )[0];
  const usernameRow = findBest('username');
  // A mail can also hold the password of the provider's shop.
  const passwordRow = findBest('password', usernameRow?.endIndex);
  const [, username = usernameRow?.value, password = passwordRow?.value] =
    PAIR_PATTERN.exec(text) ?? [];
  return { username, password, port: findBest('port')?.value };
}

/** Returns the field that the whole of `text` is a label of. */
export function findLabelField(text: string): Field | undefined {
  const match = WHOLE_LABEL_PATTERN.exec(text);
  return FIELDS.find((_, index) => match?.[index + 1]);
}

function readCandidate(text: string, label: RegExpExecArray, startsRow: boolean): Candidate | null {
  const field = findLabelField(label[0]);
  const labelEndIndex = label.index + label[0].length;
  const [match = '', verb, separator, word] = VALUE_PATTERN.exec(text.slice(labelEndIndex)) ?? [];
  if (!field || !word || CONJUNCTION_PATTERN.test(word)) return null;
  const endIndex = labelEndIndex + match.length;
  const isWordLabel =
    word.endsWith(':') || LABEL_WITH_COLON_PATTERN.test(text.slice(endIndex - word.length));
  const isAmbiguous = AMBIGUOUS_LABEL_PATTERN.test(label[0]);
  if (isWordLabel || (isAmbiguous && (!separator || word.includes('://')))) return null;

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
  return { field, value, score, isAmbiguous, endIndex };
}
