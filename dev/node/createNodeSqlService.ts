import Database from 'libsql';
import type { SqlService, SqlValue } from '~/services/sql';

import { getFilePath } from './filePaths';

export function createNodeSqlService(dataDirectory: string): SqlService {
  return {
    async openConnection(location) {
      const database = new Database(getFilePath(dataDirectory, location));
      return {
        async executeSql(sql, parameters = []) {
          const statement = database.prepare(sql);
          if (statement.columns().length > 0)
            return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          return [];
        },
        async executeScript(script) {
          database.exec(script);
        },
        async close() {
          database.close();
        },
      };
    },
  };
}
