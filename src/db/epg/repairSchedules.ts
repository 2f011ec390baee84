import { DAY_SEC, HOUR_SEC } from '~/utils/clock';

import type { Database } from '../database';

const LAST_PROGRAMME_DURATION_SEC = 2 * HOUR_SEC;
const MAX_DURATION_SEC = DAY_SEC;
/** Bounds the search for the programme that encloses another one. */
const MAX_ENCLOSED_COUNT = 50;

const IS_SELECTED = 'channel_position IN (SELECT value FROM json_each(?))';

// Where a programme ends and none starts, the latest one that is still running continues, unless it
// started after the one that ends. A duration above MAX_DURATION_SEC is a wrong stop time.
const INSERT_REMAINDERS = `
  WITH ends AS MATERIALIZED (
    SELECT channel_position, end_sec, max(start_sec) AS start_sec, rowid AS programme_id
    FROM programmes AS ended WHERE ${IS_SELECTED} AND NOT EXISTS (
      SELECT 1 FROM programmes
      WHERE channel_position = ended.channel_position AND start_sec = ended.end_sec
    ) GROUP BY channel_position, end_sec
  )
  INSERT INTO programmes (
    channel_position, start_sec, end_sec, title, description, catchup_id, translations, utc_offset_minutes
  )
  SELECT ends.channel_position, ends.end_sec, running.end_sec,
    title, description, catchup_id, translations, utc_offset_minutes
  FROM ends CROSS JOIN programmes AS running ON running.rowid = (
    SELECT programme_id FROM (
      SELECT rowid AS programme_id, end_sec FROM programmes
      WHERE channel_position = ends.channel_position AND start_sec < ends.end_sec
      ORDER BY start_sec DESC LIMIT ${MAX_ENCLOSED_COUNT}
    ) WHERE end_sec > ends.end_sec
  )
  WHERE (running.start_sec < ends.start_sec
      OR running.start_sec = ends.start_sec AND running.rowid > ends.programme_id)
    AND running.end_sec - running.start_sec <= ${MAX_DURATION_SEC}`;

// Of the programmes with one start time, the first that has a stop time is kept.
const DELETE_DUPLICATE_PROGRAMMES = `
  DELETE FROM programmes WHERE rowid IN (
    SELECT position FROM (
      SELECT rowid AS position, row_number() OVER (
        PARTITION BY channel_position, start_sec ORDER BY end_sec = start_sec, rowid
      ) AS ordinal
      FROM programmes WHERE (channel_position, start_sec) IN (
        SELECT channel_position, start_sec FROM programmes WHERE ${IS_SELECTED}
        GROUP BY channel_position, start_sec HAVING count(*) > 1
      )
    ) WHERE ordinal > 1
  )`;

const NEXT_START_SEC = `(
  SELECT min(start_sec) FROM programmes AS next
  WHERE next.channel_position = programmes.channel_position AND next.start_sec > programmes.start_sec
)`;

const END_AT_NEXT_START = `
  UPDATE programmes SET end_sec = min(
    coalesce(${NEXT_START_SEC}, start_sec + ${LAST_PROGRAMME_DURATION_SEC}),
    max(end_sec, start_sec + ${MAX_DURATION_SEC})
  )
  WHERE ${IS_SELECTED} AND (end_sec = start_sec OR end_sec > ${NEXT_START_SEC})`;

/** Makes the programmes of each channel in `channelPositions` a sequence without overlaps. */
export async function repairSchedules(
  database: Database,
  channelPositions: number[]
): Promise<void> {
  for (const statement of [INSERT_REMAINDERS, DELETE_DUPLICATE_PROGRAMMES, END_AT_NEXT_START])
    await database.executeSql(statement, [JSON.stringify(channelPositions)]);
}
