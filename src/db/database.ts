import { sql, type SQL } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { FileLocation, FileService } from '~/services/files';
import type { SqlConnection, SqlService, SqlValue } from '~/services/sql';
import { createTaskQueue } from '~/utils/createTaskQueue';

import { applyMigrations, type Migrations } from './migrations';
import { runTransaction } from './transaction';

/** `batch` is the way to write atomically. `transaction` would capture unrelated queries. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'> & {
  /** Runs SQL without Drizzle, in order with Drizzle's queries. For bulk inserts. */
  executeSql: SqlConnection['executeSql'];
  /** Closes the connection after the queries that were already started. */
  close(): Promise<void>;
};

type Statement = { sql: string; params: SqlValue[]; method: string };

export const COLUMN_CASING = 'snake_case';

const SIDECAR_SUFFIXES = ['-journal', '-wal', '-shm'];

/** Opens or creates the file at `location`, and applies its pending migrations. */
export async function openDatabase(
  sqlService: SqlService,
  location: FileLocation,
  migrations: Migrations
): Promise<Database> {
  const connection = await sqlService.openConnection(location);
  try {
    // A migration that rebuilds a table drops it first, which must not cascade to favorites.
    await connection.executeScript('PRAGMA busy_timeout = 5000; PRAGMA foreign_keys = OFF;');
    await applyMigrations(connection, migrations);
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return wrapConnection(connection);
}

export async function deleteDatabaseFiles(
  files: FileService,
  location: FileLocation
): Promise<void> {
  for (const suffix of ['', ...SIDECAR_SUFFIXES]) {
    await files.deleteFile({ ...location, name: location.name + suffix });
  }
}

/** Returns a subquery for `inArray` that binds any number of values as one parameter. */
export function selectValues(values: readonly (string | number)[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function wrapConnection(connection: SqlConnection): Database {
  const enqueueTask = createTaskQueue();

  async function runStatement(statement: Statement) {
    const rows = await connection.executeSql(statement.sql, statement.params);
    // For `get`, Drizzle expects the row itself, or undefined; its types omit that case.
    return { rows: statement.method === 'get' ? (rows[0] as SqlValue[]) : rows };
  }

  async function runStatements(statements: Statement[]) {
    const results = [];
    for (const statement of statements) results.push(await runStatement(statement));
    return results;
  }

  const orm = drizzle(
    (text, params, method) => enqueueTask(() => runStatement({ sql: text, params, method })),
    (statements) => enqueueTask(() => runTransaction(connection, () => runStatements(statements))),
    { casing: COLUMN_CASING }
  );
  return Object.assign(orm, {
    executeSql: (text: string, parameters?: SqlValue[]) =>
      enqueueTask(() => connection.executeSql(text, parameters)),
    close: () => enqueueTask(() => connection.close()),
  });
}
