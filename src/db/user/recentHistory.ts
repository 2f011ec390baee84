import { and, desc, eq, gte, sql } from 'drizzle-orm';

import type { Database } from '../database';
import type { HistoryEntry } from './history';
import { history } from './schema.history';

/** Returns the newest unfinished movies that were played to `minPositionSec` or further. */
export function listStartedMovieEntries(
  database: Database,
  playlistId: string,
  { minPositionSec, limit }: { minPositionSec: number; limit: number }
): Promise<HistoryEntry[]> {
  return database
    .select()
    .from(history)
    .where(
      and(
        eq(history.playlistId, playlistId),
        eq(history.itemType, 'movie'),
        eq(history.finished, false),
        gte(history.positionSec, minPositionSec)
      )
    )
    .orderBy(desc(history.updatedAt))
    .limit(limit)
    .all();
}

/** Returns the newest entry of each of the `limit` series that were watched last, newest first. */
export function listLatestEpisodeEntries(
  database: Database,
  playlistId: string,
  limit: number
): Promise<HistoryEntry[]> {
  // In the order of `history_by_time`, DISTINCT keeps the newest row of a series. Unlike GROUP BY,
  // it stops reading at `limit`.
  return database
    .select()
    .from(history)
    .where(
      sql`rowid IN (
        SELECT (
          SELECT rowid FROM history
          WHERE playlist_id = ${playlistId} AND series_id = recent.series_id
          ORDER BY updated_at DESC, season DESC, number DESC LIMIT 1
        ) FROM (
          SELECT DISTINCT series_id FROM history INDEXED BY history_by_time
          WHERE playlist_id = ${playlistId} AND series_id IS NOT NULL
          ORDER BY updated_at DESC LIMIT ${limit}
        ) AS recent
      )`
    )
    .orderBy(desc(history.updatedAt))
    .all();
}
