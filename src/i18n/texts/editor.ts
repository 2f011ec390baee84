import type { Texts } from '../types';

export const editorTexts = {
  newTitle: { en: 'New playlist', tr: 'Yeni liste' },
  editTitle: { en: 'Edit playlist', tr: 'Listeyi düzenle' },
  type: { en: 'Playlist type', tr: 'Liste türü' },
  api: { en: 'Provider API', tr: 'Sağlayıcı API’si' },
  m3u: { en: 'M3U link', tr: 'M3U bağlantısı' },
  name: { en: 'Name', tr: 'Ad' },
  namePlaceholder: { en: 'e.g. Home', tr: 'Örn. Ev' },
  serverUrl: { en: 'Server URL', tr: 'Sunucu adresi' },
  username: { en: 'Username', tr: 'Kullanıcı adı' },
  password: { en: 'Password', tr: 'Şifre' },
  passwordNote: {
    en: 'Your password stays in this phone’s secure storage and is sent only to your provider.',
    tr: 'Şifreniz bu telefonun güvenli alanında saklanır ve yalnızca sağlayıcınıza gönderilir.',
  },
  m3uUrl: { en: 'M3U URL', tr: 'M3U adresi' },
  linkNote: {
    en: 'Your link stays in this phone’s secure storage and is sent only to your provider.',
    tr: 'Bağlantınız bu telefonun güvenli alanında saklanır ve yalnızca sağlayıcınıza gönderilir.',
  },
  secretsMissing: {
    en: 'Passwords and links are not copied to a new phone, so enter yours again. Your favorites and history are safe.',
    tr: 'Şifreler ve bağlantılar yeni telefona aktarılmaz; lütfen yeniden girin. Favorileriniz ve geçmişiniz yerinde duruyor.',
  },
  advanced: { en: 'Advanced', tr: 'Gelişmiş' },
  advancedNote: {
    en: 'Change these only if your provider asks you to, or the guide is missing or shows the wrong times.',
    tr: 'Bunları yalnızca sağlayıcınız isterse ya da rehber eksik veya saatleri yanlışsa değiştirin.',
  },
  automatic: { en: 'Automatic', tr: 'Otomatik' },
  userAgent: { en: 'User-agent', tr: 'User-agent' },
  epgUrl: { en: 'Guide URL', tr: 'Rehber adresi' },
  epgOffset: { en: 'Guide time offset', tr: 'Rehber saat farkı' },
  noOffset: { en: 'None', tr: 'Yok' },
  decreaseOffset: { en: 'Show programmes earlier', tr: 'Programları daha erken göster' },
  increaseOffset: { en: 'Show programmes later', tr: 'Programları daha geç göster' },
  nameRequired: { en: 'Enter a name', tr: 'Bir ad yazın' },
  nameTooLong: { en: 'Use 40 characters or fewer', tr: 'En fazla 40 karakter kullanın' },
  nameTaken: { en: 'Another playlist has this name', tr: 'Bu adda başka bir liste var' },
  urlRequired: {
    en: 'Enter the address from your provider',
    tr: 'Sağlayıcınızın verdiği adresi yazın',
  },
  urlScheme: {
    en: 'Start the address with http:// or https://',
    tr: 'Adres http:// veya https:// ile başlamalı',
  },
  urlInvalid: { en: 'This is not a valid address', tr: 'Bu adres geçerli değil' },
  usernameRequired: { en: 'Enter your username', tr: 'Kullanıcı adınızı yazın' },
  passwordRequired: { en: 'Enter your password', tr: 'Şifrenizi yazın' },
  userAgentInvalid: {
    en: 'Use only English letters, digits and punctuation',
    tr: 'Yalnızca İngilizce harf, rakam ve noktalama işareti kullanın',
  },
  saveFailed: {
    en: 'The playlist could not be saved. Try again.',
    tr: 'Liste kaydedilemedi. Yeniden deneyin.',
  },
} satisfies Texts;
