import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';

import { reducePlayback } from './playbackReducer';
import { INITIAL_STATE } from './playbackState';
import { createChannel, createMovie, startItem } from '../../test/playbackDriver';

describe('one connection at a time', () => {
  it('opens only the last of 20 rapid channel changes', () => {
    const driver = startItem(createChannel(['channel-0']));

    for (let number = 1; number <= 20; number++)
      driver.dispatch({ type: 'load', item: createChannel([`channel-${number}`]) });
    driver.advanceTime(300);

    expect(driver.connections.map(({ uri }) => uri)).toEqual(['channel-0', 'channel-20']);
  });

  it('opens a stream only after the last was released or 2 s have passed, for any actions', () => {
    const actions = constantFrom(
      { type: 'load', item: createChannel(['own', 'hd']) },
      { type: 'load', item: createMovie() },
      { type: 'load', item: createMovie({ hasSpareConnection: true }) },
      { type: 'reservation-changed', isConnectionReserved: true },
      { type: 'seek', positionSec: 0 },
      ...['close', 'stop', 'retry', 'tick'].map((type) => ({ type })),
      ...['native', 'alt'].map((engine) => ({ type: 'switch-engine', engine })),
      ...[true, false].map((isOnline) => ({ type: 'network-changed', isOnline })),
      ...[true, false].map((isInBackground) => ({ type: 'app-state-changed', isInBackground })),
      ...['started', 'failed', 'ended', 'released'].map((type) => ({
        type: 'engine-event',
        event: { type },
      }))
    );

    assert(
      property(array(tuple(actions, nat(1500)), { minLength: 60 }), (steps) => {
        let state = { ...INITIAL_STATE, isConnectionReserved: true };
        let nowMs = 0;
        let unreleasedSinceMs = -Infinity;
        for (const [action, delayMs] of steps) {
          const { source } = state;
          nowMs += delayMs;
          state = reducePlayback(state, action, nowMs);
          if (action.event?.type === 'released') unreleasedSinceMs = -Infinity;
          if (source && !state.source) unreleasedSinceMs = nowMs;
          const hasOpened = state.source !== null && state.source !== source;
          if (hasOpened && (source !== null || nowMs - unreleasedSinceMs < 2000)) return false;
        }
        return true;
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});
