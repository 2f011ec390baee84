import { and, asc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { parseUnlistedItemId } from '~/iptv/ids';
import type { PlayableType } from '~/iptv/types';

import type { Database } from '../database';
import { subtitleFiles } from './schema.subtitles';

export type SubtitleFile = typeof subtitleFiles.$inferSelect;
export type SubtitledItem = { playlistId: string; itemType: PlayableType; itemId: string };

/** A file is timed for one video, so the other versions of its item do not share it. */
function matchItem({ playlistId, itemType, itemId }: SubtitledItem): SQL {
  const unlistedReferenceId = parseUnlistedItemId(itemId);
  if (unlistedReferenceId !== null) return eq(subtitleFiles.referenceId, unlistedReferenceId);
  return inArray(
    subtitleFiles.referenceId,
    sql`(
      SELECT id FROM item_references INDEXED BY item_references_by_item
      WHERE playlist_id = ${playlistId} AND item_type = ${itemType} AND item_id = ${itemId}
        AND group_key IS NOT NULL
    )`
  );
}

export function listSubtitleFiles(
  database: Database,
  item: SubtitledItem
): Promise<SubtitleFile[]> {
  return (
    database
      .select()
      .from(subtitleFiles)
      .where(matchItem(item))
      // A refresh can match two references, which can have the same file, with one item.
      .groupBy(subtitleFiles.fileId)
      .orderBy(asc(subtitleFiles.fileId))
      .all()
  );
}

export async function upsertSubtitleFile(database: Database, file: SubtitleFile): Promise<void> {
  await database
    .insert(subtitleFiles)
    .values(file)
    .onConflictDoUpdate({ target: [subtitleFiles.referenceId, subtitleFiles.fileId], set: file });
}

/** A `fileId` of null leaves the item without an applied file. */
export async function setAppliedSubtitleFile(
  database: Database,
  item: SubtitledItem,
  fileId: number | null
): Promise<void> {
  await database
    .update(subtitleFiles)
    .set({ isApplied: sql`${subtitleFiles.fileId} IS ${fileId}` })
    .where(matchItem(item));
}

export async function updateSubtitleOffset(
  database: Database,
  { referenceId, fileId, offsetMs }: SubtitleFile
): Promise<void> {
  await database
    .update(subtitleFiles)
    .set({ offsetMs })
    .where(and(eq(subtitleFiles.referenceId, referenceId), eq(subtitleFiles.fileId, fileId)));
}
