import { appState$ } from '~/store/store-appState';

import { getLastChannelRequest } from './playbackState';
import { createRequest, startController } from '../../test/controllerDriver';

describe('a request', () => {
  it('supersedes one whose item is still being read', async () => {
    const { playback, clock, listOpenedUris } = startController();

    void playback.playRequest(createRequest('movie-1'));
    void playback.playRequest(createRequest('movie-2'));
    await clock.advanceTime(1000);

    expect(listOpenedUris()).toEqual(['movie-2']);
  });

  it('opens nothing when playback stops during the read', async () => {
    const { playback, clock, listOpenedUris } = startController();

    void playback.playRequest(createRequest('movie-1'));
    await playback.stopPlayback();
    await clock.advanceTime(1000);

    expect(listOpenedUris()).toEqual([]);
  });

  it('keeps the stream of the item that is playing', async () => {
    const { playItem, listOpenedUris } = startController();
    await playItem('live-1');

    await playItem('live-1');

    expect(listOpenedUris()).toEqual(['live-1']);
  });

  it('reopens the item that is playing when it has a startSec', async () => {
    const { playItem, emitProgress, connections } = startController();
    await playItem('movie-1');
    emitProgress(300);

    await playItem('movie-1', { startSec: 0 });

    expect(connections[1]).toMatchObject({ uri: 'movie-1', startPositionSec: 0 });
  });

  it.each([
    ['missing', async () => null],
    ['error', () => Promise.reject(new Error('SQLITE_CORRUPT'))],
  ])('fails with reason=%s', async (expectedReason, readItem) => {
    const { playback, library } = startController();
    library.readItem.mockImplementation(readItem);

    await playback.playRequest(createRequest('movie-1'));

    expect(playback.getState().requestFailure.reason).toBe(expectedReason);
  });
});

describe('history', () => {
  it('records a channel when its stream starts', async () => {
    const { playItem, clock, historyWrites } = startController();

    await playItem('live-1');
    await clock.advanceTime(0);

    expect(historyWrites).toEqual([['home', 'live-1', undefined]]);
  });

  it('saves the position under the playlist that was playing', async () => {
    const { playItem, emitProgress, historyWrites } = startController();
    await playItem('movie-1');
    emitProgress(300);

    await playItem('movie-2', { playlistId: 'office' });

    expect(historyWrites).toEqual([['home', 'movie-1', 300]]);
  });

  it('is written before the next item is read', async () => {
    const { playback, playItem, emitProgress, library, clock } = startController();
    await playItem('movie-1');
    emitProgress(300);
    library.saveHistory.mockReturnValue(new Promise(() => {}));

    void playback.playRequest(createRequest('movie-2'));
    await clock.advanceTime(1000);

    expect(library.readItem).toHaveBeenCalledTimes(1);
  });

  it('reports a failed write, and playback continues', async () => {
    const { playback, playItem, library, clock } = startController();
    library.saveHistory.mockRejectedValue(new Error('SQLITE_FULL'));

    await playItem('live-1');
    await clock.advanceTime(0);

    expect(playback.getState()).toMatchObject({ status: 'started', hasSaveFailed: true });
  });
});

describe('channels', () => {
  it('opens only the last stream of 20 rapid steps', async () => {
    const { playback, playItem, clock, listOpenedUris } = startController();
    await playItem('live-1');

    for (let stepCount = 0; stepCount < 20; stepCount++) void playback.stepChannel(1);
    await clock.advanceTime(1000);

    expect(listOpenedUris()).toEqual(['live-1', 'live-21']);
  });

  it('keeps the list of the request across a step', async () => {
    const { playback, playItem } = startController();
    await playItem('live-2', { channelList: { listType: 'favorites' } });

    await playback.stepChannel(-1);

    expect(playback.getState().request).toMatchObject({
      itemId: 'live-1',
      channelList: { listType: 'favorites' },
    });
  });

  it.each([
    [['live-1'], undefined],
    [['live-1', 'live-5', 'live-9'], 'live-5'],
    [['live-1', 'live-5', 'live-1'], 'live-5'],
    [['live-1', 'movie-1', 'live-5'], 'live-1'],
  ])('after %j, the last channel is %s', async (itemIds, expectedId) => {
    const { playback, playItem } = startController();

    for (const itemId of itemIds) await playItem(itemId);

    expect(getLastChannelRequest(playback.getState())?.itemId).toBe(expectedId);
  });

  it('has no last channel after a refresh, which can have reused its id', async () => {
    const { playback, playItem, library } = startController();
    await playItem('live-1');
    await playItem('live-2');
    library.findCurrentItemId = async () => 'live-2';

    await playback.applyCatalogChange('home');

    expect(getLastChannelRequest(playback.getState())).toBeUndefined();
  });

  it('has no last channel from another playlist', async () => {
    const { playback, playItem } = startController();
    await playItem('live-1');

    await playItem('live-2', { playlistId: 'office' });

    expect(getLastChannelRequest(playback.getState())).toBeUndefined();
  });
});

it('plays the next episode when the countdown ends', async () => {
  const { playItem, emitProgress, emitEvent, clock, listOpenedUris } = startController();
  await playItem('episode-3');
  emitProgress(3599);

  emitEvent('ended');
  await clock.advanceTime(11_000);

  expect(listOpenedUris()).toEqual(['episode-3', 'episode-4']);
});

it.each([
  ['live-1', false, 'started'],
  ['movie-1', false, 'idle'],
  ['movie-1', true, 'started'],
])(
  'leaving the Player with %s and isDocked=%s gives status=%s',
  async (itemId, isDocked, status) => {
    const { playback, playItem } = startController();
    await playItem(itemId);
    playback.dispatch({ type: 'set-docked', isDocked });

    playback.leavePlayer();

    expect(playback.getState().status).toBe(status);
  }
);

it('stops when another playlist becomes active', async () => {
  const { playback, playItem, activePlaylistId$ } = startController();
  await playItem('live-1');

  activePlaylistId$.set('office');

  expect(playback.getState()).toMatchObject({ request: null, source: null });
});

it('clears the sleep timer and the rate on a stop', async () => {
  const { playback, playItem } = startController();
  await playItem('movie-1');
  playback.dispatch({ type: 'set-sleep-timer', durationMinutes: 15 });
  playback.dispatch({ type: 'set-rate', rate: 2 });

  await playback.stopPlayback();

  expect(playback.getState()).toMatchObject({ sleepTimer: null, rate: 1 });
});

it('pauses an engine without background audio when the app goes to the background', async () => {
  const { playback, playItem, clock } = startController();
  await playItem('movie-1');
  playback.dispatch({ type: 'switch-engine', engine: 'alt' });
  await clock.advanceTime(1000);

  appState$.set('background');

  expect(playback.getState().isPaused).toBe(true);
});

describe('after a refresh has renumbered the playing item', () => {
  async function renumberItem(itemId, newItemId, { isLocked = false } = {}) {
    const driver = startController();
    await driver.playItem(itemId);
    driver.library.findCurrentItemId = async () => newItemId;
    if (isLocked) driver.protectedIds.add(newItemId);
    await driver.playback.applyCatalogChange('home');
    await driver.clock.advanceTime(1000);
    return driver;
  }

  it('keeps the stream', async () => {
    const { playback } = await renumberItem('live-1', 'live-50');

    expect(playback.getState()).toMatchObject({ status: 'started', source: { uri: 'live-1' } });
  });

  it.each([
    ['a reconnect', 'live', ({ emitEvent }) => emitEvent('failed'), 'live-50'],
    ['Next channel', 'live', ({ playback }) => playback.stepChannel(1), 'live-51'],
    ['the next episode', 'episode', ({ playback }) => playback.playNextEpisode(), 'episode-51'],
  ])('uses the new id for %s', async (_, itemType, openStream, expectedUri) => {
    const driver = await renumberItem(`${itemType}-1`, `${itemType}-50`);

    await openStream(driver);
    await driver.clock.advanceTime(1000);

    expect(driver.connections[1].uri).toBe(expectedUri);
  });

  it('closes it when the new id is locked', async () => {
    const { playback } = await renumberItem('live-1', 'live-50', { isLocked: true });

    expect(playback.getState()).toMatchObject({
      source: null,
      requestFailure: { reason: 'locked' },
    });
  });
});
