import type { Texts } from '../types';

export const catalogTexts = {
  all: { en: 'All', tr: 'Tümü' },
  'all-movie': { en: 'All Movies', tr: 'Tüm Filmler' },
  'all-series': { en: 'All Series', tr: 'Tüm Diziler' },
  seasonCount: { en: { one: '1 season', other: '{{count}} seasons' }, tr: '{{count}} sezon' },
  'empty-live': { en: 'No channels', tr: 'Kanal yok' },
  'empty-movie': { en: 'No movies', tr: 'Film yok' },
  'empty-series': { en: 'No series', tr: 'Dizi yok' },
  emptyHint: {
    en: 'This playlist has none. Refresh it to check for new ones.',
    tr: 'Bu listede bulunmuyor. Yeni eklenenleri görmek için listeyi yenileyin.',
  },
} satisfies Texts;
