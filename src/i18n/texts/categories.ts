import type { Texts } from '../types';

export const categoriesTexts = {
  title: { en: 'Categories', tr: 'Kategoriler' },
  subtitle: { en: '{{count}} in {{tab}}', tr: '{{tab}} · {{count}} kategori' },
  find: { en: 'Find a category', tr: 'Kategori bul' },
  'all-live': { en: 'All channels', tr: 'Tüm kanallar' },
  'all-movie': { en: 'All movies', tr: 'Tüm filmler' },
  'all-series': { en: 'All series', tr: 'Tüm diziler' },
  'count-live': { en: { one: '1 channel', other: '{{count}} channels' }, tr: '{{count}} kanal' },
  'count-movie': { en: { one: '1 movie', other: '{{count}} movies' }, tr: '{{count}} film' },
  'count-series': { en: '{{count}} series', tr: '{{count}} dizi' },
  fromProvider: { en: 'From your provider', tr: 'Sağlayıcınızdan' },
  hiddenCount: { en: '{{count}} hidden', tr: '{{count}} gizli' },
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
  hideAll: { en: 'Hide all {{count}}', tr: 'Tümünü gizle ({{count}})' },
  showAll: { en: 'Show all {{count}}', tr: 'Tümünü göster ({{count}})' },
  'move-live': { en: 'Move {{name}} to Live', tr: 'Canlı’ya taşı: {{name}}' },
  'move-movie': { en: 'Move {{name}} to Movies', tr: 'Filmler’e taşı: {{name}}' },
  'moveAll-live': { en: 'Move all {{count}} to Live', tr: 'Tümünü Canlı’ya taşı ({{count}})' },
  'moveAll-movie': { en: 'Move all {{count}} to Movies', tr: 'Tümünü Filmler’e taşı ({{count}})' },
  'moveTitle-live': {
    en: { one: 'Move “{{name}}” to Live?', other: 'Move {{count}} categories to Live?' },
    tr: {
      one: '“{{name}}” Canlı’ya taşınsın mı?',
      other: '{{count}} kategori Canlı’ya taşınsın mı?',
    },
  },
  'moveTitle-movie': {
    en: { one: 'Move “{{name}}” to Movies?', other: 'Move {{count}} categories to Movies?' },
    tr: {
      one: '“{{name}}” Filmler’e taşınsın mı?',
      other: '{{count}} kategori Filmler’e taşınsın mı?',
    },
  },
  moveMessage: {
    en: 'Seyir will refresh the playlist now, and keep this choice for later refreshes.',
    tr: 'Seyir listeyi şimdi yenileyecek ve sonraki yenilemelerde de bu seçimi koruyacak.',
  },
  moveConfirm: { en: 'Move', tr: 'Taşı' },
  noMatch: {
    en: 'No categories found. Hidden ones are under Edit.',
    tr: 'Kategori bulunamadı. Gizlenenler Düzenle bölümündedir.',
  },
  saveFailed: { en: 'Could not save the change', tr: 'Değişiklik kaydedilemedi' },
  allExcludedTitle: { en: 'Nothing to show', tr: 'Gösterilecek içerik yok' },
  allExcludedHint: {
    en: 'Every category here is hidden or locked.',
    tr: 'Buradaki tüm kategoriler gizli veya kilitli.',
  },
  choose: { en: 'Choose categories', tr: 'Kategorileri seç' },
} satisfies Texts;
