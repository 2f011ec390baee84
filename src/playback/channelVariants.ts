import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { findItemsByTitle } from '~/db/catalog/itemPages';
import type { CatalogScope, LiveChannel } from '~/db/catalog/items';
import { foldText } from '~/utils/text';

// "+" is a word, because "Canal+" and "Channel 4 +1" are not "Canal" and "Channel 4 1".
const WORD_PATTERN = /[\p{L}\p{N}]+|\+/gu;
const VARIANT_TAG_PATTERN =
  /\b(?:(?:full |ultra )?hd|sd|fhd|uhd|4k|hevc|h ?26[45]|(?:720|1080|2160)p|(?:backup|yedek)(?: \d)?)\b/g;

/** Returns `channelName` without letter case, punctuation, and quality or backup tags. */
export function getVariantKey(channelName: string): string {
  // NFKC turns the superscript tags of some providers, such as "ᴴᴰ", into letters.
  const words = foldText(channelName.normalize('NFKC')).match(WORD_PATTERN) ?? [];
  return words.join(' ').replace(VARIANT_TAG_PATTERN, '').replace(/ +/g, ' ').trim();
}

/** Returns the other streams of `channel` that `scope` allows. */
export async function findChannelVariants(
  scope: CatalogScope,
  channel: LiveChannel
): Promise<LiveChannel[]> {
  const variantKey = getVariantKey(channel.name);
  if (variantKey === '') return [];
  const candidates = await findItemsByTitle(scope, 'live', variantKey);
  const variants = candidates.filter(
    ({ name, streamUrl }) => streamUrl !== channel.streamUrl && getVariantKey(name) === variantKey
  );
  // The same name in another category is often another country's feed.
  return sortBy(
    uniqBy(variants, 'streamUrl'),
    ({ categoryId }) => categoryId !== channel.categoryId
  );
}
