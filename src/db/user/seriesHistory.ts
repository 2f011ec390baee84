import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import type { HistoryEntry } from './history';
import { history } from './schema.history';
import { getNumberingKey } from '../catalog/episodeProgress';

/** Among episodes that were marked together, the last episode is the latest. */
export function findLatestEpisodeEntry(
  database: Database,
  playlistId: string,
  seriesId: string
): Promise<HistoryEntry | undefined> {
  return database
    .select()
    .from(history)
    .where(and(eq(history.playlistId, playlistId), eq(history.seriesId, seriesId)))
    .orderBy(desc(history.updatedAt), desc(history.season), desc(history.number))
    .limit(1)
    .get();
}

export function listUnfinishedEpisodeEntries(
  database: Database,
  playlistId: string,
  seriesIds: string[]
): Promise<HistoryEntry[]> {
  return database
    .select()
    .from(history)
    .where(
      and(
        eq(history.playlistId, playlistId),
        inArray(history.seriesId, selectValues(seriesIds)),
        eq(history.finished, false)
      )
    )
    .all();
}

/** Reads one JSON array, because mapping thousands of rows would block the JavaScript thread. */
export async function listWatchedEpisodeIds(
  database: Database,
  playlistId: string,
  seriesId: string
): Promise<string[]> {
  const [idsJson] = await database.get<[string]>(sql`
    SELECT json_group_array(item_id) FROM history
    WHERE playlist_id = ${playlistId} AND series_id = ${seriesId} AND finished`);
  return JSON.parse(idsJson);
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
