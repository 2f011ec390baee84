import { ANY_COUNTRY, GROUP_KEY_PREFIX } from '~/iptv/xmltv/matchKeys';

import type { Database } from '../database';
import { runTransaction } from '../transaction';
import { getPreviewRange } from './storedRanges';

const DELETE_KEYS_OF_SEVERAL_COUNTRIES = `
  DELETE FROM channel_keys WHERE key LIKE '%|${ANY_COUNTRY}' AND 1 < (
    SELECT count(DISTINCT country_keys.key) FROM channel_keys AS country_keys
    WHERE country_keys.key BETWEEN replace(channel_keys.key, '${ANY_COUNTRY}', 'AA')
      AND replace(channel_keys.key, '${ANY_COUNTRY}', 'ZZ')
  )`;

// The writer stores no channel that has no programmes.
const DELETE_KEYS_WITHOUT_CHANNEL =
  'DELETE FROM channel_keys WHERE channel_position NOT IN (SELECT position FROM channels)';

const DELETE_DUPLICATE_KEYS = `
  DELETE FROM channel_keys WHERE rowid NOT IN (SELECT min(rowid) FROM channel_keys GROUP BY key)`;

const SHARED_KEYS = `
  channel_keys CROSS JOIN playlist_keys USING (key)
  CROSS JOIN matches ON matches.position = item_position`;

// With min(), SQLite takes channel_position from the row that has the lowest priority.
const INSERT_GROUP_KEYS = `
  INSERT INTO channel_keys (key, channel_position)
  SELECT '${GROUP_KEY_PREFIX}' || group_key, channel_position FROM (
    SELECT group_key, channel_keys.channel_position, min(priority)
    FROM ${SHARED_KEYS} WHERE NOT is_manual GROUP BY group_key
  )`;

const MATCH_BY_ID_OR_CHOICE = `
  UPDATE matches SET channel_position = best.channel_position
  FROM (
    SELECT item_position, channel_keys.channel_position, min(priority)
    FROM ${SHARED_KEYS} WHERE priority < 0 OR is_manual GROUP BY item_position
  ) AS best
  WHERE best.item_position = matches.position`;

const MATCH_BY_GROUP = `
  UPDATE matches SET channel_position = channel_keys.channel_position FROM channel_keys
  WHERE matches.channel_position IS NULL AND key = '${GROUP_KEY_PREFIX}' || group_key`;

const MARK_COMPLETE_CHANNELS = `
  UPDATE channels
  SET is_complete = position IN (
    SELECT channel_position FROM matches WHERE is_needed AND channel_position IS NOT NULL
  )`;

const STATEMENTS = [
  DELETE_KEYS_OF_SEVERAL_COUNTRIES,
  DELETE_KEYS_WITHOUT_CHANNEL,
  DELETE_DUPLICATE_KEYS,
  INSERT_GROUP_KEYS,
  MATCH_BY_ID_OR_CHOICE,
  MATCH_BY_GROUP,
  'DELETE FROM playlist_keys',
  MARK_COMPLETE_CHANNELS,
];

// The writer keeps every programme of a channel that shares any key with the playlist.
const REDUCE_TO_PREVIEWS = `
  DELETE FROM programmes
  WHERE channel_position IN (SELECT position FROM channels WHERE NOT is_complete)
    AND (end_sec <= ? OR start_sec >= ?)`;

/** Gives each playlist channel its best guide channel, and keeps only previews of the others. */
export function matchChannels(database: Database, nowSec: number): Promise<void> {
  const { startSec, endSec } = getPreviewRange(nowSec);
  return runTransaction(database, async () => {
    for (const statement of STATEMENTS) await database.executeSql(statement);
    await database.executeSql(REDUCE_TO_PREVIEWS, [startSec, endSec]);
  });
}

export async function deleteUnmatchedChannels(database: Database): Promise<void> {
  await database.executeSql('DELETE FROM matches WHERE channel_position IS NULL');
}
