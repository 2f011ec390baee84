import { inArray, sql, type SQL } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { FILTER_TOKEN_PREFIX, getSearchWords } from '~/iptv/searchText';
import type { ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { matchScope, resolveExclusions } from './exclusions';
import { matchCategories, type ItemFilter } from './itemFilter';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { loadLayout, type KindLayout } from './layout';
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
/** A category token slows a match by about as much as reading this many items. */
const CATEGORY_TOKEN_COST = 100;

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
  if (filterTokens?.length === 0) return [];
  const { kinds } = await loadLayout(scope.database);
  const isInScope = await matchScope(scope, items.categoryPosition);

  const query = words.join(' ');
  const rank =
    afterPosition === 0
      ? sql`CASE WHEN search_text = ${query} THEN 1 WHEN instr(search_text, ${query}) = 1 THEN 2 ELSE 3 END`
      : sql`3`;
  // One array per rank takes half the time of a sort.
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
        AND ${matchRange(kinds[filter.kind], afterPosition)}
        AND ${isInScope} AND items.kind = ${filter.kind}
      ORDER BY item_search.rowid
      LIMIT ${MATCH_BATCH_SIZE}
    )`);
  return positionArrays.flatMap((json): number[] => JSON.parse(json));
}

/** Returns the condition that limits `item_search` to a kind's positions after `afterPosition`. */
export function matchRange({ firstPosition, lastPosition }: KindLayout, afterPosition = 0): SQL {
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  return sql`item_search.rowid
    BETWEEN CAST(${Math.max(firstPosition, afterPosition + 1)} AS INTEGER)
    AND CAST(${lastPosition} AS INTEGER)`;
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
 * Returns the category tokens or the kind token with which FTS5 skips the items that `filter` does
 * not list, or null where reading past those items is cheaper.
 */
async function listFilterTokens(
  scope: CatalogScope,
  filter: SearchFilter
): Promise<string[] | null> {
  if (filter.categoryId !== null || (await includesFewCategories(scope, filter.kind))) {
    const rows = await scope.database
      .select({ position: categories.position })
      .from(categories)
      .where(await matchCategories(scope, filter));
    return rows.map(({ position }) => FILTER_TOKEN_PREFIX + position);
  }

  const { kinds } = await loadLayout(scope.database);
  const { firstPosition, lastPosition, itemCount } = kinds[filter.kind];
  const otherItemCount = lastPosition - firstPosition + 1 - itemCount;
  return otherItemCount > itemCount ? [FILTER_TOKEN_PREFIX + filter.kind] : null;
}

async function includesFewCategories(scope: CatalogScope, kind: ContentKind): Promise<boolean> {
  const total = (await loadLayout(scope.database)).kinds[kind];
  const excluded = (await resolveExclusions(scope)).excludedCounts[kind];
  const excludedPerIncluded = excluded.itemCount / (total.itemCount - excluded.itemCount);
  const skippedItemCount = Math.min(excluded.itemCount, MATCH_BATCH_SIZE * excludedPerIncluded);
  return (total.categoryCount - excluded.categoryCount) * CATEGORY_TOKEN_COST < skippedItemCount;
}

function createMatchExpression(words: string[], filterTokens: string[] | null): string {
  const terms = uniq(words).map((word) => `"${word}"*`);
  if (filterTokens) terms.push(`("${filterTokens.join('" OR "')}")`);
  return terms.join(' AND ');
}
