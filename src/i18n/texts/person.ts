import type { Texts } from '../types';

export const personTexts = {
  opensTitles: { en: 'Lists their movies and series', tr: 'Film ve dizilerini listeler' },
  born: { en: 'Born {{year}}', tr: '{{year}} doğumlu' },
  inLibrary: { en: 'In Your Library', tr: 'Listenizde Olanlar' },
  otherTitles: { en: 'Other Titles', tr: 'Diğer Yapımlar' },
  emptyTitle: { en: 'No titles found', tr: 'Yapım bulunamadı' },
  emptyHint: {
    en: 'There are no movies or series to show for this person.',
    tr: 'Bu kişi için gösterilecek film veya dizi yok.',
  },
  errorTitle: { en: 'Titles could not be loaded', tr: 'Yapımlar yüklenemedi' },
  errorHint: {
    en: 'TMDB did not answer. Try again in a moment.',
    tr: 'TMDB yanıt vermedi. Biraz sonra yeniden deneyin.',
  },
  offlineTitle: { en: 'Titles need a connection', tr: 'Yapımlar için bağlantı gerekli' },
  offlineHint: {
    en: 'They will appear here when you are back online.',
    tr: 'İnternete bağlandığınızda burada görünecekler.',
  },
} satisfies Texts;
