import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { StreamOptions } from '~/iptv/types';

export const episodes = sqliteTable(
  'episodes',
  {
    position: integer().primaryKey(),
    seriesId: text().notNull(),
    key: text().notNull(),
    season: integer().notNull(),
    number: integer().notNull(),
    title: text().notNull(),
    streamUrl: text().notNull(),
    durationSec: integer(),
    /** A still, with the password masked. Only the provider API has these. */
    imageUrl: text(),
    synopsis: text(),
    /** `YYYY-MM-DD`. */
    airDate: text(),
    /** Unix time of the fetch or refresh that added it to a known series, or else the provider's. */
    addedAtSec: integer(),
    streamOptions: text({ mode: 'json' }).$type<StreamOptions>(),
  },
  (table) => [
    index('episodes_by_series').on(table.seriesId, table.season, table.number),
    index('episodes_by_added')
      .on(table.addedAtSec, table.seriesId)
      .where(sql`added_at_sec IS NOT NULL`),
  ]
);
