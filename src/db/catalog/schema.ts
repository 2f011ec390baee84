import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ContentKind, StreamOptions } from '~/iptv/types';

// In every table, `position` is the rowid and the provider's order.
// Drizzle cannot declare the FTS5 table `item_search`; drizzle/catalog/0001_search_index.sql does.

export const categories = sqliteTable('categories', {
  position: integer().primaryKey(),
  id: text().notNull().unique(),
  kind: text().$type<ContentKind>().notNull(),
  name: text(),
  isAdult: integer({ mode: 'boolean' }).notNull(),
  itemCount: integer().notNull().default(0),
});

/** The condition of the sort indexes. SQLite uses them only for a query that repeats it. */
export const IS_SORTABLE = sql`items.kind <> 'live'`;

/** Channels, movies and series. */
export const items = sqliteTable(
  'items',
  {
    position: integer().primaryKey(),
    /** Unique once the writer has resolved repeats. */
    id: text().notNull(),
    keepsRepeats: integer({ mode: 'boolean' }).notNull(),
    kind: text().$type<ContentKind>().notNull(),
    categoryPosition: integer().notNull(),
    title: text().notNull(),
    searchText: text().notNull(),
    year: integer(),
    /** Ascends from the newest year to no year, and in provider order within a year. */
    yearSortKey: integer().generatedAlwaysAs(sql`position - (coalesce(year, 0) << 32)`),
    label: text(),
    imageUrl: text(),
    /** Empty for a series. */
    streamUrl: text().notNull(),
    epgChannelId: text(),
    tmdbId: integer(),
    streamOptions: text({ mode: 'json' }).$type<StreamOptions>(),
  },
  (table) => [
    index('items_by_id').on(table.id),
    index('items_by_tmdb_id')
      .on(table.tmdbId)
      .where(sql`tmdb_id IS NOT NULL`),
    index('items_by_kind').on(table.kind),
    index('items_by_category').on(table.categoryPosition),
    index('items_by_title').on(table.categoryPosition, table.searchText).where(IS_SORTABLE),
    index('items_by_year').on(table.categoryPosition, table.yearSortKey).where(IS_SORTABLE),
  ]
);

/** The `url-tvg` guides of an M3U playlist, with the password masked. */
export const guideSources = sqliteTable('guide_sources', {
  position: integer().primaryKey(),
  url: text().notNull(),
});
