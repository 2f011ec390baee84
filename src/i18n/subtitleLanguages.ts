import type { Language } from './types';

/** The keys are OpenSubtitles' language codes. Hermes has no `Intl.DisplayNames`. */
export const SUBTITLE_LANGUAGE_NAMES = {
  tr: { en: 'Turkish', tr: 'Türkçe' },
  en: { en: 'English', tr: 'İngilizce' },
  sq: { en: 'Albanian', tr: 'Arnavutça' },
  ar: { en: 'Arabic', tr: 'Arapça' },
  bs: { en: 'Bosnian', tr: 'Boşnakça' },
  bg: { en: 'Bulgarian', tr: 'Bulgarca' },
  'zh-cn': { en: 'Chinese (Simplified)', tr: 'Çince (Basitleştirilmiş)' },
  hr: { en: 'Croatian', tr: 'Hırvatça' },
  cs: { en: 'Czech', tr: 'Çekçe' },
  da: { en: 'Danish', tr: 'Danca' },
  nl: { en: 'Dutch', tr: 'Felemenkçe' },
  fi: { en: 'Finnish', tr: 'Fince' },
  fr: { en: 'French', tr: 'Fransızca' },
  de: { en: 'German', tr: 'Almanca' },
  el: { en: 'Greek', tr: 'Yunanca' },
  he: { en: 'Hebrew', tr: 'İbranice' },
  hi: { en: 'Hindi', tr: 'Hintçe' },
  hu: { en: 'Hungarian', tr: 'Macarca' },
  it: { en: 'Italian', tr: 'İtalyanca' },
  ja: { en: 'Japanese', tr: 'Japonca' },
  ko: { en: 'Korean', tr: 'Korece' },
  ku: { en: 'Kurdish', tr: 'Kürtçe' },
  no: { en: 'Norwegian', tr: 'Norveççe' },
  fa: { en: 'Persian', tr: 'Farsça' },
  pl: { en: 'Polish', tr: 'Lehçe' },
  'pt-pt': { en: 'Portuguese', tr: 'Portekizce' },
  'pt-br': { en: 'Portuguese (Brazil)', tr: 'Portekizce (Brezilya)' },
  ro: { en: 'Romanian', tr: 'Rumence' },
  ru: { en: 'Russian', tr: 'Rusça' },
  sr: { en: 'Serbian', tr: 'Sırpça' },
  es: { en: 'Spanish', tr: 'İspanyolca' },
  sv: { en: 'Swedish', tr: 'İsveççe' },
  uk: { en: 'Ukrainian', tr: 'Ukraynaca' },
} satisfies Record<string, Record<Language, string>>;

export type SubtitleLanguage = keyof typeof SUBTITLE_LANGUAGE_NAMES;

const PINNED_LANGUAGES: SubtitleLanguage[] = ['tr', 'en'];

/** Returns Turkish and English, then the others by their names in `interfaceLanguage`. */
export function listSubtitleLanguages(interfaceLanguage: Language): SubtitleLanguage[] {
  const collator = new Intl.Collator(interfaceLanguage);
  const getName = (code: SubtitleLanguage) => SUBTITLE_LANGUAGE_NAMES[code][interfaceLanguage];
  const otherLanguages = (Object.keys(SUBTITLE_LANGUAGE_NAMES) as SubtitleLanguage[])
    .filter((code) => !PINNED_LANGUAGES.includes(code))
    .sort((first, second) => collator.compare(getName(first), getName(second)));
  return [...PINNED_LANGUAGES, ...otherLanguages];
}
