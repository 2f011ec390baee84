import type { Texts } from '../types';

export const editorTexts = {
  newTitle: { en: 'New playlist', tr: 'Yeni liste' },
  editTitle: { en: 'Edit playlist', tr: 'Listeyi düzenle' },
  name: { en: 'Name', tr: 'Ad' },
  namePlaceholder: { en: 'Home', tr: 'Ev' },
  m3uUrl: { en: 'M3U URL', tr: 'M3U adresi' },
  linkNote: {
    en: 'Your link stays in this phone’s secure storage and is sent only to your provider.',
    tr: 'Bağlantınız bu telefonun güvenli alanında saklanır ve yalnızca sağlayıcınıza gönderilir.',
  },
  nameRequired: { en: 'Enter a name', tr: 'Bir ad yazın' },
  nameTooLong: { en: 'Use 40 characters or fewer', tr: 'En fazla 40 karakter kullanın' },
  nameTaken: { en: 'Another playlist has this name', tr: 'Bu adda başka bir liste var' },
  urlScheme: {
    en: 'Start the address with http:// or https://',
    tr: 'Adres http:// veya https:// ile başlamalı',
  },
  urlInvalid: { en: 'This is not a valid address', tr: 'Bu adres geçerli değil' },
  saveFailed: {
    en: 'The playlist could not be saved. Try again.',
    tr: 'Liste kaydedilemedi. Yeniden deneyin.',
  },
} satisfies Texts;
