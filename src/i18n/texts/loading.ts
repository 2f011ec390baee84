import type { Texts } from '../types';

export const loadingTexts = {
  addingTitle: { en: 'Adding “{{name}}”', tr: '“{{name}}” ekleniyor' },
  refreshingTitle: { en: 'Refreshing “{{name}}”', tr: '“{{name}}” yenileniyor' },
  itemsFound: { en: { one: 'item found', other: 'items found' }, tr: 'içerik bulundu' },
  channels: { en: 'Channels', tr: 'Kanal' },
  movies: { en: 'Movies', tr: 'Film' },
  episodes: { en: 'Episodes', tr: 'Bölüm' },
  series: { en: 'Series', tr: 'Dizi' },
  downloading: { en: 'Downloading', tr: 'İndiriliyor' },
  processing: { en: 'Processing', tr: 'İşleniyor' },
  done: { en: 'Done', tr: 'Tamamlandı' },
  failed: { en: 'Failed', tr: 'Başarısız' },
  durationNote: {
    en: 'Large playlists can take a few minutes.',
    tr: 'Büyük listeler birkaç dakika sürebilir.',
  },
} satisfies Texts;
