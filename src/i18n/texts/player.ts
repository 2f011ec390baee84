import type { Texts } from '../types';

export const playerTexts = {
  play: { en: 'Play', tr: 'Oynat' },
  pause: { en: 'Pause', tr: 'Duraklat' },
  failedTitle: { en: 'This stream will not play', tr: 'Bu yayın açılmıyor' },
  failedHint: {
    en: 'It may be offline at your provider.',
    tr: 'Yayın sağlayıcınızda kapalı olabilir.',
  },
  offlineHint: { en: 'Connect to the internet to watch.', tr: 'İzlemek için internete bağlanın.' },
} satisfies Texts;
