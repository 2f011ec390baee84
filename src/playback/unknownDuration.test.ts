import { createMovie, loadItem } from '../../test/playbackDriver';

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
