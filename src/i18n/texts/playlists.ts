import type { Texts } from '../types';

export const playlistsTexts = {
  refreshPlaylist: { en: 'Refresh playlist', tr: 'Listeyi yenile' },
  missingTitle: { en: 'This playlist needs loading', tr: 'Bu listenin yüklenmesi gerekiyor' },
  missingHint: {
    en: 'Its library is not on this phone. Your favorites and history are safe.',
    tr: 'Kitaplığı bu telefonda yok. Favorileriniz ve geçmişiniz yerinde duruyor.',
  },
} satisfies Texts;
