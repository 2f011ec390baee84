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

/** Pairs each of `titles` with its item in the catalog. Those that have one come first. */
export async function resolveSimilarTitles(
  scope: CatalogScope,
  { kind, id: sourceItemId }: Pick<Movie | Series, 'kind' | 'id'>,
  titles: TmdbTitle[]
): Promise<SimilarTitle[]> {
  const isCandidate = (item: Movie | Series) => item.kind === kind && item.id !== sourceItemId;
  const itemsWithTmdbId = await selectItems(scope, kind, {
    where: inArray(items.tmdbId, selectValues(titles.map(({ id }) => id))),
    orderBy: [asc(items.tmdbId)],
    limit: titles.length * MAX_COPIES_PER_TITLE,
  });

  async function findTitleItem(title: TmdbTitle): Promise<Movie | Series | null> {
    const itemById = itemsWithTmdbId.find(
      (item) => isCandidate(item) && item.tmdbId === title.id && isYearCompatible(item, title)
    );
    if (itemById) return itemById;
    for (const query of uniq([title.title, title.originalTitle])) {
      const results = await findItemsByTitle(scope, kind, query);
      const itemByTitle = results.find((item) => isCandidate(item) && isTitleMatch(item, title));
      if (itemByTitle) return itemByTitle;
    }
    return null;
  }

  // One search at a time, so that a query of the player does not wait for all of them.
  const similarTitles: SimilarTitle[] = [];
  for (const title of titles) similarTitles.push({ ...title, item: await findTitleItem(title) });
  return sortBy(similarTitles, ({ item }) => item === null);
}
