import 'dayjs/locale/tr';

import dayjs from 'dayjs';
import { I18n } from 'i18n-js';
import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import mapValues from 'lodash/mapValues';

import { TEXTS_BY_AREA } from './texts';
import type { Language, Texts } from './types';

type TextsByArea = typeof TEXTS_BY_AREA;

export type TextKey = {
  [Area in keyof TextsByArea]: `${Area}.${keyof TextsByArea[Area] & string}`;
}[keyof TextsByArea];

export type Translator = {
  language: Language;
  /** The parameter `count` selects the plural form, and is formatted with group separators. */
  t(key: TextKey, parameters?: Record<string, string | number>): string;
  formatNumber(value: number): string;
  /** `ratio` is from 0 to 1. It is rounded down, so that 100% means complete. */
  formatPercent(ratio: number): string;
  formatRating(rating: number): string;
  formatByteCount(byteCount: number, options?: { fractionDigitCount?: number }): string;
  /** Rounds to minutes, as in `1 h 26 min`. */
  formatDuration(durationSec: number): string;
  /** `pattern` is a Day.js format, such as `HH:mm` or `D MMM YYYY`. */
  formatDate(date: Date | number | string, pattern: string): string;
};

const BYTE_UNITS = ['KB', 'MB', 'GB'];

export function createTranslator(language: Language): Translator {
  const translations = mapValues(TEXTS_BY_AREA, (texts: Texts) => mapValues(texts, language));
  const i18n = new I18n({ [language]: translations }, { locale: language });
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const percentFormat = new Intl.NumberFormat(language, { style: 'percent' });
  const ratingFormat = new Intl.NumberFormat(language, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const formatNumber = (value: number) => numberFormat.format(value);

  const interpolate = i18n.interpolate;
  i18n.interpolate = (instance, message, options) => {
    const hasCount = options.count !== undefined;
    return interpolate(
      instance,
      hasCount ? message.replaceAll('{{count}}', formatNumber(Number(options.count))) : message,
      options
    );
  };

  return {
    language,
    t: (key, parameters) => i18n.t(key, parameters),
    formatNumber,
    formatPercent: (ratio) => percentFormat.format(floor(ratio, 2)),
    formatRating: (rating) => ratingFormat.format(rating),
    formatDuration(durationSec) {
      const totalMinutes = Math.max(1, Math.round(durationSec / 60));
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      return [
        hours > 0 && i18n.t('common.hours', { hours }),
        minutes > 0 && i18n.t('common.minutes', { minutes }),
      ]
        .filter(Boolean)
        .join(' ');
    },
    formatDate: (date, pattern) => dayjs(date).locale(language).format(pattern),
    formatByteCount(byteCount, { fractionDigitCount = 0 } = {}) {
      const unitIndex = Math.max(
        0,
        BYTE_UNITS.findLastIndex((_, index) => byteCount >= 1024 ** (index + 1))
      );
      const value = ceil(byteCount / 1024 ** (unitIndex + 1), fractionDigitCount);
      return `${formatNumber(value)} ${BYTE_UNITS[unitIndex]}`;
    },
  };
}
