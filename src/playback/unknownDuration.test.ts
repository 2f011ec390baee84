import { createEpisode, createMovie, loadItem } from '../../test/playbackDriver';

function playWithoutDuration({ positionSec, expectedDurationSec = null }) {
  const driver = loadItem(createMovie({ expectedDurationSec }));
  driver.emitEvent('started');
  driver.emitProgress(positionSec, null);
  return driver;
}

it('ignores a skip', () => {
  const driver = playWithoutDuration({ positionSec: 40 });

  driver.dispatch({ type: 'skip', direction: 1 });

  expect(driver.state).toMatchObject({ positionSec: 40, seekRequest: null });
});

it.each([
  ['failed', { positionSec: 1200, expectedDurationSec: 3600 }],
  ['ended', { positionSec: 3500, expectedDurationSec: 3600 }],
  ['ended', { positionSec: 1200, expectedDurationSec: null }],
])('has status=%s when the stream closes at %j', (status, options) => {
  const driver = playWithoutDuration(options);

  driver.emitEvent('ended');

  expect(driver.state.status).toBe(status);
});

it('has status=offline when the stream closes without a network', () => {
  const driver = playWithoutDuration({ positionSec: 1200 });
  driver.dispatch({ type: 'network-changed', isOnline: false });

  driver.emitEvent('ended');

  expect(driver.state.status).toBe('offline');
});

it.each([
  [20, false],
  [1200, true],
])('after an episode closes at %i s, has countdown=%s', (positionSec, expected) => {
  const driver = loadItem(createEpisode());
  driver.emitEvent('started');
  driver.emitProgress(positionSec, null);

  driver.emitEvent('ended');

  expect(driver.state.countdown !== null).toBe(expected);
});

it('retries from the saved position after a stream that closed early', () => {
  const driver = loadItem(createMovie({ startPositionSec: 513, expectedDurationSec: 960 }));
  driver.emitEvent('started');
  driver.emitProgress(20, null);
  driver.emitEvent('ended');

  driver.dispatch({ type: 'retry' });
  driver.advanceTime(300);

  expect(driver.connections[1]).toMatchObject({ startPositionSec: 513 });
});
