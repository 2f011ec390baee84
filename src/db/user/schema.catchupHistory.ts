import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { itemReferences } from './schema.itemReferences';

/** The progress in a programme of a channel's archive. `referenceId` names the channel. */
export const catchupHistory = sqliteTable(
  'catchup_history',
  {
    referenceId: integer()
      .notNull()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    /** Unix time. */
    programmeStartSec: integer().notNull(),
    programmeDurationSec: integer().notNull(),
    programmeTitle: text(),
    positionSec: integer().notNull(),
    /** Of the recording, which can be longer than the programme. */
    durationSec: integer().notNull(),
    finished: integer({ mode: 'boolean' }).notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.referenceId, table.programmeStartSec] })]
);
