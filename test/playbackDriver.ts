import { reducePlayback } from '~/playback/playbackReducer';
import { INITIAL_STATE } from '~/playback/playbackState';

const TICK_INTERVAL_MS = 100;

export function createStream(uri, overrides = {}) {
  return {
    source: { uri, headers: {} },
    engines: ['native', 'alt'],
    hasDrm: false,
    isLocal: false,
    ...overrides,
  };
}

export function createMovie(overrides = {}) {
  return {
    kind: 'movie',
    movie: { id: 'movie-1' },
    streams: [createStream('movie')],
    startPositionSec: 0,
    ...overrides,
  };
}

export function createChannel(uris = ['channel']) {
  return {
    kind: 'live',
    channel: { id: 'live-1' },
    streams: uris.map((uri) => createStream(uri)),
    startPositionSec: 0,
  };
}

export function createEpisode(overrides = {}) {
  return {
    kind: 'episode',
    episode: { id: 'episode-3' },
    nextEpisode: { id: 'episode-4' },
    streams: [createStream('episode')],
    startPositionSec: 0,
    ...overrides,
  };
}

export const getItemId = ({ channel, movie, episode }) => (channel ?? movie ?? episode).id;

/** Runs the reducer on a simulated clock, with an engine that releases each stream at once. */
export function loadItem(item) {
  const driver = {
    state: { ...INITIAL_STATE, isConnectionReserved: true },
    nowMs: 0,
    connections: [],
    checkpoints: [],
    dispatch(action) {
      const previousState = driver.state;
      driver.state = reducePlayback(previousState, action, driver.nowMs);
      const { source, engine, startPositionSec, checkpoint } = driver.state;
      if (checkpoint !== previousState.checkpoint)
        driver.checkpoints.push({ itemId: getItemId(checkpoint.item), ...checkpoint.progress });
      if (source === previousState.source) return;
      if (source)
        driver.connections.push({
          uri: source.uri,
          engine,
          startPositionSec,
          openedAtMs: driver.nowMs,
        });
      else driver.emitEvent('released');
    },
    emitEvent: (type, fields = {}) =>
      driver.dispatch({ type: 'engine-event', event: { type, ...fields } }),
    emitProgress: (positionSec, durationSec = 3600) =>
      driver.emitEvent('progress', { positionSec, durationSec }),
    startStream() {
      driver.emitEvent('started');
      driver.emitProgress(driver.state.startPositionSec);
    },
    advanceTime(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TICK_INTERVAL_MS) {
        driver.nowMs += TICK_INTERVAL_MS;
        driver.dispatch({ type: 'tick' });
      }
    },
    /** Emits progress events and no ticks, as in picture-in-picture on Android. */
    playSeconds(durationSec) {
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec++) {
        driver.nowMs += 1000;
        driver.emitProgress(driver.state.positionSec + driver.state.rate);
      }
    },
  };
  driver.dispatch({ type: 'load', item });
  return driver;
}

export function startItem(item) {
  const driver = loadItem(item);
  driver.startStream();
  return driver;
}
