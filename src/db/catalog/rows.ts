import { FILTER_TOKEN_PREFIX, toSearchText } from '~/iptv/searchText';
import type {
  CatalogEntry,
  CategoryRecord,
  EpisodeRecord,
  ItemRecord,
  StreamOptions,
} from '~/iptv/types';
import type { SqlValue } from '~/services/sql';

import { EMPTY_COUNTS, type CatalogCounts } from './counts';

export type CatalogRows = {
  /** Fixes a category's position. `addEntry` adds any other category on first use. */
  addCategory(category: CategoryRecord): void;
  addEntry(entry: CatalogEntry): void;
  addGuideUrl(maskedUrl: string): void;
  /** Running counts. They include repeats that `finalizeCatalog` removes. */
  getCounts(): CatalogCounts;
};

type CreateInsert = (tableName: string, columnNames: string[]) => { addRow(row: SqlValue[]): void };

/** The text that the search index holds for a row of `items`. */
export const SEARCH_TOKENS_SQL = `search_text || ' ${FILTER_TOKEN_PREFIX}' || kind || ' ${FILTER_TOKEN_PREFIX}' || category_position`;

/** Converts an importer's records to the rows of the catalog's tables. */
export function createCatalogRows(createInsert: CreateInsert): CatalogRows {
  const categoryInsert = createInsert('categories', ['position', 'id', 'kind', 'name', 'is_adult']);
  const itemInsert = createInsert('items', [
    'id',
    'keeps_repeats',
    'kind',
    'category_position',
    'provider_name',
    'title',
    'name_key',
    'group_key',
    'search_text',
    'title_sort_key',
    'year',
    'label',
    'image_url',
    'stream_url',
    'epg_channel_id',
    'tmdb_id',
    'stream_options',
  ]);
  const episodeInsert = createInsert('episodes', [
    'series_id',
    'key',
    'season',
    'number',
    'title',
    'stream_url',
    'duration_sec',
    'stream_options',
  ]);
  const guideSourceInsert = createInsert('guide_sources', ['url']);

  const categoryPositions = new Map<string, number>();
  const counts = { ...EMPTY_COUNTS };
  let lastSeriesId: string | undefined;

  function addCategory({ id, kind, name, isAdult }: CategoryRecord): number {
    let position = categoryPositions.get(id);
    if (position === undefined) {
      position = categoryPositions.size + 1;
      categoryPositions.set(id, position);
      categoryInsert.addRow([position, id, kind, name, Number(isAdult)]);
    }
    return position;
  }

  function addItem(item: ItemRecord): void {
    counts[item.category.kind]++;
    itemInsert.addRow([
      item.id,
      Number(item.keepsRepeats),
      item.category.kind,
      addCategory(item.category),
      item.title,
      item.title,
      item.id,
      item.id,
      toSearchText(item.title),
      toSearchText(item.title),
      item.year ?? null,
      item.label ?? null,
      item.imageUrl,
      item.streamUrl ?? '',
      item.epgChannelId ?? null,
      item.tmdbId ?? null,
      serializeOptions(item.streamOptions),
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
      serializeOptions(episode.streamOptions),
    ]);
  }

  return {
    addCategory,
    addEntry: ({ item, episode }) => (episode ? addEpisode(episode, item) : addItem(item)),
    addGuideUrl: (maskedUrl) => guideSourceInsert.addRow([maskedUrl]),
    getCounts: () => ({ ...counts }),
  };
}

function serializeOptions(options: StreamOptions | null | undefined): string | null {
  return options ? JSON.stringify(options) : null;
}
