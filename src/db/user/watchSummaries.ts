import { and, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from '../database';
import type { HistoryEntry } from './history';
import { history } from './schema.history';

type MovieSummary = Pick<HistoryEntry, 'itemId' | 'positionSec' | 'durationSec' | 'finished'>;
/** `season` and `number` are those of the episode that was played last. */
type SeriesSummary = { seriesId: string; season: number; number: number; finishedCount: number };

export function listMovieSummaries(
  database: Database,
  playlistId: string
): Promise<MovieSummary[]> {
  const { itemId, positionSec, durationSec, finished } = history;
  return database
    .select({ itemId, positionSec, durationSec, finished })
    .from(history)
    .where(and(eq(history.playlistId, playlistId), eq(history.itemType, 'movie')))
    .all();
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
