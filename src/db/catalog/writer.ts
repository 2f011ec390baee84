import { logErrorOnce } from '~/utils/diagnostics';

import { CHUNKS_PER_BATCH, createBulkInsert, type BulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { CREATE_URL_INDEXES, finalizeCatalog } from './finalize';
import { createCatalogRows, type CatalogRows } from './rows';

export type CatalogWriter = CatalogRows & {
  /** Resolves when at most one batch is pending. Await it after each chunk of input. */
  waitForCapacity(): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

export const SETUP_STATEMENTS = [
  // A failed import deletes its file, so it needs no journal, and only its last commit must be durable.
  'PRAGMA journal_mode = OFF',
  'PRAGMA synchronous = OFF',
  // Each page is one write call.
  'PRAGMA page_size = 16384',
  // The file shrinks when the URL indexes are dropped.
  'PRAGMA auto_vacuum = FULL',
  // Applies both settings to the tables, which are still empty.
  'VACUUM',
  // 8 MB hold the index pages that inserts touch in random order.
  'PRAGMA cache_size = -8000',
  ...CREATE_URL_INDEXES,
];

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
  let lastBatch = Promise.resolve();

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

  startBatch([...SETUP_STATEMENTS, 'BEGIN']);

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
      await finalizeCatalog(database);
    },
  };
}
