import { toSearchText } from './searchText';

// No word has `zzz`, so `czzz` sorts after every word that starts with `c`, and before `d`.
const TURKISH_LETTER_KEYS: Record<string, string> = {
  ç: 'czzz',
  Ç: 'czzz',
  ğ: 'gzzz',
  Ğ: 'gzzz',
  ı: 'hzzz',
  I: 'hzzz',
  İ: 'i',
  ö: 'ozzz',
  Ö: 'ozzz',
  ş: 'szzz',
  Ş: 'szzz',
  ü: 'uzzz',
  Ü: 'uzzz',
};
const TURKISH_LETTER_PATTERN = new RegExp(`[${Object.keys(TURKISH_LETTER_KEYS).join('')}]`, 'g');
const NUMBER_PATTERN = /\d+/g;
const NUMBER_WIDTH = 8;

// Providers send no vote count. A higher average comes only from a handful of votes.
const MAX_CREDIBLE_RATING = 9.5;
export const AVERAGE_RATING = 5;

/** SQLite has no collation for a locale, so this key has Turkish order and puts 2 before 10. */
export function toTitleSortKey(title: string): string {
  const text = title.replace(TURKISH_LETTER_PATTERN, (letter) => TURKISH_LETTER_KEYS[letter] ?? '');
  return toSearchText(text).replace(NUMBER_PATTERN, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

/** Ascends from the best rating to none. A rating above 9.5 sorts as an average one. */
export function toRatingSortKey(rating: number | null): number {
  if (rating === null) return 0;
  return -(rating > MAX_CREDIBLE_RATING ? AVERAGE_RATING : rating);
}
