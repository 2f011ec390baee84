import { decodeHTMLStrict } from 'entities/decode';

import { replaceUrlsWithFileNames } from '~/utils/urls';

/** Longer names are truncated, which bounds the cost of every pattern that reads a name. */
const MAX_NAME_LENGTH = 300;

// Matches non-breaking spaces, control and zero-width characters, and combining marks.
const IRREGULAR_TEXT_PATTERN = /[\0-\x1f\u00a0\u0300-\u036f\u2000-\u200b\u202f\ufeff]/;
const INVISIBLE_CHARACTER_PATTERN = /[\0-\x08\x0e-\x1f\u200b\ufeff]/g;

/**
 * Gives one spelling to names that look the same, so that they also get the same id. Names and ids
 * are copied to user.db, so the result holds no URL.
 */
export function normalizeName(rawName: string): string {
  const text = replaceUrlsWithFileNames(unescapeName(rawName));
  const name = text.length > MAX_NAME_LENGTH ? truncateName(text) : text;
  if (!name.includes('  ') && !IRREGULAR_TEXT_PATTERN.test(name)) return name.trim();
  return name.replace(INVISIBLE_CHARACTER_PATTERN, '').replace(/\s+/g, ' ').trim().normalize('NFC');
}

/** Panels written in PHP send `Tom &amp; Jerry`, `Ocean&#039;s` and `Ocean\'s`. */
function unescapeName(name: string): string {
  const text = name.includes(';') ? decodeHTMLStrict(name) : name;
  return text.replaceAll("\\'", "'");
}

function truncateName(name: string): string {
  // Half of a surrogate pair is not valid text.
  return name.slice(0, MAX_NAME_LENGTH).replace(/[\ud800-\udbff]$/, '');
}
