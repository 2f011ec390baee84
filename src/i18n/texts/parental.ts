import type { Texts } from '../types';

export const parentalTexts = {
  title: { en: 'Parental Controls', tr: 'Ebeveyn Denetimi' },
  enterPin: { en: 'Enter your PIN', tr: 'PIN’inizi girin' },
  categoryLocked: { en: '“{{name}}” is locked.', tr: '“{{name}}” kilitli.' },
  pinRequired: { en: 'Parental Controls are on.', tr: 'Ebeveyn Denetimi açık.' },
  enteredDigits: {
    en: '{{digitCount}} of {{pinLength}} digits entered',
    tr: '{{pinLength}} rakamdan {{digitCount}} tanesi girildi',
  },
  deleteDigit: { en: 'Delete last digit', tr: 'Son rakamı sil' },
  wrongPin: {
    en: { one: 'Wrong PIN. 1 attempt left.', other: 'Wrong PIN. {{count}} attempts left.' },
    tr: 'PIN yanlış. {{count}} deneme hakkınız kaldı.',
  },
  tooManyAttempts: { en: 'Too many attempts', tr: 'Çok fazla yanlış deneme' },
  tryAgainIn: { en: 'Try again in {{seconds}} s', tr: '{{seconds}} sn sonra yeniden deneyin' },
  checkFailed: {
    en: 'The PIN could not be checked. Try again.',
    tr: 'PIN doğrulanamadı. Yeniden deneyin.',
  },
  readErrorTitle: { en: 'Your PIN could not be read', tr: 'PIN’iniz okunamadı' },
  readErrorHint: {
    en: 'Everything stays locked. Try again, or restart your device.',
    tr: 'Her şey kilitli kalacak. Yeniden deneyin veya cihazınızı kapatıp açın.',
  },
  forgotPin: { en: 'Forgot PIN?', tr: 'PIN’imi unuttum' },
  resetTitle: { en: 'Erase all playlists?', tr: 'Tüm listeler silinsin mi?' },
  resetMessage: {
    en: 'Resetting the PIN erases all playlists, saved logins, favorites and history from this device. You will need your provider’s details to start again. This cannot be undone.',
    tr: 'PIN’i sıfırlarsanız tüm listeler, kayıtlı giriş bilgileri, favoriler ve geçmiş bu cihazdan silinir. Yeniden başlamak için sağlayıcınızın verdiği bilgiler gerekir. Bu işlem geri alınamaz.',
  },
  resetConfirm: { en: 'Erase and reset', tr: 'Sil ve sıfırla' },
  choosePin: { en: 'Choose a new PIN', tr: 'Yeni bir PIN belirleyin' },
  repeatPin: { en: 'Enter it again', tr: 'PIN’i tekrar girin' },
  restoredHint: {
    en: 'Your PIN and playlist logins do not move to a new device. Your favorites and history are still here.',
    tr: 'PIN’iniz ve giriş bilgileriniz yeni cihaza taşınmaz. Favorileriniz ve geçmişiniz yerinde.',
  },
  pinMismatch: {
    en: 'The PINs did not match. Start again.',
    tr: 'PIN’ler eşleşmedi. Baştan deneyin.',
  },
  pinSaveFailed: {
    en: 'The PIN could not be saved. Try again.',
    tr: 'PIN kaydedilemedi. Yeniden deneyin.',
  },
  setupHint: { en: 'Use 4 digits that you will remember.', tr: 'Unutmayacağınız 4 rakam seçin.' },
  pinSaved: { en: 'PIN saved', tr: 'PIN kaydedildi' },
  requirePin: { en: 'Require PIN', tr: 'PIN iste' },
  changePin: { en: 'Change PIN', tr: 'PIN’i değiştir' },
  disableTitle: { en: 'Turn off the PIN?', tr: 'PIN kapatılsın mı?' },
  disableMessage: {
    en: 'Anyone using this device will see every category, adult ones too.',
    tr: 'Bu cihazı kullanan herkes, yetişkin içerik dahil tüm kategorileri görebilir.',
  },
  disableConfirm: { en: 'Turn off', tr: 'PIN’i kapat' },
  lockExplanation: {
    en: 'Adult categories, and any others that you lock, stay out of lists and search until the PIN is entered. They lock again when you leave Seyir.',
    tr: 'Yetişkin kategorileri ve kilitlediğiniz diğer kategoriler, PIN girilene kadar listelerde ve aramada görünmez. Seyir’den çıktığınızda yeniden kilitlenir.',
  },
  playlistExplanation: {
    en: 'Adding, editing or deleting a playlist needs the PIN too.',
    tr: 'Liste eklemek, düzenlemek veya silmek için de PIN gerekir.',
  },
  resetExplanation: {
    en: 'A forgotten PIN can only be reset by erasing all playlists.',
    tr: 'Unutulan PIN ancak tüm listeler silinerek sıfırlanabilir.',
  },
  lockedCategories: { en: 'Locked Categories', tr: 'Kilitli Kategoriler' },
  lockedCount: { en: '{{count}} locked', tr: '{{count}} kilitli' },
  categoriesHint: {
    en: 'Adult categories are marked by their names. Tap “Adult” to correct one; use the switch to lock it.',
    tr: 'Yetişkin kategorileri adlarına göre işaretlenir. Düzeltmek için “Yetişkin”e dokunun, kilitlemek için anahtarı açın.',
  },
  playlistScope: {
    en: 'These locks apply to “{{name}}”. Each playlist has its own.',
    tr: 'Bu kilitler “{{name}}” için geçerlidir. Her listenin kilitleri ayrıdır.',
  },
  adult: { en: 'Adult', tr: 'Yetişkin' },
  adultLabel: { en: 'Adult: {{name}}', tr: 'Yetişkin: {{name}}' },
  lockLabel: { en: 'Lock {{name}}', tr: '{{name}} kategorisini kilitle' },
  lockAll: { en: 'Lock all {{count}}', tr: 'Tümünü kilitle ({{count}})' },
  unlockAll: { en: 'Unlock all {{count}}', tr: 'Tümünü aç ({{count}})' },
  unlockAllButAdult: { en: 'Unlock all but adult', tr: 'Yetişkin hariç aç' },
  unreviewed: { en: 'Not reviewed', tr: 'Onay bekliyor' },
  reviewTitle: {
    en: {
      one: '1 category is locked for review',
      other: '{{count}} categories are locked for review',
    },
    tr: '{{count}} kategori onay bekliyor',
  },
  reviewBannerHint: {
    en: 'Decide in Parental Controls.',
    tr: 'Ebeveyn Denetimi’nde gözden geçirin.',
  },
  reviewNames: { en: '{{names}} and {{count}} more', tr: '{{names}} ve {{count}} kategori daha' },
  reviewHint: {
    en: 'New and restored categories are locked until you review them. Adult ones stay locked either way.',
    tr: 'Yeni ve geri yüklenen kategoriler siz onaylayana kadar kilitlidir. Yetişkin kategorileri her durumda kilitli kalır.',
  },
  openReviewed: {
    en: { one: 'Open the category', other: 'Open {{count}} categories' },
    tr: '{{count}} kategoriyi aç',
  },
  renamedLockTitle: {
    en: {
      one: '1 category may hold locked content',
      other: '{{count}} categories may hold locked content',
    },
    tr: '{{count}} kategoride kilitli içerik olabilir',
  },
  renamedLockHint: {
    en: 'Your provider may have renamed a locked category, or moved its content here.',
    tr: 'Sağlayıcınız kilitli bir kategorinin adını değiştirmiş veya içeriğini buraya taşımış olabilir.',
  },
  openAnyway: { en: 'Open anyway', tr: 'Yine de aç' },
  keepLocked: { en: 'Keep locked', tr: 'Kilitli kalsın' },
  noCategories: { en: 'No categories', tr: 'Kategori yok' },
  noCategoriesHint: {
    en: 'This playlist has none of this type.',
    tr: 'Bu listede bu türde kategori bulunmuyor.',
  },
  noMatchHint: {
    en: 'Check the spelling, or look under another tab.',
    tr: 'Yazımı kontrol edin veya başka bir sekmeye bakın.',
  },
} satisfies Texts;
