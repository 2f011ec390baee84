import { useLayoutEffect, useRef, useState } from 'react';

import { useCatalogAccess } from '~/data/useCatalogAccess';
import { findAdjacentChannel } from '~/db/catalog/adjacentChannels';
import { findItem } from '~/db/catalog/items';
import { useTranslator } from '~/i18n/useTranslator';
import type { Direction } from '~/playback/playbackState';
import { createTaskQueue } from '~/utils/createTaskQueue';

import { usePlayer } from './usePlayback';
import { useCategoryFilter } from '../categories/useCategoryFilter';
import { showToast } from '../common/showToast';

export type StepChannel = (direction: Direction) => void;

/** Steps within the selected category when the channel is in it, and otherwise through All. */
export function useChannelStepping(): StepChannel {
  const { t } = useTranslator();
  const { request, playRequest } = usePlayer();
  const { openScope } = useCatalogAccess();
  const { categoryId } = useCategoryFilter('live');
  // Rapid steps run in order, and each continues from the last without waiting for a render.
  const [enqueueTask] = useState(createTaskQueue);
  const channelIdRef = useRef(request.itemId);

  useLayoutEffect(() => {
    channelIdRef.current = request.itemId;
  }, [request]);

  async function playAdjacentChannel(direction: Direction): Promise<void> {
    const channelId = channelIdRef.current;
    const channel = await findItem(await openScope(), 'live', channelId);
    if (!channel) return;
    const adjacentChannel = await findAdjacentChannel(await openScope(), {
      fromPosition: channel.position,
      direction,
      categoryId: channel.categoryId === categoryId ? categoryId : null,
    });
    if (!adjacentChannel || adjacentChannel.id === channelId) return;
    channelIdRef.current = adjacentChannel.id;
    playRequest({ itemType: 'live', itemId: adjacentChannel.id });
  }

  return (direction) => {
    enqueueTask(() => playAdjacentChannel(direction)).catch(() =>
      showToast(t('common.readErrorTitle'))
    );
  };
}
