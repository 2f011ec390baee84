import type { UseQueryResult } from '@tanstack/react-query';

import type { ItemFilter } from '~/db/catalog/itemFilter';
import { listItemPage, type ItemCursor } from '~/db/catalog/itemPages';
import { findItem, type ItemByKind } from '~/db/catalog/items';
import { readSearchPreviews, type SearchPreviews } from '~/db/catalog/search';
import type { ContentKind } from '~/iptv/types';

import { useCatalogPages, useCatalogQuery, type PagedItems } from './useCatalogQuery';

export function useItemPages<Kind extends ContentKind>(
  filter: ItemFilter<Kind>
): PagedItems<ItemByKind[Kind]> {
  return useCatalogPages({
    area: 'items',
    keyParts: ['pages', filter],
    readPage: (scope, cursor: ItemCursor | null) => listItemPage(scope, filter, cursor),
  });
}

export function useSearchPreviews(search: string): UseQueryResult<SearchPreviews> {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['searchPreviews', search],
    read: (scope) => readSearchPreviews(scope, search),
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
