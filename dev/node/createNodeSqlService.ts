import Database from 'libsql';
import type { SqlService, SqlValue } from '~/services/sql';

import { getFilePath } from './filePaths';

export function createNodeSqlService(dataDirectory: string): SqlService {
  return {
    async openConnection(location) {
      const database = new Database(getFilePath(dataDirectory, location));
      // libsql cannot finalize a statement, so each one holds its parameters until it is garbage
      // collected. Running it again releases the previous parameters, which are large in an import.
      const writeStatements = new Map<string, Database.Statement>();
      return {
        async executeSql(sql, parameters = []) {
          const statement = writeStatements.get(sql) ?? database.prepare(sql);
          if (statement.reader) return statement.raw().all(parameters) as SqlValue[][];
          statement.run(parameters);
          if (parameters.length > 0) writeStatements.set(sql, statement);
          return [];
        },
        async executeScript(script) {
          database.exec(script);
        },
        async close() {
          writeStatements.clear();
          database.close();
        },
      };
    },
  };
}
