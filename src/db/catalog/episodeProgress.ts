import { and, count, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { parseEpisodeId } from '~/iptv/ids';

import { selectValues } from '../database';
import { toEpisode, type Episode, type Season } from './episodes';
import type { CatalogScope, Series } from './items';
import { episodes } from './schema.episodes';

// A `Series` comes only from a scoped query, so these functions need no parental filter.

export type SeasonProgress = Season & { watchedCount: number };
export type EpisodeNumbering = Pick<Episode, 'season' | 'number'>;

/** Equal for the copies of one episode, so that watching one copy covers the others. */
export function getNumberingKey(table: Record<'seriesId' | 'season' | 'number', SQLWrapper>): SQL {
  return sql`${table.season} || ';' || ${table.number} || ';' || ${table.seriesId}`;
}

/** Returns, for each of `starts`, the first later episode whose numbering key is not skipped. */
export async function findEpisodesAfter(
  { database }: CatalogScope,
  starts: (EpisodeNumbering & { series: Series })[],
  skippedKeys: string[] = []
): Promise<Episode[]> {
  const startRows = starts.map(({ series, season, number }) => [series.id, season, number]);
  const rows = await database
    .select()
    .from(episodes)
    .where(
      sql`position IN (
        SELECT (
          SELECT position FROM episodes
          WHERE series_id = start.value->>0
            AND (season, number) > (start.value->>1, start.value->>2)
            AND ${getNumberingKey(episodes)} NOT IN ${selectValues(skippedKeys)}
          ORDER BY season, number, position LIMIT 1
        ) FROM json_each(${JSON.stringify(startRows)}) AS start
      )`
    );
  return rows.map(toEpisode);
}

/** Returns every season of `series`, with the number of `watchedIds` that it still has. */
export function listSeasonProgress(
  { database }: CatalogScope,
  series: Series,
  watchedIds: string[]
): Promise<SeasonProgress[]> {
  const watchedKeys = watchedIds.map((episodeId) => parseEpisodeId(episodeId).key);
  return database
    .select({
      season: episodes.season,
      episodeCount: count(),
      watchedCount: sql<number>`sum(${inArray(episodes.key, selectValues(watchedKeys))})`,
    })
    .from(episodes)
    .where(eq(episodes.seriesId, series.id))
    .groupBy(episodes.season)
    .orderBy(episodes.season)
    .all();
}

/** Returns the whole season in no particular order. */
export async function listSeasonEpisodes(
  { database }: CatalogScope,
  series: Series,
  season: number
): Promise<Episode[]> {
  const rows = await database
    .select()
    .from(episodes)
    .where(and(eq(episodes.seriesId, series.id), eq(episodes.season, season)));
  return rows.map(toEpisode);
}
