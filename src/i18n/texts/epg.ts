import type { Texts } from '../types';

export const epgTexts = {
  guide: { en: 'Guide', tr: 'Rehber' },
  now: { en: 'Now', tr: 'Şimdi' },
  tonight: { en: 'Tonight', tr: 'Bu akşam' },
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
  chooseChannel: { en: 'Choose guide channel', tr: 'Rehber kanalını seç' },
  chooseChannelHint: {
    en: 'Which one matches {{name}} right now?',
    tr: 'Şu anda {{name}} ile hangisi eşleşiyor?',
  },
  searchChannels: { en: 'Search the guide’s channels', tr: 'Rehberdeki kanallarda ara' },
  suggestions: { en: 'Suggestions', tr: 'Öneriler' },
  guideChannels: { en: 'Channels in the guide', tr: 'Rehberdeki kanallar' },
  noSuggestions: {
    en: 'The guide has no channel with a similar name. Try searching for another name.',
    tr: 'Rehberde benzer adlı bir kanal yok. Başka bir adla aramayı deneyin.',
  },
  noChannelFound: {
    en: 'The guide has no channel with this name.',
    tr: 'Rehberde bu adla bir kanal yok.',
  },
  automaticMatch: { en: 'Automatic', tr: 'Otomatik' },
  noMatch: { en: 'No match', tr: 'Eşleşme yok' },
  withoutGuide: { en: 'No guide for this channel', tr: 'Bu kanalda rehber gösterme' },
  choiceNotSaved: {
    en: 'Your choice could not be saved. Try again.',
    tr: 'Seçiminiz kaydedilemedi. Yeniden deneyin.',
  },
  channelMissing: {
    en: 'This channel is locked, or no longer in the playlist.',
    tr: 'Bu kanal kilitli veya artık listede yok.',
  },
  retryLabel: { en: 'Retry loading the guide', tr: 'Rehberi yüklemeyi yeniden dene' },
  notFound: { en: 'The guide was not found (404)', tr: 'Rehber bulunamadı (404)' },
  refused: {
    en: 'The guide’s server refused the request ({{httpStatus}})',
    tr: 'Rehber sunucusu isteği reddetti ({{httpStatus}})',
  },
  unreachable: { en: 'The guide’s server is not responding', tr: 'Rehber sunucusu yanıt vermiyor' },
  notAGuide: {
    en: 'The guide link returns something else',
    tr: 'Rehber bağlantısından başka bir içerik geldi',
  },
  incomplete: { en: 'The guide arrived incomplete', tr: 'Rehber eksik geldi' },
  unreadable: { en: 'The guide could not be read', tr: 'Rehber okunamadı' },
  storageFull: { en: 'There is no space for the guide', tr: 'Rehber için yer kalmadı' },
  tooLarge: { en: 'The guide is too large', tr: 'Rehber çok büyük' },
  tooLargeHint: {
    en: 'Ask your provider for a guide with fewer countries.',
    tr: 'Sağlayıcınızdan daha az ülke içeren bir rehber isteyin.',
  },
  unsupportedFormat: {
    en: 'Seyir cannot open {{fileFormat}} guides',
    tr: 'Seyir, {{fileFormat}} biçimindeki rehberleri açamaz',
  },
  unsupportedFormatHint: {
    en: 'Ask your provider for a link that ends in .xml or .xml.gz.',
    tr: 'Sağlayıcınızdan .xml veya .xml.gz ile biten bir bağlantı isteyin.',
  },
  checkLinkHint: {
    en: 'Check the guide link under Advanced in the playlist.',
    tr: 'Listenin Gelişmiş bölümündeki rehber bağlantısını kontrol edin.',
  },
  tryLaterHint: {
    en: 'Seyir will try again by itself.',
    tr: 'Seyir kendiliğinden yeniden deneyecek.',
  },
} satisfies Texts;
