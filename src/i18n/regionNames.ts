import { getName, registerLocale } from 'i18n-iso-countries';
import english from 'i18n-iso-countries/langs/en.json';
import turkish from 'i18n-iso-countries/langs/tr.json';

import type { Language } from './types';

type Names = Record<Language, string>;

// Hermes has no `Intl.DisplayNames`.
registerLocale(english);
registerLocale(turkish);

const AREA_NAMES: Record<string, Names> = {
  AFRICA: { en: 'Africa', tr: 'Afrika' },
  AMERICAS: { en: 'The Americas', tr: 'Amerika Kıtası' },
  ASIA: { en: 'Asia', tr: 'Asya' },
  CARIBBEAN: { en: 'Caribbean', tr: 'Karayipler' },
  EUROPE: { en: 'Europe', tr: 'Avrupa' },
  EXYU: { en: 'Balkans', tr: 'Balkanlar' },
  LATAM: { en: 'Latin America', tr: 'Latin Amerika' },
  NORDIC: { en: 'Nordic countries', tr: 'İskandinavya' },
};

const LANGUAGE_NAMES: Record<string, Names> = {
  ar: { en: 'Arabic', tr: 'Arapça' },
  bn: { en: 'Bengali', tr: 'Bengalce' },
  en: { en: 'English', tr: 'İngilizce' },
  gu: { en: 'Gujarati', tr: 'Guceratça' },
  hi: { en: 'Hindi', tr: 'Hintçe' },
  kn: { en: 'Kannada', tr: 'Kannadaca' },
  ku: { en: 'Kurdish', tr: 'Kürtçe' },
  ml: { en: 'Malayalam', tr: 'Malayalamca' },
  mr: { en: 'Marathi', tr: 'Marathice' },
  pa: { en: 'Punjabi', tr: 'Pencapça' },
  ta: { en: 'Tamil', tr: 'Tamilce' },
  te: { en: 'Telugu', tr: 'Teluguca' },
  ur: { en: 'Urdu', tr: 'Urduca' },
};

/** Where the library's short name is formal, abbreviated or out of date. */
const COUNTRY_NAMES: Record<string, Partial<Names>> = {
  AE: { en: 'United Arab Emirates' },
  CD: { en: 'DR Congo' },
  GB: { en: 'United Kingdom' },
  HK: { tr: 'Hong Kong' },
  CY: { tr: 'Kıbrıs' },
  KR: { en: 'South Korea' },
  LA: { en: 'Laos' },
  MD: { en: 'Moldova' },
  NL: { en: 'Netherlands' },
  SY: { en: 'Syria' },
  TR: { en: 'Türkiye' },
  US: { tr: 'ABD' },
};

const NAMES_BY_CODE: Record<string, Partial<Names>> = {
  ...AREA_NAMES,
  ...LANGUAGE_NAMES,
  ...COUNTRY_NAMES,
};

/** `code` is a country (`TR`), a language (`ar`) or a group of countries (`EXYU`). */
export function getRegionName(code: string, language: Language): string {
  return NAMES_BY_CODE[code]?.[language] ?? getName(code, language, { select: 'alias' }) ?? code;
}

/** Providers and viewers know the United Kingdom as `UK`. */
export function formatRegionCode(code: string): string {
  return code === 'GB' ? 'UK' : code.toUpperCase();
}
