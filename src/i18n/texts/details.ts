import type { Texts } from '../types';

export const detailsTexts = {
  play: { en: 'Play', tr: 'Oynat' },
  season: { en: 'Season {{season}}', tr: '{{season}}. Sezon' },
  episode: { en: 'Episode {{number}}', tr: '{{number}}. Bölüm' },
} satisfies Texts;
