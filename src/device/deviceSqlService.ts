import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlService, SqlValue } from '~/services/sql';

import { getDirectory } from './directories';
import { rethrowStorageError } from './rethrowStorageError';

export const deviceSqlService: SqlService = {
  async openConnection({ directory, name }) {
    const database = await openDatabaseAsync(
      name,
      { useNewConnection: true },
      getDirectory(directory).uri
    ).catch(rethrowStorageError);
    return {
      executeSql: (sql, parameters = []) =>
        runStatement(database, sql, parameters).catch(rethrowStorageError),
      executeScript: (script) => database.execAsync(script).catch(rethrowStorageError),
      close: () => database.closeAsync(),
    };
  },
};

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
