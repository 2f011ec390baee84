import { and, desc, eq, gte, sql } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import type { HistoryEntry } from './history';
import { history } from './schema.history';
import { getNumberingKey } from '../catalog/episodeProgress';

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

/** Returns the numbering keys of the watched episodes that follow any of `entries` in its series. */
export async function listLaterWatchedKeys(
  database: Database,
  playlistId: string,
  entries: HistoryEntry[]
): Promise<string[]> {
  const [keysJson] = await database.get<[string]>(sql`
    SELECT json_group_array(${getNumberingKey(history)})
    FROM history AS start CROSS JOIN history
      ON history.playlist_id = start.playlist_id AND history.series_id = start.series_id
    WHERE start.playlist_id = ${playlistId} AND start.item_type = 'episode'
      AND start.item_id IN ${selectValues(entries.map(({ itemId }) => itemId))}
      AND history.finished AND (history.season, history.number) > (start.season, start.number)`);
  return JSON.parse(keysJson);
}
