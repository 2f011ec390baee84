import type { Database } from '../database';

export const IMPORT_PRAGMAS = [
  // A failed import deletes its file, so it needs no journal, and only its last commit must be durable.
  'PRAGMA journal_mode = OFF',
  'PRAGMA synchronous = OFF',
  // By default SQLite sorts in memory, which would grow with the library.
  'PRAGMA temp_store = FILE',
];

/**
 * Prepares a new, empty catalog for its rows. It drops the indexes of `items`, because sorting once
 * is several times faster than inserting in random order. Returns the statements that create them.
 */
export async function prepareCatalog(database: Database): Promise<string[]> {
  for (const pragma of IMPORT_PRAGMAS) await database.executeSql(pragma);
  const indexes = await database.executeSql(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'items'"
  );
  for (const [name] of indexes) await database.executeSql(`DROP INDEX ${name}`);
  return indexes.map(([, statement]) => String(statement));
}
