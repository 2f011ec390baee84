import { createEpisodeId, getFirstCopyKey, parseEpisodeId } from '~/iptv/ids';
import type { ContentKind, ItemType } from '~/iptv/types';

import type { itemReferences } from './schema.itemReferences';
import { findEpisode, type Episode, type EpisodeNumbering } from '../catalog/episodes';
import { findItem, type CatalogScope, type ItemByKind, type Series } from '../catalog/items';

/**
 * Names an item to `user.db`. Unlike a bare id, it still names the same item after a refresh has
 * renumbered the catalog. A stored reference is a target too.
 */
export type ItemTarget = Omit<
  typeof itemReferences.$inferSelect,
  'id' | 'playlistId' | 'hasOwnEpgChannelId'
>;

export function describeItem(item: ItemByKind[ContentKind]): ItemTarget {
  const isChannel = item.kind === 'live';
  return {
    itemType: item.kind,
    itemId: item.id,
    groupKey: item.groupKey,
    providerName: item.providerName,
    categoryName: item.categoryName,
    year: isChannel ? null : item.year,
    tmdbId: isChannel ? null : item.tmdbId,
    epgChannelId: isChannel ? item.epgChannelId : null,
    seriesId: null,
    episodeKey: null,
    season: null,
    number: null,
    title: null,
  };
}

/** `episode` can belong to any version of `series`. */
export function describeEpisode(
  series: Series,
  {
    id,
    season,
    number,
    title,
  }: Pick<Episode, 'id'> & Pick<ItemTarget, 'season' | 'number' | 'title'>
): ItemTarget {
  const { key } = parseEpisodeId(id);
  return {
    ...describeItem(series),
    itemType: 'episode',
    itemId: createEpisodeId(series.id, key),
    seriesId: series.id,
    episodeKey: getFirstCopyKey(key),
    season,
    number,
    title,
  };
}

/** Returns the kind of the catalog item that `target` describes. */
export function getTargetKind({ itemType }: Pick<ItemTarget, 'itemType'>): ContentKind {
  return itemType === 'episode' ? 'series' : itemType;
}

/** Returns the id of the catalog item that `target` describes. */
export function getCatalogItemId({ seriesId, itemId }: ItemTarget): string {
  return seriesId ?? itemId;
}

/** Returns null when the item is absent or locked. */
export async function findItemTarget(
  scope: CatalogScope,
  itemType: ItemType,
  itemId: string
): Promise<ItemTarget | null> {
  if (itemType === 'episode') {
    const match = await findEpisode(scope, itemId);
    return match && describeEpisode(match.series, match.episode);
  }
  const item = await findItem(scope, itemType, itemId);
  return item && describeItem(item);
}

export function getNumbering({ season, number }: ItemTarget): EpisodeNumbering {
  return { season: season ?? 0, number: number ?? 0 };
}
