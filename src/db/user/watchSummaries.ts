import { and, eq, isNotNull, max, sql } from 'drizzle-orm';

import type { Database } from '../database';
import { joinCurrentEntries, type Progress } from './history';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';
import { EPISODE_ORDER, EPISODE_RECENCY } from './seriesHistory';

type MovieSummary = Progress & { groupKey: string; finished: boolean };
/** `seriesId`, `season` and `number` are those of the episode that was played last. */
type SeriesSummary = {
  groupKey: string;
  seriesId: string;
  season: number;
  number: number;
  finishedCount: number;
};

const { itemType, groupKey, seriesId, season, number } = itemReferences;
const { positionSec, durationSec, finished } = history;

export async function listMovieSummaries(
  database: Database,
  playlistId: string
): Promise<MovieSummary[]> {
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const summary = sql`json_object(
    'groupKey', ${groupKey}, 'positionSec', ${positionSec}, 'durationSec', ${durationSec},
    'finished', json(iif(${finished}, 'true', 'false'))
  )`;
  const rows = await database
    .select({ json: sql<string>`json_group_array(${summary})` })
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId))
    .where(and(eq(itemType, 'movie'), isNotNull(groupKey)));
  return rows.flatMap(({ json }): MovieSummary[] => JSON.parse(json));
}

export function listSeriesSummaries(
  database: Database,
  playlistId: string
): Promise<SeriesSummary[]> {
  return database
    .select({
      groupKey: sql<string>`${groupKey}`,
      // SQLite takes `seriesId`, `season` and `number` from the row that has this maximum.
      recency: max(EPISODE_RECENCY),
      seriesId: sql<string>`${seriesId}`,
      season: sql<number>`${season}`,
      number: sql<number>`${number}`,
      finishedCount: sql<number>`count(DISTINCT ${EPISODE_ORDER}) FILTER (WHERE ${finished})`,
    })
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId))
    .where(and(eq(itemType, 'episode'), isNotNull(groupKey)))
    .groupBy(groupKey)
    .all();
}
