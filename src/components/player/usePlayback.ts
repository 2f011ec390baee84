import { createContext, use, useSyncExternalStore, type RefObject } from 'react';

import type { PlaybackRequest } from '~/playback/playbackItem';
import type { PlaybackState } from '~/playback/playbackState';
import type { PlaybackStore } from '~/playback/playbackStore';
import type { PlayerEngineHandle } from '~/services/player';

type PlayerContextValue = {
  store: PlaybackStore;
  request: PlaybackRequest;
  playRequest: (request: PlaybackRequest) => void;
  engineRef: RefObject<PlayerEngineHandle | null>;
};

export const PlayerContext = createContext<PlayerContextValue | null>(null);

export function usePlayer(): PlayerContextValue {
  const context = use(PlayerContext);
  if (!context) throw new Error('usePlayer requires PlayerContext');
  return context;
}

/** Re-renders only when the result of `select` changes. `select` must not create an object. */
export function usePlayback<Selection>(select: (state: PlaybackState) => Selection): Selection {
  const { store } = usePlayer();
  return useSyncExternalStore(store.subscribe, () => select(store.getState()));
}
