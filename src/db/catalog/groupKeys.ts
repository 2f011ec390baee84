import { hasQualifier } from '~/iptv/names/nameKeys';
import type { ItemRecord } from '~/iptv/types';

// A wrong merge is worse than a missed one: it makes a channel or title unreachable.

/** The `name_key` of an item whose name has no letter or digit. */
export const EMPTY_NAME_KEY = 'none';

/** Returns the group key that `item` has on its own. `GROUP_KEY_STATEMENTS` complete it. */
export function createGroupKey({ id, category, nameKey, tmdbId }: ItemRecord): string {
  if (nameKey === null) return id;
  if (tmdbId) return `${category.kind}#${tmdbId}`;
  // Without a region code or a year, equal names merge only within a category.
  return hasQualifier(nameKey) ? nameKey : nameKey + category.id;
}

// A title without a TMDB id joins the group that has one, if exactly one such group has its name.
const JOIN_TMDB_GROUPS = `
  WITH titles AS MATERIALIZED (
    SELECT position, tmdb_id, group_key, name_key || iif(year IS NULL, ';' || category_position, '') AS name
    FROM items NOT INDEXED
    WHERE kind <> 'live' AND EXISTS (SELECT 1 FROM items WHERE tmdb_id IS NOT NULL)
  ), tmdb_groups AS (
    SELECT name, group_key FROM titles WHERE tmdb_id IS NOT NULL
    GROUP BY name HAVING min(tmdb_id) = max(tmdb_id)
  )
  UPDATE items SET group_key = tmdb_groups.group_key
  FROM titles JOIN tmdb_groups USING (name)
  WHERE titles.tmdb_id IS NULL AND titles.position = items.position`;

// A provider can list one stream under several names. Its rows join the group of the first.
const JOIN_ROWS_OF_STREAM = `
  UPDATE items SET group_key = first_row.group_key
  FROM items AS first_row
  WHERE first_row.position IN (SELECT min(position) FROM items GROUP BY id HAVING count(*) > 1)
    AND items.id = first_row.id AND items.group_key <> first_row.group_key`;

// An entry without a name of its own has its file name, which can be as common as `index.m3u8`.
const SEPARATE_ADULT_AND_UNNAMED_ITEMS = `
  UPDATE items SET group_key = id WHERE id IN (
    SELECT id FROM items
    WHERE name_key = '${EMPTY_NAME_KEY}'
      OR (keeps_repeats AND instr(stream_url || '?', '/' || provider_name || '?'))
      OR category_position IN (SELECT position FROM categories WHERE is_adult)
  )`;

export const GROUP_KEY_STATEMENTS = [
  JOIN_TMDB_GROUPS,
  JOIN_ROWS_OF_STREAM,
  SEPARATE_ADULT_AND_UNNAMED_ITEMS,
];
