import type { Texts } from '../types';

export const pendingItemsTexts = {
  'found-movie': {
    en: { one: 'movie found so far', other: 'movies found so far' },
    tr: 'film bulundu',
  },
  'found-series': { en: 'series found so far', tr: 'dizi bulundu' },
  channels: { en: 'Channels', tr: 'Kanallar' },
  ready: { en: '{{count}} ready', tr: '{{count}} kanal hazır' },
  downloading: { en: 'Downloading', tr: 'İndiriliyor' },
  processing: { en: 'Processing', tr: 'İşleniyor' },
  waiting: { en: 'Waiting', tr: 'Sırada' },
  watchNote: {
    en: 'You can watch while the rest is added.',
    tr: 'Kalanı beklemeden izlemeye başlayabilirsiniz.',
  },
  offlineNote: {
    en: 'Movies and series are added when you are back online.',
    tr: 'Filmler ve diziler, bağlantı geri geldiğinde eklenir.',
  },
  retryNote: {
    en: 'Your channels are ready. Seyir will try movies and series again later.',
    tr: 'Kanallarınız hazır. Seyir, filmleri ve dizileri daha sonra yeniden deneyecek.',
  },
  watchLive: { en: 'Watch live TV', tr: 'Canlı TV izle' },
  loadNow: { en: 'Load now', tr: 'Şimdi yükle' },
} satisfies Texts;
