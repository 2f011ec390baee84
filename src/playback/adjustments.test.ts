import { createEpisode, createMovie, startItem } from '../../test/playbackDriver';

it('reopens the stream once, at its position, 1 s after the last adjustment', () => {
  const driver = startItem(createMovie());
  driver.playSeconds(40);
  driver.dispatch({ type: 'set-paused', isPaused: true });

  for (const audioDelayMs of [100, 200, 300]) {
    driver.dispatch({ type: 'adjust-stream', audioDelayMs });
    driver.advanceTime(900);
  }
  driver.advanceTime(1000);

  expect(driver.connections.slice(1)).toMatchObject([{ startPositionSec: 40, openedAtMs: 43_100 }]);
  expect(driver.state).toMatchObject({ audioDelayMs: 300, isPaused: true });
});

it('does not reopen a stream that was stopped during the adjustment', () => {
  const driver = startItem(createMovie());
  driver.dispatch({ type: 'adjust-stream' });

  driver.dispatch({ type: 'release-stream' });
  driver.advanceTime(2000);

  expect(driver.state.status).toBe('stopped');
});

it('gives the next episode the picture mode, and no audio delay', () => {
  const driver = startItem(createEpisode());
  driver.dispatch({ type: 'set-picture-mode', pictureMode: 'fill' });
  driver.dispatch({ type: 'adjust-stream', audioDelayMs: 300 });

  driver.dispatch({ type: 'load', item: createEpisode() });

  expect(driver.state).toMatchObject({ pictureMode: 'fill', audioDelayMs: 0 });
});
