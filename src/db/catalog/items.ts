import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import mapValues from 'lodash/mapValues';

import type { ContentKind, StreamOptions } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { matchScope } from './exclusions';
import { categories, items } from './schema';
import { episodes } from './schema.episodes';

/** Every catalog query requires a scope, so that no caller can omit the parental filter. */
export type CatalogScope = { database: Database; excludedCategoryIds: readonly string[] };

type BaseItem = { id: string; position: number; categoryId: string; categoryName: string | null };
type Playable = { streamUrl: string; streamOptions: StreamOptions | null };
type Titled = {
  title: string;
  year: number | null;
  label: string | null;
  posterUrl: string | null;
  tmdbId: number | null;
};

export type LiveChannel = BaseItem &
  Playable & { kind: 'live'; name: string; logoUrl: string | null; epgChannelId: string | null };
export type Movie = BaseItem & Playable & Titled & { kind: 'movie' };
/** `seasonCount` is 0 until the episodes of an API series have been fetched. */
export type Series = BaseItem & Titled & { kind: 'series'; seasonCount: number };

export type ItemByKind = { live: LiveChannel; movie: Movie; series: Series };

const baseColumns = {
  id: items.id,
  kind: items.kind,
  position: items.position,
  categoryId: categories.id,
  categoryName: categories.name,
};
const playableColumns = {
  streamUrl: items.streamUrl,
  streamOptions: sql`json(${items.streamOptions})`,
};
const titledColumns = {
  title: items.title,
  year: items.year,
  label: items.label,
  posterUrl: items.imageUrl,
  tmdbId: items.tmdbId,
};
const seasonCount = sql<number>`(SELECT count(DISTINCT ${episodes.season}) FROM ${episodes} WHERE ${episodes.seriesId} = ${items.id})`;

const COLUMNS_BY_KIND = {
  live: {
    ...baseColumns,
    ...playableColumns,
    name: items.title,
    logoUrl: items.imageUrl,
    epgChannelId: items.epgChannelId,
  },
  movie: { ...baseColumns, ...playableColumns, ...titledColumns },
  series: { ...baseColumns, ...titledColumns, seasonCount },
} satisfies { [Kind in ContentKind]: Record<keyof ItemByKind[Kind], unknown> };

// Drizzle's mapping of each column takes longer than the query itself, so SQLite builds the object.
const JSON_BY_KIND = mapValues(COLUMNS_BY_KIND, (columns) => {
  const pairs = Object.entries(columns).flatMap(([name, column]) => [sql.raw(`'${name}'`), column]);
  return sql<string>`json_object(${sql.join(pairs, sql`, `)})`;
});

type ItemSelection = {
  /** Must restrict the rows to the requested kind, by any indexed column. */
  where: SQL | undefined;
  orderBy?: SQL[];
  limit: number;
};

/** The base of every query that returns channels, movies or series. */
export async function selectItems<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  { where, orderBy = [], limit }: ItemSelection
): Promise<ItemByKind[Kind][]> {
  const isInScope = await matchScope(scope, items.categoryPosition);
  const rows = await scope.database
    .select({ json: JSON_BY_KIND[kind] })
    .from(items)
    // CROSS JOIN keeps `items` as the outer loop, so that its index provides the order.
    .crossJoin(categories)
    .where(and(where, isInScope, eq(categories.position, items.categoryPosition)))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map(({ json }) => JSON.parse(json));
}

/** Returns the items in no particular order, without those that are absent or excluded. */
export async function findItems<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  itemIds: readonly string[]
): Promise<ItemByKind[Kind][]> {
  const foundItems = await selectItems(scope, kind, {
    where: inArray(items.id, selectValues(itemIds)),
    limit: itemIds.length,
  });
  return foundItems.filter((item) => item.kind === kind);
}

export async function findItem<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  itemId: string
): Promise<ItemByKind[Kind] | null> {
  const [item] = await findItems(scope, kind, [itemId]);
  return item ?? null;
}
