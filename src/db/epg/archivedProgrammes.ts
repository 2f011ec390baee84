import { runWithPreviousDatabase } from '../attach';
import type { Database } from '../database';

// A guide can give a numeric id to another channel, so such an id must keep its name.
const INSERT_ARCHIVED_PROGRAMMES = `
  WITH archives AS MATERIALIZED (
    SELECT new.position, old.position AS old_position, now_sec, now_sec - (
      SELECT max(archive_duration_sec) FROM main.matches WHERE channel_position = new.position
    ) AS first_sec
    FROM (SELECT ? AS now_sec), main.channels AS new
    CROSS JOIN previous.channels AS old ON old.position = (
      SELECT channel_position FROM previous.channel_keys
      WHERE key IN ('exact:' || new.id || '|' || new.name || '|', 'id:' || new.id) ORDER BY key
    )
    WHERE new.id GLOB '*[^0-9]*' OR old.name IN (new.name, old.id)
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

/** Copies the programmes that an archive still holds, where `database` has none at their start. */
export async function copyArchivedProgrammes(
  previousDatabase: Database,
  database: Database,
  nowSec: number
): Promise<void> {
  await runWithPreviousDatabase(database, previousDatabase, () =>
    database.executeSql(INSERT_ARCHIVED_PROGRAMMES, [nowSec])
  );
}
