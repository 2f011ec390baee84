import { CHUNKS_PER_BATCH, createBulkInsert, type BulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { finalizeCatalog } from './finalize';
import { createCatalogRows, SEARCH_TOKENS_SQL, type CatalogRows } from './rows';

export type CatalogWriter = CatalogRows & {
  /** Resolves when at most one batch is pending. Await it after each chunk of input. */
  waitForCapacity(): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

/**
 * A failed import deletes its file, so it needs no journal. The cache of 8 MB holds the index
 * pages that inserts touch in random order.
 */
export const IMPORT_PRAGMAS = ['PRAGMA journal_mode = OFF', 'PRAGMA cache_size = -8000'];

const INDEX_NEW_ITEMS_SQL = `
  INSERT INTO item_search (rowid, tokens)
  SELECT position, ${SEARCH_TOKENS_SQL} FROM items WHERE position > ?`;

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
  let indexedItemCount = 0;
  let previousBatch = Promise.resolve();
  let lastBatch = Promise.resolve();

  /** SQLite writes the rows added so far on its own thread, while the caller parses the next ones. */
  function startBatch(finishBatch?: () => Promise<void>): void {
    const batches = inserts.map((insert) => insert.takeBatch());
    previousBatch = lastBatch;
    lastBatch = previousBatch.then(async () => {
      for (const insertBatch of batches) await insertBatch();
      await finishBatch?.();
    });
    // `waitForCapacity` or `finishWriting` reports the failure.
    lastBatch.catch(() => undefined);
  }

  function startNextTransaction(): void {
    const lastIndexedPosition = indexedItemCount;
    const counts = rows.getCounts();
    indexedItemCount = counts.live + counts.movie + counts.series;
    startBatch(async () => {
      await database.executeSql(INDEX_NEW_ITEMS_SQL, [lastIndexedPosition]);
      await database.executeSql('COMMIT');
      await database.executeSql('BEGIN');
    });
  }

  startBatch(async () => {
    for (const statement of [...IMPORT_PRAGMAS, 'BEGIN']) await database.executeSql(statement);
  });

  return {
    ...rows,
    addEntry(entry) {
      rows.addEntry(entry);
      if (++entryCount % ENTRIES_PER_TRANSACTION === 0) startNextTransaction();
    },
    waitForCapacity() {
      if (++chunkCount % CHUNKS_PER_BATCH === 0) startBatch();
      return previousBatch;
    },
    async finishWriting() {
      startNextTransaction();
      await lastBatch;
      await finalizeCatalog(database);
      await database.executeSql('COMMIT');
    },
  };
}
