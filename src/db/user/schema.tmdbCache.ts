import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Language } from '~/i18n/types';
import type { TmdbType } from '~/services/tmdb';

export const tmdbCache = sqliteTable(
  'tmdb_cache',
  {
    type: text().$type<TmdbType | 'person' | `season-${number}`>().notNull(),
    tmdbId: integer().notNull(),
    language: text().$type<Language>().notNull(),
    fetchedAt: text().notNull(),
    json: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.tmdbId, table.language] }),
    index('tmdb_cache_by_time').on(table.fetchedAt),
  ]
);

/** The result of matching a title, without which the cached details cannot be found offline. */
export const tmdbMatches = sqliteTable('tmdb_matches', {
  lookupKey: text().primaryKey(),
  /** Null when TMDB has no good match. */
  tmdbId: integer(),
  fetchedAt: text().notNull(),
});
