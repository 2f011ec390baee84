import type { Texts } from '../types';

export const countriesTexts = {
  title: { en: 'Your countries', tr: 'Ülkeleriniz' },
  rowTitle: { en: 'Countries', tr: 'Ülkeler' },
  subtitle: { en: '{{count}} in this playlist', tr: 'Bu listede {{count}} ülke var' },
  hint: {
    en: 'See only the channels, movies and series of the countries you pick. Change it later in Settings.',
    tr: 'Kanal, film ve dizilerini görmek istediğiniz ülkeleri seçin. Ayarlar’dan değiştirebilirsiniz.',
  },
  more: { en: 'More countries', tr: 'Listedeki öteki ülkeler' },
  other: { en: 'Other', tr: 'Diğer' },
  'type-none': { en: 'No country', tr: 'Ülkesi belirtilmemiş' },
  'type-language': { en: 'Language', tr: 'Dil' },
  'type-area': { en: 'Region', tr: 'Bölge' },
  showChannels: {
    en: { one: 'Show 1 channel', other: 'Show {{count}} channels' },
    tr: '{{count}} kanalı göster',
  },
  showSelected: { en: 'Show selected', tr: 'Seçilenleri göster' },
  keepChannels: {
    en: { one: 'Keep everything', other: 'Keep all {{count}} channels' },
    tr: '{{count}} kanalın tümü kalsın',
  },
  keepAll: { en: 'Keep everything', tr: 'Tümü kalsın' },
  emptyTitle: { en: 'No countries to choose', tr: 'Seçilecek ülke yok' },
  emptyHint: {
    en: 'This playlist’s categories name no country. You can still hide categories under Edit in the category list.',
    tr: 'Bu listenin kategorilerinde ülke adı geçmiyor. Yine de kategori listesindeki Düzenle ile kategorileri gizleyebilirsiniz.',
  },
} satisfies Texts;
