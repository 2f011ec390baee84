import { and, desc, eq, getTableColumns, inArray, ne, sql, type SQL } from 'drizzle-orm';
import pick from 'lodash/pick';

import type { PlayableType } from '~/iptv/types';

import type { Database } from '../database';
import { deleteCatchupEntry, type CatchupProgramme } from './catchupHistory';
import { MERGED, saveReference, selectGroupReferenceIds, type Merging } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';

/** With `programme`, it names a part of the channel's archive instead of the channel. */
export type HistoryTarget = ItemTarget & { programme?: CatchupProgramme };

export type HistoryEntry = HistoryTarget & typeof history.$inferSelect & { itemType: PlayableType };

export type Progress = Pick<HistoryEntry, 'positionSec' | 'durationSec'>;

/** The selection of a `HistoryEntry` from `history` and `item_references`. */
export const ENTRY_COLUMNS = {
  ...getTableColumns(itemReferences),
  ...getTableColumns(history),
  itemType: sql<PlayableType>`${itemReferences.itemType}`,
};

const IS_NEWEST_OF_GROUP = sql`NOT EXISTS (
  SELECT 1 FROM item_references AS version
  CROSS JOIN history AS newer ON newer.reference_id = version.id
  WHERE version.playlist_id = item_references.playlist_id
    AND version.group_key = item_references.group_key
    AND version.episode_key IS item_references.episode_key
    AND (newer.updated_at, newer.reference_id) > (history.updated_at, history.reference_id)
)`;

/** Joins `history` with `item_references`. Of merged versions, it keeps the newest entry. */
export function joinCurrentEntries(
  playlistId: string,
  { mergesVersions }: Merging
): SQL | undefined {
  return and(
    eq(itemReferences.id, history.referenceId),
    eq(itemReferences.playlistId, playlistId),
    // A refresh can reclassify a movie as a series, which is not playable.
    ne(itemReferences.itemType, 'series'),
    mergesVersions ? IS_NEWEST_OF_GROUP : undefined
  );
}

/** Returns the newest entry among the versions of `target`. */
export async function findHistoryEntry(
  database: Database,
  playlistId: string,
  target: ItemTarget,
  merging: Merging = MERGED
): Promise<HistoryEntry | null> {
  const entry = await database
    .select(ENTRY_COLUMNS)
    .from(history)
    .crossJoin(itemReferences)
    .where(
      and(
        inArray(history.referenceId, selectGroupReferenceIds(playlistId, [target], merging)),
        joinCurrentEntries(playlistId, merging)
      )
    )
    .get();
  return entry ?? null;
}

/** Creates or updates the entry of `target`. A field that `changes` omits keeps its group's value. */
export async function saveHistoryEntry(
  database: Database,
  playlistId: string,
  target: ItemTarget,
  changes: Partial<Progress & Pick<HistoryEntry, 'finished' | 'updatedAt' | 'viewedAt'>> = {},
  merging: Merging = MERGED
): Promise<void> {
  const updatedAt = new Date().toISOString();
  const entry = await findHistoryEntry(database, playlistId, target, merging);
  const columns = {
    ...pick(entry, ['positionSec', 'durationSec', 'finished', 'viewedAt']),
    updatedAt,
    ...changes,
  };
  await database
    .insert(history)
    .values({ referenceId: await saveReference(database, playlistId, target), ...columns })
    .onConflictDoUpdate({ target: history.referenceId, set: columns });
}

/** Returns the id of the group's movie or series that has the newest entry. */
export async function findPlayedVersionId(
  database: Database,
  playlistId: string,
  groupKey: string
): Promise<string | undefined> {
  const entry = await database
    .select({ seriesId: itemReferences.seriesId, itemId: itemReferences.itemId })
    .from(itemReferences)
    .crossJoin(history)
    .where(and(eq(itemReferences.groupKey, groupKey), joinCurrentEntries(playlistId, MERGED)))
    .orderBy(desc(history.updatedAt))
    .limit(1)
    .get();
  return entry?.seriesId ?? entry?.itemId;
}

/** Deletes the entries of every version of `targets`. */
export async function deleteHistoryEntries(
  database: Database,
  playlistId: string,
  targets: HistoryTarget[],
  merging: Merging = MERGED
): Promise<void> {
  const itemTargets = [];
  for (const { programme, ...target } of targets) {
    if (programme) await deleteCatchupEntry(database, playlistId, { ...target, programme });
    else itemTargets.push(target);
  }
  await database
    .delete(history)
    .where(inArray(history.referenceId, selectGroupReferenceIds(playlistId, itemTargets, merging)));
}
