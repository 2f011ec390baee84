import type { Texts } from '../types';

export const playerTexts = {
  play: { en: 'Play', tr: 'Oynat' },
  pause: { en: 'Pause', tr: 'Duraklat' },
  replay: { en: 'Play again', tr: 'Tekrar oynat' },
  skipBack: { en: 'Back 15 seconds', tr: '15 saniye geri' },
  skipForward: { en: 'Forward 15 seconds', tr: '15 saniye ileri' },
  seconds: { en: '{{seconds}} s', tr: '{{seconds}} sn' },
  position: { en: 'Position', tr: 'Konum' },
  positionValue: { en: '{{position}} of {{duration}}', tr: '{{position}} / {{duration}}' },
  showControls: { en: 'Show controls', tr: 'Denetimleri göster' },
  hideControls: { en: 'Hide controls', tr: 'Denetimleri gizle' },
  rotate: { en: 'Rotate screen', tr: 'Ekranı döndür' },

  playback: { en: 'Playback', tr: 'Oynatma' },
  playbackOptions: { en: 'Playback options', tr: 'Oynatma seçenekleri' },
  speed: { en: 'Speed', tr: 'Hız' },
  rate: { en: '{{count}}x', tr: '{{count}}x' },
  audio: { en: 'Audio', tr: 'Ses' },
  subtitles: { en: 'Subtitles', tr: 'Altyazı' },
  off: { en: 'Off', tr: 'Kapalı' },
  noOtherTracks: { en: 'No other tracks', tr: 'Başka ses parçası yok' },
  numberedTrack: { en: 'Track {{number}}', tr: 'Parça {{number}}' },
  downloadedSubtitle: { en: 'Downloaded subtitle', tr: 'İndirilen altyazı' },
  searchSubtitles: { en: 'Search online subtitles', tr: 'İnternette altyazı ara' },
  sleepTimer: { en: 'Sleep timer', tr: 'Uyku zamanlayıcısı' },
  sleepTime: { en: 'Playback stops at {{time}}.', tr: 'Kapanış saati: {{time}}' },
  engineHint: {
    en: 'No sound or no picture? Try the other engine. VLC has no picture-in-picture.',
    tr: 'Ses veya görüntü yoksa diğer oynatıcıyı deneyin. VLC, resim içinde resim özelliğini desteklemez.',
  },

  pictureInPicture: { en: 'Picture-in-picture', tr: 'Resim içinde resim' },
  pictureInPictureDenied: {
    en: 'Allow picture-in-picture in your phone’s settings.',
    tr: 'Telefon ayarlarından resim içinde resim özelliğini açın.',
  },
  openSettings: { en: 'Open settings', tr: 'Ayarları aç' },
  pictureInPictureUnsupported: {
    en: 'VLC has no picture-in-picture.',
    tr: 'VLC’de resim içinde resim özelliği yok.',
  },
  switchEngine: { en: 'Switch engine', tr: 'Oynatıcıyı değiştir' },

  next: { en: 'Next', tr: 'Sonraki' },
  nextEpisode: { en: 'Next episode', tr: 'Sonraki bölüm' },
  countdown: { en: 'Next episode in {{seconds}} s', tr: 'Sonraki bölüme {{seconds}} sn' },
  playNow: { en: 'Play now', tr: 'Şimdi izle' },

  liveBadge: { en: 'LIVE', tr: 'CANLI' },
  backToLive: { en: 'Back to live', tr: 'Canlı yayına dön' },
  catchup: { en: 'Catch-up', tr: 'Geçmiş yayın' },
  channels: { en: 'Channels', tr: 'Kanallar' },
  nextChannel: { en: 'Next channel', tr: 'Sonraki kanal' },
  previousChannel: { en: 'Previous channel', tr: 'Önceki kanal' },
  variantNotice: {
    en: 'This channel did not start. Playing {{name}} instead.',
    tr: 'Bu kanal açılmadı. Yerine {{name}} oynatılıyor.',
  },

  reconnecting: { en: 'Reconnecting…', tr: 'Yeniden bağlanılıyor…' },
  tryingOtherEngine: { en: 'Trying the other engine…', tr: 'Diğer oynatıcı deneniyor…' },
  tryingVariant: { en: 'Trying {{name}}…', tr: '{{name}} deneniyor…' },
  tryOtherEngine: { en: 'Try other engine', tr: 'Diğer oynatıcıyı dene' },
  failedTitle: { en: 'This stream won’t play', tr: 'Bu yayın açılmıyor' },
  failedHint: {
    en: 'Your provider may be busy, or this format may need the other engine.',
    tr: 'Sağlayıcınız yoğun olabilir ya da bu biçim için diğer oynatıcı gerekebilir.',
  },
  unreachableHint: {
    en: 'It may be offline at your provider.',
    tr: 'Yayın sağlayıcınızda kapalı olabilir.',
  },
  'in-use': {
    en: 'Your subscription is in use on another device',
    tr: 'Aboneliğiniz başka bir cihazda kullanılıyor',
  },
  'in-use-hint': {
    en: 'Stop watching there, wait a moment and try again.',
    tr: 'O cihazda yayını kapatın, biraz bekleyip yeniden deneyin.',
  },
  expired: { en: 'Subscription expired', tr: 'Aboneliğinizin süresi dolmuş' },
  'expired-hint': {
    en: 'Renew it with your provider, then try again.',
    tr: 'Aboneliğinizi sağlayıcınızdan uzatıp yeniden deneyin.',
  },
  protectedTitle: { en: 'This stream is protected', tr: 'Bu yayın korumalı' },
  protectedHint: {
    en: 'It has copy protection (DRM). Watch it in your provider’s own app.',
    tr: 'Kopya koruması (DRM) var. Sağlayıcınızın kendi uygulamasından izleyebilirsiniz.',
  },
  offlineHint: {
    en: 'Playback continues when you are back online.',
    tr: 'Bağlantı gelince yayın kendiliğinden devam eder.',
  },
  stoppedTitle: { en: 'The sleep timer has ended', tr: 'Uyku zamanlayıcısı sona erdi' },
  keepWatching: { en: 'Keep watching', tr: 'İzlemeye devam et' },
  saveFailed: { en: 'Could not save your progress', tr: 'Kaldığınız yer kaydedilemedi' },
} satisfies Texts;
