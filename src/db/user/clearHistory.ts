import { createFullScope, type CatalogScope } from '../catalog/scope';
import type { Database } from '../database';
import type { Page } from '../paging';
import { deleteHistoryEntries, type HistoryEntry } from './history';
import { listPageWithCatchup, type HistoryCursor } from './historyPages';
import { deleteUnusedReferences } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { resolveTargets } from './resolveTargets';

type HistoryLock = {
  scope: CatalogScope;
  /** Judges an unlisted target by its stored category. */
  isUnlistedTargetLocked(target: ItemTarget): Promise<boolean>;
};

/** Deletes every entry but the locked ones, which the viewer who clears the history cannot see. */
export async function clearHistory(
  database: Database,
  playlistId: string,
  { scope, isUnlistedTargetLocked }: HistoryLock
): Promise<void> {
  let cursor: HistoryCursor | null = null;
  do {
    const page: Page<HistoryEntry, HistoryCursor> = await listPageWithCatchup(
      database,
      playlistId,
      cursor
    );
    const listedIds = await listResolvedIds(createFullScope(scope.database), page.items);
    const openIds = await listResolvedIds({ ...scope, mergesVersions: true }, page.items);
    const openEntries = [];
    for (const entry of page.items) {
      const isLocked = listedIds.has(entry.referenceId)
        ? !openIds.has(entry.referenceId)
        : await isUnlistedTargetLocked(entry);
      if (!isLocked) openEntries.push(entry);
    }
    await deleteHistoryEntries(database, playlistId, openEntries);
    cursor = page.nextCursor;
  } while (cursor !== null);
  await deleteUnusedReferences(database, playlistId);
}

async function listResolvedIds(scope: CatalogScope, entries: HistoryEntry[]): Promise<Set<number>> {
  return new Set((await resolveTargets(scope, entries)).map(({ target }) => target.referenceId));
}
