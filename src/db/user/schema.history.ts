import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PlayableType } from '~/iptv/types';

import { playlists } from './schema.playlists';

export const history = sqliteTable(
  'history',
  {
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    itemType: text().$type<PlayableType>().notNull(),
    itemId: text().notNull(),
    positionSec: integer().notNull().default(0),
    /** 0 for a channel, and for an item that was marked as watched without being played. */
    durationSec: integer().notNull().default(0),
    updatedAt: text().notNull(),
    finished: integer({ mode: 'boolean' }).notNull().default(false),
    // A refresh drops the cached episodes of an API series, so an episode's entry describes itself.
    seriesId: text(),
    season: integer(),
    number: integer(),
    title: text(),
  },
  (table) => [
    primaryKey({ columns: [table.playlistId, table.itemType, table.itemId] }),
    index('history_by_time').on(table.playlistId, table.updatedAt, table.itemId),
    index('history_by_type').on(table.playlistId, table.itemType, table.updatedAt),
    index('history_by_series').on(table.playlistId, table.seriesId, table.updatedAt),
  ]
);
