import { and, countDistinct, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import findLast from 'lodash/findLast';

import { QUALITIES, type Quality } from '~/iptv/names/tags';

import { selectValues } from '../database';
import { items } from './schema';
import { getMergeKey, matchUnlocked, matchVisible, type CatalogScope } from './scope';

/** Describes the versions that `listVersions` returns for a group. */
export type VersionSummary = { count: number; bestQuality: Quality | null; hasCatchup: boolean };

/** Returns a summary for each of `mergeKeys` that has an unlocked version. */
export async function summarizeVersions(
  scope: CatalogScope,
  mergeKeys: string[]
): Promise<Map<string, VersionSummary>> {
  if (mergeKeys.length === 0) return new Map();
  const mergeKey = getMergeKey<SQLiteColumn>(scope, items);
  const rows = await scope.database
    .select({
      key: sql<string>`${mergeKey}`,
      isVisible: matchVisible(scope, items).as('is_visible'),
      count: countDistinct(items.id),
      qualities: sql<string | null>`group_concat(${items.quality})`,
      hasCatchup: sql`max(${items.streamOptions} -> 'catchup' IS NOT NULL)`.mapWith(Boolean),
    })
    .from(items)
    .where(and(inArray(mergeKey, selectValues(mergeKeys)), matchUnlocked(scope, items)))
    .groupBy(mergeKey, sql`is_visible`)
    // In the map, the summary of a group's visible versions replaces that of its hidden ones.
    .orderBy(sql`is_visible`);

  return new Map(
    rows.map(({ key, count, qualities, hasCatchup }) => [
      key,
      { count, hasCatchup, bestQuality: getBestQuality(qualities?.split(',') ?? []) },
    ])
  );
}

function getBestQuality(qualities: string[]): Quality | null {
  return findLast(QUALITIES, (quality) => qualities.includes(quality)) ?? null;
}
