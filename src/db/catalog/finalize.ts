import { FILTER_TOKEN_PREFIX } from '~/iptv/searchText';

import type { Database } from '../database';
import { runTransaction } from '../transaction';
import { GROUP_KEY_STATEMENTS } from './groupKeys';
import { MIN_CORRECTED_WORD_LENGTH } from './matchExpressions';

// Repeats are resolved in SQLite, because a JavaScript Map of 3,000,000 ids takes 1 GB.

const REPEATED_ITEM_IDS = 'SELECT id FROM items GROUP BY id HAVING count(*) > 1';

// Only the first row of an entry has `keeps_repeats`, so its other rows get the same ordinal.
// Every other id starts with a letter, so a leading ordinal cannot collide with one.
const NUMBER_REPEATED_ITEMS = `
  UPDATE items SET id = repeats.ordinal || ';' || items.id
  FROM (
    SELECT position, sum(keeps_repeats) OVER (PARTITION BY id ORDER BY position) AS ordinal
    FROM items WHERE id IN (${REPEATED_ITEM_IDS})
  ) AS repeats
  WHERE repeats.position = items.position AND repeats.ordinal > 1`;

// The search index keeps the deleted rowids. Its readers join `items`, which drops them.
const DELETE_REPEATS_WITHIN_CATEGORY = `
  DELETE FROM items WHERE id IN (${REPEATED_ITEM_IDS}) AND position > (
    SELECT min(position) FROM items AS listing
    WHERE listing.id = items.id AND listing.category_position = items.category_position
  )`;

const NUMBER_REPEATED_EPISODES = `
  UPDATE episodes SET key = key || '-' || repeats.ordinal
  FROM (
    SELECT position, row_number() OVER (PARTITION BY series_id, key ORDER BY position) AS ordinal
    FROM episodes WHERE series_id IN (
      SELECT series_id FROM episodes GROUP BY series_id, season, number HAVING count(*) > 1
    )
  ) AS repeats
  WHERE repeats.position = episodes.position AND repeats.ordinal > 1`;

const STORE_SHARED_URLS = `
  WITH streams (stream_url, item_id) AS NOT MATERIALIZED (
    SELECT stream_url, id FROM items WHERE stream_url <> ''
    UNION ALL SELECT stream_url, series_id FROM episodes
  )
  INSERT OR IGNORE INTO shared_urls (stream_url, item_id)
  SELECT stream_url, sharing_item.value
  FROM (
    SELECT stream_url, json_group_array(item_id) AS item_ids FROM streams
    GROUP BY stream_url HAVING min(item_id) <> max(item_id)
  ), json_each(item_ids) AS sharing_item`;

const STORE_SHARED_URL_CATEGORIES = `
  INSERT OR IGNORE INTO shared_url_categories (stream_url, category_position)
  SELECT shared_urls.stream_url, category_position
  FROM shared_urls CROSS JOIN items ON items.id = item_id`;

const MARK_SHARED_ITEMS = `
  UPDATE items SET is_shared = TRUE
  WHERE id IN (${REPEATED_ITEM_IDS} UNION ALL SELECT item_id FROM shared_urls)`;

// NOT INDEXED reads the table in order. An index would read each row from another page.
const COUNT_CATEGORY_ITEMS = `
  UPDATE categories SET item_count = counts.item_count, group_count = counts.group_count
  FROM (
    SELECT category_position, count(*) AS item_count, count(DISTINCT group_key) AS group_count
    FROM items NOT INDEXED GROUP BY category_position
  ) AS counts
  WHERE counts.category_position = categories.position`;

const DELETE_EMPTY_CATEGORIES = 'DELETE FROM categories WHERE item_count = 0';

const STORE_SEARCH_WORDS = `
  INSERT INTO search_words (word)
  SELECT term FROM item_search_terms
  WHERE length(term) >= ${MIN_CORRECTED_WORD_LENGTH} AND term NOT GLOB '${FILTER_TOKEN_PREFIX}*'`;

const STATEMENTS = [
  NUMBER_REPEATED_ITEMS,
  DELETE_REPEATS_WITHIN_CATEGORY,
  NUMBER_REPEATED_EPISODES,
  STORE_SHARED_URLS,
  STORE_SHARED_URL_CATEGORIES,
  MARK_SHARED_ITEMS,
  ...GROUP_KEY_STATEMENTS,
  COUNT_CATEGORY_ITEMS,
  DELETE_EMPTY_CATEGORIES,
  STORE_SEARCH_WORDS,
];

/**
 * Runs the `indexStatements` of `prepareCatalog`, derives everything that depends on more than one
 * row, and flushes the file to disk.
 */
export async function finalizeCatalog(
  database: Database,
  indexStatements: string[]
): Promise<void> {
  await database.executeSql('PRAGMA synchronous = FULL');
  await runTransaction(database, async () => {
    for (const statement of [...indexStatements, ...STATEMENTS])
      await database.executeSql(statement);
  });
}
