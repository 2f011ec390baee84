import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ItemType } from '~/iptv/types';

import { playlists } from './schema.playlists';

/**
 * One version of an item that the viewer has data for. It holds no URL, and enough names to be
 * matched against any catalog. For an episode, `groupKey` to `tmdbId` are those of its series.
 */
export const itemReferences = sqliteTable(
  'item_references',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    itemType: text().$type<ItemType>().notNull(),
    /** While `groupKey` is null, the active catalog can use this id for another item. */
    itemId: text().notNull(),
    /** Null while the reference is unlisted: the active catalog has no match for it. */
    groupKey: text(),
    /** Null for a reference that version 1.0 stored, until a refresh finds its id. */
    providerName: text(),
    categoryName: text(),
    year: integer(),
    tmdbId: integer(),
    epgChannelId: text(),
    /** True when no other group had `epgChannelId` in the last catalog that listed the item. */
    hasOwnEpgChannelId: integer({ mode: 'boolean' }).notNull().default(false),
    // Set for an episode only. The catalog can lack an API series' episodes, so lists display these.
    seriesId: text(),
    /** Equal for the copies of an episode. `itemId` tells them apart. */
    episodeKey: text(),
    season: integer(),
    number: integer(),
    title: text(),
  },
  (table) => [
    // Not unique: a refresh can match two references with one item.
    index('item_references_by_item').on(table.playlistId, table.itemId),
    index('item_references_by_group').on(table.playlistId, table.groupKey, table.episodeKey),
  ]
);
