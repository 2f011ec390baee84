import type { Database } from './database';

/**
 * Drops `indexNames`, and returns the statements that create them again. For text keys in random
 * order, sorting once is several times faster than inserting each.
 */
export async function dropIndexes(database: Database, indexNames: string[]): Promise<string[]> {
  const indexes = await database.executeSql(
    'SELECT name, sql FROM sqlite_schema WHERE name IN (SELECT value FROM json_each(?))',
    [JSON.stringify(indexNames)]
  );
  for (const [name] of indexes) await database.executeSql(`DROP INDEX ${name}`);
  return indexes.map(([, statement]) => String(statement));
}
