import { createRequest, startController } from '../../test/controllerDriver';

async function playProtectedItem(itemId) {
  const driver = startController();
  driver.protectedIds.add(itemId);
  driver.lockPolicy.startUnlock();
  await driver.playItem(itemId);
  return driver;
}

it('refuses a locked item, and names its category', async () => {
  const { playback, playItem, protectedIds, connections } = startController();
  protectedIds.add('movie-1');

  await playItem('movie-1');

  expect(playback.getState().requestFailure).toEqual({ reason: 'locked', categoryName: 'Adult' });
  expect(connections).toEqual([]);
});

it('closes and drops a protected item synchronously when the unlock ends', async () => {
  const { playback, lockPolicy } = await playProtectedItem('movie-1');

  lockPolicy.endUnlock();

  expect(playback.getState()).toMatchObject({ source: null, item: null });
});

it('reopens it at its position in the next unlock', async () => {
  const { lockPolicy, emitProgress, clock, connections } = await playProtectedItem('movie-1');
  emitProgress(20);
  lockPolicy.endUnlock();
  await clock.advanceTime(60_000);

  lockPolicy.startUnlock();
  await clock.advanceTime(0);

  expect(connections[1]).toMatchObject({ uri: 'movie-1', startPositionSec: 20 });
});

it('stops a protected item in the mini player, so that no later unlock restarts it', async () => {
  const { playback, lockPolicy, clock } = await playProtectedItem('live-1');
  playback.leavePlayer();

  lockPolicy.endUnlock();
  await clock.advanceTime(0);

  expect(playback.getState().request).toBeNull();
});

it('opens no protected item whose read began before the unlock ended', async () => {
  const { playback, lockPolicy, protectedIds, clock, connections } = startController();
  protectedIds.add('movie-1');
  lockPolicy.startUnlock();

  void playback.playRequest(createRequest('movie-1'));
  lockPolicy.endUnlock();
  await clock.advanceTime(1000);

  expect(connections).toEqual([]);
});

it('closes a protected item that a refresh has removed from its category', async () => {
  const { playback, lockPolicy, protectedIds } = await playProtectedItem('movie-1');
  protectedIds.clear();

  lockPolicy.endUnlock();

  expect(playback.getState().source).toBeNull();
});

it.each([
  ['became protected while it played', ({ protectedIds }) => protectedIds.add('live-1')],
  [
    'has a lock that cannot be read',
    ({ library }) => library.findProtectingCategory.mockRejectedValue(new Error('SQLITE_IOERR')),
  ],
])('closes an item that %s', async (_, changeLock) => {
  const driver = startController();
  driver.lockPolicy.startUnlock();
  await driver.playItem('live-1');

  changeLock(driver);
  driver.lockPolicy.endUnlock();
  await driver.clock.advanceTime(1000);

  expect(driver.playback.getState()).toMatchObject({ source: null, item: null });
});

it('keeps the stream of an unprotected item when the unlock ends', async () => {
  const { playback, playItem, lockPolicy, clock } = await playProtectedItem('live-1');
  await playItem('live-2');

  lockPolicy.endUnlock();
  await clock.advanceTime(1000);

  expect(playback.getState().status).toBe('started');
});

it('removes a protected last channel when the unlock ends', async () => {
  const { playback, playItem, lockPolicy } = await playProtectedItem('live-1');
  await playItem('live-2');

  lockPolicy.endUnlock();

  expect(playback.getState().recentChannels).toMatchObject([{ request: { itemId: 'live-2' } }]);
});
