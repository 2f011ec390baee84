import { createEpisode, createMovie, loadItem, startItem } from '../../test/playbackDriver';

function playToEnd({ durationSec, expectedDurationSec }, createItem = createEpisode) {
  const driver = loadItem(createItem({ expectedDurationSec }));
  driver.emitEvent('started');
  driver.emitProgress(0, durationSec);
  driver.advanceTime(10_000);
  driver.emitProgress(durationSec, durationSec);
  driver.emitEvent('ended');
  return driver;
}

describe('a 20 s clip in place of a 45-minute episode', () => {
  const playClip = () => playToEnd({ durationSec: 20, expectedDurationSec: 2700 });

  it('saves nothing', () => {
    expect(playClip().checkpoints).toEqual([]);
  });

  it('ends in a failure, without a countdown', () => {
    expect(playClip().state).toMatchObject({ status: 'failed', countdown: null });
  });

  it('retries from the start of the episode', () => {
    const driver = playClip();

    driver.dispatch({ type: 'retry' });
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 0 });
  });
});

describe.each([
  ['an episode', 20, createEpisode],
  ['an episode', 239, createEpisode],
  ['a movie', 599, createMovie],
])('%s of %i s without an expected duration', (_, durationSec, createItem) => {
  const playClip = () => playToEnd({ durationSec, expectedDurationSec: null }, createItem);

  it('enters the history without progress', () => {
    expect(playClip().checkpoints.at(-1)).toMatchObject({ positionSec: 0, durationSec: 0 });
  });

  it('ends without a countdown', () => {
    expect(playClip().state).toMatchObject({ status: 'ended', countdown: null });
  });
});

it.each([
  { durationSec: 20, expectedDurationSec: 21 },
  { durationSec: 240, expectedDurationSec: null },
  { durationSec: 600, expectedDurationSec: 2700 },
])('finishes an episode with %j', (durations) => {
  expect(playToEnd(durations).state).toMatchObject({
    checkpoint: { progress: { positionSec: durations.durationSec } },
    countdown: { remainingSec: 10 },
  });
});

describe.each([
  { startPositionSec: 513, expectedDurationSec: 960, clipDurationSec: 150 },
  { startPositionSec: 100, expectedDurationSec: 960, clipDurationSec: 150 },
  { startPositionSec: 800, expectedDurationSec: 960, clipDurationSec: 590 },
  { startPositionSec: 3000, expectedDurationSec: 7200, clipDurationSec: 900 },
])('a resumed movie with %j', ({ clipDurationSec, ...item }) => {
  function refuseBothEngines() {
    const driver = loadItem(createMovie(item));
    for (let attemptCount = 0; attemptCount < 2; attemptCount++) {
      driver.emitEvent('started');
      driver.emitProgress(Math.min(item.startPositionSec, clipDurationSec), clipDurationSec);
      driver.advanceTime(600);
    }
    return driver;
  }

  it('fails, keeps its position and saves nothing', () => {
    expect(refuseBothEngines()).toMatchObject({
      state: { status: 'failed', positionSec: item.startPositionSec },
      checkpoints: [],
    });
  });
});

it.each([
  { positionSec: 100, durationSec: 150 },
  { positionSec: 4, durationSec: null },
])('rejects a reconnect of a first playback at 100 s that reports %j', (timeline) => {
  const driver = startItem(createMovie());
  driver.playSeconds(100);
  driver.emitEvent('failed');
  driver.advanceTime(300);

  driver.emitEvent('started');
  driver.emitEvent('progress', timeline);

  expect(driver.state).toMatchObject({
    status: 'reconnecting',
    checkpoint: { progress: { positionSec: 100, durationSec: 3600 } },
  });
});
