import { and, desc, eq, gt, gte, isNotNull, or, sql, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';

import type { CatalogScope, ItemByKind } from '../catalog/items';
import type { Database } from '../database';
import { createPage, PAGE_SIZE, readResolvedPage, type Page } from '../paging';
import { ENTRY_COLUMNS, joinCurrentEntries, type HistoryEntry } from './history';
import { MERGED, type Merging } from './itemReferences';
import { resolvePlayableTargets } from './resolveTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';

/** An entry with its channel or movie, or with its episode's series. */
export type HistoryItem = { id: string; entry: HistoryEntry; item: ItemByKind[ContentKind] };

export type HistoryCursor = Pick<HistoryEntry, 'updatedAt' | 'referenceId'>;

/** Returns played items, newest first, without those that have no version in `scope`. */
export function listHistoryPage(
  userDatabase: Database,
  playlistId: string,
  scope: CatalogScope,
  cursor: HistoryCursor | null
): Promise<Page<HistoryItem, HistoryCursor>> {
  // Marking a season as watched adds an entry for each episode, so only played entries are listed.
  const wasPlayed = or(eq(history.finished, false), gt(history.durationSec, 0));
  return readResolvedPage(
    cursor,
    (pageCursor) => listEntryPage(userDatabase, playlistId, pageCursor, wasPlayed, scope),
    async (entries) =>
      (await resolvePlayableTargets(scope, entries)).map(({ target, item }) => ({
        id: target.itemId,
        entry: target,
        item,
      }))
  );
}

/** Returns the newest unfinished movies that were played to `minPositionSec` or further. */
export async function listStartedMovieEntries(
  database: Database,
  playlistId: string,
  filter: Merging & { minPositionSec: number; limit: number }
): Promise<HistoryEntry[]> {
  const isStartedMovie = and(
    eq(itemReferences.itemType, 'movie'),
    isNotNull(itemReferences.groupKey),
    eq(history.finished, false),
    gte(history.positionSec, filter.minPositionSec)
  );
  const { items } = await listEntryPage(database, playlistId, null, isStartedMovie, filter);
  return items.slice(0, filter.limit);
}

/** Returns the entries that meet `condition`, newest first, including unlisted and locked ones. */
export async function listEntryPage(
  database: Database,
  playlistId: string,
  cursor: HistoryCursor | null,
  condition?: SQL,
  merging: Merging = MERGED
): Promise<Page<HistoryEntry, HistoryCursor>> {
  const isAfterCursor = cursor
    ? sql`(${history.updatedAt}, ${history.referenceId}) < (${cursor.updatedAt}, ${cursor.referenceId})`
    : undefined;
  const entries = await database
    .select(ENTRY_COLUMNS)
    .from(history)
    // CROSS JOIN keeps `history` as the outer loop, so that its index provides the order.
    .crossJoin(itemReferences)
    .where(and(isAfterCursor, condition, joinCurrentEntries(playlistId, merging)))
    .orderBy(desc(history.updatedAt), desc(history.referenceId))
    .limit(PAGE_SIZE);
  return createPage(entries, ({ updatedAt, referenceId }) => ({ updatedAt, referenceId }));
}
