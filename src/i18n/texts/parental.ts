import type { Texts } from '../types';

export const parentalTexts = {
  title: { en: 'Parental Controls', tr: 'Ebeveyn Denetimi' },
  enterPin: { en: 'Enter your PIN', tr: 'PIN’inizi girin' },
  subjectLocked: { en: '“{{name}}” is locked.', tr: '“{{name}}” kilitli.' },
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
    en: 'Everything stays locked. Try again, or restart your phone.',
    tr: 'Her şey kilitli kalacak. Yeniden deneyin veya telefonunuzu kapatıp açın.',
  },
  choosePin: { en: 'Choose a new PIN', tr: 'Yeni bir PIN belirleyin' },
  repeatPin: { en: 'Enter it again', tr: 'PIN’i tekrar girin' },
  restoredHint: {
    en: 'Your PIN and playlist logins do not move to a new phone. Your favorites and history are still here.',
    tr: 'PIN’iniz ve giriş bilgileriniz yeni telefona taşınmaz. Favorileriniz ve geçmişiniz yerinde.',
  },
  pinMismatch: {
    en: 'The PINs did not match. Start again.',
    tr: 'PIN’ler eşleşmedi. Baştan deneyin.',
  },
  pinSaveFailed: {
    en: 'The PIN could not be saved. Try again.',
    tr: 'PIN kaydedilemedi. Yeniden deneyin.',
  },
} satisfies Texts;
