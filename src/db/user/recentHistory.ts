import { and, desc, eq, gte, inArray, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { ENTRY_COLUMNS, joinCurrentEntries, type HistoryEntry } from './history';
import { listEntryPage } from './historyPages';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import { EPISODE_RECENCY } from './seriesHistory';

/** Returns the newest unfinished movies that were played to `minPositionSec` or further. */
export async function listStartedMovieEntries(
  database: Database,
  playlistId: string,
  { minPositionSec, limit }: { minPositionSec: number; limit: number }
): Promise<HistoryEntry[]> {
  const isStartedMovie = and(
    eq(itemReferences.itemType, 'movie'),
    isNotNull(itemReferences.groupKey),
    eq(history.finished, false),
    gte(history.positionSec, minPositionSec)
  );
  return (await listEntryPage(database, playlistId, null, isStartedMovie)).items.slice(0, limit);
}

/** Returns the newest entry of each of the `limit` series that were watched last, newest first. */
export function listLatestEpisodeEntries(
  database: Database,
  playlistId: string,
  limit: number
): Promise<HistoryEntry[]> {
  // Unlike GROUP BY, DISTINCT stops reading `history_by_time` at `limit`.
  const recentGroupKeys = sql`(
    SELECT DISTINCT group_key FROM history INDEXED BY history_by_time
    CROSS JOIN item_references ON id = reference_id
    WHERE playlist_id = ${playlistId} AND item_type = 'episode' AND group_key IS NOT NULL
    ORDER BY updated_at DESC LIMIT ${limit}
  )`;
  return (
    database
      // SQLite takes the other columns from the row that has this maximum.
      .select({ ...ENTRY_COLUMNS, recency: max(EPISODE_RECENCY) })
      .from(history)
      .innerJoin(itemReferences, joinCurrentEntries(playlistId))
      .where(inArray(itemReferences.groupKey, recentGroupKeys))
      .groupBy(itemReferences.groupKey)
      .orderBy(desc(history.updatedAt))
      .all()
  );
}
