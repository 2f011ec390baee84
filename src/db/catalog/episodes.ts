import { and, asc, count, eq, ne, notLike, sql, type SQL } from 'drizzle-orm';

import { createEpisodeId, parseEpisodeId } from '~/iptv/ids';
import { SPECIALS_SEASON } from '~/iptv/types';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import { findItem, type CatalogScope, type Series } from './items';
import { episodes } from './schema.episodes';

type StoredEpisode = typeof episodes.$inferSelect;

export type Episode = Omit<StoredEpisode, 'key'> & { id: string };
export type Season = { season: number; episodeCount: number };
export type EpisodeNumbering = Pick<Episode, 'season' | 'number'>;
export type EpisodeCursor = Pick<Episode, 'number' | 'position'>;

function toEpisode({ key, ...columns }: StoredEpisode): Episode {
  return { id: createEpisodeId(columns.seriesId, key), ...columns };
}

/** While versions are merged, only the first copy of an episode is listed. Its key has no ordinal. */
export function excludeCopies({ mergesVersions }: CatalogScope): SQL | undefined {
  return mergesVersions ? notLike(episodes.key, '%-%') : undefined;
}

export async function listSeasons(scope: CatalogScope, seriesId: string): Promise<Season[]> {
  if (!(await findItem(scope, 'series', seriesId))) return [];
  return scope.database
    .select({ season: episodes.season, episodeCount: count() })
    .from(episodes)
    .where(eq(episodes.seriesId, seriesId))
    .groupBy(episodes.season)
    .orderBy(asc(episodes.season));
}

export async function listEpisodePage(
  scope: CatalogScope,
  { seriesId, season }: Pick<Episode, 'seriesId' | 'season'>,
  cursor: EpisodeCursor | null
): Promise<Page<Episode, EpisodeCursor>> {
  if (!(await findItem(scope, 'series', seriesId))) return { items: [], nextCursor: null };
  const isAfterCursor = cursor
    ? sql`(${episodes.number}, ${episodes.position}) > (${cursor.number}, ${cursor.position})`
    : undefined;
  const rows = await scope.database
    .select()
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, seriesId),
        eq(episodes.season, season),
        isAfterCursor,
        excludeCopies(scope)
      )
    )
    .orderBy(asc(episodes.number), asc(episodes.position))
    .limit(PAGE_SIZE);
  return createPage(rows.map(toEpisode), ({ number, position }) => ({ number, position }));
}

export async function findEpisode(
  scope: CatalogScope,
  episodeId: string
): Promise<{ series: Series; episode: Episode } | null> {
  const { seriesId, key } = parseEpisodeId(episodeId);
  const series = await findItem(scope, 'series', seriesId);
  if (!series) return null;
  const row = await scope.database
    .select()
    .from(episodes)
    .where(and(eq(episodes.seriesId, seriesId), eq(episodes.key, key)))
    .get();
  return row ? { series, episode: toEpisode(row) } : null;
}

/** Returns the copies that the row of `episode` stands for, so that playback can fall back to them. */
export async function listOtherCopies(scope: CatalogScope, episode: Episode): Promise<Episode[]> {
  if (!scope.mergesVersions) return [];
  const rows = await scope.database
    .select()
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, episode.seriesId),
        eq(episodes.season, episode.season),
        eq(episodes.number, episode.number),
        ne(episodes.position, episode.position)
      )
    )
    .orderBy(asc(episodes.position));
  return rows.map(toEpisode);
}

/**
 * Returns the next higher number, or the first episode of the next season. Gaps are skipped. The
 * last special has no next episode, because season 1 does not continue it.
 */
export async function findNextEpisode(
  scope: CatalogScope,
  { seriesId, season, number }: Pick<Episode, 'seriesId' | 'season' | 'number'>
): Promise<Episode | null> {
  if (!(await findItem(scope, 'series', seriesId))) return null;
  const row = await scope.database
    .select()
    .from(episodes)
    .where(
      and(
        eq(episodes.seriesId, seriesId),
        sql`(${episodes.season}, ${episodes.number}) > (${season}, ${number})`,
        season === SPECIALS_SEASON ? eq(episodes.season, SPECIALS_SEASON) : undefined
      )
    )
    .orderBy(asc(episodes.season), asc(episodes.number), asc(episodes.position))
    .limit(1)
    .get();
  return row ? toEpisode(row) : null;
}

/** Returns the ids of those of `candidates` that their series lacks. A series without episodes lacks none. */
export async function listRemovedEpisodeIds(
  { database }: CatalogScope,
  candidates: (EpisodeNumbering & { id: string })[]
): Promise<string[]> {
  if (candidates.length === 0) return [];
  const candidateRows = candidates.map((episode) => ({
    ...episode,
    ...parseEpisodeId(episode.id),
  }));
  const rows = await database.values<[string]>(sql`
    SELECT value->>'id' FROM json_each(${JSON.stringify(candidateRows)})
    WHERE EXISTS (SELECT 1 FROM episodes WHERE series_id = value->>'seriesId')
      AND NOT EXISTS (
        SELECT 1 FROM episodes WHERE series_id = value->>'seriesId'
          AND season = value->>'season' AND number = value->>'number' AND episodes.key = value->>'key')`);
  return rows.flat();
}
