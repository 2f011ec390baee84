import type { Clock } from '~/utils/clock';

import { getOpeningTimeMs } from './connection';
import type { PlaybackAction } from './playbackActions';
import { reducePlayback } from './playbackReducer';
import { INITIAL_STATE, type PlaybackState } from './playbackState';

type Listener = (state: PlaybackState, previousState: PlaybackState) => void;

export type PlaybackStore = {
  getState(): PlaybackState;
  dispatch(action: PlaybackAction): void;
  /** Returns a function that unsubscribes `listener`. */
  subscribe(listener: Listener): () => void;
};

const TICK_INTERVAL_MS = 250;

/** Runs the reducer, and dispatches `tick` while an item is loaded so that its timeouts expire. */
export function createPlaybackStore(clock: Clock): PlaybackStore {
  const listeners = new Set<Listener>();
  let state = INITIAL_STATE;
  let cancelTick: (() => void) | undefined;

  function scheduleTick(): void {
    cancelTick?.();
    if (state.item === null) return;
    const delayMs = Math.min(TICK_INTERVAL_MS, getOpeningTimeMs(state) - clock.getNowMs());
    cancelTick = clock.startTimer(() => dispatch({ type: 'tick' }), Math.max(0, delayMs));
  }

  function dispatch(action: PlaybackAction): void {
    const previousState = state;
    const nextState = reducePlayback(previousState, action, clock.getNowMs());
    state = nextState;
    scheduleTick();
    if (nextState !== previousState)
      listeners.forEach((listener) => listener(nextState, previousState));
  }

  return {
    getState: () => state,
    dispatch,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
