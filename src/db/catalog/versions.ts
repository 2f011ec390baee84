import { and, asc, eq, type Column, type SQL } from 'drizzle-orm';
import uniqBy from 'lodash/uniqBy';

import type { ContentKind } from '~/iptv/types';

import { selectItems, type ItemByKind } from './items';
import { items } from './schema';
import { getMergeKey, matchVisible, type CatalogScope } from './scope';

type Version<Kind extends ContentKind> = { kind: Kind; id: string; groupKey: string };

/**
 * Returns the usable versions of the group of `item`, in provider order. A locked version is never
 * usable, and a hidden one only when the group has no visible one. So `item` itself can be absent.
 */
export async function listVersions<Kind extends ContentKind>(
  scope: CatalogScope,
  item: Version<Kind>
): Promise<ItemByKind[Kind][]> {
  const isInGroup = eq(getMergeKey<Column>(scope, items), getMergeKey(scope, item));
  const selectVersions = (where: SQL | undefined) =>
    selectItems(scope, item.kind, { where, orderBy: [asc(items.position)] });
  const visibleRows = await selectVersions(and(isInGroup, matchVisible(scope, items)));
  return uniqBy(visibleRows.length > 0 ? visibleRows : await selectVersions(isInGroup), 'id');
}
