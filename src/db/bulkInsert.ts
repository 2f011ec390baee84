import { logErrorOnce } from '~/utils/diagnostics';

import type { Database } from './database';

export type BulkInsert = {
  /** `row` holds one JSON value per column. */
  addRow(row: unknown[]): void;
  /** Returns a function that inserts the rows added so far, and starts an empty batch. */
  takeBatch(): () => Promise<void>;
};

type BatchPipeline = {
  /** Waits for the previous batch, and starts inserting the rows that were added since. */
  startBatch(): Promise<void>;
  waitForBatch(): Promise<void>;
};

/**
 * A writer takes a batch after this much input, which bounds the batch's memory. A smaller batch
 * overlaps less with parsing, because each of its native calls waits for the JavaScript thread.
 */
export const INPUT_BYTES_PER_BATCH = 256 * 1024;

// Bounds one JSON.stringify call, and frees the rows before they reach the old generation.
const ROWS_PER_FRAGMENT = 100;

/** Inserts rows through `json_each(?)`: one native call binds many rows. */
export function createBulkInsert(
  database: Database,
  tableName: string,
  columnNames: string[]
): BulkInsert {
  const values = columnNames.map((_, index) => `row->>${index}`);
  // Without MATERIALIZED, SQLite parses the JSON of a row again for each column.
  const statement = `INSERT INTO ${tableName} (${columnNames.join()})
    WITH batch (row) AS MATERIALIZED (SELECT jsonb(value) FROM json_each(?))
    SELECT ${values.join()} FROM batch`;
  let rows: unknown[][] = [];
  // Each is a JSON array of rows without its outer brackets.
  const fragments: string[] = [];

  function serializeRows(): void {
    if (rows.length > 0) fragments.push(JSON.stringify(rows).slice(1, -1));
    rows = [];
  }

  return {
    addRow(row) {
      if (rows.push(row) === ROWS_PER_FRAGMENT) serializeRows();
    },
    takeBatch() {
      serializeRows();
      const rowsJson = fragments.splice(0).join();
      return async () => {
        if (rowsJson !== '') await database.executeSql(statement, [`[${rowsJson}]`]);
      };
    },
  };
}

/** Lets SQLite insert one batch on its own thread while the caller prepares the next. */
export function createBatchPipeline(inserts: BulkInsert[]): BatchPipeline {
  let pendingBatch = Promise.resolve();

  async function insertBatches(): Promise<void> {
    for (const insertBatch of inserts.map((insert) => insert.takeBatch())) await insertBatch();
  }

  return {
    async startBatch() {
      await pendingBatch;
      pendingBatch = insertBatches();
      // The next call of either function rejects with the error.
      pendingBatch.catch((error: unknown) => logErrorOnce('insertBatch', error));
    },
    waitForBatch: () => pendingBatch,
  };
}
