import type { FileLocation } from './files';

export type SqlValue = string | number | null;

/** Calls on one connection must not overlap: expo-sqlite runs them in no guaranteed order. */
export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays. iOS binds every number as REAL. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs any number of statements without parameters. */
  executeScript(script: string): Promise<void>;
  close(): Promise<void>;
};

export type SqlService = {
  /** Opens a new connection, and creates the file when it does not exist. */
  openConnection(location: FileLocation): Promise<SqlConnection>;
};
