import type { Texts } from '../types';

export const aboutTexts = {
  title: { en: 'About Seyir', tr: 'Seyir Hakkında' },
  version: { en: 'Version {{version}}', tr: 'Sürüm {{version}}' },
  summary: {
    en: 'A player for your own IPTV subscription. Seyir supplies no channels or content.',
    tr: 'Kendi IPTV aboneliğiniz için bir oynatıcı. Seyir kanal veya içerik sunmaz.',
  },
  dataHeading: { en: 'What leaves your device', tr: 'Cihazınızdan çıkan veriler' },
  nothingToUs: { en: 'Nothing goes to us', tr: 'Bize hiçbir şey gönderilmez' },
  noAnalytics: {
    en: 'Seyir has no accounts, servers, ads or analytics.',
    tr: 'Seyir’de hesap, sunucu, reklam veya kullanım takibi yoktur.',
  },
  provider: { en: 'Your provider', tr: 'Sağlayıcınız' },
  providerData: {
    en: 'Receives your login or link, and sees what you open and play. Streams, pictures and guides load from the servers that your playlist names.',
    tr: 'Giriş bilgilerinizi veya bağlantınızı alır; neyi açıp izlediğinizi görür. Yayınlar, görseller ve rehber, listenizde belirtilen sunuculardan yüklenir.',
  },
  tmdbData: {
    en: 'Receives the name, year or TMDB number of a movie, series or cast member that you tap, and your language.',
    tr: 'Dokunduğunuz film, dizi veya oyuncunun adını, yılını ya da TMDB numarasını ve dil tercihinizi alır.',
  },
  subtitleData: {
    en: 'Receives the title, episode and language when you search for subtitles, and your OpenSubtitles login if you sign in.',
    tr: 'Altyazı aradığınızda yapımın adını, bölümünü ve dili; giriş yaparsanız OpenSubtitles hesap bilgilerinizi alır.',
  },
  trailerData: {
    en: 'Opens in your browser only when you play a trailer.',
    tr: 'Yalnızca fragman izlemek istediğinizde tarayıcınızda açılır.',
  },
  ipAddressNote: {
    en: 'Every server that Seyir contacts also sees your IP address.',
    tr: 'Seyir’in bağlandığı her sunucu IP adresinizi de görür.',
  },
  creditsHeading: { en: 'Credits and licenses', tr: 'Kaynaklar ve lisanslar' },
  // TMDB's API terms prescribe the English wording.
  tmdbNotice: {
    en: 'This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.',
    tr: 'Bu uygulama TMDB’yi ve TMDB API’lerini kullanır; ancak TMDB’den destek, sertifika veya başka bir onay almamıştır.',
  },
  vlcNotice: {
    en: 'The VLC player engine uses libVLC, ©\u00a0VideoLAN and the VLC authors. View its source code.',
    tr: 'VLC oynatıcısı libVLC’yi kullanır. ©\u00a0VideoLAN ve VLC geliştiricileri. Kaynak kodunu inceleyin.',
  },
  vlcLicense: {
    en: 'libVLC is licensed under the GNU Lesser General Public License, version 2.1 or later.',
    tr: 'libVLC, GNU Kısıtlı Genel Kamu Lisansı’nın 2.1 veya sonraki bir sürümüyle lisanslanmıştır.',
  },
  copyDiagnostics: { en: 'Copy diagnostics', tr: 'Hata kaydını kopyala' },
  diagnosticsNote: {
    en: 'Copies the errors since Seyir was opened, for a bug report. They hold no address, login or title.',
    tr: 'Sorun bildirebilmeniz için Seyir açıldığından beri oluşan hataları kopyalar. Kayıtta adres, giriş bilgisi veya içerik adı bulunmaz.',
  },
  diagnosticsCopied: { en: 'Diagnostics copied', tr: 'Hata kaydı kopyalandı' },
  copyFailed: { en: 'Diagnostics could not be copied', tr: 'Hata kaydı kopyalanamadı' },
  linkFailed: { en: 'The link could not be opened', tr: 'Bağlantı açılamadı' },
} satisfies Texts;
