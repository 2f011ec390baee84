import { count, eq, sql } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';

import type { Database } from '../database';
import { categories, items } from './schema';
import { episodes } from './schema.episodes';

export type CatalogCounts = Record<ContentKind | 'episode', number>;

export const EMPTY_COUNTS: Readonly<CatalogCounts> = { live: 0, movie: 0, series: 0, episode: 0 };

/** Counts each version once, however many categories list it. */
export async function countCatalog(database: Database): Promise<CatalogCounts> {
  const versions = database
    .select({ categoryPosition: items.categoryPosition })
    .from(items)
    .groupBy(items.id)
    .as('versions');
  const countKind = (kind: ContentKind) =>
    sql<number>`count(*) FILTER (WHERE ${eq(categories.kind, kind)})`;
  const itemCounts = await database
    .select({ live: countKind('live'), movie: countKind('movie'), series: countKind('series') })
    .from(versions)
    .innerJoin(categories, eq(categories.position, versions.categoryPosition))
    .get();
  const episodeCounts = await database.select({ episode: count() }).from(episodes).get();
  return { ...EMPTY_COUNTS, ...itemCounts, ...episodeCounts };
}

/** An M3U playlist lists episodes. The API lists series, whose episodes are fetched on demand. */
export function getTotalItemCount(counts: CatalogCounts): number {
  return counts.live + counts.movie + (counts.episode || counts.series);
}
