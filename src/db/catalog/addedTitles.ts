import { runWithPreviousDatabase } from '../attach';
import type { Database } from '../database';
import { hasDefaultKeys } from './defaultKeys';

type SchemaName = 'main' | 'previous';

/** With fewer of a kind's previous rows recognized, the provider has replaced or renamed them all. */
const MIN_RECOGNIZED_RATIO = 0.5;

const COPY_TIMES_BY_NAME = `
  UPDATE main.items SET added_at_sec = dated_names.added_at_sec
  FROM (
    SELECT name_key, min(added_at_sec) AS added_at_sec FROM previous.items NOT INDEXED
    WHERE added_at_sec IS NOT NULL GROUP BY name_key
  ) AS dated_names
  WHERE items.name_key = dated_names.name_key`;

/**
 * Selects what can outlast a rename, for each row of `schema` whose name `otherSchema` lacks: its
 * id, its name without the year, and its own or its episodes' URLs.
 */
function selectIdentifiers(schema: SchemaName, otherSchema: SchemaName): string {
  return `
    WITH unmatched AS MATERIALIZED (
      SELECT position, id, name_key, stream_url FROM ${schema}.items WHERE position IN (
        SELECT position FROM ${schema}.items
        WHERE name_key NOT IN (SELECT name_key FROM ${otherSchema}.items))
    )
    SELECT position, id AS identifier FROM unmatched
    UNION ALL SELECT position, rtrim(name_key, '0123456789') FROM unmatched
    UNION ALL SELECT position, stream_url FROM unmatched WHERE stream_url <> ''
    UNION ALL SELECT unmatched.position, episodes.stream_url
      FROM unmatched CROSS JOIN ${schema}.episodes ON series_id = unmatched.id`;
}

// A name that appears with an identifier of a name that has disappeared is a rename.
const DATE_NEW_NAMES = `
  WITH removed_names AS (
    SELECT identifier, min(added_at_sec) AS added_at_sec
    FROM (${selectIdentifiers('previous', 'main')}) CROSS JOIN previous.items USING (position)
    GROUP BY identifier
  ), new_names AS MATERIALIZED (
    SELECT position, count(removed_names.identifier) > 0 AS is_rename, min(added_at_sec) AS added_at_sec
    FROM (${selectIdentifiers('main', 'previous')}) LEFT JOIN removed_names USING (identifier)
    GROUP BY position
  ), row_counts AS (
    SELECT title.kind, count(*) AS new_count,
      (SELECT count(*) FROM main.items WHERE kind = title.kind) AS total_count,
      (SELECT count(*) FROM previous.items WHERE kind = title.kind) AS previous_count
    FROM new_names CROSS JOIN main.items AS title USING (position)
    WHERE NOT is_rename GROUP BY title.kind
  ), recognized_kinds AS (
    SELECT kind FROM row_counts
    WHERE previous_count > 0 AND total_count - new_count >= previous_count * ${MIN_RECOGNIZED_RATIO}
  )
  UPDATE main.items SET added_at_sec = iif(is_rename, new_names.added_at_sec, ?)
  FROM new_names
  WHERE items.position = new_names.position AND kind <> 'live' AND (is_rename OR kind IN recognized_kinds)`;

/**
 * Dates the movies and series of an M3U catalog: with `nowSec` when `previousCatalog` lacks them,
 * and otherwise with the time that they have there, which is null after a first import.
 */
export async function dateAddedTitles(
  { previousCatalog, newCatalog }: { previousCatalog: Database; newCatalog: Database },
  nowSec: number
): Promise<void> {
  if (await hasDefaultKeys(previousCatalog)) return;
  await runWithPreviousDatabase(newCatalog, previousCatalog, async () => {
    await newCatalog.executeSql(COPY_TIMES_BY_NAME);
    await newCatalog.executeSql(DATE_NEW_NAMES, [nowSec]);
  });
}
