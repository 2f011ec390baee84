import { startController } from '../../test/controllerDriver';

async function playChannel() {
  const driver = startController({ hasSpareConnection: true });
  driver.library.findCurrentItemId = async ({ channel }) => channel.id;
  driver.lockPolicy.startUnlock();
  await driver.playItem('live-5');
  return driver;
}

async function stepChannel({ playback, clock }, direction) {
  await playback.stepChannel(direction);
  await clock.advanceTime(1000);
}

it.each([
  [1, 'live-7'],
  [-1, 'live-3'],
])('opens a second step in direction=%i without waiting for a read', async (direction, uri) => {
  const driver = await playChannel();
  await stepChannel(driver, direction);
  driver.library.readItem.mockReturnValue(new Promise(() => {}));

  await stepChannel(driver, direction);

  expect(driver.listOpenedUris().at(-1)).toBe(uri);
});

it.each([
  ['the mini player', ({ playback }) => playback.leavePlayer()],
  ['a refresh', ({ playback }) => playback.applyCatalogChange('home')],
  ['the end of an unlock', ({ lockPolicy }) => lockPolicy.endUnlock()],
  [
    'an engine switch',
    ({ playback }) => playback.dispatch({ type: 'switch-engine', engine: 'alt' }),
  ],
  [
    'a change of list',
    ({ playItem }) => playItem('live-5', { channelList: { listType: 'recent' } }),
  ],
])('reads the next channel again after %s', async (_, applyChange) => {
  const driver = await playChannel();
  driver.library.findAdjacentChannelId = async () => 'live-90';
  await applyChange(driver);

  await stepChannel(driver, 1);

  expect(driver.listOpenedUris().at(-1)).toBe('live-90');
});

it('opens no prefetched channel that the end of an unlock has locked', async () => {
  const driver = await playChannel();
  driver.protectedIds.add('live-6');
  driver.lockPolicy.endUnlock();

  await stepChannel(driver, 1);

  expect(driver.listOpenedUris()).toEqual(['live-5']);
});

it('repeats a read that failed in advance', async () => {
  const driver = await playChannel();
  driver.library.readItem.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await stepChannel(driver, 1);

  await stepChannel(driver, 1);

  expect(driver.listOpenedUris()).toEqual(['live-5', 'live-6', 'live-7']);
});
