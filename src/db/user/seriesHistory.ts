import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  max,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { SPECIALS_SEASON } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { joinCurrentEntries, type HistoryEntry } from './history';
import type { Merging } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { favorites } from './schema.favorites';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import type { EpisodeNumbering } from '../catalog/episodes';

export type EpisodeEntry = EpisodeNumbering &
  Record<'groupKey' | 'seriesId' | 'episodeKey', string> &
  Pick<
    HistoryEntry,
    'itemId' | 'positionSec' | 'durationSec' | 'finished' | 'updatedAt' | 'viewedAt'
  >;

/** A series with history or a favorite. `followedAt` is its newest entry's time, or the favorite's. */
type FollowedSeries = ItemTarget & { followedAt: string };

type SeriesFilter = Merging & { groupKeys: string[] };

const RECENT_SERIES_COUNT = 20;
const MAX_FAVORITE_SERIES_COUNT = 200;

/** Reads one JSON array, because mapping thousands of rows would block the JavaScript thread. */
async function selectEntries(database: Database, condition: SQL): Promise<EpisodeEntry[]> {
  const [json] = await database.get<[string]>(sql`
    SELECT json_group_array(json_object(
      'itemId', item_id, 'groupKey', group_key, 'seriesId', series_id, 'episodeKey', episode_key,
      'season', season, 'number', number, 'positionSec', position_sec, 'durationSec', duration_sec,
      'finished', json(iif(finished, 'true', 'false')), 'updatedAt', updated_at, 'viewedAt', viewed_at
    ))
    FROM item_references CROSS JOIN history ON reference_id = id WHERE ${condition}`);
  return JSON.parse(json);
}

export function listEpisodeEntries(
  database: Database,
  playlistId: string,
  filter: SeriesFilter & { episodeKeys: string[] }
): Promise<EpisodeEntry[]> {
  return selectEntries(
    database,
    sql`group_key IN ${selectValues(filter.groupKeys)}
      AND episode_key IN ${selectValues(filter.episodeKeys)}
      AND ${joinCurrentEntries(playlistId, filter)}`
  );
}

/**
 * Returns the entry from which each series continues: the one that was viewed last, or else the
 * highest marked one, or else the last brief playback. A finished special comes after all of them.
 * An entry that was played to `finishedRatio` and then marked as unwatched does not count.
 */
export function listStartEntries(
  database: Database,
  playlistId: string,
  filter: Merging & { seriesList: { id: string; groupKey: string }[]; finishedRatio: number }
): Promise<EpisodeEntry[]> {
  const seriesRows = filter.seriesList.map(({ id, groupKey }) => ({ id, groupKey }));
  const startReferenceId = sql`(
    SELECT reference_id FROM item_references CROSS JOIN history
    WHERE group_key = series.value->>'groupKey'
      AND ${filter.mergesVersions ? sql`series_id IS NOT NULL` : sql`series_id = series.value->>'id'`}
      AND (finished OR duration_sec = 0 OR position_sec < duration_sec * ${filter.finishedRatio})
      AND ${joinCurrentEntries(playlistId, filter)}
    ORDER BY finished AND season = ${SPECIALS_SEASON}, viewed_at DESC,
      iif(finished, season, NULL) DESC, iif(finished, number, NULL) DESC, updated_at DESC
    LIMIT 1)`;
  return selectEntries(
    database,
    sql`id IN (SELECT ${startReferenceId} FROM json_each(${JSON.stringify(seriesRows)}) AS series)`
  );
}

/** Returns the group keys of the series that were watched last, newest first. */
export async function listRecentSeriesKeys(
  database: Database,
  playlistId: string
): Promise<string[]> {
  // Unlike GROUP BY, DISTINCT stops reading `history_by_time` at the limit.
  const rows = await database.values<[string]>(sql`
    SELECT DISTINCT group_key FROM history INDEXED BY history_by_time
    CROSS JOIN item_references ON id = reference_id
    WHERE playlist_id = ${playlistId} AND item_type = 'episode' AND group_key IS NOT NULL
    ORDER BY updated_at DESC LIMIT ${RECENT_SERIES_COUNT}`);
  return rows.flat();
}

/** Returns the version of each series that was played last, or else the one that is a favorite. */
export function listFollowedSeries(
  database: Database,
  playlistId: string,
  { groupKeys, mergesVersions }: SeriesFilter
): Promise<FollowedSeries[]> {
  const { id, groupKey, seriesId, itemId } = itemReferences;
  return database
    .select({
      ...getTableColumns(itemReferences),
      // SQLite takes the other columns from the row that has this maximum.
      recency: max(sql`coalesce(${history.updatedAt}, '')`),
      followedAt: sql<string>`coalesce(${history.updatedAt}, ${favorites.addedAt})`,
    })
    .from(itemReferences)
    .leftJoin(history, eq(history.referenceId, id))
    .leftJoin(favorites, eq(favorites.referenceId, id))
    .where(
      and(
        eq(itemReferences.playlistId, playlistId),
        inArray(groupKey, selectValues(groupKeys)),
        or(isNotNull(history.referenceId), isNotNull(favorites.referenceId))
      )
    )
    .groupBy(mergesVersions ? groupKey : sql`coalesce(${seriesId}, ${itemId})`)
    .orderBy(desc(history.updatedAt))
    .all();
}

/** Returns the series whose new episodes are looked for: the recently watched, then the favorites. */
export async function listCheckedSeries(
  database: Database,
  playlistId: string
): Promise<FollowedSeries[]> {
  const favoriteRows = await database.values<[string]>(sql`
    SELECT group_key FROM favorites CROSS JOIN item_references ON id = reference_id
    WHERE playlist_id = ${playlistId} AND item_type = 'series' AND group_key IS NOT NULL
    ORDER BY position DESC LIMIT ${MAX_FAVORITE_SERIES_COUNT}`);
  const groupKeys = [...(await listRecentSeriesKeys(database, playlistId)), ...favoriteRows.flat()];
  // Every version that the viewer has used is checked, so the result suits both merge settings.
  return listFollowedSeries(database, playlistId, { groupKeys, mergesVersions: false });
}
