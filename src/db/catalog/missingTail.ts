import { and, asc, count, desc, gt, inArray, max, ne, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database';
import { items } from './schema';
import { episodes } from './schema.episodes';

/** A table whose rows, where they pass `filter`, are the entries of an M3U playlist. */
type EntryTable = { table: typeof items | typeof episodes; id: SQL<string>; filter?: SQL };

const ENTRY_TABLES: EntryTable[] = [
  { table: items, id: sql`${items.id}`, filter: ne(items.kind, 'series') },
  { table: episodes, id: sql`${episodes.seriesId} || ';' || ${episodes.key}` },
];

/** One row is not enough: a cut damages the last entry, and the entries before it can be new. */
const SAMPLE_ROW_COUNT = 5;

/**
 * Counts the entries of `previousCatalog` that follow those with which `newCatalog` ends. Counts
 * none when they have only moved, or when the catalogs share no ids.
 */
export async function countMissingTail(
  previousCatalog: Database,
  newCatalog: Database
): Promise<number> {
  let missingCount = 0;
  for (const entryTable of ENTRY_TABLES) {
    const { table, id } = entryTable;
    const lastIds = await listSampleIds(newCatalog, entryTable, desc(table.position));
    const lastPosition = previousCatalog
      .select({ position: max(table.position) })
      .from(table)
      .where(inArray(id, lastIds));
    const isInTail = gt(table.position, lastPosition);

    const tailIds = await listSampleIds(previousCatalog, entryTable, asc(table.position), isInTail);
    const hasMoved = (await countEntries(newCatalog, entryTable, inArray(id, tailIds))) > 0;
    if (!hasMoved) missingCount += await countEntries(previousCatalog, entryTable, isInTail);
  }
  return missingCount;
}

async function listSampleIds(
  database: Database,
  { table, id, filter }: EntryTable,
  order: SQL,
  condition?: SQL
): Promise<string[]> {
  const rows = await database
    .select({ id })
    .from(table)
    .where(and(filter, condition))
    .orderBy(order)
    .limit(SAMPLE_ROW_COUNT)
    .all();
  return rows.map((row) => row.id);
}

async function countEntries(
  database: Database,
  { table, filter }: EntryTable,
  condition: SQL
): Promise<number> {
  const result = await database
    .select({ entryCount: count() })
    .from(table)
    .where(and(filter, condition))
    .get();
  return result?.entryCount ?? 0;
}
