import type { Texts } from '../types';

export const playlistsTexts = {
  add: { en: 'Add playlist', tr: 'Liste ekle' },
  active: { en: 'Active', tr: 'Etkin' },
  itemCount: { en: { one: '1 item', other: '{{count}} items' }, tr: '{{count}} içerik' },
  switchHint: {
    en: 'Tap a playlist to switch to it. Each one keeps its own favorites and history.',
    tr: 'Geçmek istediğiniz listeye dokunun. Her listenin favorileri ve geçmişi ayrı tutulur.',
  },
  refreshing: { en: 'Refreshing…', tr: 'Yenileniyor…' },
  neverRefreshed: { en: 'Not loaded yet', tr: 'Henüz yüklenmedi' },
  refreshedToday: { en: 'Refreshed today at {{time}}', tr: 'Son yenileme: bugün {{time}}' },
  refreshedYesterday: { en: 'Refreshed yesterday at {{time}}', tr: 'Son yenileme: dün {{time}}' },
  refreshedDaysAgo: { en: 'Refreshed {{count}} days ago', tr: 'Son yenileme: {{count}} gün önce' },
  refreshedOn: { en: 'Refreshed {{date}}', tr: 'Son yenileme: {{date}}' },
  expiresOn: { en: 'Expires {{date}}', tr: 'Abonelik bitişi: {{date}}' },
  expiresInDays: {
    en: { one: 'Expires tomorrow', other: 'Expires in {{count}} days' },
    tr: { one: 'Süresi yarın doluyor', other: 'Süresi {{count}} gün sonra doluyor' },
  },
  expiresToday: { en: 'Expires today', tr: 'Süresi bugün doluyor' },
  expiredOn: { en: 'Expired {{date}}', tr: 'Süresi doldu: {{date}}' },
  refresh: { en: 'Refresh', tr: 'Yenile' },
  edit: { en: 'Edit', tr: 'Düzenle' },
  delete: { en: 'Delete', tr: 'Sil' },
  deleteTitle: { en: 'Delete “{{name}}”?', tr: '“{{name}}” silinsin mi?' },
  deleteMessage: {
    en: 'Its library, favorites, history and saved password will be removed.',
    tr: 'Kitaplığı, favorileri, geçmişi ve kayıtlı şifresi silinecek.',
  },
  deleteFailed: { en: 'Could not delete. Try again.', tr: 'Silinemedi. Yeniden deneyin.' },
  refreshPlaylist: { en: 'Refresh playlist', tr: 'Listeyi yenile' },
  missingTitle: { en: 'This playlist needs loading', tr: 'Bu listenin yüklenmesi gerekiyor' },
  missingHint: {
    en: 'Its library is not on this device. Your favorites and history are safe.',
    tr: 'Kitaplığı bu cihazda yok. Favorileriniz ve geçmişiniz yerinde duruyor.',
  },
  reloadingTitle: { en: 'Loading your library', tr: 'Kitaplığınız yükleniyor' },
  enterDetails: { en: 'Enter details', tr: 'Bilgileri gir' },
  missingSecretsHint: {
    en: 'Seyir needs them to play and refresh this playlist.',
    tr: 'Bu listeyi oynatmak ve yenilemek için gerekiyor.',
  },
} satisfies Texts;
