import type { Texts } from '../types';

export const filesTexts = {
  open: { en: 'Open a file', tr: 'Dosya aç' },
  unreadable: { en: 'The file could not be read', tr: 'Dosya okunamadı' },
  'unreadable-hint': {
    en: 'Save it to this device, then open it again.',
    tr: 'Dosyayı bu cihaza kaydedip yeniden açın.',
  },
  'too-large': { en: 'The file is larger than {{limit}}', tr: 'Dosya {{limit}} sınırını aşıyor' },
  'too-large-hint': {
    en: 'Check that you chose the right file.',
    tr: 'Doğru dosyayı seçtiğinizden emin olun.',
  },
  'not-playlist': { en: 'This file is not a playlist', tr: 'Bu dosya bir oynatma listesi değil' },
  'not-playlist-hint': {
    en: 'Choose the M3U file from your provider.',
    tr: 'Sağlayıcınızın verdiği M3U dosyasını seçin.',
  },
  'single-stream': { en: 'This file is a single stream', tr: 'Bu dosya tek bir yayına ait' },
  'single-stream-hint': {
    en: 'Ask your provider for your whole channel list.',
    tr: 'Sağlayıcınızdan tüm kanal listenizi isteyin.',
  },
  'not-backup': { en: 'This file is not a Seyir backup', tr: 'Bu dosya bir Seyir yedeği değil' },
  'not-backup-hint': {
    en: 'A backup’s name starts with “seyir-backup”.',
    tr: 'Yedek dosyalarının adı “seyir-backup” ile başlar.',
  },
  'damaged-backup': { en: 'This backup is damaged', tr: 'Bu yedek bozuk' },
  'damaged-backup-hint': {
    en: 'Nothing was changed. Copy the file again, or make a new backup.',
    tr: 'Hiçbir şey değiştirilmedi. Dosyayı yeniden kopyalayın veya yeni bir yedek alın.',
  },
  'newer-backup': {
    en: 'This backup is from a newer Seyir',
    tr: 'Bu yedek Seyir’in daha yeni bir sürümüne ait',
  },
  'newer-backup-hint': {
    en: 'Nothing was changed. Update the app, then open it again.',
    tr: 'Hiçbir şey değiştirilmedi. Uygulamayı güncelleyip yeniden açın.',
  },
} satisfies Texts;
