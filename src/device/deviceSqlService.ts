import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlService, SqlValue } from '~/services/sql';

import { getDirectory } from './directories';

export const deviceSqlService: SqlService = {
  async openConnection({ directory, name }) {
    const database = await openDatabaseAsync(
      name,
      { useNewConnection: true },
      getDirectory(directory).uri
    );
    return {
      async executeSql(sql, parameters = []) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      executeScript: (script) => database.execAsync(script),
      close: () => database.closeAsync(),
    };
  },
};
