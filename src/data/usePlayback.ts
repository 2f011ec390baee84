import { useSyncExternalStore } from 'react';

import type { LiveChannel } from '~/db/catalog/items';
import type { PlaybackController } from '~/playback/createPlaybackController';
import { getLiveChannel, type PlaybackState } from '~/playback/playbackState';

import { useRuntime } from './useRuntime';

export function usePlaybackController(): PlaybackController {
  return useRuntime().playback;
}

/** Re-renders only when the result of `select` changes. `select` must not create an object. */
export function usePlayback<Selection>(select: (state: PlaybackState) => Selection): Selection {
  const { subscribe, getState } = usePlaybackController();
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** True while any version of the channel plays live. */
export function useIsChannelPlaying({ groupKey }: LiveChannel): boolean {
  return usePlayback((state) => getLiveChannel(state)?.groupKey === groupKey);
}
