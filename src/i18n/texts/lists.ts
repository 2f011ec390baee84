import type { Texts } from '../types';

export const listsTexts = {
  allFavorites: { en: 'All favorites', tr: 'Tüm favoriler' },
  recent: { en: 'Recent', tr: 'Son izlenen' },
  new: { en: 'New list', tr: 'Yeni liste' },
  edit: { en: 'Edit', tr: 'Düzenle' },
  done: { en: 'Done', tr: 'Bitti' },
  name: { en: 'List name', tr: 'Liste adı' },
  namePlaceholder: { en: 'Match day', tr: 'Maç günü' },
  nameRequired: { en: 'Enter a name', tr: 'Bir ad girin' },
  nameTooLong: { en: 'Use 40 characters or fewer', tr: 'En fazla 40 karakter kullanın' },
  nameTaken: { en: 'Another list has this name', tr: 'Bu adda başka bir liste var' },
  saveFailed: {
    en: 'The list could not be saved. Try again.',
    tr: 'Liste kaydedilemedi. Yeniden deneyin.',
  },
  rename: { en: 'Rename', tr: 'Adını değiştir' },
  renameTitle: { en: 'Rename list', tr: 'Listenin adını değiştir' },
  delete: { en: 'Delete list', tr: 'Listeyi sil' },
  deleteTitle: { en: 'Delete “{{name}}”?', tr: '“{{name}}” silinsin mi?' },
  deleteMessage: {
    en: 'Its channels stay in your library and in your other lists.',
    tr: 'Kanalları kitaplığınızda ve diğer listelerinizde kalır.',
  },
  addChannels: { en: 'Add channels', tr: 'Kanal ekle' },
  addTitle: { en: 'Add to {{name}}', tr: 'Kanal ekle: {{name}}' },
  addCount: {
    en: { one: 'Add 1 channel', other: 'Add {{count}} channels' },
    tr: '{{count}} kanalı ekle',
  },
  alreadyAdded: { en: 'Already added', tr: 'Zaten ekli' },
  discardMessage: {
    en: 'The channels that you selected have not been added.',
    tr: 'Seçtiğiniz kanallar henüz eklenmedi.',
  },
  removeItem: { en: 'Remove {{title}} from this list', tr: 'Bu listeden çıkar: {{title}}' },
  removed: { en: 'Removed from the list', tr: 'Listeden çıkarıldı' },
  position: { en: '{{number}} of {{total}}', tr: '{{number}} / {{total}}' },
  moveUp: { en: 'Move up', tr: 'Yukarı taşı' },
  moveDown: { en: 'Move down', tr: 'Aşağı taşı' },
  moveToTop: { en: 'Move to top', tr: 'En üste taşı' },
  emptyTitle: { en: 'This list is empty', tr: 'Bu liste boş' },
  emptyFavoritesTitle: { en: 'No favorite channels', tr: 'Favori kanal yok' },
  emptyHint: {
    en: 'Add the channels that you watch, in your own order.',
    tr: 'İzlediğiniz kanalları dilediğiniz sırayla ekleyin.',
  },
  emptyRecentTitle: { en: 'No recent channels', tr: 'Henüz kanal izlemediniz' },
  emptyRecentHint: {
    en: 'The channels that you watch appear here.',
    tr: 'İzlediğiniz kanallar burada görünür.',
  },
} satisfies Texts;
