import { z } from 'zod';

import { findAdjacentChannel } from '~/db/catalog/adjacentChannels';
import { listItemPage, type ItemCursor } from '~/db/catalog/itemPages';
import { findItem, type LiveChannel } from '~/db/catalog/items';
import { getMergeKey } from '~/db/catalog/scope';
import type { Page } from '~/db/paging';
import { findFavoriteCursor, type FavoriteCursor } from '~/db/user/favorites';
import { describeItem } from '~/db/user/itemTargets';
import { listOwnChannelPage, type ListContext, type OwnList } from '~/db/user/ownChannels';

const channelListSchema = z.discriminatedUnion('listType', [
  z.object({ listType: z.literal('category'), categoryId: z.string().optional() }),
  z.object({
    listType: z.literal('search'),
    search: z.string(),
    categoryId: z.string().optional(),
  }),
  z.object({
    listType: z.literal('favorites'),
    listId: z.coerce.number().positive().optional().catch(undefined),
    search: z.string().optional(),
  }),
  z.object({
    listType: z.literal('recent'),
    referenceIds: z.string().optional(),
    search: z.string().optional(),
  }),
]);

/** A list that a channel can be chosen from. Its fields fit in a link. */
export type ChannelList = z.infer<typeof channelListSchema>;

export const ALL_CHANNELS: ChannelList = { listType: 'category' };

type ChannelStep = { channelId: string; direction: 1 | -1 };

/** A null `categoryId` selects every category. */
export function createChannelList(categoryId: string | null, search = ''): ChannelList {
  const category = categoryId === null ? {} : { categoryId };
  return search
    ? { listType: 'search', search, ...category }
    : { listType: 'category', ...category };
}

export function isOwnList(list: ChannelList): list is OwnList {
  return list.listType === 'favorites' || list.listType === 'recent';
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
  context: ListContext,
  list: ChannelList,
  { channelId, direction }: ChannelStep
): Promise<string | null> {
  const { scope } = context;
  const channel = await findItem(scope, 'live', channelId);
  // The list can have another version of the playing channel.
  const isPlaying = (row: LiveChannel) =>
    channel !== null && getMergeKey(scope, row) === getMergeKey(scope, channel);

  if (list.listType === 'favorites') return findInFavorites(context, list, channel, direction);
  if (list.listType === 'recent')
    return findInPages(isPlaying, direction, (cursor: FavoriteCursor | null) =>
      listOwnChannelPage(context, list, cursor)
    );
  const categoryId = list.categoryId ?? null;
  if (list.listType === 'search')
    return findInPages(isPlaying, direction, (cursor: ItemCursor | null) =>
      listItemPage(scope, { kind: 'live', categoryId, search: list.search }, cursor)
    );
  const fromPosition = channel?.position ?? 0;
  return (await findAdjacentChannel(scope, { fromPosition, direction, categoryId }))?.id ?? null;
}

async function findInFavorites(
  context: ListContext,
  list: OwnList & { listType: 'favorites' },
  channel: LiveChannel | null,
  direction: ChannelStep['direction']
): Promise<string | null> {
  const {
    userDatabase,
    playlistId,
    scope: { mergesVersions },
  } = context;
  const favoriteList = { playlistId, listId: list.listId ?? null, mergesVersions };
  const ownCursor =
    channel && (await findFavoriteCursor(userDatabase, favoriteList, describeItem(channel)));
  // A null cursor starts at the list's other end.
  for (const cursor of [ownCursor, null]) {
    const [adjacentChannel] = (await listOwnChannelPage(context, list, cursor, direction)).items;
    if (adjacentChannel) return adjacentChannel.id;
  }
  return null;
}

async function findInPages<Cursor>(
  isPlaying: (channel: LiveChannel) => boolean,
  direction: ChannelStep['direction'],
  readPage: (cursor: Cursor | null) => Promise<Page<LiveChannel, Cursor>>
): Promise<string | null> {
  const channels: LiveChannel[] = [];
  let cursor: Cursor | null = null;
  do {
    const page: Page<LiveChannel, Cursor> = await readPage(cursor);
    channels.push(...page.items);
    const index = channels.findIndex(isPlaying);
    const adjacentChannel = index >= 0 && channels[index + direction];
    if (adjacentChannel) return adjacentChannel.id;
    cursor = page.nextCursor;
  } while (cursor !== null);
  return channels.at(direction === 1 ? 0 : -1)?.id ?? null;
}
