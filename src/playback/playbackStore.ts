import { reducePlayback } from './playbackReducer';
import { INITIAL_STATE, type PlaybackAction, type PlaybackState } from './playbackState';

type Listener = (state: PlaybackState, previousState: PlaybackState) => void;

export type PlaybackStore = {
  getState(): PlaybackState;
  dispatch(action: PlaybackAction): void;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: Listener): () => void;
};

export function createPlaybackStore(): PlaybackStore {
  const listeners = new Set<Listener>();
  let state = INITIAL_STATE;
  return {
    getState: () => state,
    dispatch(action) {
      const previousState = state;
      state = reducePlayback(state, action, Date.now());
      if (state !== previousState) listeners.forEach((listener) => listener(state, previousState));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
