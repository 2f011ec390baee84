import { and, asc, desc, gt, lt, sql, type Column } from 'drizzle-orm';

import { PAGE_SIZE } from '../paging';
import { matchFirstVersions } from './itemFilter';
import { selectItems, type LiveChannel } from './items';
import { items } from './schema';
import { getMergeKey, type CatalogScope } from './scope';

type ChannelStep = {
  fromPosition: number;
  direction: 1 | -1;
  /** Null steps through every category. */
  categoryId: string | null;
};

/** Exclusive bounds of the channels to read. Null reads nothing in that direction. */
type PageBounds = { beforePosition: number | null; afterPosition: number | null };

/** `aroundPosition` starts at that version's group, or at the top of a list that lacks it. */
export type ChannelCursor = PageBounds | { aroundPosition: number };

/** Its bounds lead to the previous and the next page. */
type ChannelPage = PageBounds & { items: LiveChannel[] };

/** Returns the `limit` channels that are nearest to `fromPosition`, in provider order. */
async function listAdjacentChannels(
  scope: CatalogScope,
  { fromPosition, direction, categoryId }: ChannelStep,
  limit: number
): Promise<LiveChannel[]> {
  const [compare, order] = direction === 1 ? [gt, asc] : [lt, desc];
  const channels = await selectItems(scope, 'live', {
    where: and(
      compare(items.position, fromPosition),
      matchFirstVersions(scope, { kind: 'live', categoryId })
    ),
    orderBy: [order(items.position)],
    limit,
  });
  return direction === 1 ? channels : channels.reverse();
}

/**
 * Returns the position at which a list displays the group of the version at `position`, or
 * null when the list does not have that group.
 */
async function findListedPosition(
  scope: CatalogScope,
  categoryId: string | null,
  position: number
): Promise<number | null> {
  const mergeKey = getMergeKey<Column>(scope, items);
  const ownKey = sql`(SELECT ${mergeKey} FROM items WHERE position = ${position})`;
  const [channel] = await selectItems(scope, 'live', {
    where: and(
      sql`items.position IN (SELECT position FROM items WHERE ${mergeKey} = ${ownKey})`,
      matchFirstVersions(scope, { kind: 'live', categoryId })
    ),
  });
  return channel?.position ?? null;
}

/** Returns the channel after or before the group at `fromPosition`, and wraps around at both ends. */
export async function findAdjacentChannel(
  scope: CatalogScope,
  step: ChannelStep
): Promise<LiveChannel | null> {
  const wrapPosition = step.direction === 1 ? 0 : Number.MAX_SAFE_INTEGER;
  const listedPosition = await findListedPosition(scope, step.categoryId, step.fromPosition);
  for (const fromPosition of [listedPosition ?? step.fromPosition, wrapPosition]) {
    const [channel] = await listAdjacentChannels(scope, { ...step, fromPosition }, 1);
    if (channel) return channel;
  }
  return null;
}

export async function listChannelPage(
  scope: CatalogScope,
  categoryId: string | null,
  cursor: ChannelCursor
): Promise<ChannelPage> {
  if ('aroundPosition' in cursor) {
    const position = (await findListedPosition(scope, categoryId, cursor.aroundPosition)) ?? 0;
    return listChannelPage(scope, categoryId, {
      beforePosition: position,
      afterPosition: position - 1,
    });
  }
  const listChannels = (fromPosition: number | null, direction: 1 | -1) =>
    fromPosition === null
      ? []
      : listAdjacentChannels(scope, { fromPosition, direction, categoryId }, PAGE_SIZE);
  const earlierChannels = await listChannels(cursor.beforePosition, -1);
  const laterChannels = await listChannels(cursor.afterPosition, 1);
  return {
    items: [...earlierChannels, ...laterChannels],
    beforePosition: earlierChannels.at(-PAGE_SIZE)?.position ?? null,
    afterPosition: laterChannels.at(PAGE_SIZE - 1)?.position ?? null,
  };
}
