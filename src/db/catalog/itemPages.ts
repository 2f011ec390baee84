import { and, asc, eq, gt, sql, type SQL } from 'drizzle-orm';

import { getSearchWords } from '~/iptv/searchText';
import type { ContentKind } from '~/iptv/types';

import { createPage, PAGE_SIZE, type Page } from '../paging';
import { selectItems, type CatalogScope, type ItemByKind } from './items';
import { items } from './schema';

export type ItemFilter<Kind extends ContentKind> = {
  kind: Kind;
  /** Null selects every category of `kind`. */
  categoryId: string | null;
  /** Matches titles by word prefixes, in any order. */
  search?: string;
};

export type ItemCursor = { position: number };

/** Returns the page after `cursor`, in provider order. */
export async function listItemPage<Kind extends ContentKind>(
  scope: CatalogScope,
  { kind, categoryId, search = '' }: ItemFilter<Kind>,
  cursor: ItemCursor | null
): Promise<Page<ItemByKind[Kind], ItemCursor>> {
  const isInFilter =
    categoryId === null
      ? eq(items.kind, kind)
      : eq(
          items.categoryPosition,
          sql`(SELECT position FROM categories WHERE id = ${categoryId} AND kind = ${kind})`
        );
  const pageItems = await selectItems(scope, kind, {
    where: and(isInFilter, matchSearch(search), gt(items.position, cursor?.position ?? 0)),
    orderBy: [asc(items.position)],
    limit: PAGE_SIZE,
  });
  return createPage(pageItems, ({ position }) => ({ position }));
}

function matchSearch(search: string): SQL | undefined {
  if (search.trim() === '') return undefined;
  const expression =
    getSearchWords(search)
      .map((word) => `"${word}"*`)
      .join(' ') || '""';
  return sql`${items.position} IN (SELECT rowid FROM item_search WHERE item_search MATCH ${expression})`;
}
