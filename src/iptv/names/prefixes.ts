import { memoizeParser } from '~/utils/memoizeParser';

import { foldWords } from './nameKeys';
import { isBareCode, parseRegionCode, type RegionCode } from './regions';
import { getTag } from './tags';

/** The start of a name that has the form of a prefix. Each kind of name decides if it is one. */
export type Prefix = {
  /** With its brackets, separators and spaces. */
  text: string;
  words: string[];
  /**
   * Real titles start with `CSI: ` or `(UN)` (punctuation), `JFK - ` (dash) and `FBI : ` (spaced
   * colon), but hardly with `|EN|`, `TR:` or `TR ➤` (symbol).
   */
  form: 'punctuation' | 'dash' | 'spacedColon' | 'symbol';
  code: RegionCode | null;
  isUpperCase: boolean;
  /** The words that are no region, no tag and no package such as `VIP`. They may be a name. */
  unknownWords: string[];
};

/** The contents of a character class: bullets, arrows, box drawing, shapes, dingbats and emoji. */
export const ORNAMENTS =
  '¦«·»•‣‹›\\u2190-\\u23ff\\u2500-\\u2bff\\u3008-\\u3011\\ud83c-\\ud83e\\udc00-\\udfff\\ufe0f\\uff5c';

const PREFIX_PATTERN = new RegExp(
  `^([[(|{ ${ORNAMENTS}]{0,8})` +
    // Up to three words. Matching them in a lookahead prevents backtracking.
    `(?=([A-Za-zÀ-ž\\d+]{1,10}(?:[ /-][A-ZÇĞİÖŞÜ\\d][A-Za-zÀ-ž\\d+]{0,9}){0,2}))\\2` +
    `( ?[\\])}|:>=~*${ORNAMENTS}]{1,4}(?: ?[-–:] )?| ?[-–—/] | [-–—]) ?`
);
// `TR-ULUSAL` and `DE_SPORT` have a prefix, but `AL-JAZEERA` has none.
const JOINED_CODE_PATTERN = /^([A-Z]{2,3})[-_/]/;
const SPACED_CODE_PATTERN = /^(?!US )([A-Z]{2}) (?=[A-Za-zÀ-ž]{3})/;
const LEADING_ORNAMENT_PATTERN = new RegExp(`^[-–—|:/*=~_ ${ORNAMENTS}]+`);
const TRAILING_ORNAMENT_PATTERN = new RegExp(`[-–—|:/*=~_#&, ${ORNAMENTS}]`);

const PACKAGE_WORDS = new Set('vip gold premium prime sat ott iptv live'.split(' '));

export function findPrefix(name: string): Prefix | null {
  const text = PREFIX_PATTERN.exec(name)?.[0];
  return text !== undefined && text.length < name.length ? parsePrefix(text) : null;
}

/** Also finds a code that is joined to the name, which a title such as `DE-LOVELY` resembles. */
export function findPrefixOrJoinedCode(name: string): Prefix | null {
  const prefix = findPrefix(name);
  if (prefix) return prefix;
  const code = JOINED_CODE_PATTERN.exec(name)?.[1];
  return code && isBareCode(code) && name.length > code.length + 1 ? parsePrefix(`${code}|`) : null;
}

/** Removes the `TR` of `TR ULUSAL` where it repeats `country`, but not the `US` of `US OPEN`. */
export function removeSpacedCode(text: string, country: string | null): string {
  const code = SPACED_CODE_PATTERN.exec(text)?.[1];
  const isPrefix = code !== undefined && isBareCode(code) && parseRegionCode(code) === country;
  return isPrefix ? text.slice(code.length + 1) : text;
}

// A provider has few prefixes, and repeats each on thousands of names.
export const parsePrefix = memoizeParser((text): Prefix => {
  const [, opening = '', body = '', separator = ''] = PREFIX_PATTERN.exec(text) ?? [];
  const words = parseRegionCode(body) ? [body] : body.split(/[ /-]/);
  const codes = words.map(parseRegionCode);
  return {
    text,
    words,
    form: getForm(opening, separator, text),
    code: codes.find((code) => code !== null) ?? null,
    isUpperCase: body === body.toUpperCase(),
    unknownWords: words.filter((word, index) => codes[index] === null && !isGenericWord(word)),
  };
});

function getForm(opening: string, separator: string, text: string): Prefix['form'] {
  if (opening !== '') return opening === '(' ? 'punctuation' : 'symbol';
  if ('-–—/'.includes(separator.trim())) return 'dash';
  if (text.endsWith(' : ')) return 'spacedColon';
  return text.endsWith(': ') ? 'punctuation' : 'symbol';
}

function isGenericWord(word: string): boolean {
  const tag = getTag(word);
  return tag ? tag.type !== 'note' : PACKAGE_WORDS.has(foldWords(word));
}

/** Removes the symbols, emoji and separators at both ends of `text`. */
export function trimOrnaments(text: string): string {
  let endIndex = text.length;
  // A pattern that is anchored at the end takes quadratic time.
  while (endIndex > 0 && TRAILING_ORNAMENT_PATTERN.test(text.charAt(endIndex - 1))) endIndex--;
  // The second half of a surrogate pair is an ornament only after the first half of an emoji.
  if ((text.codePointAt(endIndex - 1) ?? 0) > 0xffff) endIndex++;
  return text.slice(0, endIndex).replace(LEADING_ORNAMENT_PATTERN, '');
}
