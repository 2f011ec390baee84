import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ContentKind } from '~/iptv/types';

import { itemReferences } from './schema.itemReferences';

export type DownloadStatus = 'queued' | 'paused' | 'failed' | 'saved';

export type DownloadFailure = {
  code:
    | 'connection-lost'
    | 'provider-unavailable'
    | 'refused'
    | 'credentials-missing'
    | 'unlisted'
    | 'stream-only'
    | 'not-video'
    | 'refusal-clip'
    | 'incomplete'
    | 'unverifiable'
    | 'storage-full'
    | 'file-missing'
    | 'unexpected';
  /** With `refused`. */
  httpStatus?: number;
  /** With `storage-full`, when the file's size is known: how much space is lacking. */
  missingBytes?: number;
};

/** One version of a movie or episode. It holds no URL: each transfer reads that from the catalog. */
export const downloads = sqliteTable(
  'downloads',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    referenceId: integer()
      .notNull()
      .unique()
      .references(() => itemReferences.id, { onDelete: 'cascade' }),
    /** `<playlistId>-<uuid>`. It starts the names of the video and of its poster. */
    baseName: text().notNull(),
    status: text().$type<DownloadStatus>().notNull(),
    /** The lowest queued one runs first. It increases each time that the download is queued. */
    queuePosition: integer().notNull(),
    /** A queued download with a failure is awaiting its automatic retry. */
    failure: text({ mode: 'json' }).$type<DownloadFailure>(),
    /** The other categories that listed the stream, whose locks apply without a catalog. */
    otherCategories: text({ mode: 'json' })
      .$type<{ kind: ContentKind; name: string | null }[]>()
      .notNull(),
    /** Of the detected container. Null until the server has first answered. */
    extension: text(),
    /** The remote file's strong `ETag` or its `Last-Modified`. */
    validator: text(),
    totalBytes: integer(),
    receivedBytes: integer().notNull().default(0),
  },
  (table) => [index('downloads_by_status').on(table.status, table.queuePosition)]
);
