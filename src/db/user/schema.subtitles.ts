import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SubtitleLanguage } from '~/i18n/subtitleLanguages';

import { itemReferences } from './schema.itemReferences';

export const subtitleFiles = sqliteTable(
  'subtitle_files',
  {
    referenceId: integer()
      .notNull()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    /** The service's id of the file. */
    fileId: integer().notNull(),
    releaseName: text().notNull(),
    /** Null for a file that version 1 saved. */
    language: text().$type<SubtitleLanguage>(),
    /** `<playlistId>-<uuid>`. It starts the names of the download and of its shifted copy. */
    baseName: text().notNull(),
    /** Positive values display the subtitles later. */
    offsetMs: integer().notNull(),
    /** True for at most one file of an item. */
    isApplied: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.referenceId, table.fileId] })]
);

/** The app's own count. The limit follows from the sign-in state. */
export const subtitleQuota = sqliteTable('subtitle_quota', {
  /** The local date, as YYYY-MM-DD. */
  date: text().primaryKey(),
  used: integer().notNull(),
});

/** The service's latest counts: it keeps one per IP address, and one per account. */
export const subtitleQuotaReports = sqliteTable('subtitle_quota_reports', {
  signedIn: integer({ mode: 'boolean' }).primaryKey(),
  remaining: integer().notNull(),
  resetAt: text().notNull(),
});
