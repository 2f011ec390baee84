import { inArray, notInArray, sql, type Column } from 'drizzle-orm';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';

import { isEventName } from '~/iptv/names/channels';
import { createNameKey, foldWords, getNameKeyRange, joinWords } from '~/iptv/names/nameKeys';
import { FILTER_TOKEN_PREFIX, getSearchWords } from '~/iptv/searchText';
import { CONTENT_KINDS, type ContentKind } from '~/iptv/types';

import { selectValues } from '../database';
import { PAGE_SIZE } from '../paging';
import { findCategory } from './categories';
import { matchCategoryFilter, type CategoryFilter, type ItemFilter } from './itemFilter';
import { selectItems, type ItemByKind } from './items';
import { createExactExpression, createTolerantExpression } from './matchExpressions';
import { categories, items } from './schema';
import { getMergeKey, matchUnlocked, type CatalogScope } from './scope';

type SearchFilter = Pick<ItemFilter, 'kind' | 'categoryId' | 'search'>;

/** A search reads its matches in batches, so that its cost does not grow with their number. */
export type SearchState = {
  matchExpression: string;
  /** One row for each group that was found and that no page has returned yet. */
  positions: number[];
  /** The merge key of every group that was found. */
  foundKeys: string[];
  /** The next batch starts after this row. */
  lastPosition: number;
  hasMoreBatches: boolean;
};

export type MatchCount = {
  matchCount: number;
  /** When true, `matchCount` counts only the first batch. */
  hasMoreMatches: boolean;
};

/** `items` are the best matches. */
export type SearchPreviews = { [Kind in ContentKind]: MatchCount & { items: ItemByKind[Kind][] } };

type Match = { position: number; mergeKey: string; rank: number };

const MATCH_BATCH_SIZE = 500;
const PREVIEW_SIZE = 3;

/** Reads the first batch. It tolerates misspelled words only when nothing else matches. */
export async function startSearch(scope: CatalogScope, filter: SearchFilter): Promise<SearchState> {
  const words = getSearchWords(filter.search ?? '');
  const search = await readFirstBatch(
    scope,
    filter,
    await createExactExpression(scope.database, words)
  );
  if (search.positions.length > 0) return search;
  return readFirstBatch(scope, filter, await createTolerantExpression(scope.database, words));
}

/**
 * Adds the next batch, in provider order. The first one is ranked: exact titles, then titles that
 * start with the query, then the rest. A group appears as its best match.
 */
export async function continueSearch(
  scope: CatalogScope,
  filter: SearchFilter,
  search: SearchState
): Promise<SearchState> {
  const matches = search.matchExpression === '' ? [] : await listMatches(scope, filter, search);
  const rankedMatches =
    search.lastPosition === 0 ? await rankMatches(scope, filter, matches) : matches;
  const positions = [...search.positions];
  const foundKeys = new Set(search.foundKeys);
  for (const { position, mergeKey } of rankedMatches) {
    if (!foundKeys.has(mergeKey)) positions.push(position);
    foundKeys.add(mergeKey);
  }
  return {
    ...search,
    positions,
    foundKeys: [...foundKeys],
    lastPosition: matches.at(-1)?.position ?? search.lastPosition,
    hasMoreBatches: matches.length === MATCH_BATCH_SIZE,
  };
}

async function rankMatches(
  scope: CatalogScope,
  filter: SearchFilter,
  firstBatch: Match[]
): Promise<Match[]> {
  // A short title such as `Up` can come after thousands of other matches.
  const exactTitles =
    firstBatch.length === MATCH_BATCH_SIZE ? await listExactTitles(scope, filter) : [];
  return [...firstBatch, ...exactTitles].sort((first, second) => first.rank - second.rank);
}

/** Tolerates misspelled words only when nothing of any kind matches. */
export async function readSearchPreviews(
  scope: CatalogScope,
  query: string
): Promise<SearchPreviews> {
  async function readPreview<Kind extends ContentKind>(kind: Kind, matchExpression: string) {
    const filter = { kind, categoryId: null, search: query };
    const { positions, hasMoreBatches } = await readFirstBatch(scope, filter, matchExpression);
    return {
      items: await listItemsAt(scope, kind, positions.slice(0, PREVIEW_SIZE)),
      matchCount: positions.length,
      hasMoreMatches: hasMoreBatches,
    };
  }
  const readPreviews = async (matchExpression: string) => ({
    live: await readPreview('live', matchExpression),
    movie: await readPreview('movie', matchExpression),
    series: await readPreview('series', matchExpression),
  });

  const words = getSearchWords(query);
  const previews = await readPreviews(await createExactExpression(scope.database, words));
  if (Object.values(previews).some(({ matchCount }) => matchCount > 0)) return previews;
  return readPreviews(await createTolerantExpression(scope.database, words));
}

/** Returns the matching channels whose name states an event, as in `PPV 3: Lodos vs Poyraz`. */
export async function searchEventChannels(
  scope: CatalogScope,
  query: string,
  limit: number
): Promise<ItemByKind['live'][]> {
  const filter = { kind: 'live', categoryId: null, search: query } as const;
  const { positions } = await readFirstBatch(
    scope,
    filter,
    await createExactExpression(scope.database, getSearchWords(query))
  );
  const rows = await scope.database
    .select({ position: items.position, title: items.title })
    .from(items)
    .where(inArray(items.position, selectValues(positions)))
    .orderBy(items.position);
  const eventPositions = rows
    .filter(({ title }) => isEventName(title))
    .map(({ position }) => position);
  return listItemsAt(scope, 'live', eventPositions.slice(0, limit));
}

/** Counts the unlocked matches that only hidden categories list. */
export async function countHiddenMatches(scope: CatalogScope, query: string): Promise<MatchCount> {
  if (scope.hiddenCategoryIds.length === 0) return { matchCount: 0, hasMoreMatches: false };
  const visibleCategories = await scope.database
    .select({ id: categories.id })
    .from(categories)
    .where(notInArray(categories.id, selectValues(scope.hiddenCategoryIds)));
  const hiddenScope = { ...scope, hiddenCategoryIds: visibleCategories.map(({ id }) => id) };

  async function countMatches(matchExpression: string) {
    const result = { matchCount: 0, hasMoreMatches: false, hasVisibleMatch: false };
    for (const kind of CONTENT_KINDS) {
      const filter = { kind, categoryId: null, search: query };
      const visible = await readFirstBatch(scope, filter, matchExpression);
      const hidden = await readFirstBatch(hiddenScope, filter, matchExpression);
      result.matchCount += difference(hidden.foundKeys, visible.foundKeys).length;
      result.hasMoreMatches ||= hidden.hasMoreBatches;
      result.hasVisibleMatch ||= visible.foundKeys.length > 0;
    }
    return result;
  }

  const words = getSearchWords(query);
  const exactCount = await countMatches(await createExactExpression(scope.database, words));
  if (exactCount.matchCount > 0 || exactCount.hasVisibleMatch) return exactCount;
  return countMatches(await createTolerantExpression(scope.database, words));
}

/** Returns the items in the order of `positions`. */
export async function listItemsAt<Kind extends ContentKind>(
  scope: CatalogScope,
  kind: Kind,
  positions: number[]
): Promise<ItemByKind[Kind][]> {
  const foundItems = await selectItems(scope, kind, {
    where: inArray(items.position, selectValues(positions)),
  });
  return sortBy(foundItems, ({ position }) => positions.indexOf(position));
}

function readFirstBatch(
  scope: CatalogScope,
  filter: SearchFilter,
  matchExpression: string
): Promise<SearchState> {
  return continueSearch(scope, filter, {
    matchExpression,
    positions: [],
    foundKeys: [],
    lastPosition: 0,
    hasMoreBatches: true,
  });
}

async function listMatches(
  scope: CatalogScope,
  filter: SearchFilter,
  { matchExpression, lastPosition }: SearchState
): Promise<Match[]> {
  const filterToken = await getFilterToken(scope, filter);
  // Spaces do not count, so that `trt1` ranks `TRT 1` as an exact title.
  const query = getSearchWords(filter.search ?? '').join('');
  const title = sql`replace(items.search_text, ' ', '')`;
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  const matches = sql`
    SELECT items.position, ${getMergeKey<Column>(scope, items)} AS merge_key,
      CASE WHEN ${title} = ${query} THEN 1 WHEN instr(${title}, ${query}) = 1 THEN 2 ELSE 3 END AS title_rank
    FROM item_search CROSS JOIN items ON items.position = item_search.rowid
    WHERE item_search MATCH ${`${matchExpression} AND "${filterToken}"`}
      AND item_search.rowid > CAST(${lastPosition} AS INTEGER)
      AND ${matchCategoryFilter(scope, filter, items)} AND ${matchUnlocked(scope, items)}
    ORDER BY item_search.rowid
    LIMIT ${MATCH_BATCH_SIZE}`;
  // One JSON value crosses from SQLite to JavaScript faster than hundreds of rows.
  const [json] = await scope.database.get<[string]>(sql`
    SELECT json_group_array(
      json_object('position', position, 'mergeKey', merge_key, 'rank', title_rank) ORDER BY position)
    FROM (${matches})`);
  return JSON.parse(json);
}

async function listExactTitles(scope: CatalogScope, filter: SearchFilter): Promise<Match[]> {
  const name = joinWords(foldWords(filter.search ?? ''));
  const { start, end } = getNameKeyRange(createNameKey(filter.kind, name, null));
  const rows = await scope.database.values<[number, string]>(sql`
    SELECT position, ${getMergeKey<Column>(scope, items)} FROM items INDEXED BY items_by_name_key
    WHERE name_key >= ${start} AND name_key < ${end}
      AND ${matchCategoryFilter(scope, filter, items)} AND ${matchUnlocked(scope, items)}
    LIMIT ${PAGE_SIZE}`);
  return rows.map(([position, mergeKey]) => ({ position, mergeKey, rank: 1 }));
}

/** Returns the token with which the index skips the matches of other categories or kinds. */
async function getFilterToken(
  { database }: CatalogScope,
  { kind, categoryId }: CategoryFilter
): Promise<string> {
  if (categoryId === null) return FILTER_TOKEN_PREFIX + kind;
  const category = await findCategory(database, categoryId);
  return FILTER_TOKEN_PREFIX + (category?.position ?? 0);
}
