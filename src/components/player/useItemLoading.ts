import { useEffect, useEffectEvent, useState } from 'react';

import { usePlaybackItemReader } from '~/data/query.playback';
import type { PlaybackRequest } from '~/playback/playbackItem';

import { usePlayer } from './usePlayback';

/** `error` is null for an item that the playlist does not have. */
export type ItemFailure = { request: PlaybackRequest; error: Error | null };

/** Reads the item of each request into the store. Returns the current request's failure, if any. */
export function useItemLoading(): ItemFailure | null {
  const { store, request } = usePlayer();
  const readPlaybackItem = usePlaybackItemReader();
  const [failure, setFailure] = useState<ItemFailure | null>(null);

  const readRequestedItem = useEffectEvent(async () => {
    const { item: previousItem, positionSec, chosenEngine } = store.getState();
    const item = await readPlaybackItem(request, chosenEngine);
    // The same request is read again after the PIN prompt or another screen covered the player.
    const isReopened = item !== null && previousItem?.request === request;
    return isReopened ? { ...item, startPositionSec: positionSec } : item;
  });

  useEffect(() => {
    let isCurrent = true;
    store.dispatch({ type: 'close' });
    readRequestedItem().then(
      (item) => {
        if (!item) setFailure({ request, error: null });
        else if (isCurrent) store.dispatch({ type: 'load', item });
      },
      (error: Error) => setFailure({ request, error })
    );
    return () => {
      isCurrent = false;
    };
  }, [store, request]);

  return failure?.request === request ? failure : null;
}
