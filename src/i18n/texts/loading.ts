import type { Texts } from '../types';

export const loadingTexts = {
  addingTitle: { en: 'Adding “{{name}}”', tr: '“{{name}}” ekleniyor' },
  refreshingTitle: { en: 'Refreshing “{{name}}”', tr: '“{{name}}” yenileniyor' },
  itemsFound: { en: { one: 'item found', other: 'items found' }, tr: 'içerik bulundu' },
  channels: { en: 'Channels', tr: 'Kanal' },
  movies: { en: 'Movies', tr: 'Film' },
  episodes: { en: 'Episodes', tr: 'Bölüm' },
  series: { en: 'Series', tr: 'Dizi' },
  downloading: { en: 'Downloading', tr: 'İndirme' },
  readingFile: { en: 'Reading the file', tr: 'Dosya okunuyor' },
  processing: { en: 'Processing', tr: 'İşleme' },
  done: { en: 'Done', tr: 'Tamamlandı' },
  failed: { en: 'Failed', tr: 'Başarısız' },
  paused: { en: 'Paused', tr: 'Duraklatıldı' },
  continueInBackground: { en: 'Continue in background', tr: 'Arka planda sürdür' },
  playbackNote: {
    en: 'Playback is using your provider’s connection. Loading continues when you stop watching.',
    tr: 'Sağlayıcı bağlantınızı şu anda yayın kullanıyor. İzlemeyi bırakınca yükleme devam eder.',
  },
  channelsFirstNote: {
    en: 'Channels come first. Movies and series follow while you browse.',
    tr: 'Önce kanallar yüklenir. Filmler ve diziler siz gezinirken eklenir.',
  },
  durationNote: {
    en: 'Large playlists can take a few minutes. Keep Seyir open.',
    tr: 'Büyük listeler birkaç dakika sürebilir. Seyir’i açık tutun.',
  },
  smallerLibraryHint: {
    en: {
      one: 'Only 1 item arrived, and your library has {{previousCount}}. Nothing was changed.',
      other:
        'Only {{count}} items arrived, and your library has {{previousCount}}. Nothing was changed.',
    },
    tr: 'Kitaplığınızda {{previousCount}} içerik var, ancak {{count}} içerik geldi. Hiçbir şey değiştirilmedi.',
  },
  cutHint: {
    en: {
      one: 'The download broke off after 1 item.',
      other: 'The download broke off after {{count}} items.',
    },
    tr: 'İndirme {{count}} içerikten sonra kesildi.',
  },
  unsavedEditNote: {
    en: 'This change was not saved. The playlist keeps its previous details.',
    tr: 'Bu değişiklik kaydedilmedi. Liste önceki bilgileriyle duruyor.',
  },
  missingKindHint: {
    en: 'Nothing arrived for the {{tab}} tab. Your library was left as it was.',
    tr: '{{tab}} sekmesi için hiç içerik gelmedi. Kitaplığınız değiştirilmedi.',
  },
  acceptSmallerLibrary: { en: 'Use the smaller library', tr: 'Eksik haliyle kullan' },
  retryLink: { en: 'Try the M3U link again', tr: 'M3U bağlantısını yeniden dene' },
  tryProviderApi: { en: 'Try the provider API instead', tr: 'Sağlayıcı API’si ile dene' },
} satisfies Texts;
