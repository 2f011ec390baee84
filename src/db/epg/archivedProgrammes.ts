import { ANY_COUNTRY, GROUP_KEY_PREFIX } from '~/iptv/xmltv/matchKeys';

import { runWithPreviousDatabase } from '../attach';
import type { Database } from '../database';
import { runTransaction } from '../transaction';

// The groups that have lost their guide channel, while an archive still holds its programmes. With
// max(), SQLite takes channel_position from the version that has the longest archive.
const CREATE_LOST_MATCHES = `
  CREATE TEMP TABLE lost_matches AS
  SELECT group_key, is_manual, old_position,
    old_position + (SELECT coalesce(max(position), 0) FROM main.channels) AS new_position
  FROM (
    SELECT group_key, is_manual, channel_position AS old_position,
      ? - max(archive_duration_sec) AS first_sec
    FROM previous.matches WHERE archive_duration_sec > 0 AND (group_key, is_manual) IN (
      SELECT group_key, is_manual FROM main.matches WHERE channel_position IS NULL
    ) GROUP BY group_key, is_manual
  )
  WHERE EXISTS (
    SELECT 1 FROM previous.programmes WHERE channel_position = old_position AND start_sec >= first_sec
  )`;

const RESTORE_CHANNELS = `
  INSERT INTO main.channels (position, id, name, country, search_text, is_complete)
  SELECT DISTINCT new_position, id, name, country, search_text, true
  FROM lost_matches CROSS JOIN previous.channels ON position = old_position`;

// Its id and name keys are not restored: they could outrank another group's current guide channel.
const RESTORE_KEYS = `
  INSERT INTO main.channel_keys (key, channel_position)
  SELECT key, new_position FROM (
    SELECT '${GROUP_KEY_PREFIX}' || group_key AS key, new_position FROM lost_matches WHERE NOT is_manual
    UNION SELECT key, new_position FROM previous.channel_keys
    JOIN lost_matches ON old_position = channel_position WHERE key GLOB 'exact:*'
  ) WHERE key NOT IN (SELECT key FROM main.channel_keys)`;

const RESTORE_MATCHES = `
  UPDATE main.matches SET channel_position = new_position FROM lost_matches
  WHERE channel_position IS NULL
    AND lost_matches.group_key = matches.group_key AND lost_matches.is_manual = matches.is_manual`;

// A channel is recognized by its id and name, else by its id, else by its name and country. A guide
// can give a numeric id to another channel, so that counts only for a channel without a name.
const SELECT_CHANNEL_PAIRS = `
  SELECT new_keys.channel_position AS position, old.position AS old_position,
    min(iif(key GLOB 'exact:*', 0, iif(key GLOB 'id:*', 1, 2)))
  FROM main.channel_keys AS new_keys CROSS JOIN previous.channel_keys AS old_keys USING (key)
  CROSS JOIN previous.channels AS old ON old.position = old_keys.channel_position
  WHERE key GLOB 'exact:*'
    OR key GLOB 'id:*' AND (old.id GLOB '*[^0-9]*' OR old.name = old.id)
    OR key GLOB 'clean:*' AND key NOT LIKE '%|${ANY_COUNTRY}'
  GROUP BY new_keys.channel_position`;

const INSERT_ARCHIVED_PROGRAMMES = `
  WITH archives AS MATERIALIZED (
    SELECT pairs.position, old_position, now_sec, now_sec - (
      SELECT max(archive_duration_sec) FROM main.matches WHERE channel_position = pairs.position
    ) AS first_sec
    FROM (SELECT ? AS now_sec), (${SELECT_CHANNEL_PAIRS}) AS pairs
  )
  INSERT INTO main.programmes (
    channel_position, start_sec, end_sec, title, description, catchup_id, translations, utc_offset_minutes
  )
  SELECT position, old.start_sec,
    coalesce((
      SELECT min(start_sec) FROM main.programmes
      WHERE channel_position = position AND start_sec BETWEEN old.start_sec AND old.end_sec
    ), old.end_sec),
    title, description, catchup_id, translations, utc_offset_minutes
  FROM archives CROSS JOIN previous.programmes AS old
    ON old.channel_position = old_position AND old.start_sec >= first_sec AND old.start_sec < now_sec
  WHERE old.start_sec >= coalesce((
    SELECT end_sec FROM main.programmes
    WHERE channel_position = position AND start_sec <= old.start_sec ORDER BY start_sec DESC
  ), 0)`;

/**
 * Copies the programmes that an archive still holds, where `database` has none at their start or
 * lacks their channel. Call it between `matchChannels` and `deleteUnmatchedChannels`.
 */
export async function copyArchivedProgrammes(
  previousDatabase: Database,
  database: Database,
  nowSec: number
): Promise<void> {
  await runWithPreviousDatabase(database, previousDatabase, () =>
    runTransaction(database, async () => {
      await database.executeSql(CREATE_LOST_MATCHES, [nowSec]);
      for (const statement of [RESTORE_CHANNELS, RESTORE_KEYS, RESTORE_MATCHES])
        await database.executeSql(statement);
      await database.executeSql(INSERT_ARCHIVED_PROGRAMMES, [nowSec]);
    })
  );
}
