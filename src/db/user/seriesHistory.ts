import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { createEpisodeId } from '~/iptv/ids';

import { selectValues, type Database } from '../database';
import { ENTRY_COLUMNS, joinCurrentEntries, type HistoryEntry } from './history';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import { getNumberingKey, type EpisodeNumbering } from '../catalog/episodeProgress';
import type { Series } from '../catalog/items';

// These functions read the entries of every version of a series, and return them with the episode
// ids of the version that they are given.

/** Text that sorts by season and number. */
export const EPISODE_ORDER = sql`printf('%06d%06d', ${itemReferences.season}, ${itemReferences.number})`;

/** Among episodes that were marked together, the last episode is the latest. */
export const EPISODE_RECENCY = sql`${history.updatedAt} || ${EPISODE_ORDER}`;

function convertToVersion(entry: HistoryEntry, series: Series): HistoryEntry {
  return {
    ...entry,
    seriesId: series.id,
    itemId: createEpisodeId(series.id, entry.episodeKey ?? ''),
  };
}

export async function findLatestEpisodeEntry(
  database: Database,
  playlistId: string,
  series: Series
): Promise<HistoryEntry | undefined> {
  const entry = await database
    .select(ENTRY_COLUMNS)
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId))
    .where(eq(itemReferences.groupKey, series.groupKey))
    .orderBy(desc(EPISODE_RECENCY))
    .limit(1)
    .get();
  return entry && convertToVersion(entry, series);
}

export async function listUnfinishedEpisodeEntries(
  database: Database,
  playlistId: string,
  seriesList: Series[]
): Promise<HistoryEntry[]> {
  const groupKeys = seriesList.map(({ groupKey }) => groupKey);
  const entries = await database
    .select(ENTRY_COLUMNS)
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId))
    .where(
      and(inArray(itemReferences.groupKey, selectValues(groupKeys)), eq(history.finished, false))
    );
  return seriesList.flatMap((series) =>
    entries
      .filter(({ groupKey }) => groupKey === series.groupKey)
      .map((entry) => convertToVersion(entry, series))
  );
}

/** Reads one JSON array, because mapping thousands of rows would block the JavaScript thread. */
export async function listWatchedEpisodeIds(
  database: Database,
  playlistId: string,
  series: Series
): Promise<string[]> {
  const [keysJson] = await database.get<[string]>(sql`
    SELECT json_group_array(episode_key)
    FROM history JOIN item_references ON ${joinCurrentEntries(playlistId)}
    WHERE group_key = ${series.groupKey} AND finished`);
  return JSON.parse(keysJson).map((key: string) => createEpisodeId(series.id, key));
}

/** Returns the numbering keys of the watched episodes that follow any of `starts` in its series. */
export async function listLaterWatchedKeys(
  database: Database,
  playlistId: string,
  starts: (EpisodeNumbering & { series: Series })[]
): Promise<string[]> {
  const startRows = starts.map(({ series: { id, groupKey }, season, number }) => ({
    id,
    groupKey,
    season,
    number,
  }));
  const { season, number } = itemReferences;
  const [keysJson] = await database.get<[string]>(sql`
    SELECT json_group_array(${getNumberingKey({ seriesId: sql`(value->>'id')`, season, number })})
    FROM json_each(${JSON.stringify(startRows)}) CROSS JOIN item_references CROSS JOIN history
    WHERE group_key = value->>'groupKey' AND ${joinCurrentEntries(playlistId)}
      AND finished AND (season, number) > (value->>'season', value->>'number')`);
  return JSON.parse(keysJson);
}
