import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { playlists } from './schema.playlists';

export const categoryPreferences = sqliteTable(
  'category_preferences',
  {
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    categoryId: text().notNull(),
    /** Null follows the flag that the import derived. */
    isAdult: integer({ mode: 'boolean' }),
    /** Null follows `isAdult`. */
    locked: integer({ mode: 'boolean' }),
    hidden: integer({ mode: 'boolean' }),
    pinned: integer({ mode: 'boolean' }),
  },
  (table) => [primaryKey({ columns: [table.playlistId, table.categoryId] })]
);
