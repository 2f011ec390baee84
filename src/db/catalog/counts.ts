import { count } from 'drizzle-orm';
import sumBy from 'lodash/sumBy';

import type { ContentKind } from '~/iptv/types';

import type { Database } from '../database';
import { listCategories } from './categories';
import { episodes } from './schema.episodes';

export type CatalogCounts = Record<ContentKind | 'episode', number>;

export const EMPTY_COUNTS: Readonly<CatalogCounts> = { live: 0, movie: 0, series: 0, episode: 0 };

export async function countCatalog(database: Database): Promise<CatalogCounts> {
  const categories = await listCategories(database);
  const countKind = (kind: ContentKind) =>
    sumBy(categories, (category) => (category.kind === kind ? category.itemCount : 0));
  const episodeTotal = await database.select({ episodeCount: count() }).from(episodes).get();
  return {
    live: countKind('live'),
    movie: countKind('movie'),
    series: countKind('series'),
    episode: episodeTotal?.episodeCount ?? 0,
  };
}

/** An M3U playlist lists episodes. The API lists series, whose episodes are fetched on demand. */
export function getTotalItemCount(counts: CatalogCounts): number {
  return counts.live + counts.movie + (counts.episode || counts.series);
}
