import { and, eq, inArray, sql } from 'drizzle-orm';

import { selectValues, type Database } from '../database';
import { joinCurrentEntries } from './history';
import { saveReferences, selectGroupReferenceIds, type Merging } from './itemReferences';
import type { ItemTarget } from './itemTargets';
import { history } from './schema.history';
import { itemReferences } from './schema.itemReferences';

type WatchedUpdate = Merging & { targets: ItemTarget[]; isWatched: boolean };

/** Changes no position and no time of an entry, so the opposite update restores it. */
export function saveWatchedMarks(
  database: Database,
  playlistId: string,
  update: WatchedUpdate
): Promise<void> {
  return (update.isWatched ? addMarks : removeMarks)(database, playlistId, update);
}

async function addMarks(
  database: Database,
  playlistId: string,
  update: WatchedUpdate
): Promise<void> {
  const { targets, mergesVersions } = update;
  const isTarget = inArray(
    history.referenceId,
    selectGroupReferenceIds(playlistId, targets, update)
  );
  const { itemId, groupKey, episodeKey } = itemReferences;
  const entries = await database
    .select({ itemId, groupKey, episodeKey })
    .from(history)
    .crossJoin(itemReferences)
    .where(and(isTarget, joinCurrentEntries(playlistId, update)));

  const getKey = (target: (typeof entries)[number]) =>
    mergesVersions ? `${target.groupKey};${target.episodeKey}` : target.itemId;
  const storedKeys = new Set(entries.map(getKey));
  const newTargets = targets.filter((target) => !storedKeys.has(getKey(target)));
  const referenceIds = await saveReferences(database, playlistId, newTargets);
  await database.batch([
    database.run(sql`
      INSERT OR IGNORE INTO history (reference_id, updated_at)
      SELECT value, ${new Date().toISOString()} FROM ${selectValues(referenceIds)}`),
    database.update(history).set({ finished: true }).where(isTarget),
  ]);
}

async function removeMarks(
  database: Database,
  playlistId: string,
  update: WatchedUpdate
): Promise<void> {
  const isTarget = inArray(
    history.referenceId,
    selectGroupReferenceIds(playlistId, update.targets, update)
  );
  await database.batch([
    database.delete(history).where(and(isTarget, eq(history.durationSec, 0))),
    database.update(history).set({ finished: false }).where(isTarget),
  ]);
}
