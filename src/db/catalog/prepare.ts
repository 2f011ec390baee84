import type { Database } from '../database';
import { dropIndexes } from '../dropIndexes';

export const IMPORT_PRAGMAS = [
  // A failed import deletes its file, so it needs no journal, and only its last commit must be durable.
  'PRAGMA journal_mode = OFF',
  'PRAGMA synchronous = OFF',
  // By default SQLite sorts in memory, which would grow with the library.
  'PRAGMA temp_store = FILE',
];

// The other indexes grow while JavaScript parses, so the viewer does not wait for them.
const DEFERRED_INDEX_NAMES = [
  'items_by_id',
  'items_by_name_key',
  'items_by_group',
  'items_by_title',
];

/** Prepares a new, empty catalog for its rows. Returns the statements that create its deferred indexes. */
export async function prepareCatalog(database: Database): Promise<string[]> {
  for (const pragma of IMPORT_PRAGMAS) await database.executeSql(pragma);
  return dropIndexes(database, DEFERRED_INDEX_NAMES);
}
