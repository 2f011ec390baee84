import { parseChannelName } from './names/channels';
import { parseTitleName } from './names/titles';
import type { ItemCategories, ItemRecord } from './types';

type ItemIdentity = Pick<ItemRecord, 'id' | 'keepsRepeats' | 'providerName' | 'imageUrl'>;

// Without a JIT, a spread is several times slower than naming each field.

/** Returns a channel with every field that its name gives. The caller adds its stream. */
export function createChannelRecord(
  { id, keepsRepeats, providerName, imageUrl }: ItemIdentity,
  { category, otherCategories }: ItemCategories,
  epgChannelId: string | null
): ItemRecord {
  const name = parseChannelName(providerName, category.parsedName, epgChannelId);
  return {
    id,
    keepsRepeats,
    category,
    otherCategories,
    providerName,
    imageUrl,
    epgChannelId,
    title: name.displayName,
    nameKey: name.nameKey,
    code: name.code,
    quality: name.quality,
    label: name.label,
    isBackup: name.isBackup,
    isRadio: name.isRadio,
    isEmptySlot: name.isEmptySlot,
  };
}

/** Returns a movie or series with every field that its name gives. The caller adds its stream. */
export function createTitleRecord(
  { id, keepsRepeats, providerName, imageUrl }: ItemIdentity,
  { category, otherCategories }: ItemCategories,
  providerYear: number | null = null
): ItemRecord {
  const name = parseTitleName(providerName, category.parsedName, providerYear);
  return {
    id,
    keepsRepeats,
    category,
    otherCategories,
    providerName,
    imageUrl,
    title: name.title,
    nameKey: name.nameKey,
    code: name.code,
    quality: name.quality,
    label: name.label,
    translation: name.translation,
    year: name.year,
  };
}
