import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlService, SqlValue } from '~/services/sql';

import { getDirectory } from './directories';
import { rethrowStorageError } from './rethrowStorageError';

export const deviceSqlService: SqlService = {
  async openConnection({ directory, name }) {
    const directoryUri = getDirectory(directory).uri;
    const database = await openDatabaseAsync(name, { useNewConnection: true }, directoryUri).catch(
      rethrowStorageError
    );
    if (directory === 'catalogs') await setTemporaryDirectory(database, directoryUri);
    return {
      executeSql: (sql, parameters = []) =>
        runStatement(database, sql, parameters).catch(rethrowStorageError),
      executeScript: (script) => database.execAsync(script).catch(rethrowStorageError),
      close: () => database.closeAsync(),
    };
  },
};

/** An import sorts in temporary files, and on Android SQLite finds no directory for them. */
function setTemporaryDirectory(database: SQLiteDatabase, directoryUri: string): Promise<void> {
  const path = decodeURIComponent(directoryUri.replace('file://', ''));
  // A pragma takes no parameters.
  return database.execAsync(`PRAGMA temp_store_directory = '${path.replaceAll("'", "''")}'`);
}

async function runStatement(
  database: SQLiteDatabase,
  sql: string,
  parameters: SqlValue[]
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}
