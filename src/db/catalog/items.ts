import { and, asc, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import memoize from 'lodash/memoize';
import uniqBy from 'lodash/uniqBy';

import type { Quality, Translation } from '~/iptv/names/tags';
import { SPECIALS_SEASON, type ContentKind, type StreamOptions } from '~/iptv/types';

import { selectValues } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { categories, items } from './schema';
import { episodes } from './schema.episodes';
import { getMergeKey, matchUnlocked, matchVisible, type CatalogScope } from './scope';
import { summarizeVersions, type VersionSummary } from './versionSummaries';

export type { CatalogScope };

type BaseItem = {
  id: string;
  /** Equal for the versions of one channel or title. */
  groupKey: string;
  position: number;
  categoryId: string;
  /** The provider's name of the category. */
  categoryName: string | null;
  providerName: string;
  /** For lookups. Screens display `name` or `title`, which depend on `mergesVersions`. */
  cleanName: string;
  /** The tags that were removed from the provider's name. They tell versions apart. */
  label: string | null;
  /** A country, language or region code. */
  code: string | null;
  quality: Quality | null;
  versions: VersionSummary;
};
type Playable = { streamUrl: string; streamOptions: StreamOptions | null };
type Titled = {
  title: string;
  year: number | null;
  /** The provider's, from 0 to 10. */
  rating: number | null;
  translation: Translation | null;
  posterUrl: string | null;
  tmdbId: number | null;
};

export type LiveChannel = BaseItem &
  Playable & {
    kind: 'live';
    name: string;
    logoUrl: string | null;
    epgChannelId: string | null;
    isBackup: boolean;
    isRadio: boolean;
  };
export type Movie = BaseItem & Playable & Titled & { kind: 'movie' };
/** `seasonCount` omits the specials, and is 0 until the episodes of an API series have been fetched. */
export type Series = BaseItem & Titled & { kind: 'series'; seasonCount: number };

export type ItemByKind = { live: LiveChannel; movie: Movie; series: Series };

type ItemRow<Kind extends ContentKind> = Omit<ItemByKind[Kind], 'versions'>;

type ItemSelection = {
  /** Must restrict the rows to the requested kind, by any indexed column. */
  where: SQL | undefined;
  orderBy?: SQL[];
  limit?: number;
};

/** SQLite's value for no limit. */
const UNLIMITED = -1;

const baseColumns = {
  id: items.id,
  groupKey: items.groupKey,
  kind: items.kind,
  position: items.position,
  categoryId: categories.id,
  categoryName: categories.name,
  providerName: items.providerName,
  cleanName: items.title,
  label: items.label,
  code: items.code,
  quality: items.quality,
};
const playableColumns = { streamUrl: items.streamUrl, streamOptions: items.streamOptions };
const channelColumns = {
  logoUrl: items.imageUrl,
  epgChannelId: items.epgChannelId,
  isBackup: items.isBackup,
  isRadio: items.isRadio,
};
const titledColumns = {
  year: items.year,
  rating: items.rating,
  translation: items.translation,
  posterUrl: items.imageUrl,
  tmdbId: items.tmdbId,
};
const seasonCount = sql<number>`(SELECT count(DISTINCT ${episodes.season}) FROM ${episodes} WHERE ${episodes.seriesId} = ${items.id} AND ${episodes.season} <> ${SPECIALS_SEASON})`;

const getSelections = memoize((mergesVersions: boolean) => {
  const name = mergesVersions ? items.title : items.providerName;
  const playable = { ...baseColumns, ...playableColumns };
  const live = createJsonSelection<ItemRow<'live'>>({ ...playable, ...channelColumns, name });
  const titled = { ...titledColumns, title: name };
  const movie = createJsonSelection<ItemRow<'movie'>>({ ...playable, ...titled });
  const series = createJsonSelection<ItemRow<'series'>>({ ...baseColumns, ...titled, seasonCount });
  const row = sql<ItemRow<ContentKind>>`CASE ${items.kind}
    WHEN 'live' THEN ${live.row} WHEN 'movie' THEN ${movie.row} ELSE ${series.row} END`;
  return { live, movie, series, any: { row } };
});

/** The base of every query that returns channels, movies or series. It omits locked rows. */
export async function selectItems<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind | 'any',
  { where, orderBy = [], limit = UNLIMITED }: ItemSelection
): Promise<ItemByKind[Kind][]> {
  const selection: { row: SQL<ItemRow<ContentKind>> } = getSelections(scope.mergesVersions)[kind];
  const query = scope.database
    .select(selection)
    .from(items)
    // CROSS JOIN keeps `items` as the outer loop, so that its index provides the order.
    .crossJoin(categories)
    .where(and(where, matchUnlocked(scope, items), eq(categories.position, items.categoryPosition)))
    .orderBy(...orderBy)
    .limit(limit);
  const rows = await readJsonRows(query);

  const getKey = (row: ItemRow<ContentKind>) => getMergeKey(scope, row);
  const summaries = await summarizeVersions(scope, rows.map(getKey));
  return rows.map(
    (row) => Object.assign(row, { versions: summaries.get(getKey(row)) }) as ItemByKind[Kind]
  );
}

/**
 * Returns the items in no particular order, without those that are absent or locked. Of the rows
 * that have one id, it returns the first visible one, or else the first hidden one.
 */
export async function findItems<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  itemIds: readonly string[]
): Promise<ItemByKind[Kind][]> {
  const rows = await selectItems(scope, kind, {
    where: inArray(items.id, selectValues(itemIds)),
    orderBy: [not(matchVisible(scope, items)), asc(items.position)],
  });
  return uniqBy(rows, 'id').filter((item) => item.kind === kind);
}

export async function findItem<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  itemId: string
): Promise<ItemByKind[Kind] | null> {
  const [item] = await findItems(scope, kind, [itemId]);
  return item ?? null;
}
