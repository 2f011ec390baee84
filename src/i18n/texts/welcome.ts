import type { Texts } from '../types';

export const welcomeTexts = {
  title: { en: 'Welcome to Seyir', tr: 'Seyir’e hoş geldiniz' },
  subtitle: {
    en: 'Live TV, movies and series from your own IPTV subscription, in one library.',
    tr: 'Kendi IPTV aboneliğinizdeki canlı yayınlar, filmler ve diziler tek bir kitaplıkta.',
  },
  bringLogin: {
    en: 'Bring your provider login or M3U link',
    tr: 'Giriş bilgileriniz veya M3U bağlantınız yeterli',
  },
  storedOnDevice: {
    en: 'Your details are stored only on this device',
    tr: 'Bilgileriniz yalnızca bu cihazda saklanır',
  },
  noContent: { en: 'Seyir supplies no channels or content', tr: 'Seyir kanal veya içerik sunmaz' },
} satisfies Texts;
