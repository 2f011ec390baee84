import {
  createChannel,
  createEpisode,
  createMovie,
  loadItem,
  startItem,
} from '../../test/playbackDriver';

const listSavedPositions = ({ checkpoints }) => checkpoints.map(({ positionSec }) => positionSec);

it('saves every 10 s, on progress events alone', () => {
  const driver = startItem(createMovie());

  driver.playSeconds(35);

  expect(listSavedPositions(driver)).toEqual([10, 20, 30]);
});

it.each([
  { type: 'close' },
  { type: 'load', item: createEpisode() },
  { type: 'set-paused', isPaused: true },
  { type: 'app-state-changed', isInBackground: true },
  { type: 'switch-engine', engine: 'alt' },
])('saves the playing item on $type', (action) => {
  const driver = startItem(createMovie());
  driver.playSeconds(4);

  driver.dispatch(action);

  expect(driver.checkpoints).toEqual([{ itemId: 'movie-1', positionSec: 4, durationSec: 3600 }]);
});

it('saves the whole duration at the end', () => {
  const driver = startItem(createMovie({ startPositionSec: 3598 }));

  driver.emitEvent('ended');

  expect(listSavedPositions(driver)).toEqual([3600]);
});

it('saves nothing before the stream has reached its start position', () => {
  const driver = loadItem(createMovie({ startPositionSec: 300 }));

  driver.emitProgress(1);
  driver.dispatch({ type: 'close' });

  expect(driver.checkpoints).toEqual([]);
});

it('saves the last played position when the engine reports 0 and then fails', () => {
  const driver = startItem(createMovie({ startPositionSec: 300 }));

  driver.emitProgress(0);
  driver.emitEvent('failed');
  driver.dispatch({ type: 'close' });

  expect(listSavedPositions(driver)).toEqual([300]);
});

it('saves nothing for a clip that is shorter than the saved position', () => {
  const driver = loadItem(createMovie({ startPositionSec: 300 }));

  driver.emitEvent('started');
  driver.emitProgress(10, 10);
  driver.emitEvent('ended');

  expect(driver.checkpoints).toEqual([]);
});

it.each([
  [0, [{ itemId: 'movie-1', positionSec: 0, durationSec: 0 }]],
  [300, []],
])('without a duration, from startPositionSec=%i, saves %j', (startPositionSec, checkpoints) => {
  const driver = loadItem(createMovie({ startPositionSec }));

  driver.emitEvent('started');
  driver.emitProgress(40, null);
  driver.dispatch({ type: 'close' });

  expect(driver.checkpoints).toEqual(checkpoints);
});

it('saves no position for a channel', () => {
  const driver = startItem(createChannel());

  driver.playSeconds(20);

  expect(driver.checkpoints).toEqual([]);
});

it.each([
  [29, []],
  [31, [30, 31]],
])('%i s after Start over, has saved %j', (playedSec, expectedPositions) => {
  const driver = startItem(createMovie({ skipsSavedPosition: true }));
  driver.playSeconds(playedSec);

  driver.dispatch({ type: 'close' });

  expect(listSavedPositions(driver)).toEqual(expectedPositions);
});
