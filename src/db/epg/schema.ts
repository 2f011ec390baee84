import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** An id that occurs in two sources is two channels. `position` follows the order of the sources. */
export const channels = sqliteTable('channels', {
  position: integer().primaryKey(),
  id: text().notNull(),
});

/** The match keys of `channels`. `key` is unique once the import has finished. */
export const channelKeys = sqliteTable(
  'channel_keys',
  { key: text().notNull(), channelPosition: integer().notNull() },
  (table) => [index('channel_keys_by_key').on(table.key, table.channelPosition)]
);

/** The match keys of the playlist's channels. It has rows only during the import. */
export const playlistKeys = sqliteTable(
  'playlist_keys',
  { itemPosition: integer().notNull(), priority: integer().notNull(), key: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.itemPosition, table.priority] }),
    index('playlist_keys_by_key').on(table.key),
  ]
);

/** Times are as the source states them. Queries add `tvg-shift` and the playlist's offset. */
export const programmes = sqliteTable(
  'programmes',
  {
    channelPosition: integer().notNull(),
    startSec: integer().notNull(),
    /** Equals `startSec` during the import when the source gives no stop time. */
    endSec: integer().notNull(),
    title: text().notNull(),
    description: text(),
    catchupId: text(),
  },
  (table) => [index('programmes_by_time').on(table.channelPosition, table.startSec, table.endSec)]
);
