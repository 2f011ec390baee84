import { createEpisode, createMovie, startItem } from '../../test/playbackDriver';

const startEpisodeAt = (startPositionSec) => startItem(createEpisode({ startPositionSec }));

it.each([
  [9, undefined],
  [10, 10],
  [17, 3],
  [20, 1],
])('from 20 s before the end, after %i s, is at %s', (elapsedSec, remainingSec) => {
  const driver = startEpisodeAt(3580);

  driver.playSeconds(elapsedSec);

  expect(driver.state.countdown?.remainingSec).toBe(remainingSec);
});

it('reaches 0 when the episode ends', () => {
  const driver = startEpisodeAt(3590);

  driver.playSeconds(10);
  driver.emitEvent('ended');

  expect(driver.state.countdown.remainingSec).toBe(0);
});

it('starts 20 s before the end at rate=2', () => {
  const driver = startEpisodeAt(3580);

  driver.dispatch({ type: 'set-rate', rate: 2 });

  expect(driver.state.countdown.remainingSec).toBe(10);
});

it('continues after the end when the viewer has skipped to it', () => {
  const driver = startEpisodeAt(3599);

  driver.emitEvent('ended');
  driver.advanceTime(4000);

  expect(driver.state.countdown.remainingSec).toBe(6);
});

it.each([
  { type: 'seek', positionSec: 100 },
  { type: 'set-paused', isPaused: true },
])('stops on $type', (action) => {
  const driver = startEpisodeAt(3595);

  driver.dispatch(action);

  expect(driver.state.countdown).toBeNull();
});

it('stays cancelled at the end', () => {
  const driver = startEpisodeAt(3595);

  driver.dispatch({ type: 'cancel-countdown' });
  driver.emitEvent('ended');

  expect(driver.state).toMatchObject({ status: 'ended', countdown: null });
});

it.each([
  [-1, 10],
  [1, undefined],
])('after Cancel and a skip in direction=%i, is at %s near the end', (direction, remainingSec) => {
  const driver = startEpisodeAt(3592);
  driver.dispatch({ type: 'cancel-countdown' });

  driver.dispatch({ type: 'skip', direction });
  driver.dispatch({ type: 'seek', positionSec: 3599 });

  expect(driver.state.countdown?.remainingSec).toBe(remainingSec);
});

it.each([
  ['a movie', createMovie({ startPositionSec: 3595 })],
  ['the last episode', createEpisode({ startPositionSec: 3595, nextEpisode: null })],
])('does not start for %s', (_, item) => {
  expect(startItem(item).state.countdown).toBeNull();
});

it('starts again in the episode after a cancelled one', () => {
  const driver = startEpisodeAt(3595);
  driver.dispatch({ type: 'cancel-countdown' });

  driver.dispatch({ type: 'load', item: createEpisode({ startPositionSec: 3590 }) });
  driver.advanceTime(300);
  driver.startStream();

  expect(driver.state.countdown.remainingSec).toBe(10);
});
