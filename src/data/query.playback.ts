import type { UseQueryResult } from '@tanstack/react-query';

import { findEpisode } from '~/db/catalog/episodes';
import { findItem, type CatalogScope } from '~/db/catalog/items';
import type { PlayableType } from '~/iptv/types';
import type { StoredStream } from '~/playback/streamSource';

import { useCatalogQuery } from './useCatalogQuery';

export type PlayableItem = StoredStream & { title: string };

async function findPlayableItem(
  scope: CatalogScope,
  itemType: PlayableType,
  itemId: string
): Promise<PlayableItem | null> {
  if (itemType === 'movie') return findItem(scope, 'movie', itemId);
  if (itemType === 'live') {
    const channel = await findItem(scope, 'live', itemId);
    return channel && { ...channel, title: channel.name };
  }
  const match = await findEpisode(scope, itemId);
  return match && { ...match.episode, title: match.series.title };
}

export function usePlayableItem(
  itemType: PlayableType,
  itemId: string
): UseQueryResult<PlayableItem | null> {
  return useCatalogQuery({
    area: 'items',
    keyParts: ['playable', itemType, itemId],
    read: (scope) => findPlayableItem(scope, itemType, itemId),
  });
}
