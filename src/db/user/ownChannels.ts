import { and, eq, inArray } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';

import { toSearchText } from '~/iptv/searchText';

import type { CatalogScope, LiveChannel } from '../catalog/items';
import { selectValues, type Database } from '../database';
import { readResolvedPage, type Page } from '../paging';
import { listFavoritePage, type FavoriteCursor } from './favorites';
import { listEntryPage, type HistoryCursor } from './historyPages';
import type { ItemTarget } from './itemTargets';
import { resolveTargets } from './resolveTargets';
import { itemReferences } from './schema.itemReferences';

/** Favorites, a named list or Recent. `search` keeps the channels whose name matches it. */
export type OwnList = { search?: string } & (
  | { listType: 'favorites'; listId?: number }
  // Playing a channel moves it to the top, so `referenceIds` fixes the rows and their order.
  | { listType: 'recent'; referenceIds?: string }
);

export type OwnChannel = LiveChannel & { referenceId: number };

export type ListContext = { userDatabase: Database; playlistId: string; scope: CatalogScope };

const RECENT_CHANNEL_COUNT = 20;

/** Returns a Recent list that keeps the order of `channels`. */
export function freezeRecentList(channels: OwnChannel[]): OwnList {
  return {
    listType: 'recent',
    referenceIds: channels.map(({ referenceId }) => referenceId).join(),
  };
}

/** A `direction` of -1 reads Favorites or a named list from its end. */
export async function listOwnChannelPage(
  context: ListContext,
  list: OwnList,
  cursor: FavoriteCursor | null,
  direction: 1 | -1 = 1
): Promise<Page<OwnChannel, FavoriteCursor>> {
  const { userDatabase, playlistId, scope } = context;
  const isMatch = createSearchMatcher(list.search ?? '');
  if (list.listType === 'recent') {
    const channels = await listRecentChannels(context, list.referenceIds?.split(',').map(Number));
    return { items: channels.filter(isMatch), nextCursor: null };
  }
  const { mergesVersions } = scope;
  const favoriteList = { playlistId, listId: list.listId ?? null, mergesVersions };
  return readResolvedPage(
    cursor,
    (pageCursor) => listFavoritePage(userDatabase, favoriteList, 'live', pageCursor, direction),
    async (favorites) => (await resolveChannels(scope, favorites)).filter(isMatch)
  );
}

async function listRecentChannels(
  { userDatabase, playlistId, scope }: ListContext,
  referenceIds: number[] | undefined
): Promise<OwnChannel[]> {
  const condition = and(
    eq(itemReferences.itemType, 'live'),
    referenceIds && inArray(itemReferences.id, selectValues(referenceIds))
  );
  const { items } = await readResolvedPage(
    null,
    (cursor: HistoryCursor | null) => listEntryPage(userDatabase, playlistId, cursor, condition),
    (entries) => resolveChannels(scope, entries)
  );
  const channels = items.slice(0, RECENT_CHANNEL_COUNT);
  return referenceIds
    ? sortBy(channels, ({ referenceId }) => referenceIds.indexOf(referenceId))
    : channels;
}

async function resolveChannels(
  scope: CatalogScope,
  targets: (ItemTarget & { referenceId: number })[]
): Promise<OwnChannel[]> {
  return (await resolveTargets(scope, targets)).flatMap(({ target: { referenceId }, item }) =>
    item.kind === 'live' ? { ...item, referenceId } : []
  );
}

/** Like the catalog's search, it matches the starts of words, in any order. */
function createSearchMatcher(search: string): (channel: LiveChannel) => boolean {
  const words = toSearchText(search).split(' ');
  return ({ name }) => words.every((word) => ` ${toSearchText(name)}`.includes(` ${word}`));
}
