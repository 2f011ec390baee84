import noop from 'lodash/noop';

import { logErrorOnce } from '~/utils/diagnostics';

import { createBulkInsert, INPUT_BYTES_PER_BATCH, type BulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { finalizeCatalog } from './finalize';
import { prepareCatalog } from './prepare';
import { createCatalogRows, type CatalogRows } from './rows';

export type CatalogWriter = CatalogRows & {
  /** Resolves when at most one batch is pending. Await it after each chunk of input. */
  waitForCapacity(chunkLength: number): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

/** `database` must be a new, empty catalog that nothing else uses. A failure leaves it invalid. */
export function createCatalogWriter(database: Database): CatalogWriter {
  const inserts: BulkInsert[] = [];
  const rows = createCatalogRows((tableName, columnNames) => {
    const insert = createBulkInsert(database, tableName, columnNames);
    inserts.push(insert);
    return insert;
  });

  let entryCount = 0;
  let unbatchedLength = 0;
  let previousBatch = Promise.resolve();
  const indexStatements = prepareCatalog(database);
  let lastBatch = indexStatements.then(noop);

  /**
   * Writes the rows added so far, then runs `statements`. SQLite does so on its own thread, while
   * the caller parses the next rows.
   */
  function startBatch(statements: string[] = []): void {
    unbatchedLength = 0;
    const batches = inserts.map((insert) => insert.takeBatch());
    previousBatch = lastBatch;
    lastBatch = previousBatch.then(async () => {
      for (const insertBatch of batches) await insertBatch();
      for (const statement of statements) await database.executeSql(statement);
    });
    // `waitForCapacity` or `finishWriting` reports the failure.
    lastBatch.catch((error: unknown) => logErrorOnce('writeCatalogBatch', error));
  }

  startBatch(['BEGIN']);

  return {
    ...rows,
    addEntry(entry) {
      rows.addEntry(entry);
      if (++entryCount % ENTRIES_PER_TRANSACTION === 0) startBatch(['COMMIT', 'BEGIN']);
    },
    waitForCapacity(chunkLength) {
      unbatchedLength += chunkLength;
      if (unbatchedLength >= INPUT_BYTES_PER_BATCH) startBatch();
      return previousBatch;
    },
    async finishWriting() {
      startBatch(['COMMIT']);
      await lastBatch;
      await finalizeCatalog(database, await indexStatements);
    },
  };
}
