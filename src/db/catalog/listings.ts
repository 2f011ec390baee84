import { and, countDistinct, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { getNameKeyRange } from '~/iptv/names/nameKeys';
import type { ContentKind } from '~/iptv/types';

import { selectValues, type Database } from '../database';
import { createJsonSelection, readJsonRows } from '../jsonRows';
import { categories, items } from './schema';

// These queries serve the matching of references. They ignore locks, so screens must not use them.

/** The columns of a row of `items` that identify it. */
export type Listing = {
  id: string;
  kind: ContentKind;
  groupKey: string;
  /** Empty in a catalog of version 1.0. */
  nameKey: string;
  providerName: string;
  categoryName: string | null;
  year: number | null;
  tmdbId: number | null;
  epgChannelId: string | null;
};

const LISTING_SELECTION = createJsonSelection<Listing>({
  id: items.id,
  kind: items.kind,
  groupKey: items.groupKey,
  nameKey: items.nameKey,
  providerName: items.providerName,
  categoryName: categories.name,
  year: items.year,
  tmdbId: items.tmdbId,
  epgChannelId: items.epgChannelId,
});

function selectListings(catalog: Database, condition: SQL | undefined): Promise<Listing[]> {
  return readJsonRows(
    catalog
      .select(LISTING_SELECTION)
      .from(items)
      .crossJoin(categories)
      .where(and(condition, eq(categories.position, items.categoryPosition)))
  );
}

export function findListings(
  catalog: Database,
  column: 'id' | 'tmdbId' | 'nameKey' | 'providerName' | 'epgChannelId',
  values: (string | number)[]
): Promise<Listing[]> {
  return selectListings(catalog, inArray(items[column], selectValues(values)));
}

/** Returns the listings that have one of `nameKeys`, with any code or year. */
export function findListingsByNameKey(catalog: Database, nameKeys: string[]): Promise<Listing[]> {
  return selectListings(
    catalog,
    sql`items.position IN (
      SELECT namesake.position
      FROM json_each(${JSON.stringify(nameKeys.map(getNameKeyRange))}) CROSS JOIN items AS namesake
      WHERE namesake.name_key >= value->>'start' AND namesake.name_key < value->>'end')`
  );
}

/** Returns channels from all over the catalog, in an order that looks random but never changes. */
export function sampleChannelListings(catalog: Database, sampleCount: number): Promise<Listing[]> {
  return selectListings(
    catalog,
    sql`items.position IN (
      SELECT position FROM items WHERE kind = 'live'
      ORDER BY position * 2654435761 % 4294967296 LIMIT ${sampleCount})`
  );
}

/** Returns the `epgChannelIds` that exactly one group has. */
export async function listExclusiveEpgChannelIds(
  catalog: Database,
  epgChannelIds: string[]
): Promise<(string | null)[]> {
  const rows = await catalog
    .select({ epgChannelId: items.epgChannelId })
    .from(items)
    .where(and(eq(items.kind, 'live'), inArray(items.epgChannelId, selectValues(epgChannelIds))))
    .groupBy(items.epgChannelId)
    .having(eq(countDistinct(items.groupKey), 1));
  return rows.map(({ epgChannelId }) => epgChannelId);
}
