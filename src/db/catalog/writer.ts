import { FILTER_TOKEN_PREFIX, toSearchText } from '~/iptv/searchText';
import type { CatalogEntry, CategoryRecord, EpisodeRecord, ItemRecord } from '~/iptv/types';

import { createBulkInsert } from '../bulkInsert';
import type { Database } from '../database';
import { runTransaction } from '../transaction';
import { EMPTY_COUNTS, type CatalogCounts } from './counts';
import { finalizeCatalog } from './finalize';

export type CatalogWriter = {
  /** Fixes a category's position. `addEntry` adds any other category on first use. */
  addCategory(category: CategoryRecord): void;
  addEntry(entry: CatalogEntry): void;
  addGuideUrl(maskedUrl: string): void;
  /** Running counts. They include repeats that `finishWriting` removes. */
  getCounts(): CatalogCounts;
  /** Resolves when at most one transaction is pending. Await it after each chunk of input. */
  waitForCapacity(): Promise<void>;
  finishWriting(): Promise<void>;
};

export const ENTRIES_PER_TRANSACTION = 5000;

const INDEX_NEW_ITEMS_SQL = `
  INSERT INTO item_search (rowid, tokens)
  SELECT position, search_text || ' ${FILTER_TOKEN_PREFIX}' || kind || ' ${FILTER_TOKEN_PREFIX}' || category_position
  FROM items WHERE position > ?`;

/** `database` must be a new, empty catalog that nothing else uses. */
export function createCatalogWriter(database: Database): CatalogWriter {
  const categoryInsert = createBulkInsert(database, 'categories', [
    'position',
    'id',
    'kind',
    'name',
    'is_adult',
  ]);
  const itemInsert = createBulkInsert(database, 'items', [
    'id',
    'keeps_repeats',
    'kind',
    'category_position',
    'title',
    'search_text',
    'year',
    'label',
    'image_url',
    'stream_url',
    'epg_channel_id',
    'tmdb_id',
    'stream_options',
  ]);
  const episodeInsert = createBulkInsert(database, 'episodes', [
    'series_id',
    'key',
    'season',
    'number',
    'title',
    'stream_url',
    'duration_sec',
    'stream_options',
  ]);
  const guideSourceInsert = createBulkInsert(database, 'guide_sources', ['url']);

  const categoryPositions = new Map<string, number>();
  const counts = { ...EMPTY_COUNTS };
  let entryCount = 0;
  let indexedItemCount = 0;
  let lastSeriesId: string | undefined;
  let previousTransaction = Promise.resolve();
  let lastTransaction = Promise.resolve();

  function addCategory({ id, kind, name, isAdult }: CategoryRecord): number {
    let position = categoryPositions.get(id);
    if (position === undefined) {
      position = categoryPositions.size + 1;
      categoryPositions.set(id, position);
      categoryInsert.addRow([position, id, kind, name, isAdult]);
    }
    return position;
  }

  function addItem(item: ItemRecord): void {
    counts[item.category.kind]++;
    itemInsert.addRow([
      item.id,
      item.keepsRepeats,
      item.category.kind,
      addCategory(item.category),
      item.title,
      toSearchText(item.title),
      item.year,
      item.label,
      item.imageUrl,
      item.streamUrl ?? '',
      item.epgChannelId,
      item.tmdbId,
      item.streamOptions,
    ]);
  }

  function addEpisode(episode: EpisodeRecord, series: ItemRecord): void {
    if (series.id !== lastSeriesId) addItem(series);
    lastSeriesId = series.id;
    counts.episode++;
    episodeInsert.addRow([
      episode.seriesId,
      episode.key,
      episode.season,
      episode.number,
      episode.title,
      episode.streamUrl,
      episode.durationSec,
      episode.streamOptions,
    ]);
  }

  /** SQLite writes the batch on its own thread while the caller parses the next one. */
  function startTransaction(): void {
    const batches = [categoryInsert, itemInsert, episodeInsert, guideSourceInsert].map((insert) =>
      insert.takeBatch()
    );
    const lastIndexedPosition = indexedItemCount;
    indexedItemCount = counts.live + counts.movie + counts.series;

    previousTransaction = lastTransaction;
    lastTransaction = previousTransaction.then(() =>
      runTransaction(database, async () => {
        for (const insertBatch of batches) await insertBatch();
        await database.executeSql(INDEX_NEW_ITEMS_SQL, [lastIndexedPosition]);
      })
    );
    // `waitForCapacity` or `finishWriting` reports the failure.
    lastTransaction.catch(() => undefined);
  }

  return {
    addCategory,
    addEntry({ item, episode }) {
      if (episode) addEpisode(episode, item);
      else addItem(item);
      if (++entryCount % ENTRIES_PER_TRANSACTION === 0) startTransaction();
    },
    addGuideUrl: (maskedUrl) => guideSourceInsert.addRow([maskedUrl]),
    getCounts: () => ({ ...counts }),
    waitForCapacity: () => previousTransaction,
    async finishWriting() {
      startTransaction();
      await lastTransaction;
      await finalizeCatalog(database);
    },
  };
}
