import type { Database } from '../database';
import { runTransaction } from '../transaction';

// Repeats are resolved in SQLite, because a JavaScript Map of 3,000,000 ids takes 1 GB.

const REPEATED_ITEM_IDS = 'SELECT id FROM items GROUP BY id HAVING count(*) > 1';

// The search index keeps the deleted rowids. Its readers join `items`, which drops them.
const DELETE_REPEATED_ITEMS = `
  DELETE FROM items WHERE position IN (
    SELECT position FROM (
      SELECT items.position, row_number() OVER (
        PARTITION BY items.id ORDER BY categories.is_adult DESC, items.position
      ) AS ordinal
      FROM items CROSS JOIN categories ON categories.position = items.category_position
      WHERE items.id IN (${REPEATED_ITEM_IDS}) AND NOT items.keeps_repeats
    ) WHERE ordinal > 1
  )`;

// Every other id starts with a letter, so a leading ordinal cannot collide with one.
const NUMBER_REPEATED_ITEMS = `
  UPDATE items SET id = repeats.ordinal || ';' || items.id
  FROM (
    SELECT position, row_number() OVER (PARTITION BY id ORDER BY position) AS ordinal
    FROM items WHERE id IN (${REPEATED_ITEM_IDS})
  ) AS repeats
  WHERE repeats.position = items.position AND repeats.ordinal > 1`;

const NUMBER_REPEATED_EPISODES = `
  UPDATE episodes SET key = key || '-' || repeats.ordinal
  FROM (
    SELECT position, row_number() OVER (PARTITION BY series_id, key ORDER BY position) AS ordinal
    FROM episodes WHERE series_id IN (
      SELECT series_id FROM episodes GROUP BY series_id, season, number HAVING count(*) > 1
    )
  ) AS repeats
  WHERE repeats.position = episodes.position AND repeats.ordinal > 1`;

const COUNT_CATEGORY_ITEMS = `
  UPDATE categories
  SET item_count = (SELECT count(*) FROM items WHERE category_position = categories.position)`;

const DELETE_EMPTY_CATEGORIES = 'DELETE FROM categories WHERE item_count = 0';

/** Makes ids unique, stores the item count of each category, and flushes the file to disk. */
export async function finalizeCatalog(database: Database): Promise<void> {
  await database.executeSql('PRAGMA synchronous = FULL');
  await runTransaction(database, async () => {
    await database.executeSql(DELETE_REPEATED_ITEMS);
    await database.executeSql(NUMBER_REPEATED_ITEMS);
    await database.executeSql(NUMBER_REPEATED_EPISODES);
    await database.executeSql(COUNT_CATEGORY_ITEMS);
    await database.executeSql(DELETE_EMPTY_CATEGORIES);
  });
}
