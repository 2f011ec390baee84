import type { Texts } from '../types';

export const categoriesTexts = {
  title: { en: 'Categories', tr: 'Kategoriler' },
  subtitle: { en: '{{count}} in {{tab}}', tr: '{{tab}} · {{count}} kategori' },
  find: { en: 'Find a category', tr: 'Kategori bul' },
  'all-live': { en: 'All channels', tr: 'Tüm kanallar' },
  'all-movie': { en: 'All movies', tr: 'Tüm filmler' },
  'all-series': { en: 'All series', tr: 'Tüm diziler' },
  fromProvider: { en: 'From your provider', tr: 'Sağlayıcınızdan' },
  matchCount: { en: { one: '1 match', other: '{{count}} matches' }, tr: '{{count}} sonuç' },
  locked: { en: 'Locked', tr: 'Kilitli' },
  hidden: { en: 'Hidden', tr: 'Gizli' },
  pinned: { en: 'Pinned', tr: 'Sabit' },
  edit: { en: 'Edit', tr: 'Düzenle' },
  done: { en: 'Done', tr: 'Bitti' },
  editHint: {
    en: 'Pinned categories come first. Hidden ones leave lists and search, but not Favorites.',
    tr: 'Sabitlenenler başta yer alır. Gizlenenler listelerden ve aramadan kalkar, Favoriler’de kalır.',
  },
  pin: { en: 'Pin {{name}}', tr: 'Sabitle: {{name}}' },
  unpin: { en: 'Unpin {{name}}', tr: 'Sabitlemeyi kaldır: {{name}}' },
  hide: { en: 'Hide {{name}}', tr: 'Gizle: {{name}}' },
  show: { en: 'Show {{name}}', tr: 'Göster: {{name}}' },
  hideAll: { en: 'Hide all', tr: 'Tümünü gizle' },
  showAll: { en: 'Show all', tr: 'Tümünü göster' },
  noMatch: {
    en: 'No category has this name. Try fewer letters.',
    tr: 'Bu adda bir kategori yok. Daha az harfle deneyin.',
  },
  saveFailed: { en: 'Could not save the change', tr: 'Değişiklik kaydedilemedi' },
  allExcludedTitle: { en: 'Nothing to show', tr: 'Gösterilecek içerik yok' },
  allExcludedHint: {
    en: 'Every category here is hidden or locked.',
    tr: 'Buradaki tüm kategoriler gizli veya kilitli.',
  },
  choose: { en: 'Choose categories', tr: 'Kategorileri seç' },
} satisfies Texts;
