import { sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getInvariantWords, isTitleMatch, YEAR_TOLERANCE } from '~/iptv/titleMatch';
import type { TmdbTitle } from '~/services/tmdb';

import type { Database } from '../database';
import type { CatalogScope, Movie, Series } from './items';
import { listItemsAt } from './search';

type TitleFilter = { kind: 'movie' | 'series'; excludedGroupKey?: string };

/** `item` is null when the playlist does not have the title. */
export type ResolvedTitle = TmdbTitle & { kind: TitleFilter['kind']; item: Movie | Series | null };

type TitleVersion = { titleIndex: number; position: number };

type CandidateRow = [
  titleIndex: number,
  position: number,
  title: string,
  year: number | null,
  providerTmdbId: number | null,
];

// Room for the articles and separators that a provider adds to a title.
const MAX_EXTRA_CHARACTER_COUNT = 8;

/**
 * Pairs each of `titles` with its item in the catalog. Those that have one come first. A title whose
 * versions are all hidden or locked is omitted, so that it does not appear as an unavailable one.
 */
export async function resolveTmdbTitles(
  scope: CatalogScope,
  filter: TitleFilter,
  titles: TmdbTitle[]
): Promise<ResolvedTitle[]> {
  const versions = await listTitleVersions(scope.database, filter, titles);
  const versionPositions = versions.map(({ position }) => position);
  const unlockedItems = await listItemsAt(scope, filter.kind, versionPositions);
  const hiddenCategoryIds = new Set(scope.hiddenCategoryIds);
  const listedItems = unlockedItems.filter(({ categoryId }) => !hiddenCategoryIds.has(categoryId));
  const itemsByPosition = keyBy(listedItems, 'position');
  const versionsByTitle = groupBy(versions, 'titleIndex');

  const resolvedTitles = titles.flatMap((title, index) => {
    const titleVersions = versionsByTitle[index] ?? [];
    const [item = null] = titleVersions.flatMap(({ position }) => itemsByPosition[position] ?? []);
    return item || titleVersions.length === 0 ? { ...title, kind: filter.kind, item } : [];
  });
  const distinctTitles = uniqBy(resolvedTitles, ({ id, item }) => item?.groupKey ?? id);
  return sortBy(distinctTitles, ({ item }) => item === null);
}

/** Includes hidden and locked versions. */
async function listTitleVersions(
  database: Database,
  filter: TitleFilter,
  titles: TmdbTitle[]
): Promise<TitleVersion[]> {
  const candidates = await listCandidates(database, filter, titles);
  return candidates.flatMap(([titleIndex, position, title, year, providerTmdbId]) => {
    const tmdbTitle = titles[titleIndex];
    const isVersion =
      tmdbTitle && (providerTmdbId === tmdbTitle.id || isTitleMatch({ title, year }, tmdbTitle));
    return isVersion ? { titleIndex, position } : [];
  });
}

/** Returns the items that have the year of one of `titles`, and either its id or its words. */
async function listCandidates(
  database: Database,
  filter: TitleFilter,
  titles: TmdbTitle[]
): Promise<CandidateRow[]> {
  const columns = sql`title_index, items.position, items.title, items.year, items.tmdb_id`;
  const isCompatible = sql`(items.year IS NULL OR abs(items.year - searches.year) <= ${YEAR_TOLERANCE})
    AND items.kind = ${filter.kind} AND items.group_key <> ${filter.excludedGroupKey ?? ''}`;
  return database.values<CandidateRow>(sql`
    WITH searches AS MATERIALIZED (
      SELECT key AS title_index, value->>'id' AS id, value->>'year' AS year,
        value->>'maxLength' AS max_length, value->>'matchExpression' AS match_expression
      FROM json_each(${JSON.stringify(titles.map(createSearch))})
    )
    SELECT ${columns} FROM searches CROSS JOIN items
    WHERE items.tmdb_id = searches.id AND ${isCompatible}
    UNION
    SELECT ${columns} FROM searches CROSS JOIN item_search CROSS JOIN items
    WHERE item_search MATCH searches.match_expression
      AND items.position = item_search.rowid
      AND ${isCompatible} AND length(items.search_text) <= searches.max_length
    ORDER BY title_index, position`);
}

function createSearch({ id, year, title, originalTitle }: TmdbTitle) {
  const names = uniq([title, originalTitle]);
  const terms = names.map((name) => `("${getInvariantWords(name).join('" AND "')}")`);
  return {
    id,
    year,
    matchExpression: terms.join(' OR '),
    // An item can have both names, as in `Son Fener - The Last Harbor Light`.
    maxLength: names.join(' ').length + MAX_EXTRA_CHARACTER_COUNT,
  };
}
