import { FILTER_TOKEN_PREFIX, toIndexText, toSearchText } from '~/iptv/searchText';
import { toRatingSortKey, toTitleSortKey } from '~/iptv/sortKeys';
import type {
  CatalogEntry,
  CategoryRecord,
  EpisodeRecord,
  ItemRecord,
  StreamOptions,
} from '~/iptv/types';
import type { SqlValue } from '~/services/sql';

import { EMPTY_COUNTS, type CatalogCounts } from './counts';
import { createGroupKey, EMPTY_NAME_KEY } from './groupKeys';

export type CatalogRows = {
  /** Fixes a category's position. `addEntry` adds any other category on first use. */
  addCategory(category: CategoryRecord): void;
  addEntry(entry: CatalogEntry): void;
  addGuideUrl(maskedUrl: string): void;
  /** Running counts. They include repeats that `finalizeCatalog` removes. */
  getCounts(): CatalogCounts;
};

type CreateInsert = (tableName: string, columnNames: string[]) => { addRow(row: SqlValue[]): void };

/** Converts an importer's records to the rows of the catalog's tables. */
export function createCatalogRows(createInsert: CreateInsert): CatalogRows {
  const categoryInsert = createInsert('categories', ['position', 'id', 'kind', 'name', 'is_adult']);
  const itemInsert = createInsert('items', [
    'position',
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
    'added_at_sec',
    'rating',
    'rating_sort_key',
    'label',
    'code',
    'quality',
    'translation',
    'is_backup',
    'is_radio',
    'is_empty_slot',
    'image_url',
    'stream_url',
    'epg_channel_id',
    'tmdb_id',
    'stream_options',
  ]);
  const searchInsert = createInsert('item_search', ['rowid', 'tokens']);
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
  let lastItemPosition = 0;
  let lastSeries: ItemRecord | undefined;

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
    addListing(item, item.category);
    item.otherCategories.forEach((category) => addListing(item, category));
  }

  function addListing(item: ItemRecord, category: CategoryRecord): void {
    const { kind } = category;
    const position = ++lastItemPosition;
    const categoryPosition = addCategory(category);
    itemInsert.addRow([
      position,
      item.id,
      Number(item.keepsRepeats && category === item.category),
      kind,
      categoryPosition,
      item.providerName,
      item.title,
      item.nameKey ?? EMPTY_NAME_KEY,
      createGroupKey(item),
      toSearchText(item.title),
      kind === 'live' ? '' : toTitleSortKey(item.title),
      item.year ?? null,
      item.addedAtSec ?? null,
      item.rating ?? null,
      toRatingSortKey(item.rating ?? null),
      item.label,
      item.code,
      item.quality,
      item.translation ?? null,
      item.isBackup ? 1 : 0,
      item.isRadio ? 1 : 0,
      item.isEmptySlot ? 1 : 0,
      item.imageUrl,
      item.streamUrl ?? '',
      item.epgChannelId ?? null,
      item.tmdbId ?? null,
      serializeOptions(item.streamOptions),
    ]);
    const filterTokens = `${FILTER_TOKEN_PREFIX}${kind} ${FILTER_TOKEN_PREFIX}${categoryPosition}`;
    searchInsert.addRow([position, `${toIndexText(item)} ${filterTokens}`]);
  }

  function addEpisode(episode: EpisodeRecord, series: ItemRecord): void {
    if (series.id !== lastSeries?.id || series.otherCategories !== lastSeries.otherCategories)
      addItem(series);
    lastSeries = series;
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
