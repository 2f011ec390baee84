import { and, eq, sql, type SQL } from 'drizzle-orm';

import { matchCategories } from './itemFilter';
import { selectItems, type CatalogScope, type LiveChannel } from './items';
import { categories, items } from './schema';

type ChannelStep = {
  fromPosition: number;
  direction: 1 | -1;
  /** Null steps through every category. */
  categoryId: string | null;
};

/** Returns the next or previous channel in provider order, and wraps around at both ends. */
export async function findAdjacentChannel(
  scope: CatalogScope,
  { fromPosition, direction, categoryId }: ChannelStep
): Promise<LiveChannel | null> {
  const [comparison, order] = direction === 1 ? [sql`>`, sql`ASC`] : [sql`<`, sql`DESC`];

  async function findFirstChannel(condition?: SQL): Promise<LiveChannel | undefined> {
    const isListed = and(
      matchCategories(scope, { kind: 'live', categoryId }),
      eq(items.categoryPosition, categories.position),
      condition
    );
    const [channel] = await selectItems(scope, 'live', {
      where: sql`items.position IN (
        SELECT items.position FROM categories CROSS JOIN items
        WHERE ${isListed} ORDER BY items.position ${order} LIMIT 1
      )`,
      limit: 1,
    });
    return channel;
  }

  const channel = await findFirstChannel(sql`items.position ${comparison} ${fromPosition}`);
  return channel ?? (await findFirstChannel()) ?? null;
}
