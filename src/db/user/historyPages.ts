import { and, desc, eq, gt, or, sql } from 'drizzle-orm';

import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';

import { findItems, type CatalogScope, type ItemByKind } from '../catalog/items';
import type { Database } from '../database';
import { createPage, MIN_PAGE_SIZE, PAGE_SIZE, type Page } from '../paging';
import type { HistoryEntry } from './history';
import { history } from './schema.history';

/** An entry with its channel or movie, or with its episode's series. */
export type HistoryItem = { id: string; entry: HistoryEntry; item: ItemByKind[ContentKind] };

export type HistoryCursor = Pick<HistoryEntry, 'updatedAt' | 'itemId'>;

/**
 * Returns played items, newest first. An entry whose item is absent or outside `scope` is skipped,
 * and reading continues until the page has `MIN_PAGE_SIZE` items.
 */
export async function listHistoryPage(
  userDatabase: Database,
  playlistId: string,
  scope: CatalogScope,
  cursor: HistoryCursor | null
): Promise<Page<HistoryItem, HistoryCursor>> {
  const items: HistoryItem[] = [];
  let nextCursor = cursor;
  do {
    const entryPage = await listEntryPage(userDatabase, playlistId, nextCursor);
    items.push(...(await resolveEntries(scope, entryPage.items)));
    nextCursor = entryPage.nextCursor;
  } while (nextCursor !== null && items.length < MIN_PAGE_SIZE);
  return { items, nextCursor };
}

async function listEntryPage(
  database: Database,
  playlistId: string,
  cursor: HistoryCursor | null
): Promise<Page<HistoryEntry, HistoryCursor>> {
  // Marking a season as watched adds an entry for each episode, which would bury the played ones.
  const wasPlayed = or(eq(history.finished, false), gt(history.durationSec, 0));
  const isAfterCursor = cursor
    ? sql`(${history.updatedAt}, ${history.itemId}) < (${cursor.updatedAt}, ${cursor.itemId})`
    : undefined;
  const entries = await database
    .select()
    .from(history)
    .where(and(eq(history.playlistId, playlistId), isAfterCursor, wasPlayed))
    .orderBy(desc(history.updatedAt), desc(history.itemId))
    .limit(PAGE_SIZE);
  return createPage(entries, ({ updatedAt, itemId }) => ({ updatedAt, itemId }));
}

const getCatalogKind = ({ itemType }: HistoryEntry) =>
  itemType === 'episode' ? 'series' : itemType;
const getCatalogItemId = ({ seriesId, itemId }: HistoryEntry) => seriesId ?? itemId;

async function resolveEntries(
  scope: CatalogScope,
  entries: HistoryEntry[]
): Promise<HistoryItem[]> {
  const itemsById = new Map<string, HistoryItem['item']>();
  for (const kind of CONTENT_KINDS) {
    const itemIds = entries.filter((entry) => getCatalogKind(entry) === kind).map(getCatalogItemId);
    if (itemIds.length === 0) continue;
    for (const item of await findItems(scope, kind, itemIds)) itemsById.set(item.id, item);
  }
  return entries.flatMap((entry) => {
    const item = itemsById.get(getCatalogItemId(entry));
    return item ? [{ id: entry.itemId, entry, item }] : [];
  });
}
