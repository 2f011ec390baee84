import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';

import { selectValues, type Database } from '../database';
import type { CatalogCategory, Category } from './categories';
import { categories, items } from './schema';
import type { InheritedPreference } from '../user/catalogReferences';

export type CatalogPair = { previousCatalog: Database; newCatalog: Database };

/** An added category that has most items of a removed one, or consists mostly of its items. */
export type Successor = {
  id: string;
  source: Category;
  /** At least half of its items did not come from `source`. */
  isMerged: boolean;
};

type Member = { categoryId: string; title: string; fullName: string; streamUrl: string };

// Bounds the rows that reach JavaScript when a provider renames every group.
const SAMPLE_SIZE = 200;

// The first episode stands for an M3U series. An API series has no URL, so its id does.
const STREAM_URL = sql<string>`coalesce(
  nullif(items.stream_url, ''),
  (SELECT stream_url FROM episodes WHERE series_id = items.id ORDER BY season, number LIMIT 1),
  items.id
)`;

/** Follows the items of each of `sources` into `addedCategories`, by URL or else by name. */
export async function findSuccessors(
  { previousCatalog, newCatalog }: CatalogPair,
  sources: Category[],
  addedCategories: CatalogCategory[]
): Promise<Successor[]> {
  if (sources.length === 0 || addedCategories.length === 0) return [];
  const samples = await Promise.all(
    sources.map(async (source) => {
      const query = selectMembers(previousCatalog, eq(categories.id, source.id));
      return { source, members: await query.limit(SAMPLE_SIZE) };
    })
  );
  const sampledMembers = samples.flatMap(({ members }) => members);
  const matches = await findMatches(newCatalog, addedCategories, sampledMembers);
  const matchesByUrl = groupBy(matches, 'streamUrl');
  const matchesByName = groupBy(matches, 'fullName');

  function listNewCategoryIds({ streamUrl, fullName }: Member): string[] {
    const newMembers = matchesByUrl[streamUrl] ?? matchesByName[fullName] ?? [];
    return uniq(newMembers.map(({ categoryId }) => categoryId));
  }

  return samples.flatMap(({ source, members }) => {
    const matchCounts = countBy(members.flatMap(listNewCategoryIds));
    return addedCategories.flatMap(({ id, itemCount }) => {
      const movedCount = ((matchCounts[id] ?? 0) * source.itemCount) / members.length;
      const isMerged = movedCount <= itemCount / 2;
      const hasMostItems = movedCount > source.itemCount / 2;
      return hasMostItems || !isMerged ? { id, source, isMerged } : [];
    });
  });
}

/** An unlock is never inherited, so a wrong match cannot open an adult category. */
export function listInheritedPreferences(successors: Successor[]): InheritedPreference[] {
  return successors.flatMap(({ id, source, isMerged }) => {
    const flags = isMerged ? (['locked'] as const) : (['locked', 'hidden', 'pinned'] as const);
    return flags.filter((flag) => source[flag]).map((flag) => ({ categoryId: id, flag }));
  });
}

function findMatches(
  catalog: Database,
  searchedCategories: CatalogCategory[],
  members: Member[]
): Promise<Member[]> {
  return selectMembers(
    catalog,
    and(
      inArray(categories.id, selectValues(searchedCategories.map(({ id }) => id))),
      or(
        inArray(items.title, selectValues(members.map(({ title }) => title))),
        inArray(STREAM_URL, selectValues(members.map(({ streamUrl }) => streamUrl)))
      )
    )
  );
}

function selectMembers(catalog: Database, condition: SQL | undefined) {
  return catalog
    .select({
      categoryId: categories.id,
      title: items.title,
      fullName: sql<string>`json_array(items.kind, items.title, items.year, items.label)`,
      streamUrl: STREAM_URL,
    })
    .from(categories)
    .crossJoin(items)
    .where(and(eq(items.categoryPosition, categories.position), condition));
}
