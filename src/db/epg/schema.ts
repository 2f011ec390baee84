import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Translations } from '~/iptv/xmltv/scanner';

// Drizzle cannot declare the FTS5 table `programme_search`; migrations do, with its source
// view and its `search_words`.

/** An id that occurs in two sources is two channels. `position` follows the order of the sources. */
export const channels = sqliteTable('channels', {
  position: integer().primaryKey(),
  id: text().notNull(),
  /** The first `display-name`, or else `id`. */
  name: text().notNull().default(''),
  country: text(),
  /** Each name and the id, folded and without spaces. */
  searchText: text().notNull().default(''),
  /** False where only the preview, or no programme, is stored. */
  isComplete: integer({ mode: 'boolean' }).notNull().default(true),
});

/** The match keys of `channels`. `key` is unique once the import has finished. */
export const channelKeys = sqliteTable(
  'channel_keys',
  { key: text().notNull(), channelPosition: integer().notNull() },
  (table) => [index('channel_keys_by_key').on(table.key, table.channelPosition)]
);

/** Each playlist channel and manual match at the time of the import. Unmatched ones are deleted. */
export const matches = sqliteTable(
  'matches',
  {
    position: integer().primaryKey(),
    groupKey: text().notNull(),
    isManual: integer({ mode: 'boolean' }).notNull(),
    /** False for a group that is hidden, and that the viewer has no data for. */
    isNeeded: integer({ mode: 'boolean' }).notNull(),
    /** From `tvg-shift`. */
    shiftSec: integer().notNull(),
    archiveDurationSec: integer().notNull(),
    /** Null until the import has read every source. */
    channelPosition: integer(),
  },
  (table) => [index('matches_by_channel').on(table.channelPosition)]
);

/** The match keys of `matches`, by its `position`. It has rows only during the import. */
export const playlistKeys = sqliteTable(
  'playlist_keys',
  { itemPosition: integer().notNull(), priority: integer().notNull(), key: text().notNull() },
  (table) => [index('playlist_keys_by_key').on(table.key)]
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
    translations: text({ mode: 'json' }).$type<Translations>(),
    /** The offset that the source wrote the start time in. */
    utcOffsetMinutes: integer(),
  },
  (table) => [index('programmes_by_time').on(table.channelPosition, table.startSec, table.endSec)]
);
