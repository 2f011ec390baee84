import noop from 'lodash/noop';

import { logErrorOnce } from '~/utils/diagnostics';

import { createBulkInsert, INPUT_BYTES_PER_BATCH, type BulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { finalizeCatalog } from './finalize';
import { prepareCatalog } from './prepare';
import { createCatalogRows, type CatalogRows } from './rows';

export type CatalogWriter = CatalogRows & {
  /** Resolves when at most one batch is pending. Await it after each chunk of input. */
  waitForCapacity(): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

/** Bounds one JavaScript task, which parses the name of every entry and new category of a chunk. */
export const CATALOG_CHUNK_BYTES = 8 * 1024;

const CHUNKS_PER_BATCH = INPUT_BYTES_PER_BATCH / CATALOG_CHUNK_BYTES;

/** `database` must be a new, empty catalog that nothing else uses. A failure leaves it invalid. */
export function createCatalogWriter(database: Database): CatalogWriter {
  const inserts: BulkInsert[] = [];
  const rows = createCatalogRows((tableName, columnNames) => {
    const insert = createBulkInsert(database, tableName, columnNames);
    inserts.push(insert);
    return insert;
  });

  let entryCount = 0;
  let chunkCount = 0;
  let previousBatch = Promise.resolve();
  const indexStatements = prepareCatalog(database);
  let lastBatch = indexStatements.then(noop);

  /**
   * Writes the rows added so far, then runs `statements`. SQLite does so on its own thread, while
   * the caller parses the next rows.
   */
  function startBatch(statements: string[] = []): void {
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
    waitForCapacity() {
      if (++chunkCount % CHUNKS_PER_BATCH === 0) startBatch();
      return previousBatch;
    },
    async finishWriting() {
      startBatch(['COMMIT']);
      await lastBatch;
      await finalizeCatalog(database, await indexStatements);
    },
  };
}
