import type { Texts } from '../types';

export const epgTexts = {
  guide: { en: 'Guide', tr: 'Rehber' },
  now: { en: 'Now', tr: 'Şimdi' },
  today: { en: 'Today', tr: 'Bugün' },
  yesterday: { en: 'Yesterday', tr: 'Dün' },
  tomorrow: { en: 'Tomorrow', tr: 'Yarın' },
  /** A Day.js format. */
  dayFormat: { en: 'ddd D', tr: 'D ddd' },
  chooseDay: { en: 'Choose a day', tr: 'Gün seçin' },
  onNow: { en: 'On now', tr: 'Şimdi yayında' },
  next: { en: 'Next: {{title}}', tr: 'Sonraki: {{title}}' },
  noProgramme: { en: 'No programme information', tr: 'Program bilgisi yok' },
  noDescription: {
    en: 'Your provider has no description for this programme.',
    tr: 'Sağlayıcınız bu program için açıklama sunmuyor.',
  },
  details: { en: 'Programme details', tr: 'Program ayrıntıları' },
  inArchive: { en: 'Available to replay', tr: 'Tekrar izlenebilir' },
  notInArchive: {
    en: 'This programme has ended and cannot be replayed.',
    tr: 'Bu program sona erdi ve tekrar izlenemiyor.',
  },
  replay: { en: 'Play programme', tr: 'Programı izle' },
  startOver: { en: 'Start over', tr: 'Baştan izle' },
  watchLive: { en: 'Watch channel live', tr: 'Kanalı canlı izle' },
  noGuideTitle: { en: 'No guide yet', tr: 'Henüz rehber yok' },
  noGuideHint: {
    en: 'If your provider gave you a guide link, add it under Advanced in the playlist.',
    tr: 'Sağlayıcınız bir rehber bağlantısı verdiyse listenin Gelişmiş bölümüne ekleyin.',
  },
  programmeMissingTitle: { en: 'Programme not available', tr: 'Program gösterilemiyor' },
  programmeMissingHint: {
    en: 'The schedule has changed, or the channel is locked.',
    tr: 'Yayın akışı değişmiş veya kanal kilitlenmiş olabilir.',
  },
} satisfies Texts;
