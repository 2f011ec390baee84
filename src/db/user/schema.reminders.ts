import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { itemReferences } from './schema.itemReferences';
import { playlists } from './schema.playlists';

/** One programme of the channel that `referenceId` names. Times are Unix seconds, as displayed. */
export const reminders = sqliteTable(
  'reminders',
  {
    /** Never reused, because a notification holds it. */
    id: integer().primaryKey({ autoIncrement: true }),
    referenceId: integer()
      .notNull()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    /** A `removed` row keeps a followed name from adding the programme again. */
    status: text({ enum: ['manual', 'followed', 'removed'] }).notNull(),
    /** The name that added a `followed` row. */
    followedName: text(),
    title: text().notNull(),
    description: text(),
    /** The language that the guide was read in for `title`. */
    language: text().notNull(),
    startSec: integer().notNull(),
    endSec: integer().notNull(),
    notifyAtSec: integer().notNull(),
  },
  (table) => [index('reminders_by_reference').on(table.referenceId)]
);

export const followedNames = sqliteTable(
  'followed_names',
  {
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    name: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.playlistId, table.name] })]
);
