import { eq, inArray, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { FILTER_TOKEN_PREFIX, getSearchWords } from '~/iptv/searchText';
import type { ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { matchCategoryFilter, type CategoryFilter, type ItemFilter } from './itemFilter';
import { selectItems, type ItemByKind } from './items';
import { categories, items } from './schema';
import { matchUnlocked, type CatalogScope } from './scope';

type SearchFilter = Pick<ItemFilter, 'kind' | 'categoryId' | 'search'>;

export type SearchPreview<Kind extends ContentKind> = {
  /** The best matches. */
  items: ItemByKind[Kind][];
  /** At most `MATCH_BATCH_SIZE`. */
  matchCount: number;
};

export const MATCH_BATCH_SIZE = 500;

const PREVIEW_SIZE = 3;

/**
 * Returns the positions of the next `MATCH_BATCH_SIZE` matches after `afterPosition`, in provider
 * order. The first batch is ranked: exact titles, then titles that start with the query.
 */
export async function listMatchPositions(
  scope: CatalogScope,
  filter: SearchFilter,
  afterPosition = 0
): Promise<number[]> {
  const words = getSearchWords(filter.search ?? '');
  if (words.length === 0) return [];
  const matchExpression = [
    ...uniq(words).map((word) => `"${word}"*`),
    `"${await getFilterToken(scope, filter)}"`,
  ].join(' AND ');

  const query = words.join(' ');
  const rank = sql`search_text <> ${query}, instr(search_text, ${query}) <> 1, position`;
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  const rows = await scope.database.values<[number]>(sql`
    SELECT position FROM (
      SELECT items.position, items.search_text
      FROM item_search CROSS JOIN items ON items.position = item_search.rowid
      WHERE item_search MATCH ${matchExpression}
        AND item_search.rowid > CAST(${afterPosition} AS INTEGER)
        AND ${matchCategoryFilter(scope, filter, items)} AND ${matchUnlocked(scope, items)}
      ORDER BY item_search.rowid
      LIMIT ${MATCH_BATCH_SIZE}
    ) ORDER BY ${afterPosition === 0 ? rank : sql`position`}`);
  return rows.map(([position]) => position);
}

/** Returns the items in the order of `positions`. */
export async function listItemsAt<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  positions: number[]
): Promise<ItemByKind[Kind][]> {
  const foundItems = await selectItems(scope, kind, {
    where: inArray(items.position, selectValues(positions)),
    limit: positions.length,
  });
  return sortBy(foundItems, ({ position }) => positions.indexOf(position));
}

export async function readSearchPreview<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  search: string
): Promise<SearchPreview<Kind>> {
  const positions = await listMatchPositions(scope, { kind, categoryId: null, search });
  return {
    items: await listItemsAt(scope, kind, positions.slice(0, PREVIEW_SIZE)),
    matchCount: positions.length,
  };
}

/** Returns the token with which the index skips the matches of other categories or kinds. */
async function getFilterToken(
  { database }: CatalogScope,
  { kind, categoryId }: CategoryFilter
): Promise<string> {
  if (categoryId === null) return FILTER_TOKEN_PREFIX + kind;
  const category = await database
    .select({ position: categories.position })
    .from(categories)
    .where(eq(categories.id, categoryId))
    .get();
  return FILTER_TOKEN_PREFIX + (category?.position ?? 0);
}
