import { ANY_COUNTRY, GROUP_KEY_PREFIX } from '~/iptv/xmltv/matchKeys';
import { DAY_SEC, HOUR_SEC } from '~/iptv/xmltv/programmes';

import type { Database } from '../database';

const LAST_PROGRAMME_DURATION_SEC = 2 * HOUR_SEC;
const MAX_INFERRED_DURATION_SEC = DAY_SEC;

const DELETE_KEYS_OF_SEVERAL_COUNTRIES = `
  DELETE FROM channel_keys WHERE key LIKE '%|${ANY_COUNTRY}' AND 1 < (
    SELECT count(DISTINCT country_keys.key) FROM channel_keys AS country_keys
    WHERE country_keys.key BETWEEN replace(channel_keys.key, '${ANY_COUNTRY}', 'AA')
      AND replace(channel_keys.key, '${ANY_COUNTRY}', 'ZZ')
  )`;

const DELETE_KEYS_WITHOUT_PROGRAMMES = `
  DELETE FROM channel_keys WHERE NOT EXISTS (
    SELECT 1 FROM programmes WHERE channel_position = channel_keys.channel_position
  )`;

const DELETE_DUPLICATE_KEYS = `
  DELETE FROM channel_keys WHERE rowid NOT IN (SELECT min(rowid) FROM channel_keys GROUP BY key)`;

// A channel's id keys precede its group key, so the difference ranks every id before any name.
const INSERT_GROUP_KEYS = `
  INSERT INTO channel_keys (key, channel_position)
  SELECT key, channel_position FROM (
    SELECT group_keys.key, channel_position, min(matched_keys.priority - group_keys.priority)
    FROM channel_keys
    CROSS JOIN playlist_keys AS matched_keys ON matched_keys.key = channel_keys.key
    CROSS JOIN playlist_keys AS group_keys ON group_keys.item_position = matched_keys.item_position
    WHERE group_keys.key LIKE '${GROUP_KEY_PREFIX}%' GROUP BY group_keys.key
  )`;

// With min(), SQLite takes channel_position from the row that has the lowest priority.
const DELETE_UNMATCHED_CHANNELS = `
  DELETE FROM channels WHERE position NOT IN (
    SELECT channel_position FROM (
      SELECT channel_position, min(priority)
      FROM playlist_keys CROSS JOIN channel_keys USING (key) GROUP BY item_position
    )
  )`;

const DELETE_UNMATCHED_KEYS =
  'DELETE FROM channel_keys WHERE channel_position NOT IN (SELECT position FROM channels)';

const DELETE_PLAYLIST_KEYS = 'DELETE FROM playlist_keys';

const DELETE_UNMATCHED_PROGRAMMES =
  'DELETE FROM programmes WHERE channel_position NOT IN (SELECT position FROM channels)';

// Of the programmes with one start time, the first that has a stop time is kept.
const DELETE_DUPLICATE_PROGRAMMES = `
  DELETE FROM programmes WHERE rowid IN (
    SELECT position FROM (
      SELECT rowid AS position, row_number() OVER (
        PARTITION BY channel_position, start_sec ORDER BY end_sec = start_sec, rowid
      ) AS ordinal
      FROM programmes WHERE (channel_position, start_sec) IN (
        SELECT channel_position, start_sec FROM programmes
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
    max(end_sec, start_sec + ${MAX_INFERRED_DURATION_SEC})
  )
  WHERE end_sec = start_sec OR end_sec > ${NEXT_START_SEC}`;

/** Keeps the matched channels, and makes the programmes of each one a sequence without overlaps. */
export async function finalizeEpg(database: Database): Promise<void> {
  await database.executeSql(DELETE_KEYS_OF_SEVERAL_COUNTRIES);
  await database.executeSql(DELETE_KEYS_WITHOUT_PROGRAMMES);
  await database.executeSql(DELETE_DUPLICATE_KEYS);
  await database.executeSql(INSERT_GROUP_KEYS);
  await database.executeSql(DELETE_UNMATCHED_CHANNELS);
  await database.executeSql(DELETE_UNMATCHED_KEYS);
  await database.executeSql(DELETE_PLAYLIST_KEYS);
  await database.executeSql(DELETE_UNMATCHED_PROGRAMMES);
  await database.executeSql(DELETE_DUPLICATE_PROGRAMMES);
  await database.executeSql(END_AT_NEXT_START);
}
