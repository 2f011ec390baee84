import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';

import type { ContentKind } from '~/iptv/types';
import type { SortOrder } from '~/store/store-browsing';

import { matchVisible, type CatalogScope, type ItemTable } from './scope';

export type ItemFilter<Kind extends ContentKind = ContentKind> = {
  kind: Kind;
  /** Null selects every category of `kind`. */
  categoryId: string | null;
  /** Matches titles by word prefixes, in any order. Matches are ranked, whatever `sortOrder` is. */
  search?: string;
  /** Channels are always in provider order. */
  sortOrder?: Kind extends 'live' ? never : SortOrder;
};

export type CategoryFilter = Pick<ItemFilter, 'kind' | 'categoryId'>;

/** Returns the condition that `item` is in a visible category that `filter` selects. */
export function matchCategoryFilter(
  scope: CatalogScope,
  { kind, categoryId }: CategoryFilter,
  item: ItemTable & { kind: Column }
): SQL | undefined {
  return and(
    eq(item.kind, kind),
    categoryId === null
      ? undefined
      : eq(item.categoryPosition, sql`(SELECT position FROM categories WHERE id = ${categoryId})`),
    matchVisible(scope, item)
  );
}
