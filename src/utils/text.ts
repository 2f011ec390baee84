import { logErrorOnce } from './diagnostics';
import { memoizeLast } from './memoizeParser';

const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

export function isAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/**
 * Removes letter case and diacritics, so that `IŞIK`, `ışık` and `isik` are equal. An import
 * derives several keys from each title in turn, so the last result is cached.
 */
export const foldText = memoizeLast((text): string => {
  const lowerCaseText = text.toLowerCase();
  // `normalize` costs a JNI call on Android.
  if (isAscii(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_MARK_PATTERN, '').replaceAll('ı', 'i');
});

/** Returns `text` unchanged when it is not valid percent-encoding, as in `100%`. */
export function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch (error) {
    logErrorOnce('decodePercentEncoding', error);
    return text;
  }
}

/** Splits at the first `separator`. The second part is empty when `separator` is absent. */
export function splitOnce(text: string, separator: string): [string, string] {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Removes any of `characters` from the end. A pattern such as `/-*$/` takes quadratic time. */
export function trimTrailing(text: string, characters: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && characters.includes(text.charAt(endIndex - 1))) endIndex--;
  return text.slice(0, endIndex);
}

/** Joins the non-empty parts of a caption with a middle dot. */
export function joinCaption(parts: (string | number | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
