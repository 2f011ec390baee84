import { sql } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import type { ContentKind } from '~/iptv/types';
import { memoizeWeakly } from '~/utils/memoizeWeakly';

import type { Database } from '../database';

type CategoryLayout = { id: string; position: number; kind: ContentKind; itemCount: number };

/** Items of other kinds can lie between `firstPosition` and `lastPosition`. */
export type KindLayout = {
  firstPosition: number;
  lastPosition: number;
  categoryCount: number;
  itemCount: number;
};

type CatalogLayout = {
  categoriesById: Map<string, CategoryLayout>;
  lastCategoryPosition: number;
  kinds: Record<ContentKind, KindLayout>;
};

// A search reads thousands of scattered rows. Unlike a larger cache, mapped pages can be evicted.
const MAX_MAPPED_BYTES = 256 * 1024 ** 2;

/**
 * The first call for `database` maps its file into memory and reads its layout. The import must
 * have finished: after it, no category or item is added, moved or deleted.
 */
export const loadLayout = memoizeWeakly(async (database: Database): Promise<CatalogLayout> => {
  await database.executeSql(`PRAGMA mmap_size = ${MAX_MAPPED_BYTES}`);
  return readLayout(database);
});

async function readLayout(database: Database): Promise<CatalogLayout> {
  const [json, lastCategoryPosition] = await database.get<[string, number]>(sql`
    SELECT
      json_group_array(json_object('id', id, 'position', position, 'kind', kind, 'itemCount', item_count)),
      coalesce(max(position), 0)
    FROM categories`);
  const categories: CategoryLayout[] = JSON.parse(json);

  async function readKind(kind: ContentKind): Promise<KindLayout> {
    // SQLite reads `min` or `max` from the index only when it is the sole aggregate of its SELECT.
    const [firstPosition, lastPosition] = await database.get<[number, number]>(sql`
      SELECT
        (SELECT coalesce(min(position), 0) FROM items WHERE kind = ${kind}),
        (SELECT coalesce(max(position), 0) FROM items WHERE kind = ${kind})`);
    const kindCategories = categories.filter((category) => category.kind === kind);
    const itemCount = sumBy(kindCategories, 'itemCount');
    return { firstPosition, lastPosition, categoryCount: kindCategories.length, itemCount };
  }

  return {
    categoriesById: new Map(categories.map((category) => [category.id, category])),
    lastCategoryPosition,
    kinds: {
      live: await readKind('live'),
      movie: await readKind('movie'),
      series: await readKind('series'),
    },
  };
}
