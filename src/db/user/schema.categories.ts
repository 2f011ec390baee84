import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ContentKind, MoveTarget } from '~/iptv/types';

import { playlists } from './schema.playlists';

/** Every category that a playlist has listed, by its name, with the viewer's preferences. */
export const knownCategories = sqliteTable(
  'known_categories',
  {
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    kind: text().$type<ContentKind>().notNull(),
    /** The provider's name. Empty for the group of uncategorized items. */
    name: text().notNull(),

    // Each import derives these four from `name` again.
    /** The kind and the folded clean name. With `code`, it is the category's key. */
    baseKey: text().notNull(),
    /** A country, language or region. */
    code: text(),
    displayName: text().notNull(),
    /** The tags that `displayName` omits, such as `4K`. */
    tags: text(),

    /** Counts the playlist's imports, up to the last one that listed the category. 0 for none. */
    importNumber: integer().notNull(),
    itemCount: integer().notNull(),
    /** It has effect only while parental controls are on. */
    needsReview: integer({ mode: 'boolean' }).notNull(),
    /** It awaits a review, and can be a locked category, or a part of one, under another name. */
    mayBeRenamedLock: integer({ mode: 'boolean' }).notNull(),

    /** An import can set it, and only the guardian can clear it. */
    isAdult: integer({ mode: 'boolean' }),
    /** Null follows `isAdult`. */
    locked: integer({ mode: 'boolean' }),
    /** Null follows the playlist's country choice. */
    hidden: integer({ mode: 'boolean' }),
    pinned: integer({ mode: 'boolean' }),
    /** The kind that the viewer gave to the entries of an M3U group. */
    movedTo: text().$type<MoveTarget>(),
  },
  (table) => [
    primaryKey({ columns: [table.playlistId, table.name, table.kind] }),
    index('known_categories_by_key').on(table.playlistId, table.baseKey),
  ]
);

/** A playlist has a row once the choice of countries has been offered. */
export const countryChoices = sqliteTable('country_choices', {
  playlistId: text()
    .primaryKey()
    .references(() => playlists.id, { onDelete: 'cascade' }),
  /** The codes that stay visible, with null for categories without one. Null keeps everything. */
  codes: text({ mode: 'json' }).$type<(string | null)[]>(),
});

/** Preferences of version 1, by category id. Each moves to `knownCategories` once it has a name. */
export const unnamedPreferences = sqliteTable(
  'category_preferences',
  {
    playlistId: text()
      .notNull()
      .references(() => playlists.id, { onDelete: 'cascade' }),
    categoryId: text().notNull(),
    isAdult: integer({ mode: 'boolean' }),
    locked: integer({ mode: 'boolean' }),
    hidden: integer({ mode: 'boolean' }),
    pinned: integer({ mode: 'boolean' }),
  },
  (table) => [primaryKey({ columns: [table.playlistId, table.categoryId] })]
);
