import { array, assert, constantFrom, nat, property, tuple } from 'fast-check';

import { reducePlayback } from './playbackReducer';
import { INITIAL_STATE } from './playbackState';
import {
  createChannel,
  createMovie,
  createStream,
  loadItem,
  startItem,
} from '../../test/playbackDriver';

const describeConnections = ({ connections }) =>
  connections.map(({ uri, engine }) => `${uri} on ${engine}`);

function failEveryAttempt(driver, { startsFirst = false } = {}) {
  while (driver.state.status !== 'failed' && driver.nowMs < 60_000) {
    if (startsFirst) driver.emitEvent('started');
    driver.emitEvent('failed');
    driver.advanceTime(100);
  }
}

describe('a stream that does not start', () => {
  it('is tried on the other engine, then on at most two variants', () => {
    const driver = loadItem(createChannel(['own', 'hd', 'sd', '4k']));

    failEveryAttempt(driver);

    expect(describeConnections(driver)).toEqual([
      'own on native',
      'own on alt',
      'hd on native',
      'sd on native',
    ]);
  });

  it('is never given to an engine that it does not list', () => {
    const driver = loadItem(createMovie({ streams: [createStream('rtsp', { engines: ['alt'] })] }));

    failEveryAttempt(driver);
    driver.dispatch({ type: 'switch-engine', engine: 'native' });
    driver.advanceTime(1000);

    expect(describeConnections(driver)).toEqual(['rtsp on alt']);
  });

  it('reaches every attempt within 30 s when no engine reports anything', () => {
    const driver = loadItem(createChannel(['own', 'hd', 'sd']));

    driver.advanceTime(30_000);

    expect(driver.connections.map(({ openedAtMs }) => openedAtMs)).toEqual([
      0, 8300, 16_600, 24_900,
    ]);
  });

  it.each([
    [29_900, 'loading'],
    [30_000, 'failed'],
  ])('after %i ms has status=%s', (elapsedMs, status) => {
    const driver = loadItem(createMovie());

    driver.advanceTime(elapsedMs);

    expect(driver.state.status).toBe(status);
  });

  it('is retried from the first attempt', () => {
    const driver = loadItem(createChannel(['own', 'hd']));
    failEveryAttempt(driver);

    driver.dispatch({ type: 'retry' });
    driver.advanceTime(300);

    expect(describeConnections(driver).at(-1)).toBe('own on native');
  });

  it('fails without a connection when it has DRM', () => {
    const driver = loadItem(createMovie({ streams: [createStream('drm', { hasDrm: true })] }));

    expect(driver).toMatchObject({ state: { status: 'failed' }, connections: [] });
  });
});

describe('a stream that was playing', () => {
  it.each([
    ['fails', (driver) => driver.emitEvent('failed')],
    ['ends early', (driver) => driver.emitEvent('ended')],
    ['stalls for 12 s', (driver) => driver.advanceTime(12_000)],
  ])('reconnects at its position when it %s', (_, interruptStream) => {
    const driver = startItem(createMovie());
    driver.playSeconds(40);

    interruptStream(driver);
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ engine: 'native', startPositionSec: 40 });
  });

  it('reconnects again at its position when the provider answers with an error clip', () => {
    const driver = startItem(createMovie({ startPositionSec: 300 }));
    driver.emitEvent('failed');
    driver.advanceTime(300);

    driver.emitEvent('started');
    driver.emitProgress(10, 10);
    driver.advanceTime(1000);

    expect(driver.connections[2]).toMatchObject({ startPositionSec: 300 });
  });

  it('does not take a long file that ends before its saved position for an error clip', () => {
    expect(startItem(createMovie({ startPositionSec: 4000 })).state.status).toBe('started');
  });

  it('reconnects when it is live and ends', () => {
    const driver = startItem(createChannel());

    driver.emitEvent('ended');

    expect(driver.state.status).toBe('reconnecting');
  });

  it('reconnects with backoff, and then on the other engine', () => {
    const driver = startItem(createMovie());

    failEveryAttempt(driver);

    expect(
      driver.connections.slice(1).map(({ engine, openedAtMs }) => [engine, openedAtMs])
    ).toEqual([
      ['native', 300],
      ['native', 1300],
      ['native', 4300],
      ['native', 11_300],
      ['alt', 11_600],
    ]);
  });

  it('fails when it drops right after every reconnect', () => {
    const driver = startItem(createChannel());

    failEveryAttempt(driver, { startsFirst: true });

    expect(driver.state.status).toBe('failed');
  });

  it('survives any number of drops with stable playback between them', () => {
    const driver = startItem(createChannel());

    for (let dropCount = 0; dropCount < 10; dropCount++) {
      driver.playSeconds(5);
      driver.emitEvent('failed');
      driver.advanceTime(300);
      driver.startStream();
    }

    expect(driver.connections).toHaveLength(11);
  });

  it('reconnects each time that the provider closes it during a long pause', () => {
    const driver = startItem(createMovie());
    driver.dispatch({ type: 'set-paused', isPaused: true });

    for (let dropCount = 0; dropCount < 3; dropCount++) {
      driver.advanceTime(60_000);
      driver.emitEvent('failed');
      driver.advanceTime(300);
      driver.startStream();
    }

    expect(driver.state).toMatchObject({ status: 'started', isPaused: true });
  });

  it('is buffering after 2 s without progress', () => {
    const driver = startItem(createMovie());

    driver.advanceTime(2000);

    expect(driver.state).toMatchObject({ status: 'started', isBuffering: true });
  });

  it('does not count a pause as a stall', () => {
    const driver = startItem(createMovie());

    driver.dispatch({ type: 'set-paused', isPaused: true });
    driver.advanceTime(60_000);
    driver.dispatch({ type: 'set-paused', isPaused: false });

    expect(driver.state).toMatchObject({ status: 'started', isBuffering: false });
  });
});

describe('without a network', () => {
  function startOfflineMovie() {
    const driver = startItem(createMovie());
    driver.dispatch({ type: 'network-changed', isOnline: false });
    driver.playSeconds(20);
    return driver;
  }

  it('keeps playing from the buffer', () => {
    expect(startOfflineMovie().state.status).toBe('started');
  });

  it('is offline once the position stops', () => {
    const driver = startOfflineMovie();

    driver.advanceTime(2000);

    expect(driver.state).toMatchObject({ status: 'offline', source: null });
  });

  it('reconnects at the position when the network returns after any time', () => {
    const driver = startOfflineMovie();
    driver.advanceTime(120_000);

    driver.dispatch({ type: 'network-changed', isOnline: true });

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 20 });
  });

  it('retries a failed stream when the network returns', () => {
    const driver = loadItem(createMovie());
    failEveryAttempt(driver);

    driver.dispatch({ type: 'network-changed', isOnline: false });
    driver.dispatch({ type: 'network-changed', isOnline: true });

    expect(driver.state.status).toBe('reconnecting');
  });

  function endOutageInBackground(outageMs) {
    const driver = startOfflineMovie();
    driver.dispatch({ type: 'app-state-changed', isInBackground: true });
    driver.advanceTime(outageMs);
    driver.dispatch({ type: 'network-changed', isOnline: true });
    return driver;
  }

  it.each([
    [120_000, 'reconnecting'],
    [121_000, 'offline'],
  ])('in the background, after an outage of %i ms, has status=%s', (outageMs, status) => {
    expect(endOutageInBackground(outageMs).state.status).toBe(status);
  });

  it('reconnects after a long outage when the app returns to the foreground', () => {
    const driver = endOutageInBackground(600_000);

    driver.dispatch({ type: 'app-state-changed', isInBackground: false });

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 20 });
  });
});

describe('one connection at a time', () => {
  it('opens only the last of 20 rapid channel changes', () => {
    const driver = startItem(createChannel(['channel-0']));

    for (let number = 1; number <= 20; number++)
      driver.dispatch({ type: 'load', item: createChannel([`channel-${number}`]) });
    driver.advanceTime(300);

    expect(describeConnections(driver)).toEqual(['channel-0 on native', 'channel-20 on native']);
  });

  it('opens a stream only after the last was released or 2 s have passed, for any actions', () => {
    const actions = constantFrom(
      { type: 'load', item: createChannel(['own', 'hd']) },
      { type: 'load', item: createMovie() },
      { type: 'seek', positionSec: 0 },
      ...['close', 'retry', 'tick'].map((type) => ({ type })),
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
        let state = INITIAL_STATE;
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
