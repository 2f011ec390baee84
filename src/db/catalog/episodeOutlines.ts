import { and, inArray, sql } from 'drizzle-orm';

import { createEpisodeId } from '~/iptv/ids';

import { selectValues, type Database } from '../database';
import { excludeCopies, type Episode } from './episodes';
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

/** Returns the episodes in playing order, by series id. Omits a series without stored episodes. */
export async function listEpisodeOutlines(
  scope: CatalogScope,
  seriesList: Series[]
): Promise<Map<string, EpisodeOutline[]>> {
  const seriesIds = seriesList.map(({ id }) => id);
  const rows = await scope.database
    .select({
      seriesId: episodes.seriesId,
      // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
      json: sql<string>`json_group_array(
        json_array(key, season, number, title, added_at_sec) ORDER BY season, number, position)`,
    })
    .from(episodes)
    .where(and(inArray(episodes.seriesId, selectValues(seriesIds)), excludeCopies(scope)))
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

/** Returns the group keys of the `limit` series that gained an episode last, locked ones included. */
export async function listExtendedSeriesKeys(database: Database, limit: number): Promise<string[]> {
  const seriesIds = sql`(
    SELECT DISTINCT series_id FROM episodes INDEXED BY episodes_by_added
    WHERE added_at_sec IS NOT NULL ORDER BY added_at_sec DESC LIMIT ${limit})`;
  const rows = await database
    .select({ groupKey: items.groupKey })
    .from(items)
    .where(inArray(items.id, seriesIds));
  return rows.map(({ groupKey }) => groupKey);
}
