import type { Texts } from '../types';

export const commonTexts = {
  live: { en: 'Live', tr: 'Canlı' },
  movie: { en: 'Movies', tr: 'Filmler' },
  series: { en: 'Series', tr: 'Diziler' },
  favorites: { en: 'Favorites', tr: 'Favoriler' },
  settings: { en: 'Settings', tr: 'Ayarlar' },
  history: { en: 'History', tr: 'Geçmiş' },
  playlists: { en: 'Playlists', tr: 'Listeler' },
  back: { en: 'Back', tr: 'Geri' },
  close: { en: 'Close', tr: 'Kapat' },
  cancel: { en: 'Cancel', tr: 'Vazgeç' },
  save: { en: 'Save', tr: 'Kaydet' },
  retry: { en: 'Retry', tr: 'Yeniden dene' },
  loading: { en: 'Loading', tr: 'Yükleniyor' },
  clearSearch: { en: 'Clear search', tr: 'Aramayı temizle' },
  showPassword: { en: 'Show password', tr: 'Şifreyi göster' },
  hidePassword: { en: 'Hide password', tr: 'Şifreyi gizle' },
  uncategorized: { en: 'Other', tr: 'Diğer' },
  episodeCode: { en: 'S{{season}} E{{number}}', tr: 'S{{season}} B{{number}}' },
  offlineTitle: { en: 'No connection', tr: 'Bağlantı yok' },
  offlineHint: {
    en: 'You can still browse your saved library.',
    tr: 'Kayıtlı kitaplığınıza göz atabilirsiniz.',
  },
  readErrorTitle: { en: 'This could not be loaded', tr: 'İçerik yüklenemedi' },
  readErrorHint: {
    en: 'Seyir could not read its saved data. Try again.',
    tr: 'Seyir kayıtlı verileri okuyamadı. Yeniden deneyin.',
  },
  storageErrorTitle: { en: 'Seyir could not open your data', tr: 'Seyir verilerinizi açamadı' },
  storageErrorHint: {
    en: 'Nothing was deleted. Free up some space on your phone, then try again.',
    tr: 'Hiçbir şey silinmedi. Telefonunuzda yer açıp yeniden deneyin.',
  },
  unavailableTitle: { en: 'Not in this playlist', tr: 'Bu listede yok' },
  unavailableHint: {
    en: 'Your provider may have removed or renamed it.',
    tr: 'Sağlayıcınız kaldırmış veya adını değiştirmiş olabilir.',
  },
} satisfies Texts;
