import type { Texts } from '../types';

export const storageTexts = {
  errorTitle: { en: 'Seyir could not open your data', tr: 'Seyir verilerinizi açamadı' },
  errorHint: {
    en: 'Nothing was deleted. Free up some space on your device, then try again.',
    tr: 'Hiçbir şey silinmedi. Cihazınızda yer açıp yeniden deneyin.',
  },
  corruptTitle: { en: 'Your data is damaged', tr: 'Verileriniz zarar görmüş' },
  restoreHint: {
    en: 'Seyir has a copy from {{time}}.',
    tr: 'Seyir’de {{time}} tarihli bir kopya var.',
  },
  restoreLost: {
    en: 'Favorites, watch progress and other changes made since then are lost.',
    tr: 'Sonradan eklenen favoriler, izleme geçmişi ve diğer değişiklikler kaybolur.',
  },
  restoreKept: {
    en: 'Everything older comes back. No downloaded file is deleted.',
    tr: 'Daha eski her şey geri gelir. İndirilen hiçbir dosya silinmez.',
  },
  restoreLocks: {
    en: 'All categories stay locked until you review them in Parental Controls.',
    tr: 'Ebeveyn Denetimi’nde gözden geçirene kadar tüm kategoriler kilitli kalır.',
  },
  restore: { en: 'Restore the copy', tr: 'Kopyayı geri yükle' },
  restoreFailed: {
    en: 'The copy could not be restored. Free up some space, then try again.',
    tr: 'Kopya geri yüklenemedi. Biraz yer açıp yeniden deneyin.',
  },
  resetHint: {
    en: 'Seyir has no copy to restore, so you need to start over.',
    tr: 'Geri yüklenecek bir kopya olmadığı için baştan başlamanız gerekiyor.',
  },
  resetLost: {
    en: 'Your playlists, favorites, watch history and downloaded files are erased.',
    tr: 'Listeleriniz, favorileriniz, izleme geçmişiniz ve indirilen dosyalar silinir.',
  },
  resetKept: {
    en: 'Your settings stay, and your subscription is not affected.',
    tr: 'Ayarlarınız kalır, aboneliğiniz etkilenmez.',
  },
  resetLocks: {
    en: 'Your PIN stays, and is needed to add a playlist.',
    tr: 'PIN’iniz kalır ve liste eklerken sorulur.',
  },
  reset: { en: 'Erase and start over', tr: 'Sil ve baştan başla' },
  resetTitle: { en: 'Erase your data?', tr: 'Verileriniz silinsin mi?' },
} satisfies Texts;
