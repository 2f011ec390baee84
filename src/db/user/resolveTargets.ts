import { asc, inArray } from 'drizzle-orm';
import groupBy from 'lodash/groupBy';

import type { ContentKind } from '~/iptv/types';

import { listRemovedEpisodeIds } from '../catalog/episodes';
import { selectItems, type CatalogScope, type ItemByKind } from '../catalog/items';
import { items } from '../catalog/schema';
import { getMergeKey } from '../catalog/scope';
import { selectValues } from '../database';
import {
  describeEpisode,
  describeItem,
  getCatalogItemId,
  getNumbering,
  type ItemTarget,
} from './itemTargets';

type Item = ItemByKind[ContentKind];

/** `target` describes `item`, which is the series for an episode. */
export type ResolvedTarget<Target, Kind extends ContentKind = ContentKind> = {
  target: Target;
  item: ItemByKind[Kind];
};

/**
 * Finds the version to display for each of `targets`, in their order: the stored one, or else the
 * group's first. A hidden version is used only when the group has no visible one. A target that is
 * unlisted, or has no version in `scope`, is omitted.
 */
export async function resolveTargets<Target extends ItemTarget>(
  scope: CatalogScope,
  targets: Target[]
): Promise<ResolvedTarget<Target>[]> {
  const groupKeys = targets.flatMap(({ groupKey }) => groupKey ?? []);
  if (groupKeys.length === 0) return [];
  const versions = await selectItems(scope, 'any', {
    where: inArray(items.groupKey, selectValues(groupKeys)),
    orderBy: [asc(items.position)],
  });
  const versionsByGroup = groupBy(versions, 'groupKey');
  const hiddenCategoryIds = new Set(scope.hiddenCategoryIds);

  return targets.flatMap((target) => {
    const storedItem = { id: getCatalogItemId(target), groupKey: target.groupKey ?? '' };
    const group = (versionsByGroup[storedItem.groupKey] ?? []).filter(
      (version) => getMergeKey(scope, version) === getMergeKey(scope, storedItem)
    );
    const visibleVersions = group.filter(({ categoryId }) => !hiddenCategoryIds.has(categoryId));
    const candidates = visibleVersions.length > 0 ? visibleVersions : group;
    const item = candidates.find(({ id }) => id === storedItem.id) ?? candidates[0];
    return item ? { target: { ...target, ...describeVersion(item, target) }, item } : [];
  });
}

/** As `resolveTargets`, but also omits the episodes that the provider has removed. */
export async function resolvePlayableTargets<Target extends ItemTarget>(
  scope: CatalogScope,
  targets: Target[]
): Promise<ResolvedTarget<Target>[]> {
  const resolvedTargets = await resolveTargets(scope, targets);
  const episodes = resolvedTargets.flatMap(({ target }) =>
    target.itemType === 'episode' ? { id: target.itemId, ...getNumbering(target) } : []
  );
  const removedIds = await listRemovedEpisodeIds(scope, episodes);
  return resolvedTargets.filter(({ target }) => !removedIds.includes(target.itemId));
}

function describeVersion(item: Item, target: ItemTarget): ItemTarget {
  return item.kind === 'series' && target.itemType === 'episode'
    ? describeEpisode(item, { ...target, id: target.itemId })
    : describeItem(item);
}
