import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { DEFAULT_TEXT_ENCODING } from '~/iptv/textEncodings';
import type { ContentKind } from '~/iptv/types';
import type { ImportFailure } from '~/utils/errors';

export type KindFailures = Partial<Record<ContentKind, ImportFailure>>;

export const playlists = sqliteTable('playlists', {
  id: text().primaryKey(),
  name: text().notNull().unique(),
  type: text({ enum: ['api', 'm3u', 'file'] }).notNull(),
  serverUrl: text(),
  /** The link's origin only. The full link can hold a token, so it is in secure storage. */
  m3uUrl: text(),
  username: text(),
  /** The secure-store key of the playlist's `PlaylistSecrets`. */
  passwordRef: text().notNull(),
  status: text({ enum: ['new', 'loading', 'ready', 'error'] })
    .notNull()
    .default('new'),
  itemCount: integer().notNull().default(0),
  lastRefreshedAt: text(),
  lastError: text({ mode: 'json' }).$type<ImportFailure>(),
  /** Why the active catalog lacks a kind, where the provider failed to list it. */
  kindFailures: text({ mode: 'json' }).$type<KindFailures>().notNull().default({}),
  /** Names the active catalog file. Null until the first import succeeds. */
  catalogGeneration: text(),
  /** The active catalog is from a first import that ended after the channels. */
  hasChannelsOnly: integer({ mode: 'boolean' }).notNull().default(false),
  /** Names the active EPG file. Null while the playlist has no guide. */
  epgGeneration: text(),
  epgRefreshedAt: text(),
  /** Why the last guide import failed. */
  epgError: text({ mode: 'json' }).$type<ImportFailure>(),
  epgOffsetMinutes: integer().notNull().default(0),
  /** Added to the time that is requested from an archive. */
  catchupOffsetMinutes: integer().notNull().default(0),
  /** The `TextDecoder` label of the playlist's text. */
  textEncoding: text().notNull().default(DEFAULT_TEXT_ENCODING),
  /** True once a download has timed out before its first byte. Later ones wait longer. */
  hasSlowFirstByte: integer({ mode: 'boolean' }).notNull().default(false),
  customUserAgent: text(),
  /** The user-agent that the provider accepted last. */
  workingUserAgent: text(),
  /** Null for an M3U playlist, and for an account that does not expire. */
  accountExpiresAt: text(),
  /** Read it through `getConnectionLimit`. Null when the provider has stated no limit. */
  maxConnectionCount: integer(),
  /** The zone of catch-up times, as the provider names it. */
  serverTimeZone: text(),
  /** The offset at the last sign-in, for a `serverTimeZone` that is absent or unknown. */
  serverUtcOffsetMinutes: integer(),
  createdAt: text().notNull(),
});
