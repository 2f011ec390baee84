import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { itemReferences } from './schema.itemReferences';

export const history = sqliteTable(
  'history',
  {
    referenceId: integer()
      .primaryKey()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    positionSec: integer().notNull().default(0),
    /** 0 for a channel, and for an item that was marked as watched without being played. */
    durationSec: integer().notNull().default(0),
    updatedAt: text().notNull(),
    /** Unlike `updatedAt`, it ignores marks and brief playbacks. */
    viewedAt: text(),
    finished: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('history_by_time').on(table.updatedAt)]
);
