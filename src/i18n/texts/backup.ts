import type { Texts } from '../types';

export const backupTexts = {
  backUp: { en: 'Back up', tr: 'Yedekle' },
  lastOn: { en: 'Last on {{date}}', tr: 'En son {{date}}' },
  backUpTitle: { en: 'Everything in one file', tr: 'Her şey tek dosyada' },
  backUpHint: {
    en: 'Your playlists, favorites, lists, history, category and guide choices, and settings.',
    tr: 'Listeleriniz, favorileriniz, geçmişiniz, kategori ve rehber seçimleriniz ile ayarlarınız.',
  },
  secretsNote: {
    en: 'The file holds no password, full link, guide address or PIN. It does show your usernames and what you watched.',
    tr: 'Dosyada şifre, tam bağlantı, rehber adresi veya PIN yer almaz; kullanıcı adlarınız ve izledikleriniz ise görünür.',
  },
  newDeviceNote: {
    en: 'On a new device, tap Add playlist, then Open a file.',
    tr: 'Yeni cihazınızda önce Liste ekle’ye, sonra Dosya aç’a dokunun.',
  },
  saveFile: { en: 'Save or share the file', tr: 'Dosyayı kaydet veya paylaş' },
  saveFailed: {
    en: 'The backup could not be created. Try again.',
    tr: 'Yedek oluşturulamadı. Yeniden deneyin.',
  },
  restore: { en: 'Restore', tr: 'Geri yükle' },
  chooseTitle: { en: 'Choose a backup', tr: 'Bir yedek seçin' },
  chooseHint: {
    en: 'You will see what it holds before anything changes.',
    tr: 'Hiçbir şey değişmeden önce içinde neler olduğunu göreceksiniz.',
  },
  pinHint: {
    en: 'This backup has locked categories. Choose a PIN to keep them locked.',
    tr: 'Bu yedekte kilitli kategoriler var. Kilitli kalmaları için bir PIN belirleyin.',
  },
  createdOn: { en: 'Backup of {{date}}', tr: '{{date}} tarihli yedek' },
  contents: {
    en: {
      one: 'It holds your settings and 1 playlist. Nothing on this device is deleted.',
      other: 'It holds your settings and {{count}} playlists. Nothing on this device is deleted.',
    },
    tr: 'İçinde ayarlarınız ve {{count}} liste var. Bu cihazdaki hiçbir şey silinmez.',
  },
  favoriteCount: {
    en: { one: '1 favorite', other: '{{count}} favorites' },
    tr: '{{count}} favori',
  },
  listCount: {
    en: { one: '1 channel list', other: '{{count}} channel lists' },
    tr: '{{count}} kanal listesi',
  },
  historyCount: { en: '{{count}} in History', tr: '{{count}} geçmiş kaydı' },
  hiddenCount: {
    en: { one: '1 hidden category', other: '{{count}} hidden categories' },
    tr: '{{count}} gizli kategori',
  },
  lockCount: {
    en: { one: '1 locked category', other: '{{count}} locked categories' },
    tr: '{{count}} kilitli kategori',
  },
  mergeNote: {
    en: 'This playlist is already on this device. What it lacks will be added.',
    tr: 'Bu liste cihazınızda zaten var. Eksik olanlar eklenecek.',
  },
  fileNote: {
    en: 'Seyir will ask for its M3U file when you open this playlist.',
    tr: 'Bu listeyi açtığınızda Seyir M3U dosyasını soracak.',
  },
  guideNote: {
    en: 'Your guide address is not in the backup. Enter it again under Edit, then Advanced.',
    tr: 'Rehber adresiniz yedekte yok. Düzenle’deki Gelişmiş bölümüne yeniden girin.',
  },
  enterLaterNote: {
    en: 'A backup holds no passwords or links. Leave a field empty to enter it later.',
    tr: 'Yedekte şifre ve bağlantı bulunmaz. Daha sonra girmek istediğiniz alanı boş bırakın.',
  },
  restoreThis: { en: 'Restore this backup', tr: 'Bu yedeği geri yükle' },
  restored: { en: 'Backup restored', tr: 'Yedek geri yüklendi' },
  restoreFailed: {
    en: 'The backup could not be restored. Try again.',
    tr: 'Yedek geri yüklenemedi. Yeniden deneyin.',
  },
} satisfies Texts;
