import { sql, type Column } from 'drizzle-orm';
import findLast from 'lodash/findLast';

import { QUALITIES, type Quality } from '~/iptv/names/tags';

import { selectValues } from '../database';
import { items } from './schema';
import { getMergeKey, matchUnlocked, matchVisible, type CatalogScope } from './scope';

/** Describes the versions that `listVersions` returns for a group. */
export type VersionSummary = { count: number; bestQuality: Quality | null; hasCatchup: boolean };

type SummaryRow = [mergeKey: string, count: number, qualities: string, hasCatchup: number];

/** Returns a summary for each of `mergeKeys` that has an unlocked version. */
export async function summarizeVersions(
  scope: CatalogScope,
  mergeKeys: string[]
): Promise<Map<string, VersionSummary>> {
  if (mergeKeys.length === 0) return new Map();
  const mergeKey = getMergeKey<Column>(scope, items);
  const rows = await scope.database.values<SummaryRow>(sql`
    SELECT ${mergeKey}, count(DISTINCT id), coalesce(group_concat(quality), ''),
      max(stream_options -> 'catchup' IS NOT NULL), ${matchVisible(scope, items)} AS is_visible
    FROM items
    WHERE ${mergeKey} IN ${selectValues(mergeKeys)} AND ${matchUnlocked(scope, items)}
    GROUP BY ${mergeKey}, is_visible
    ORDER BY is_visible`);

  // The summary of a group's visible versions comes later, and replaces that of its hidden ones.
  return new Map(
    rows.map(([key, count, qualities, hasCatchup]) => [
      key,
      { count, bestQuality: getBestQuality(qualities.split(',')), hasCatchup: hasCatchup === 1 },
    ])
  );
}

function getBestQuality(qualities: string[]): Quality | null {
  return findLast(QUALITIES, (quality) => qualities.includes(quality)) ?? null;
}
