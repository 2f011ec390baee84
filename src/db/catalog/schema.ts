import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Quality, Translation } from '~/iptv/names/tags';
import type { ContentKind, StreamOptions } from '~/iptv/types';

// In every table, `position` is the rowid and the provider's order.
// Drizzle cannot declare the FTS5 tables `item_search` and `item_search_terms`; migrations do.

export const categories = sqliteTable('categories', {
  position: integer().primaryKey(),
  id: text().notNull().unique(),
  kind: text().$type<ContentKind>().notNull(),
  name: text(),
  isAdult: integer({ mode: 'boolean' }).notNull(),
  itemCount: integer().notNull().default(0),
  /** The number of distinct `groupKey` values among its items. */
  groupCount: integer().notNull().default(0),
});

/** The condition of the sort indexes. SQLite uses them only for a query that repeats it. */
export const IS_SORTABLE = sql`items.kind <> 'live'`;

/** Channels, movies and series. A stream has one row for each category that lists it. */
export const items = sqliteTable(
  'items',
  {
    position: integer().primaryKey(),
    /** Unique within a category once the writer has resolved repeats. */
    id: text().notNull(),
    keepsRepeats: integer({ mode: 'boolean' }).notNull(),
    kind: text().$type<ContentKind>().notNull(),
    categoryPosition: integer().notNull(),
    providerName: text().notNull().default(''),
    /** The name without the provider's prefixes and tags. */
    title: text().notNull(),
    /** Empty in a catalog that an earlier release imported. */
    nameKey: text().notNull().default(''),
    /** Equal for the versions of one channel or title, and for all rows with one `id`. */
    groupKey: text().notNull().default(''),
    searchText: text().notNull(),
    titleSortKey: text().notNull().default(''),
    year: integer(),
    /** Ascends from the newest year to no year, and in provider order within a year. */
    yearSortKey: integer().generatedAlwaysAs(sql`position - (coalesce(year, 0) << 32)`),
    /** Unix time. */
    addedAtSec: integer(),
    addedSortKey: integer().generatedAlwaysAs(sql`-coalesce(added_at_sec, 0)`),
    /** From 0 to 10. */
    rating: real(),
    /** Ascends from the best rated title to unrated ones. */
    ratingSortKey: real().notNull().default(0),
    label: text(),
    /** A country, language or region code. */
    code: text(),
    quality: text().$type<Quality>(),
    translation: text().$type<Translation>(),
    isBackup: integer({ mode: 'boolean' }).notNull().default(false),
    isRadio: integer({ mode: 'boolean' }).notNull().default(false),
    /** An event channel that has no event at present. */
    isEmptySlot: integer({ mode: 'boolean' }).notNull().default(false),
    /** True when another row has its id or one of its URLs, so that row's category can lock it. */
    isShared: integer({ mode: 'boolean' }).notNull().default(false),
    imageUrl: text(),
    /** Empty for a series. */
    streamUrl: text().notNull(),
    epgChannelId: text(),
    tmdbId: integer(),
    streamOptions: text({ mode: 'json' }).$type<StreamOptions>(),
  },
  // An index that ends with `categoryPosition` lets a list skip excluded rows without reading them.
  ({ kind, position, categoryPosition, ...table }) => [
    index('items_by_id').on(table.id, categoryPosition),
    index('items_by_name_key').on(table.nameKey),
    index('items_by_group').on(table.groupKey, position, categoryPosition),
    index('items_by_tmdb_id')
      .on(table.tmdbId)
      .where(sql`tmdb_id IS NOT NULL`),
    index('items_by_category').on(categoryPosition),
    index('shared_items')
      .on(kind)
      .where(sql`is_shared`),
    index('empty_slots')
      .on(kind)
      .where(sql`is_empty_slot`),
    index('items_by_kind').on(kind, position, categoryPosition),
    index('items_by_title')
      .on(kind, table.titleSortKey, position, categoryPosition)
      .where(IS_SORTABLE),
    index('items_by_year')
      .on(kind, table.yearSortKey, position, categoryPosition)
      .where(IS_SORTABLE),
    index('items_by_added')
      .on(kind, table.addedSortKey, position, categoryPosition)
      .where(IS_SORTABLE),
    index('items_by_rating')
      .on(kind, table.ratingSortKey, position, categoryPosition)
      .where(IS_SORTABLE),
  ]
);

/** Each stream URL that items with different ids have. A series has the URLs of its episodes. */
export const sharedUrls = sqliteTable(
  'shared_urls',
  { streamUrl: text().notNull(), itemId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.streamUrl, table.itemId] }),
    index('shared_urls_by_item').on(table.itemId),
  ]
);

/** The categories of each shared URL. Thousands of items can have one placeholder URL. */
export const sharedUrlCategories = sqliteTable(
  'shared_url_categories',
  { streamUrl: text().notNull(), categoryPosition: integer().notNull() },
  (table) => [primaryKey({ columns: [table.streamUrl, table.categoryPosition] })]
);

/** The longer words of `item_search`, in which a search word finds its completions and corrections. */
export const searchWords = sqliteTable('search_words', { word: text().primaryKey() });

/** The `url-tvg` guides of an M3U playlist, with the password masked. */
export const guideSources = sqliteTable('guide_sources', {
  position: integer().primaryKey(),
  url: text().notNull(),
});
