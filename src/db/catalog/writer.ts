import { createBulkInsert, type BulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { runTransaction } from '../transaction';
import { finalizeCatalog } from './finalize';
import { createCatalogRows, SEARCH_TOKENS_SQL, type CatalogRows } from './rows';

export type CatalogWriter = CatalogRows & {
  /** Resolves when at most one transaction is pending. Await it after each chunk of input. */
  waitForCapacity(): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

/** Bounds the memory of a transaction whose entries are very long. */
export const MAX_CHUNKS_PER_TRANSACTION = 32;

/**
 * A failed import deletes its file, so it needs no journal. The cache of 8 MB holds the index
 * pages that inserts touch in random order.
 */
export const IMPORT_PRAGMAS = ['PRAGMA journal_mode = OFF', 'PRAGMA cache_size = -8000'];

const INDEX_NEW_ITEMS_SQL = `
  INSERT INTO item_search (rowid, tokens)
  SELECT position, ${SEARCH_TOKENS_SQL} FROM items WHERE position > ?`;

/** `database` must be a new, empty catalog that nothing else uses. */
export function createCatalogWriter(database: Database): CatalogWriter {
  const inserts: BulkInsert[] = [];
  const rows = createCatalogRows((tableName, columnNames) => {
    const insert = createBulkInsert(database, tableName, columnNames);
    inserts.push(insert);
    return insert;
  });

  let pendingEntryCount = 0;
  let pendingChunkCount = 0;
  let indexedItemCount = 0;
  let previousWrite = Promise.resolve();
  let lastWrite = Promise.resolve();
  enqueueWrite(async () => {
    for (const pragma of IMPORT_PRAGMAS) await database.executeSql(pragma);
  });

  function enqueueWrite(write: () => Promise<void>): void {
    previousWrite = lastWrite;
    lastWrite = previousWrite.then(write);
    // `waitForCapacity` or `finishWriting` reports the failure.
    lastWrite.catch(() => undefined);
  }

  /** SQLite writes the batch on its own thread while the caller parses the next one. */
  function startTransaction(): void {
    const batches = inserts.map((insert) => insert.takeBatch());
    const lastIndexedPosition = indexedItemCount;
    const counts = rows.getCounts();
    indexedItemCount = counts.live + counts.movie + counts.series;
    pendingEntryCount = 0;
    pendingChunkCount = 0;

    enqueueWrite(() =>
      runTransaction(database, async () => {
        for (const insertBatch of batches) await insertBatch();
        await database.executeSql(INDEX_NEW_ITEMS_SQL, [lastIndexedPosition]);
      })
    );
  }

  return {
    ...rows,
    addEntry(entry) {
      rows.addEntry(entry);
      if (++pendingEntryCount === ENTRIES_PER_TRANSACTION) startTransaction();
    },
    waitForCapacity() {
      if (++pendingChunkCount === MAX_CHUNKS_PER_TRANSACTION) startTransaction();
      return previousWrite;
    },
    async finishWriting() {
      startTransaction();
      await lastWrite;
      await finalizeCatalog(database);
    },
  };
}
