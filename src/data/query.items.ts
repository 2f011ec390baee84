import type { UseQueryResult } from '@tanstack/react-query';

import type { ItemFilter } from '~/db/catalog/itemFilter';
import {
  listItemPage,
  listRankingPage,
  type ItemCursor,
  type Ranking,
} from '~/db/catalog/itemPages';
import { findItem, type ItemByKind } from '~/db/catalog/items';
import { countAll, countPartlyLockedCategories } from '~/db/catalog/rowCounts';
import type { CatalogScope } from '~/db/catalog/scope';
import {
  countHiddenMatches,
  readSearchPreviews,
  type MatchCount,
  type SearchPreviews,
} from '~/db/catalog/search';
import type { ContentKind } from '~/iptv/types';

import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';
import { useExcludeAdultItems } from './useExcludeAdultItems';

export type ListOptions = { includesHidden?: boolean };

export function useItemPages<Kind extends ContentKind>(
  filter: ItemFilter<Kind>,
  options: ListOptions = {}
): PagedItems<ItemByKind[Kind]> {
  return useCatalogPages({
    area: 'items',
    keyParts: ['pages', filter, options],
    readPage: (scope, cursor: ItemCursor | null) =>
      listItemPage(applyListOptions(scope, options), filter, cursor),
  });
}

export function useRankingPages(ranking: Ranking): PagedItems<ItemByKind[Ranking['kind']]> {
  const excludeAdultItems = useExcludeAdultItems();
  return useCatalogPages({
    area: 'items',
    keyParts: ['ranking', ranking],
    readPage: async (scope, cursor: ItemCursor | null) =>
      listRankingPage(await excludeAdultItems(scope), ranking, cursor),
  });
}

/** Returns the number of rows under All, or undefined until they have been counted. */
export function useAllCount(kind: ContentKind, enabled = true): number | undefined {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['allCount', kind],
    enabled,
    read: (scope) => countAll(scope, kind),
  }).data;
}

/** Returns, by category id, the row counts that locks in other categories have reduced. */
export function usePartlyLockedCounts(
  kind: ContentKind,
  enabled = true
): Record<string, number> | undefined {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['partlyLockedCounts', kind],
    enabled,
    read: (scope) => countPartlyLockedCategories(scope, kind),
  }).data;
}

export function useSearchPreviews(
  search: string,
  options: ListOptions
): UseQueryResult<SearchPreviews> {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['searchPreviews', search, options],
    read: (scope) => readSearchPreviews(applyListOptions(scope, options), search),
  });
}

export function useHiddenMatchCount(search: string, enabled: boolean): UseQueryResult<MatchCount> {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['hiddenMatchCount', search],
    enabled,
    read: (scope) => countHiddenMatches(scope, search),
  });
}

/** The result is null when the item is absent or locked. */
export function useItem<Kind extends ContentKind>(
  kind: Kind,
  itemId: string
): UseQueryResult<ItemByKind[Kind] | null> {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['item', kind, itemId],
    read: (scope) => findItem(scope, kind, itemId),
  });
}

export function applyListOptions(
  scope: CatalogScope,
  { includesHidden }: ListOptions
): CatalogScope {
  return includesHidden ? { ...scope, hiddenCategoryIds: [] } : scope;
}
