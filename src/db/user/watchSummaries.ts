import { and, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from '../database';
import type { HistoryEntry } from './history';
import { history } from './schema.history';

type MovieSummary = Pick<HistoryEntry, 'itemId' | 'positionSec' | 'durationSec' | 'finished'>;
/** `season` and `number` are those of the episode that was played last. */
type SeriesSummary = { seriesId: string; season: number; number: number; finishedCount: number };

export async function listMovieSummaries(
  database: Database,
  playlistId: string
): Promise<MovieSummary[]> {
  const { itemId, positionSec, durationSec, finished } = history;
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const summary = sql`json_object(
    'itemId', ${itemId}, 'positionSec', ${positionSec}, 'durationSec', ${durationSec},
    'finished', json(iif(${finished}, 'true', 'false'))
  )`;
  const rows = await database
    .select({ json: sql<string>`json_group_array(${summary})` })
    .from(history)
    .where(and(eq(history.playlistId, playlistId), eq(history.itemType, 'movie')));
  return rows.flatMap(({ json }): MovieSummary[] => JSON.parse(json));
}

export function listSeriesSummaries(
  database: Database,
  playlistId: string
): Promise<SeriesSummary[]> {
  const { seriesId, season, number, finished, updatedAt } = history;
  const episodeKey = sql`printf('%06d%06d', ${season}, ${number})`;
  return database
    .select({
      seriesId: sql<string>`${seriesId}`,
      // SQLite takes `season` and `number` from the row that has this maximum.
      latestKey: max(sql`${updatedAt} || ${episodeKey}`),
      season: sql<number>`${season}`,
      number: sql<number>`${number}`,
      finishedCount: sql<number>`count(DISTINCT ${episodeKey}) FILTER (WHERE ${finished})`,
    })
    .from(history)
    .where(and(eq(history.playlistId, playlistId), isNotNull(seriesId)))
    .groupBy(seriesId)
    .all();
}
