import type { Texts } from '../types';

export const searchTexts = {
  title: { en: 'Search', tr: 'Ara' },
  'field-all': { en: 'Search everything', tr: 'Her yerde ara' },
  'field-live': { en: 'Search channels', tr: 'Kanal ara' },
  'field-movie': { en: 'Search movies', tr: 'Film ara' },
  'field-series': { en: 'Search series', tr: 'Dizi ara' },
  fieldWithChannelCount: { en: 'Search {{count}} channels', tr: '{{count}} kanalda ara' },
  fieldInCategory: { en: 'Search in {{name}}', tr: '{{name}} içinde ara' },
  everywhere: { en: 'Search everywhere for “{{query}}”', tr: 'Her yerde ara: “{{query}}”' },
  promptTitle: { en: 'Search your library', tr: 'Kitaplığınızda arayın' },
  promptHint: {
    en: 'Type the start of any word in the name of a channel, programme, movie or series.',
    tr: 'Kanal, program, film veya dizi adındaki herhangi bir sözcüğün başını yazın.',
  },
  noResultsTitle: { en: 'No results', tr: 'Sonuç yok' },
  noResultsHint: {
    en: 'Check the spelling, or try fewer words.',
    tr: 'Yazımı kontrol edin veya daha az sözcükle deneyin.',
  },
  onTv: { en: 'On TV', tr: 'TV’de' },
  eventChannels: { en: 'Event channels', tr: 'Etkinlik kanalları' },
  'count-onTv': {
    en: { one: '1 programme', other: '{{total}} programmes' },
    tr: '{{total}} program',
  },
  'count-live': { en: { one: '1 channel', other: '{{total}} channels' }, tr: '{{total}} kanal' },
  'count-movie': { en: { one: '1 movie', other: '{{total}} movies' }, tr: '{{total}} film' },
  'count-series': { en: '{{total}} series', tr: '{{total}} dizi' },
  hiddenMatches: {
    en: '{{total}} more in hidden categories',
    tr: 'Gizli kategorilerde {{total}} sonuç daha',
  },
  hiddenIncluded: {
    en: 'Includes {{total}} from hidden categories',
    tr: 'Gizli kategorilerden {{total}} sonuç dahil',
  },
  showAll: { en: 'Show {{results}}', tr: 'Tümünü göster: {{results}}' },
} satisfies Texts;
