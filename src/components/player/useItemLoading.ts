import { useEffect, useEffectEvent, useState } from 'react';

import { usePlaybackItemReader } from '~/data/query.playback';
import type { PlaybackRequest } from '~/playback/playbackItem';

import { usePlayer } from './usePlayback';

/** `error` is null for an item that the playlist does not have. */
type ItemFailure = { request: PlaybackRequest; error: Error | null };

/** Reads the item of each request into the store. Returns the current request's failure, if any. */
export function useItemLoading(): ItemFailure | null {
  const { store, request } = usePlayer();
  const readPlaybackItem = usePlaybackItemReader();
  const [failure, setFailure] = useState<ItemFailure | null>(null);

  const readRequestedItem = useEffectEvent(() =>
    readPlaybackItem(request, store.getState().chosenEngine)
  );

  useEffect(() => {
    let isCurrent = true;
    store.dispatch({ type: 'close' });
    readRequestedItem().then(
      (item) => {
        if (!isCurrent) return;
        if (item) store.dispatch({ type: 'load', item });
        else setFailure({ request, error: null });
      },
      (error: Error) => {
        if (isCurrent) setFailure({ request, error });
      }
    );
    return () => {
      isCurrent = false;
    };
  }, [store, request]);

  return failure?.request === request ? failure : null;
}
