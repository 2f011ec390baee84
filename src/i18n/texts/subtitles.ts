import type { Texts } from '../types';

export const subtitlesTexts = {
  title: { en: 'Online Subtitles', tr: 'Çevrimiçi Altyazılar' },
  serviceName: { en: 'OpenSubtitles', tr: 'OpenSubtitles' },
  detected: { en: 'Detected', tr: 'Algılandı' },
  corrected: { en: 'Your search', tr: 'Aramanız' },
  episode: {
    en: 'Season {{season}}, Episode {{number}}',
    tr: '{{season}}. Sezon, {{number}}. Bölüm',
  },
  editTitle: { en: 'Correct the title', tr: 'Adı düzelt' },
  titleField: { en: 'Movie or series title', tr: 'Film veya dizi adı' },
  search: { en: 'Search', tr: 'Ara' },
  language: { en: 'Language', tr: 'Dil' },
  resultCount: {
    en: { one: '1 result', other: '{{count}} results' },
    tr: '{{count}} sonuç',
  },
  downloadCount: {
    en: { one: '1 download', other: '{{count}} downloads' },
    tr: '{{count}} indirme',
  },
  hearingImpaired: { en: 'Hearing impaired', tr: 'İşitme engelliler için' },
  applied: { en: 'Applied', tr: 'Kullanılıyor' },
  saved: { en: 'On this device', tr: 'Bu cihazda' },
  download: { en: 'Download', tr: 'İndir' },
  emptyTitle: { en: 'No subtitles found', tr: 'Altyazı bulunamadı' },
  emptyHint: {
    en: 'Try the original title or another language.',
    tr: 'Orijinal adını veya başka bir dili deneyin.',
  },
  searchFailedTitle: { en: 'The search failed', tr: 'Arama yapılamadı' },
  offlineHint: {
    en: 'The search continues when you are back online.',
    tr: 'Bağlantı geldiğinde arama devam edecek.',
  },

  vlcRequired: {
    en: 'Only VLC can display downloaded subtitles.',
    tr: 'İndirilen altyazıları yalnızca VLC gösterebilir.',
  },
  switchToVlc: { en: 'Switch to VLC', tr: 'VLC’ye geç' },
  timing: { en: 'Timing', tr: 'Zamanlama' },
  earlier: { en: 'Earlier', tr: 'Erken' },
  later: { en: 'Later', tr: 'Geç' },
  seconds: { en: '{{seconds}} s', tr: '{{seconds}} sn' },
  shiftEarlier: {
    en: 'Show subtitles {{seconds}} seconds earlier',
    tr: 'Altyazıyı {{seconds}} saniye erken göster',
  },
  shiftLater: {
    en: 'Show subtitles {{seconds}} seconds later',
    tr: 'Altyazıyı {{seconds}} saniye geç göster',
  },

  downloadsToday: { en: 'Downloads today', tr: 'Bugünkü indirmeler' },
  quotaLeft: { en: '{{remaining}} of {{limit}} left', tr: '{{remaining}}/{{limit}} hak kaldı' },
  limitTitle: { en: 'Daily limit reached', tr: 'Günlük sınıra ulaşıldı' },
  resetAtMidnight: {
    en: 'Downloads reset at midnight.',
    tr: 'İndirme hakkınız gece yarısı yenilenir.',
  },
  resetAtTime: {
    en: 'OpenSubtitles resets your downloads at {{time}}.',
    tr: 'OpenSubtitles indirme hakkınızı saat {{time}} itibarıyla yeniler.',
  },
  signInOffer: {
    en: 'Sign in for up to {{limit}} a day.',
    tr: 'Giriş yaparak günde {{limit}} altyazıya kadar indirebilirsiniz.',
  },

  signInTitle: { en: 'More subtitles each day', tr: 'Her gün daha fazla altyazı' },
  signInHint: {
    en: 'Signing in is optional. Depending on your OpenSubtitles account, you get up to {{signedInLimit}} downloads a day instead of {{signedOutLimit}}.',
    tr: 'Giriş yapmak isteğe bağlıdır. OpenSubtitles hesabınıza bağlı olarak günde {{signedOutLimit}} yerine {{signedInLimit}} altyazıya kadar indirebilirsiniz.',
  },
  signedInTitle: { en: 'Signed in as {{username}}', tr: '{{username}} olarak giriş yapıldı' },
  signedInHint: {
    en: 'Signing out deletes your login from this device. Downloaded subtitles stay.',
    tr: 'Çıkış yapınca giriş bilgileriniz bu cihazdan silinir. İndirilen altyazılar kalır.',
  },
  signedOutTitle: { en: 'You were signed out', tr: 'Oturumunuz kapatıldı' },
  signedOutHint: {
    en: 'OpenSubtitles no longer accepts your saved login. Sign in again to use your account’s downloads.',
    tr: 'OpenSubtitles kayıtlı giriş bilgilerinizi artık kabul etmiyor. Hesabınızın indirme haklarını kullanmak için yeniden giriş yapın.',
  },
  continueSignedOut: { en: 'Continue signed out', tr: 'Giriş yapmadan devam et' },
  signedOut: { en: 'Not signed in', tr: 'Giriş yapılmadı' },
  signIn: { en: 'Sign in', tr: 'Giriş yap' },
  signOut: { en: 'Sign out', tr: 'Çıkış yap' },
  username: { en: 'Username', tr: 'Kullanıcı adı' },
  password: { en: 'Password', tr: 'Şifre' },
  loginNote: {
    en: 'Use your opensubtitles.com login, not your IPTV provider’s. It stays in this device’s secure storage.',
    tr: 'IPTV sağlayıcınızın değil, opensubtitles.com hesabınızın bilgilerini girin. Bilgiler bu cihazın güvenli alanında saklanır.',
  },
  usernameRequired: { en: 'Enter your username', tr: 'Kullanıcı adınızı yazın' },
  usernameIsEmail: {
    en: 'Enter your username, not your email address',
    tr: 'E-posta adresinizi değil, kullanıcı adınızı yazın',
  },
  passwordRequired: { en: 'Enter your password', tr: 'Şifrenizi yazın' },

  unreachable: {
    en: 'OpenSubtitles could not be reached. Check your connection and try again.',
    tr: 'OpenSubtitles’a ulaşılamadı. Bağlantınızı kontrol edip yeniden deneyin.',
  },
  refused: {
    en: 'OpenSubtitles refused the request ({{httpStatus}}).',
    tr: 'OpenSubtitles isteği reddetti ({{httpStatus}}).',
  },
  'rate-limited': {
    en: 'OpenSubtitles received too many requests. Try again in a moment.',
    tr: 'OpenSubtitles çok fazla istek aldı. Biraz sonra yeniden deneyin.',
  },
  'quota-exhausted': {
    en: 'You have no downloads left today.',
    tr: 'Bugün için indirme hakkınız kalmadı.',
  },
  'invalid-login': {
    en: 'The username or password is wrong.',
    tr: 'Kullanıcı adı veya şifre yanlış.',
  },
  'invalid-session': {
    en: 'OpenSubtitles asks you to sign in again. You can do that in Settings.',
    tr: 'OpenSubtitles yeniden giriş yapmanızı istiyor. Ayarlar’dan giriş yapabilirsiniz.',
  },
  'invalid-query': {
    en: 'OpenSubtitles cannot search for this title. Try a longer one.',
    tr: 'OpenSubtitles bu adla arama yapamıyor. Daha uzun bir ad deneyin.',
  },
  'invalid-file': {
    en: 'This subtitle file is empty or damaged. Choose another one.',
    tr: 'Bu altyazı dosyası boş veya bozuk. Başka birini seçin.',
  },
  storageFailed: {
    en: 'Seyir could not use this device’s storage. Free up some space and try again.',
    tr: 'Seyir cihazın depolama alanını kullanamadı. Yer açıp yeniden deneyin.',
  },
} satisfies Texts;
