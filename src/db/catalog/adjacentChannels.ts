import { and, asc, desc, gt, lt } from 'drizzle-orm';

import { PAGE_SIZE } from '../paging';
import { matchCategoryFilter } from './itemFilter';
import { selectItems, type CatalogScope, type LiveChannel } from './items';
import { items } from './schema';

type ChannelStep = {
  fromPosition: number;
  direction: 1 | -1;
  /** Null steps through every category. */
  categoryId: string | null;
};

/** Exclusive bounds of the channels to read. Null reads nothing in that direction. */
export type ChannelCursor = { beforePosition: number | null; afterPosition: number | null };

/** The cursor's fields lead to the previous and the next page. */
type ChannelPage = ChannelCursor & { items: LiveChannel[] };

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
      matchCategoryFilter(scope, { kind: 'live', categoryId }, items)
    ),
    orderBy: [order(items.position)],
    limit,
  });
  return direction === 1 ? channels : channels.reverse();
}

/** Returns the next or previous channel, and wraps around at both ends. */
export async function findAdjacentChannel(
  scope: CatalogScope,
  step: ChannelStep
): Promise<LiveChannel | null> {
  const wrapPosition = step.direction === 1 ? 0 : Number.MAX_SAFE_INTEGER;
  for (const fromPosition of [step.fromPosition, wrapPosition]) {
    const [channel] = await listAdjacentChannels(scope, { ...step, fromPosition }, 1);
    if (channel) return channel;
  }
  return null;
}

export async function listChannelPage(
  scope: CatalogScope,
  categoryId: string | null,
  { beforePosition, afterPosition }: ChannelCursor
): Promise<ChannelPage> {
  const listChannels = (fromPosition: number | null, direction: 1 | -1) =>
    fromPosition === null
      ? []
      : listAdjacentChannels(scope, { fromPosition, direction, categoryId }, PAGE_SIZE);
  const earlierChannels = await listChannels(beforePosition, -1);
  const laterChannels = await listChannels(afterPosition, 1);
  return {
    items: [...earlierChannels, ...laterChannels],
    beforePosition: earlierChannels.at(-PAGE_SIZE)?.position ?? null,
    afterPosition: laterChannels.at(PAGE_SIZE - 1)?.position ?? null,
  };
}
