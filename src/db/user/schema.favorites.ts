import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { ItemType } from '~/iptv/types';

import { playlists } from './schema.playlists';

/** A refresh drops the episodes of API series, so a favorite keeps what its card displays. */
export type FavoriteEpisode = { seriesId: string; season: number; number: number; title: string };

export const favorites = sqliteTable(
  'favorites',
  {
    /** The rowid, and so the order in which favorites were added. */
    position: integer().primaryKey(),
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    itemType: text().$type<ItemType>().notNull(),
    itemId: text().notNull(),
    addedAt: text().notNull(),
    episode: text({ mode: 'json' }).$type<FavoriteEpisode>(),
  },
  (table) => [
    uniqueIndex('favorites_by_item').on(table.playlistId, table.itemType, table.itemId),
    // An index ends with the rowid, so this one provides the order of a page.
    index('favorites_by_type').on(table.playlistId, table.itemType),
  ]
);
