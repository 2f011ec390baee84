import { z } from 'zod';

import { findAdjacentChannel } from '~/db/catalog/adjacentChannels';
import { listItemPage, type ItemCursor } from '~/db/catalog/itemPages';
import { findItem, type CatalogScope } from '~/db/catalog/items';
import type { Database } from '~/db/database';
import type { Page } from '~/db/paging';
import { listFavoriteItemPage } from '~/db/user/favoriteItems';
import type { FavoriteCursor } from '~/db/user/favorites';

const channelListSchema = z.discriminatedUnion('listType', [
  z.object({ listType: z.literal('category'), categoryId: z.string().optional() }),
  z.object({
    listType: z.literal('search'),
    search: z.string(),
    categoryId: z.string().optional(),
  }),
  z.object({ listType: z.literal('favorites') }),
]);

/** A list that a channel can be chosen from. Its fields are strings, so they fit in a link. */
export type ChannelList = z.infer<typeof channelListSchema>;

export const ALL_CHANNELS: ChannelList = { listType: 'category' };
export const FAVORITE_CHANNELS: ChannelList = { listType: 'favorites' };

type ListContext = { userDatabase: Database; playlistId: string; scope: CatalogScope };
type ChannelStep = { channelId: string; direction: 1 | -1 };

/** A null `categoryId` selects every category. */
export function createChannelList(categoryId: string | null, search = ''): ChannelList {
  const category = categoryId === null ? {} : { categoryId };
  return search
    ? { listType: 'search', search, ...category }
    : { listType: 'category', ...category };
}

export function parseChannelList(routeParameters: object): ChannelList | undefined {
  return channelListSchema.safeParse(routeParameters).data;
}

/** Wraps around at both ends. A list that has become empty or locked continues through All. */
export async function findAdjacentChannelId(
  context: ListContext,
  list: ChannelList,
  step: ChannelStep
): Promise<string | null> {
  return (await findInList(context, list, step)) ?? findInList(context, ALL_CHANNELS, step);
}

async function findInList(
  { userDatabase, playlistId, scope }: ListContext,
  list: ChannelList,
  step: ChannelStep
): Promise<string | null> {
  if (list.listType === 'favorites')
    return findInPages(step, (cursor: FavoriteCursor | null) =>
      listFavoriteItemPage(scope, { userDatabase, playlistId, kind: 'live' }, cursor)
    );
  const categoryId = list.categoryId ?? null;
  if (list.listType === 'search')
    return findInPages(step, (cursor: ItemCursor | null) =>
      listItemPage(scope, { kind: 'live', categoryId, search: list.search }, cursor)
    );
  const channel = await findItem(scope, 'live', step.channelId);
  const adjacentChannel = await findAdjacentChannel(scope, {
    fromPosition: channel?.position ?? 0,
    direction: step.direction,
    categoryId,
  });
  return adjacentChannel?.id ?? null;
}

async function findInPages<Cursor>(
  { channelId, direction }: ChannelStep,
  readPage: (cursor: Cursor | null) => Promise<Page<{ id: string }, Cursor>>
): Promise<string | null> {
  const channelIds: string[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<{ id: string }, Cursor> = await readPage(cursor);
    channelIds.push(...page.items.map(({ id }) => id));
    const index = channelIds.indexOf(channelId);
    const adjacentId = index >= 0 && channelIds[index + direction];
    if (adjacentId) return adjacentId;
    cursor = page.nextCursor;
  } while (cursor !== null);
  return channelIds.at(direction === 1 ? 0 : -1) ?? null;
}
