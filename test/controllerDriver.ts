import { observable } from '@legendapp/state';

import { createLockPolicy } from '~/parental/lockPolicy';
import { createPlaybackController } from '~/playback/createPlaybackController';
import { appState$ } from '~/store/store-appState';

import { createFakeClock } from './fakes/createFakeClock';
import { createFakeConnectivity } from './fakes/createFakeConnectivity';
import { createStream, getItemId } from './playbackDriver';

const stopFunctions = [];

afterEach(() => {
  stopFunctions.splice(0).forEach((stop) => stop());
  appState$.set('active');
});

/** `itemId` has the form `live-3`, `movie-1` or `episode-2`. */
export function createRequest(itemId, overrides = {}) {
  return { playlistId: 'home', itemType: itemId.split('-')[0], itemId, ...overrides };
}

const getAdjacentId = (itemId, direction) =>
  itemId.replace(/\d+/, (number) => Number(number) + direction);

function createItem({ playlistId, itemType, itemId, startSec = 0 }) {
  return {
    kind: itemType,
    playlistId,
    [itemType === 'live' ? 'channel' : itemType]: { id: itemId },
    nextEpisode: { id: getAdjacentId(itemId, 1) },
    streams: [createStream(itemId)],
    startPositionSec: startSec,
  };
}

/**
 * Starts a controller on a fake clock and library, with an engine that releases a stream after
 * 20 ms. Parental controls are on, and protect the items in `protectedIds`.
 */
export function startController(itemOverrides = {}) {
  const clock = createFakeClock(0);
  const driver = {
    activePlaylistId$: observable('home'),
    clock,
    connectivity: createFakeConnectivity(),
    lockPolicy: createLockPolicy(observable(true)),
    protectedIds: new Set(),
    connections: [],
    historyWrites: [],
    reservations: [],
    reservationReady: Promise.resolve(),
    library: {
      readItem: jest.fn(async (request) => ({ ...createItem(request), ...itemOverrides })),
      findProtectingCategory: jest.fn(async ({ itemId }) =>
        driver.protectedIds.has(itemId) ? { name: 'Adult' } : null
      ),
      findAdjacentChannelId: async ({ itemId }, direction) => getAdjacentId(itemId, direction),
      saveHistory: jest.fn(async (item, progress) => {
        driver.historyWrites.push([item.playlistId, getItemId(item), progress?.positionSec]);
      }),
    },
    reserveConnection(playlistId) {
      const reservation = { playlistId, isOpening: false, isReleased: false };
      driver.reservations.push(reservation);
      return {
        ready: driver.reservationReady,
        setIsOpening: (isOpening) => (reservation.isOpening = isOpening),
        release: () => (reservation.isReleased = true),
      };
    },
    emitEvent: (type, fields) =>
      playback.dispatch({ type: 'engine-event', event: { type, ...fields } }),
    emitProgress: (positionSec) => driver.emitEvent('progress', { positionSec, durationSec: 3600 }),
    /** Requests an item, and starts its stream. */
    async playItem(itemId, overrides) {
      await playback.playRequest(createRequest(itemId, overrides));
      await clock.advanceTime(1000);
      driver.emitEvent('started');
    },
    listOpenedUris: () => driver.connections.map(({ uri }) => uri),
  };

  const playback = createPlaybackController(driver);
  playback.subscribe(({ source, startPositionSec }, previousState) => {
    if (source === previousState.source) return;
    if (source)
      driver.connections.push({ uri: source.uri, startPositionSec, openedAtMs: clock.getNowMs() });
    else clock.startTimer(() => driver.emitEvent('released'), 20);
  });
  stopFunctions.push(playback.start());
  return Object.assign(driver, { playback });
}
