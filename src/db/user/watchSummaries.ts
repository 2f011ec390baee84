import { and, eq, isNotNull, max, sql, type SQL } from 'drizzle-orm';

import { selectEpisodeOrder } from '../catalog/episodeCounts';
import type { Database } from '../database';
import { joinCurrentEntries, type Progress } from './history';
import type { Merging } from './itemReferences';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';

type MovieSummary = Progress & { mergeKey: string; finished: boolean };
/** `seriesId`, `season` and `number` are those of the episode that was played last. */
type SeriesSummary = {
  mergeKey: string;
  seriesId: string;
  season: number;
  number: number;
  finishedCount: number;
  lastFinishedOrder: string;
};

const { itemType, itemId, groupKey, seriesId, season, number } = itemReferences;
const { positionSec, durationSec, finished, viewedAt, updatedAt } = history;

const EPISODE_ORDER = selectEpisodeOrder(itemReferences);

/** A viewed episode is later than any other. Of episodes that were marked together, the last is. */
const EPISODE_RECENCY = sql`coalesce(${viewedAt}, '0') || ${updatedAt} || ${EPISODE_ORDER}`;

function selectMergeKey({ mergesVersions }: Merging): SQL<string> {
  return mergesVersions ? sql`${groupKey}` : sql`coalesce(${seriesId}, ${itemId})`;
}

export async function listMovieSummaries(
  database: Database,
  playlistId: string,
  merging: Merging
): Promise<MovieSummary[]> {
  // One JSON value crosses from SQLite to JavaScript faster than thousands of rows.
  const summary = sql`json_object(
    'mergeKey', ${selectMergeKey(merging)}, 'positionSec', ${positionSec}, 'durationSec', ${durationSec},
    'finished', json(iif(${finished}, 'true', 'false'))
  )`;
  const rows = await database
    .select({ json: sql<string>`json_group_array(${summary})` })
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId, merging))
    .where(and(eq(itemType, 'movie'), isNotNull(groupKey)));
  return rows.flatMap(({ json }): MovieSummary[] => JSON.parse(json));
}

export function listSeriesSummaries(
  database: Database,
  playlistId: string,
  merging: Merging
): Promise<SeriesSummary[]> {
  return database
    .select({
      mergeKey: selectMergeKey(merging),
      // SQLite takes `seriesId`, `season` and `number` from the row that has this maximum.
      recency: max(EPISODE_RECENCY),
      seriesId: sql<string>`${seriesId}`,
      season: sql<number>`${season}`,
      number: sql<number>`${number}`,
      finishedCount: sql<number>`count(DISTINCT ${EPISODE_ORDER}) FILTER (WHERE ${finished})`,
      // A second `max` would make SQLite take the other columns from an arbitrary row.
      lastFinishedOrder: sql<string>`json_group_array(iif(${finished}, ${EPISODE_ORDER}, '') ORDER BY ${finished}, ${EPISODE_ORDER})->>'$[#-1]'`,
    })
    .from(history)
    .innerJoin(itemReferences, joinCurrentEntries(playlistId, merging))
    .where(and(eq(itemType, 'episode'), isNotNull(groupKey)))
    .groupBy(selectMergeKey(merging))
    .all();
}
