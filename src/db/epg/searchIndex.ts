import { sql } from 'drizzle-orm';

import type { ProgrammeDetails, TimeRange } from '~/iptv/xmltv/programmes';
import { DAY_SEC } from '~/utils/clock';

import { selectValues, type Database } from '../database';
import { selectTitle } from './programmes';
import type { EpgScope } from './scope';
import { getCompleteRange } from './storedRanges';

/** Its times are as the source states them. */
export type IndexHit = { channelPosition: number; programme: ProgrammeDetails };

type IndexQuery = {
  matchExpression: string;
  range: TimeRange;
  isReplay: boolean;
  startsInRange: boolean;
  excludedPositions: number[];
  limit: number;
};

// The rowid is `end_sec * ROWID_FACTOR + channel_position`, as `programme_search_rows` defines it.
// So the index returns hits in time order, and a query stops at its limit however many there are.
const ROWID_FACTOR = sql.raw('100000000');
const MAX_DURATION_SEC = DAY_SEC;
/** The largest time offset of a playlist. */
const MAX_OFFSET_SEC = DAY_SEC / 2;

// A placeholder programme can end in the year 9999, which would overflow the rowid.
const INSERT_INDEX_ROWS = `
  INSERT INTO programme_search (rowid, tokens)
  SELECT search_id, tokens FROM (
    SELECT channel_position, ? - max(archive_duration_sec + shift_sec) AS min_end_sec
    FROM matches WHERE is_needed GROUP BY channel_position
  ) CROSS JOIN programme_search_rows USING (channel_position)
  WHERE end_sec > min_end_sec AND end_sec <= ? ORDER BY search_id`;

/** Indexes the titles of the matched programmes that can still be watched. */
export async function buildSearchIndex(database: Database, nowSec: number): Promise<void> {
  // By default SQLite sorts in memory, which would grow with the guide.
  await database.executeSql('PRAGMA temp_store = FILE');
  const maxEndSec = getCompleteRange(nowSec).endSec + MAX_DURATION_SEC;
  await database.executeSql(INSERT_INDEX_ROWS, [nowSec - MAX_OFFSET_SEC, maxEndSec]);
  await database.executeSql('INSERT INTO search_words SELECT term FROM programme_search_terms');
}

/** Lists the programmes that overlap `range` and whose titles match `matchExpression`. */
export async function listIndexHits(
  scope: EpgScope,
  { matchExpression, range, isReplay, startsInRange, excludedPositions, limit }: IndexQuery
): Promise<IndexHit[]> {
  if (matchExpression === '') return [];

  const position = sql`programme_search.rowid % ${ROWID_FACTOR}`;
  const hasArchive = sql`EXISTS (
    SELECT 1 FROM matches WHERE matches.channel_position = ${position} AND archive_duration_sec > 0)`;
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  const getRowid = (timeSec: number) => sql`CAST(${timeSec} AS INTEGER) * ${ROWID_FACTOR}`;
  const maxEndSec = isReplay ? range.endSec : range.endSec + MAX_DURATION_SEC;
  const rows = await scope.database.values<
    [number, number, number, string, string | null, string | null]
  >(sql`
    SELECT channel_position, start_sec, end_sec, ${selectTitle(scope)}, catchup_id,
      coalesce(translations->${scope.language}->>'description', description)
    FROM programme_search CROSS JOIN programmes
      ON channel_position = ${position} AND start_sec = (
        SELECT max(start_sec) FROM programmes
        WHERE channel_position = ${position} AND start_sec < programme_search.rowid / ${ROWID_FACTOR})
    WHERE programme_search MATCH ${matchExpression}
      AND programme_search.rowid >= ${getRowid(range.startSec + 1)}
      AND programme_search.rowid < ${getRowid(maxEndSec + 1)}
      AND ${position} NOT IN ${selectValues(excludedPositions)}
      AND ${isReplay ? hasArchive : sql`TRUE`}
      AND +start_sec >= ${startsInRange ? range.startSec : 0} AND +start_sec < ${range.endSec}
    ORDER BY programme_search.rowid ${isReplay ? sql`DESC` : sql`ASC`}
    LIMIT ${limit}`);
  return rows.map(([channelPosition, startSec, endSec, title, catchupId, description]) => ({
    channelPosition,
    programme: { startSec, endSec, title, catchupId, description },
  }));
}
