import { sql } from 'drizzle-orm';
import uniq from 'lodash/uniq';

import { FILTER_TOKEN_PREFIX, getSearchWords } from '~/iptv/searchText';

import { matchCategories, type ItemFilter } from './itemFilter';
import type { CatalogScope } from './items';
import { categories } from './schema';

type SearchFilter = Pick<ItemFilter, 'kind' | 'categoryId' | 'search'>;

export const MATCH_BATCH_SIZE = 500;

// FTS5 compares every operand of an OR for each row, so a longer list is slower than the join.
const MAX_CATEGORY_TOKEN_COUNT = 16;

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
  const filterTokens = await listFilterTokens(scope, filter);
  if (filterTokens.length === 0) return [];

  const query = words.join(' ');
  const order =
    afterPosition === 0
      ? sql`search_text <> ${query}, instr(search_text, ${query}) <> 1, position`
      : sql`position`;
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  const [positionsJson] = await scope.database.get<[string]>(sql`
    SELECT json_group_array(position ORDER BY ${order}) FROM (
      SELECT items.position, items.search_text
      FROM item_search
      CROSS JOIN items ON items.position = item_search.rowid
      CROSS JOIN categories ON categories.position = items.category_position
      WHERE item_search MATCH ${createMatchExpression(words, filterTokens)}
        AND item_search.rowid > CAST(${afterPosition} AS INTEGER)
        AND ${matchCategories(scope, filter)}
      ORDER BY item_search.rowid
      LIMIT ${MATCH_BATCH_SIZE}
    )`);
  return JSON.parse(positionsJson);
}

/** Returns index tokens of which every item that `filter` lists has one. */
async function listFilterTokens(scope: CatalogScope, filter: SearchFilter): Promise<string[]> {
  const rows = await scope.database
    .select({ position: categories.position })
    .from(categories)
    .where(matchCategories(scope, filter))
    .limit(MAX_CATEGORY_TOKEN_COUNT + 1);
  return rows.length > MAX_CATEGORY_TOKEN_COUNT
    ? [FILTER_TOKEN_PREFIX + filter.kind]
    : rows.map(({ position }) => FILTER_TOKEN_PREFIX + position);
}

function createMatchExpression(words: string[], filterTokens: string[]): string {
  const prefixTerms = uniq(words).map((word) => `"${word}"*`);
  const filterTerms = filterTokens.map((token) => `"${token}"`);
  return `${prefixTerms.join(' AND ')} AND (${filterTerms.join(' OR ')})`;
}
