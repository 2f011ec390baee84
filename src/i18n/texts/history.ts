import type { Texts } from '../types';

export const historyTexts = {
  today: { en: 'Today', tr: 'Bugün' },
  yesterday: { en: 'Yesterday', tr: 'Dün' },
  liveTv: { en: 'Live TV', tr: 'Canlı TV' },
  watched: { en: 'Watched', tr: 'İzlendi' },
  watch: { en: 'Watch', tr: 'İzle' },
  play: { en: 'Play', tr: 'Oynat' },
  resume: { en: 'Resume', tr: 'Devam et' },
  replay: { en: 'Replay', tr: 'Tekrar izle' },
  remove: { en: 'Remove', tr: 'Kaldır' },
  removeLabel: { en: 'Remove from history: {{title}}', tr: 'Geçmişten kaldır: {{title}}' },
  removeTitle: { en: 'Remove “{{title}}”?', tr: '“{{title}}” kaldırılsın mı?' },
  removeMessage: {
    en: 'It will leave your history, along with any saved position.',
    tr: 'Geçmişinizden kaldırılacak; varsa kaldığınız yer de silinecek.',
  },
  clear: { en: 'Clear', tr: 'Temizle' },
  clearLabel: { en: 'Clear history', tr: 'Geçmişi temizle' },
  clearTitle: { en: 'Clear your history?', tr: 'Geçmiş temizlensin mi?' },
  clearMessage: {
    en: 'Every saved position and watched mark in this playlist will be removed.',
    tr: 'Bu listede kaldığınız yerler ve izlendi işaretleri silinecek.',
  },
  emptyTitle: { en: 'Nothing watched yet', tr: 'Henüz bir şey izlemediniz' },
  emptyHint: {
    en: 'What you watch appears here. Each playlist has its own history.',
    tr: 'İzledikleriniz burada görünür. Her listenin geçmişi ayrı tutulur.',
  },
  browse: { en: 'Browse your library', tr: 'Kitaplığa göz at' },
} satisfies Texts;
