import { useValue } from '@legendapp/state/react';
import { useSyncExternalStore } from 'react';

import type { LiveChannel } from '~/db/catalog/items';
import type { PlaybackController } from '~/playback/createPlaybackController';
import { getLiveChannel, type PlaybackState } from '~/playback/playbackState';
import { settingsStore$ } from '~/store/store-settings';

import { useRuntime } from './useRuntime';

export function usePlaybackController(): PlaybackController {
  return useRuntime().playback;
}

/** Re-renders only when the result of `select` changes. `select` must not create an object. */
export function usePlayback<Selection>(select: (state: PlaybackState) => Selection): Selection {
  const { subscribe, getState } = usePlaybackController();
  return useSyncExternalStore(subscribe, () => select(getState()));
}

/** True while a version that the row of `channel` represents plays live. */
export function useIsChannelPlaying(channel: LiveChannel): boolean {
  const key = useValue(settingsStore$.mergesVersions) ? 'groupKey' : 'id';
  return usePlayback((state) => getLiveChannel(state)?.[key] === channel[key]);
}
