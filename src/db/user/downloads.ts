import { and, asc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import { parseUnlistedItemId } from '~/iptv/ids';

import type { Database } from '../database';
import type { ItemReference } from './itemReferences';
import { downloads, type DownloadStatus } from './schema.downloads';
import { itemReferences } from './schema.itemReferences';

type DownloadRow = typeof downloads.$inferSelect;

export type Download = DownloadRow & { reference: ItemReference };

const NEXT_QUEUE_POSITION = sql`(SELECT coalesce(max(queue_position), 0) + 1 FROM downloads)`;

/** Returns the downloads in queue order. `where` can name the columns of `item_references`. */
export function selectDownloads(database: Database, where?: SQL): Promise<Download[]> {
  return database
    .select({ ...getTableColumns(downloads), reference: getTableColumns(itemReferences) })
    .from(downloads)
    .crossJoin(itemReferences)
    .where(and(eq(itemReferences.id, downloads.referenceId), where))
    .orderBy(asc(downloads.queuePosition))
    .all();
}

export function listPlaylistDownloads(database: Database, playlistId: string): Promise<Download[]> {
  return selectDownloads(database, eq(itemReferences.playlistId, playlistId));
}

/** Returns the downloads that have or had `itemId`, which can be from `createUnlistedItemId`. */
export function listItemDownloads(
  database: Database,
  playlistId: string,
  itemId: string
): Promise<Download[]> {
  const referenceId = parseUnlistedItemId(itemId);
  const isItem =
    referenceId === null ? eq(itemReferences.itemId, itemId) : eq(itemReferences.id, referenceId);
  return selectDownloads(database, and(eq(itemReferences.playlistId, playlistId), isItem));
}

export function listQueuedDownloads(database: Database): Promise<Download[]> {
  return selectDownloads(database, eq(downloads.status, 'queued'));
}

export async function findDownload(database: Database, id: number): Promise<Download | null> {
  const [download] = await selectDownloads(database, eq(downloads.id, id));
  return download ?? null;
}

/** Appends a download to the queue, unless its reference has one. */
export async function insertDownload(
  database: Database,
  columns: Pick<DownloadRow, 'referenceId' | 'baseName' | 'otherCategories'>
): Promise<void> {
  await database
    .insert(downloads)
    .values({ ...columns, status: 'queued', queuePosition: NEXT_QUEUE_POSITION })
    .onConflictDoNothing();
}

/** Changes the download only while its status is one of `expectedStatuses`, when that is given. */
export async function updateDownload(
  database: Database,
  id: number,
  changes: Partial<DownloadRow>,
  expectedStatuses?: DownloadStatus[]
): Promise<void> {
  await database
    .update(downloads)
    .set(changes)
    .where(
      and(eq(downloads.id, id), expectedStatuses && inArray(downloads.status, expectedStatuses))
    );
}

/** Moves a download that is not saved to the end of the queue. */
export async function requeueDownload(database: Database, id: number): Promise<void> {
  await database
    .update(downloads)
    .set({ status: 'queued', failure: null, queuePosition: NEXT_QUEUE_POSITION })
    .where(and(eq(downloads.id, id), inArray(downloads.status, ['queued', 'paused', 'failed'])));
}

export async function deleteDownloadRow(database: Database, id: number): Promise<void> {
  await database.delete(downloads).where(eq(downloads.id, id));
}
