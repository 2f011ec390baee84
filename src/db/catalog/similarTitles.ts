import { sql } from 'drizzle-orm';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { getInvariantWords, isTitleMatch, YEAR_TOLERANCE } from '~/iptv/titleMatch';
import type { TmdbTitle } from '~/services/tmdb';

import type { Database } from '../database';
import type { CatalogScope, Movie, Series } from './items';
import { listItemsAt } from './search';

/** `item` is null when the playlist does not have the title. */
export type SimilarTitle = TmdbTitle & { item: Movie | Series | null };

type SourceItem = Pick<Movie | Series, 'kind' | 'groupKey'>;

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
export async function resolveSimilarTitles(
  scope: CatalogScope,
  source: SourceItem,
  titles: TmdbTitle[]
): Promise<SimilarTitle[]> {
  const versions = await listTitleVersions(scope.database, source, titles);
  const versionPositions = versions.map(({ position }) => position);
  const unlockedItems = await listItemsAt(scope, source.kind, versionPositions);
  const listedItems = unlockedItems.filter(
    ({ categoryId }) => !scope.hiddenCategoryIds.includes(categoryId)
  );

  const similarTitles = titles.flatMap((title, index) => {
    const positions = versions.flatMap((version) =>
      version.titleIndex === index ? version.position : []
    );
    const item = listedItems.find(({ position }) => positions.includes(position)) ?? null;
    return item || positions.length === 0 ? { ...title, item } : [];
  });
  const distinctTitles = uniqBy(similarTitles, ({ id, item }) => item?.groupKey ?? id);
  return sortBy(distinctTitles, ({ item }) => item === null);
}

/** Includes hidden and locked versions. */
async function listTitleVersions(
  database: Database,
  source: SourceItem,
  titles: TmdbTitle[]
): Promise<TitleVersion[]> {
  const candidates = await listCandidates(database, source, titles);
  return candidates.flatMap(([titleIndex, position, title, year, providerTmdbId]) => {
    const similar = titles[titleIndex];
    const isVersion =
      similar && (providerTmdbId === similar.id || isTitleMatch({ title, year }, similar));
    return isVersion ? { titleIndex, position } : [];
  });
}

/** Returns the items that have the year of one of `titles`, and either its id or its words. */
async function listCandidates(
  database: Database,
  source: SourceItem,
  titles: TmdbTitle[]
): Promise<CandidateRow[]> {
  const columns = sql`title_index, items.position, items.title, items.year, items.tmdb_id`;
  const isCompatible = sql`(items.year IS NULL OR abs(items.year - searches.year) <= ${YEAR_TOLERANCE})
    AND items.kind = ${source.kind} AND items.group_key <> ${source.groupKey}`;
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
