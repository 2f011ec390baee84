import { and, inArray, sql, type SQL } from 'drizzle-orm';

import { createEpisodeId } from '~/iptv/ids';

import { selectValues, type Database } from '../database';
import { excludeCopies, type Episode, type EpisodeNumbering } from './episodes';
import type { CatalogScope, Series } from './items';
import { items } from './schema';
import { episodes } from './schema.episodes';

// A `Series` comes only from a scoped query, so these functions need no parental filter.

/** The fields that are read for every episode of a series at once. */
export type EpisodeOutline = Pick<Episode, 'id' | 'season' | 'number' | 'title' | 'addedAtSec'>;

type OutlineRow = [
  key: string,
  season: number,
  number: number,
  title: string,
  addedAtSec: number | null,
];

/** By series id, in playing order. A series without a selected episode is absent. */
export type OutlinesBySeries = Map<string, EpisodeOutline[]>;

type EpisodeWindow = { seriesId: string; start?: EpisodeNumbering; addedAfterSec: number };

export function listEpisodeOutlines(
  scope: CatalogScope,
  seriesList: Series[]
): Promise<OutlinesBySeries> {
  const seriesIds = seriesList.map(({ id }) => id);
  return selectOutlines(scope, inArray(episodes.seriesId, selectValues(seriesIds)));
}

/** Selects `windowLength` episodes from each `start`, and those added after `addedAfterSec`. */
export function listWindowOutlines(
  scope: CatalogScope,
  windows: EpisodeWindow[],
  windowLength: number
): Promise<OutlinesBySeries> {
  const positions = sql`(
    WITH windows AS MATERIALIZED (
      SELECT value->>'seriesId' AS id, value->>'addedAfterSec' AS added_after_sec,
        value->>'$.start.season' AS start_season, value->>'$.start.number' AS start_number
      FROM json_each(${JSON.stringify(windows)})
    )
    SELECT position FROM windows CROSS JOIN episodes WHERE position IN (
      SELECT position FROM episodes
      WHERE series_id = windows.id
        AND ${and(sql`(season, number) >= (start_season, start_number)`, excludeCopies(scope))}
      ORDER BY season, number, position LIMIT ${windowLength})
    UNION ALL
    SELECT position FROM windows CROSS JOIN episodes INDEXED BY episodes_by_added
    WHERE added_at_sec > added_after_sec AND series_id = windows.id)`;
  return selectOutlines(scope, inArray(episodes.position, positions));
}

async function selectOutlines(scope: CatalogScope, condition: SQL): Promise<OutlinesBySeries> {
  const rows = await scope.database
    .select({
      seriesId: episodes.seriesId,
      // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
      json: sql<string>`json_group_array(
        json_array(key, season, number, title, added_at_sec) ORDER BY season, number, position)`,
    })
    .from(episodes)
    .where(and(condition, excludeCopies(scope)))
    .groupBy(episodes.seriesId);
  return new Map(rows.map(({ seriesId, json }) => [seriesId, parseOutlines(seriesId, json)]));
}

function parseOutlines(seriesId: string, json: string): EpisodeOutline[] {
  const rows: OutlineRow[] = JSON.parse(json);
  return rows.map(([key, season, number, title, addedAtSec]) => ({
    id: createEpisodeId(seriesId, key),
    season,
    number,
    title,
    addedAtSec,
  }));
}

/** Stores the `addedAtSec` of each of `outlines` for every copy of that episode. */
export async function saveAddedTimes(
  database: Database,
  seriesId: string,
  outlines: EpisodeOutline[]
): Promise<void> {
  await database.run(sql`
    UPDATE episodes SET added_at_sec = outline.added_at_sec
    FROM (
      SELECT position, value->>'addedAtSec' AS added_at_sec
      FROM json_each(${JSON.stringify(outlines)}) CROSS JOIN episodes
      WHERE series_id = ${seriesId} AND season = value->>'season' AND number = value->>'number'
    ) AS outline
    WHERE episodes.position = outline.position`);
}

/** Returns the group keys of the series that gained an episode after `startSec`, even locked ones. */
export async function listExtendedSeriesKeys(
  database: Database,
  startSec: number
): Promise<string[]> {
  const seriesIds = sql`(
    SELECT series_id FROM episodes INDEXED BY episodes_by_added WHERE added_at_sec > ${startSec})`;
  const rows = await database
    .select({ groupKey: items.groupKey })
    .from(items)
    .where(inArray(items.id, seriesIds));
  return rows.map(({ groupKey }) => groupKey);
}
