import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { itemReferences } from './schema.itemReferences';
import { playlists } from './schema.playlists';

/** The viewer's named lists. `id` is the order in which they were created. */
export const channelLists = sqliteTable('channel_lists', {
  id: integer().primaryKey({ autoIncrement: true }),
  playlistId: text()
    .notNull()
    .references(() => playlists.id, { onDelete: 'cascade' }),
  name: text().notNull(),
});

export const favorites = sqliteTable(
  'favorites',
  {
    referenceId: integer()
      .notNull()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    /** Null for Favorites itself. */
    listId: integer().references(() => channelLists.id, { onDelete: 'cascade' }),
    /** The viewer's order, ascending. It can be negative. */
    position: integer().notNull(),
    addedAt: text().notNull(),
  },
  (table) => [
    index('favorites_by_reference').on(table.referenceId, table.listId),
    index('favorites_by_position').on(table.position),
  ]
);
