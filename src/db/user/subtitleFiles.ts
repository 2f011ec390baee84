import { and, asc, eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database';
import { subtitleFiles } from './schema.subtitles';

export type SubtitleFile = typeof subtitleFiles.$inferSelect;
export type SubtitledItem = Pick<SubtitleFile, 'playlistId' | 'itemType' | 'itemId'>;

function matchItem({ playlistId, itemType, itemId }: SubtitledItem): SQL | undefined {
  return and(
    eq(subtitleFiles.playlistId, playlistId),
    eq(subtitleFiles.itemType, itemType),
    eq(subtitleFiles.itemId, itemId)
  );
}

export function listSubtitleFiles(
  database: Database,
  item: SubtitledItem
): Promise<SubtitleFile[]> {
  return database
    .select()
    .from(subtitleFiles)
    .where(matchItem(item))
    .orderBy(asc(subtitleFiles.fileId))
    .all();
}

export async function upsertSubtitleFile(database: Database, file: SubtitleFile): Promise<void> {
  const { playlistId, itemType, itemId, fileId } = subtitleFiles;
  await database
    .insert(subtitleFiles)
    .values(file)
    .onConflictDoUpdate({ target: [playlistId, itemType, itemId, fileId], set: file });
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

export async function updateSubtitleOffset(database: Database, file: SubtitleFile): Promise<void> {
  await database
    .update(subtitleFiles)
    .set({ offsetMs: file.offsetMs })
    .where(and(matchItem(file), eq(subtitleFiles.fileId, file.fileId)));
}
