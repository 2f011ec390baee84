import type { BatchItem } from 'drizzle-orm/batch';
import chunk from 'lodash/chunk';

import type { Database } from '~/db/database';
import {
  createCategoryUpsert,
  findKnownCategories,
  formatAddress,
  listKindHistories,
  type KnownCategory,
} from '~/db/user/knownCategories';
import {
  createKnownCategory,
  filterByKey,
  hasLock,
  NAMES_PER_TASK,
} from '~/parental/categoryMatching';

import type { PlaylistBackup } from './format';

/** Returns the statements that add the preferences of `categories`. They replace no stored one. */
export async function createCategoryMerge(
  database: Database,
  playlistId: string,
  categories: PlaylistBackup['categories']
): Promise<BatchItem<'sqlite'>[]> {
  // Without categories of its own, the playlist continues the backup's count of imports.
  const hasOwnCategories = (await listKindHistories(database, playlistId, [])).length > 0;
  const restoredAddresses = new Set(categories.map(formatAddress));

  const statements: BatchItem<'sqlite'>[] = [];
  for (const page of chunk(categories, NAMES_PER_TASK)) {
    const restored = page.map((row) => ({ ...createKnownCategory(playlistId, row), ...row }));
    const stored = await findKnownCategories(database, playlistId, {
      names: restored.map(({ name }) => name),
      keys: restored,
    });
    const rows = hasOwnCategories
      ? restored.flatMap((category) => applyPreferences(category, stored, restoredAddresses))
      : restored;
    statements.push(createCategoryUpsert(database, rows));
  }
  return statements;
}

/** Returns the stored categories that `restored` names, with its locks but not its unlocks. */
function applyPreferences(
  restored: KnownCategory,
  storedCategories: KnownCategory[],
  restoredAddresses: Set<string>
): KnownCategory[] {
  const { hidden, pinned, movedTo } = restored;
  const locks = {
    isAdult: (hasLock(restored) && restored.isAdult) || null,
    locked: restored.locked || null,
  };
  const preferences = { ...locks, hidden, pinned, movedTo };
  if (Object.values(preferences).every((value) => value === null)) return [];

  const same = storedCategories.find((stored) => formatAddress(stored) === formatAddress(restored));
  if (same) return [{ ...same, ...preferences }];

  const added = storedCategories.filter((stored) => !restoredAddresses.has(formatAddress(stored)));
  const renamed = filterByKey(added, restored);
  return renamed.length > 0
    ? renamed.map((stored) => ({ ...stored, ...preferences }))
    : [{ ...restored, ...preferences, importNumber: 0, needsReview: true }];
}
