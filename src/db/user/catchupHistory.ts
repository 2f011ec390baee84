import { and, desc, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { PAGE_SIZE } from '../paging';
import type { HistoryEntry, Progress } from './history';
import type { HistoryCursor } from './historyPages';
import { saveReference, selectGroupReferenceIds } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { catchupHistory } from './schema.catchupHistory';
import { itemReferences } from './schema.itemReferences';

/** `startSec` is a Unix time. */
export type CatchupProgramme = { startSec: number; durationSec: number; title: string | null };

/** A channel, and a programme of its archive. Every version of the channel shares its entry. */
export type CatchupTarget = ItemTarget & { programme: CatchupProgramme };

const { programmeStartSec, programmeDurationSec, programmeTitle, ...progressColumns } =
  getTableColumns(catchupHistory);

const ENTRY_SELECTION = createJsonSelection<HistoryEntry>({
  ...getTableColumns(itemReferences),
  ...progressColumns,
  viewedAt: catchupHistory.updatedAt,
  programme: sql`json_object(
    'startSec', ${programmeStartSec}, 'durationSec', ${programmeDurationSec}, 'title', ${programmeTitle})`,
});

function matchProgramme(playlistId: string, target: CatchupTarget): SQL | undefined {
  return and(
    inArray(catchupHistory.referenceId, selectGroupReferenceIds(playlistId, [target])),
    eq(programmeStartSec, target.programme.startSec)
  );
}

function selectEntries(database: Database, condition: SQL | undefined): Promise<HistoryEntry[]> {
  const query = database
    .select(ENTRY_SELECTION)
    .from(catchupHistory)
    .crossJoin(itemReferences)
    // A refresh can reclassify a channel as a movie.
    .where(
      and(
        eq(itemReferences.id, catchupHistory.referenceId),
        eq(itemReferences.itemType, 'live'),
        condition
      )
    )
    .orderBy(desc(catchupHistory.updatedAt), desc(catchupHistory.referenceId))
    .limit(PAGE_SIZE);
  return readJsonRows(query);
}

export async function findCatchupEntry(
  database: Database,
  playlistId: string,
  target: CatchupTarget
): Promise<HistoryEntry | null> {
  const [entry] = await selectEntries(database, matchProgramme(playlistId, target));
  return entry ?? null;
}

/** Returns up to `PAGE_SIZE` entries, newest first, including unlisted and locked ones. */
export function listCatchupEntries(
  database: Database,
  playlistId: string,
  cursor: HistoryCursor | null
): Promise<HistoryEntry[]> {
  const isAfterCursor = cursor
    ? sql`(${catchupHistory.updatedAt}, ${catchupHistory.referenceId}) < (${cursor.updatedAt}, ${cursor.referenceId})`
    : undefined;
  return selectEntries(database, and(eq(itemReferences.playlistId, playlistId), isAfterCursor));
}

export async function saveCatchupEntry(
  database: Database,
  playlistId: string,
  target: CatchupTarget,
  progress: Progress & { finished: boolean }
): Promise<void> {
  const { startSec, durationSec, title } = target.programme;
  const referenceId = await saveReference(database, playlistId, target);
  await database.batch([
    database.delete(catchupHistory).where(matchProgramme(playlistId, target)),
    database.insert(catchupHistory).values({
      ...progress,
      referenceId,
      programmeStartSec: startSec,
      programmeDurationSec: durationSec,
      programmeTitle: title,
      updatedAt: new Date().toISOString(),
    }),
  ]);
}

export async function deleteCatchupEntry(
  database: Database,
  playlistId: string,
  target: CatchupTarget
): Promise<void> {
  await database.delete(catchupHistory).where(matchProgramme(playlistId, target));
}
