import { and, desc, eq, gt, gte, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import orderBy from 'lodash/orderBy';

import type { ContentKind } from '~/iptv/types';
import { getArchiveDurationSec } from '~/iptv/xmltv/programmes';
import { getNowSec } from '~/utils/clock';

import type { CatalogScope, ItemByKind } from '../catalog/items';
import { listVersions } from '../catalog/versions';
import type { Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { createPage, PAGE_SIZE, readResolvedPage, type Page } from '../paging';
import { listCatchupEntries } from './catchupHistory';
import { ENTRY_COLUMNS, joinCurrentEntries, type HistoryEntry } from './history';
import { MERGED, type Merging } from './itemReferences';
import { resolvePlayableTargets } from './resolveTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';

/** An entry with its channel or movie, or with its episode's series. */
export type HistoryItem = { id: string; entry: HistoryEntry; item: ItemByKind[ContentKind] };

export type HistoryCursor = Pick<HistoryEntry, 'updatedAt' | 'referenceId'>;

const ENTRY_SELECTION = createJsonSelection<Omit<HistoryEntry, 'programme'>>(ENTRY_COLUMNS);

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
    (pageCursor) => listPageWithCatchup(userDatabase, playlistId, pageCursor, wasPlayed, scope),
    async (entries) => {
      const historyItems = [];
      for (const { target: entry, item } of await resolvePlayableTargets(scope, entries)) {
        const { itemId, programme } = entry;
        if (!programme) historyItems.push({ id: itemId, entry, item });
        else if (await isStillArchived(scope, item, programme.startSec))
          historyItems.push({ id: `${programme.startSec} ${itemId}`, entry, item });
      }
      return historyItems;
    }
  );
}

async function isStillArchived(
  scope: CatalogScope,
  { id, groupKey }: HistoryItem['item'],
  startSec: number
): Promise<boolean> {
  const versions = await listVersions(scope, { kind: 'live', id, groupKey });
  return versions.some(
    ({ streamOptions }) => startSec >= getNowSec() - getArchiveDurationSec(streamOptions)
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
  const query = database
    .select(ENTRY_SELECTION)
    .from(history)
    // CROSS JOIN keeps `history` as the outer loop, so that its index provides the order.
    .crossJoin(itemReferences)
    .where(and(isAfterCursor, condition, joinCurrentEntries(playlistId, merging)))
    .orderBy(desc(history.updatedAt), desc(history.referenceId))
    .limit(PAGE_SIZE);
  return createPage(await readJsonRows(query), getCursor);
}

/** Like `listEntryPage`, with every catch-up programme among the entries. */
export async function listPageWithCatchup(
  database: Database,
  playlistId: string,
  cursor: HistoryCursor | null,
  condition?: SQL,
  merging?: Merging
): Promise<Page<HistoryEntry, HistoryCursor>> {
  const { items } = await listEntryPage(database, playlistId, cursor, condition, merging);
  const entries = [...items, ...(await listCatchupEntries(database, playlistId, cursor))];
  const sortedEntries = orderBy(entries, ['updatedAt', 'referenceId'], ['desc', 'desc']);
  return createPage(sortedEntries.slice(0, PAGE_SIZE), getCursor);
}

function getCursor({ updatedAt, referenceId }: HistoryEntry): HistoryCursor {
  return { updatedAt, referenceId };
}
