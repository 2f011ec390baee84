import { eq, inArray } from 'drizzle-orm';

import { parseEpisodeId } from '~/iptv/ids';
import type { ItemType } from '~/iptv/types';

import type { Database } from '../database';
import { categories, items } from './schema';
import { selectStreamCategories } from './scope';

type ItemCategoryIds = {
  /** The categories that list the item under its id. */
  ownCategoryIds: string[];
  /** Those, and the categories that list one of its URLs under another id. */
  streamCategoryIds: string[];
};

/** Ignores the lock. An episode has its series' categories, and an absent item has none. */
export async function listItemCategoryIds(
  database: Database,
  itemType: ItemType,
  itemId: string
): Promise<ItemCategoryIds> {
  const listedId = itemType === 'episode' ? parseEpisodeId(itemId).seriesId : itemId;
  const ownCategories = await database
    .select({ id: categories.id })
    .from(items)
    .innerJoin(categories, eq(categories.position, items.categoryPosition))
    .where(eq(items.id, listedId));
  const streamCategories = await database
    .select({ id: categories.id })
    .from(categories)
    .where(inArray(categories.position, selectStreamCategories(listedId)));
  return {
    ownCategoryIds: ownCategories.map(({ id }) => id),
    streamCategoryIds: streamCategories.map(({ id }) => id),
  };
}
