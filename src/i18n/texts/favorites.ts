import type { Texts } from '../types';

export const favoritesTexts = {
  add: { en: 'Add to Favorites', tr: 'Favorilere ekle' },
  remove: { en: 'Remove from Favorites', tr: 'Favorilerden çıkar' },
  removeItem: { en: 'Remove {{title}} from Favorites', tr: 'Favorilerden çıkar: {{title}}' },
  added: { en: 'Added to Favorites', tr: 'Favorilere eklendi' },
  removed: { en: 'Removed from Favorites', tr: 'Favorilerden çıkarıldı' },
  saveFailed: { en: 'Could not update Favorites', tr: 'Favoriler güncellenemedi' },
  favorite: { en: 'Favorite', tr: 'Favori' },
  emptyTitle: { en: 'No favorites yet', tr: 'Henüz favori yok' },
  'emptyHint-live': {
    en: 'Touch and hold a channel to keep it here. Each playlist has its own favorites.',
    tr: 'Buraya eklemek için bir kanalı basılı tutun. Her listenin favorileri ayrıdır.',
  },
  'emptyHint-movie': {
    en: 'Tap the heart on a movie to keep it here. Each playlist has its own favorites.',
    tr: 'Buraya eklemek için bir filmdeki kalbe dokunun. Her listenin favorileri ayrıdır.',
  },
  'emptyHint-series': {
    en: 'Tap the heart on a series to keep it here. Each playlist has its own favorites.',
    tr: 'Buraya eklemek için bir dizideki kalbe dokunun. Her listenin favorileri ayrıdır.',
  },
  'browse-live': { en: 'Browse channels', tr: 'Kanallara göz at' },
  'browse-movie': { en: 'Browse movies', tr: 'Filmlere göz at' },
  'browse-series': { en: 'Browse series', tr: 'Dizilere göz at' },
} satisfies Texts;
