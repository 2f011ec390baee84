import { inArray, sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { FILTER_TOKEN_PREFIX, getSearchWords } from '~/iptv/searchText';
import type { ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { excludesFewCategories, matchCategories, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { categories, items } from './schema';

type SearchFilter = Pick<ItemFilter, 'kind' | 'categoryId' | 'search'>;

export type SearchPreview<Kind extends ContentKind> = {
  /** The best matches. */
  items: ItemByKind[Kind][];
  /** At most `MATCH_BATCH_SIZE`. */
  matchCount: number;
};

export const MATCH_BATCH_SIZE = 500;

const PREVIEW_SIZE = 3;
const MAX_CATEGORY_TOKEN_COUNT = 500;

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
  const rank =
    afterPosition === 0
      ? sql`CASE WHEN search_text = ${query} THEN 1 WHEN instr(search_text, ${query}) = 1 THEN 2 ELSE 3 END`
      : sql`3`;
  // One array per rank takes half the time of a sort. The CAST is for iOS, which binds every number
  // as REAL: FTS5 ignores a rowid constraint that is not an INTEGER.
  const positionArrays = await scope.database.get<string[]>(sql`
    SELECT
      json_group_array(position) FILTER (WHERE match_rank = 1),
      json_group_array(position) FILTER (WHERE match_rank = 2),
      json_group_array(position) FILTER (WHERE match_rank = 3)
    FROM (
      SELECT items.position, ${rank} AS match_rank
      FROM item_search
      CROSS JOIN items ON items.position = item_search.rowid
      WHERE item_search MATCH ${createMatchExpression(words, filterTokens)}
        AND item_search.rowid > CAST(${afterPosition} AS INTEGER)
        AND items.category_position NOT IN (
          SELECT position FROM categories WHERE id IN ${selectValues(scope.excludedCategoryIds)}
        )
      ORDER BY item_search.rowid
      LIMIT ${MATCH_BATCH_SIZE}
    )`);
  return positionArrays.flatMap((json): number[] => JSON.parse(json));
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

/**
 * Returns the tokens of the listed categories, which let FTS5 skip the excluded ones. Each token
 * costs an index lookup, so the kind's token replaces them when fewer categories are excluded.
 */
async function listFilterTokens(scope: CatalogScope, filter: SearchFilter): Promise<string[]> {
  const kindTokens = [FILTER_TOKEN_PREFIX + filter.kind];
  if (await excludesFewCategories(scope, filter)) return kindTokens;

  const maxTokenCount = Math.min(scope.excludedCategoryIds.length + 1, MAX_CATEGORY_TOKEN_COUNT);
  const rows = await scope.database
    .select({ position: categories.position })
    .from(categories)
    .where(matchCategories(scope, filter))
    .limit(maxTokenCount + 1);
  return rows.length > maxTokenCount
    ? kindTokens
    : rows.map(({ position }) => FILTER_TOKEN_PREFIX + position);
}

function createMatchExpression(words: string[], filterTokens: string[]): string {
  const prefixTerms = uniq(words).map((word) => `"${word}"*`);
  const filterTerms = filterTokens.map((token) => `"${token}"`);
  return `${prefixTerms.join(' AND ')} AND (${filterTerms.join(' OR ')})`;
}
