import type { Texts } from '../types';

export const catalogTexts = {
  all: { en: 'All', tr: 'Tümü' },
  'all-movie': { en: 'All Movies', tr: 'Tüm Filmler' },
  'all-series': { en: 'All Series', tr: 'Tüm Diziler' },
  seasonCount: { en: { one: '1 season', other: '{{count}} seasons' }, tr: '{{count}} sezon' },
  watched: { en: 'Watched', tr: 'İzlendi' },
  sort: { en: 'Sort', tr: 'Sırala' },
  sortBy: { en: 'Sort by', tr: 'Sıralama' },
  'sort-provider': { en: 'Provider order', tr: 'Sağlayıcı sırası' },
  'sort-title': { en: 'Title', tr: 'Ad' },
  'sort-year': { en: 'Year', tr: 'Yıl' },
  'sortHint-provider': { en: 'As in your playlist', tr: 'Listenizdeki gibi' },
  'sortHint-title': { en: 'A to Z', tr: 'A’dan Z’ye' },
  'sortHint-year': { en: 'Newest first', tr: 'Yeniden eskiye' },
  'empty-live': { en: 'No channels', tr: 'Kanal yok' },
  'empty-movie': { en: 'No movies', tr: 'Film yok' },
  'empty-series': { en: 'No series', tr: 'Dizi yok' },
  'failed-live': { en: 'Channels could not be loaded', tr: 'Kanallar yüklenemedi' },
  'failed-movie': { en: 'Movies could not be loaded', tr: 'Filmler yüklenemedi' },
  'failed-series': { en: 'Series could not be loaded', tr: 'Diziler yüklenemedi' },
  failedHint: {
    en: '{{cause}}. If a refresh does not help, your subscription may not include them.',
    tr: '{{cause}}. Yenilemek işe yaramazsa aboneliğinize dahil olmayabilirler.',
  },
  emptyHint: {
    en: 'This playlist has none. Refresh it to check for new ones.',
    tr: 'Bu listede bulunmuyor. Yeni eklenenleri görmek için listeyi yenileyin.',
  },
} satisfies Texts;
