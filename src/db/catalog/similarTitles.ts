import { asc, inArray } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { isTitleMatch, isYearCompatible } from '~/iptv/titleMatch';
import type { TmdbTitle } from '~/services/tmdb';

import { selectValues } from '../database';
import { findItemsByTitle } from './itemPages';
import { selectItems, type CatalogScope, type Movie, type Series } from './items';
import { items } from './schema';

/** `item` is null when the playlist does not have the title. */
export type SimilarTitle = TmdbTitle & { item: Movie | Series | null };

// Providers list one title in several languages and qualities.
const MAX_COPIES_PER_TITLE = 10;

/**
 * Pairs each of `titles` with its item in the catalog. Those that have one come first. A title whose
 * copies are all excluded is omitted, so that a locked item does not appear as an unavailable one.
 */
export async function resolveSimilarTitles(
  { database, excludedCategoryIds }: CatalogScope,
  { kind, id: sourceItemId }: Pick<Movie | Series, 'kind' | 'id'>,
  titles: TmdbTitle[]
): Promise<SimilarTitle[]> {
  const fullScope = { database, excludedCategoryIds: [] };
  const itemsWithTmdbId = await selectItems(fullScope, kind, {
    where: inArray(items.tmdbId, selectValues(titles.map(({ id }) => id))),
    orderBy: [asc(items.tmdbId)],
    limit: titles.length * MAX_COPIES_PER_TITLE,
  });

  async function listCopies(title: TmdbTitle): Promise<(Movie | Series)[]> {
    const copies = itemsWithTmdbId.filter(
      (item) => item.tmdbId === title.id && isYearCompatible(item, title)
    );
    for (const query of uniq([title.title, title.originalTitle])) {
      const results = await findItemsByTitle(fullScope, kind, query);
      copies.push(...results.filter((item) => isTitleMatch(item, title)));
    }
    return copies.filter((item) => item.kind === kind && item.id !== sourceItemId);
  }

  const similarTitles: SimilarTitle[] = [];
  // One search at a time, so that a query of the player does not wait for all of them.
  for (const title of titles) {
    const copies = await listCopies(title);
    const item = copies.find(({ categoryId }) => !excludedCategoryIds.includes(categoryId)) ?? null;
    if (item || copies.length === 0) similarTitles.push({ ...title, item });
  }
  return sortBy(similarTitles, ({ item }) => item === null);
}
