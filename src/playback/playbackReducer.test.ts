import {
  createChannel,
  createEpisode,
  createMovie,
  loadItem,
  startItem,
} from '../../test/playbackDriver';

it('keeps the position, rate and pause state across an engine switch', () => {
  const driver = startItem(createMovie());
  driver.emitProgress(720);
  driver.dispatch({ type: 'set-rate', rate: 1.5 });
  driver.dispatch({ type: 'set-paused', isPaused: true });

  driver.dispatch({ type: 'switch-engine', engine: 'alt' });
  driver.advanceTime(300);

  expect(driver.state).toMatchObject({
    engine: 'alt',
    startPositionSec: 720,
    rate: 1.5,
    isPaused: true,
  });
});

it.each([
  ['an episode', createEpisode(), 2],
  ['a channel', createChannel(), 1],
])('after rate=2, loads %s with the expected rate', (_, item, expectedRate) => {
  const driver = startItem(createEpisode());
  driver.dispatch({ type: 'set-rate', rate: 2 });

  driver.dispatch({ type: 'load', item });

  expect(driver.state.rate).toBe(expectedRate);
});

it('records the engine that the viewer chose, for later items', () => {
  const driver = startItem(createEpisode());

  driver.dispatch({ type: 'switch-engine', engine: 'alt' });

  expect(driver.state.chosenEngine).toBe('alt');
});

describe('seeking', () => {
  it.each([
    [115, 115],
    [-10, 0],
    [3610, 3599],
  ])('limits a seek to %i s to %i s', (targetSec, positionSec) => {
    const driver = startItem(createMovie());

    driver.dispatch({ type: 'seek', positionSec: targetSec });

    expect(driver.state.seekRequest).toMatchObject({ positionSec });
  });

  it('ignores the old position that the engine reports during a seek', () => {
    const driver = startItem(createMovie({ startPositionSec: 100 }));

    driver.dispatch({ type: 'seek', positionSec: 115 });
    driver.emitProgress(100.5);

    expect(driver.state.positionSec).toBe(115);
  });

  it('applies a seek that was made while loading once the stream starts', () => {
    const driver = loadItem(createMovie());

    driver.dispatch({ type: 'seek', positionSec: 15 });
    driver.startStream();

    expect(driver.state.seekRequest).toMatchObject({ positionSec: 15 });
  });

  it('reopens a file that has ended', () => {
    const driver = startItem(createMovie({ startPositionSec: 3599 }));
    driver.emitEvent('ended');

    driver.dispatch({ type: 'seek', positionSec: 60 });
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 60 });
  });
});

describe('the sleep timer', () => {
  it.each([
    [899, 'started'],
    [900, 'stopped'],
  ])('of 15 minutes gives, after %i s of progress events, status=%s', (elapsedSec, status) => {
    const driver = startItem(createMovie());

    driver.dispatch({ type: 'set-sleep-timer', durationMinutes: 15 });
    driver.playSeconds(elapsedSec);

    expect(driver.state.status).toBe(status);
  });

  it('stops an item that was being read when it ran out', () => {
    const driver = startItem(createEpisode());
    driver.dispatch({ type: 'set-sleep-timer', durationMinutes: 15 });
    driver.dispatch({ type: 'close' });

    driver.advanceTime(900_000);
    driver.dispatch({ type: 'load', item: createEpisode() });

    expect(driver.state).toMatchObject({ status: 'stopped', source: null });
  });

  it('keeps running across a channel change', () => {
    const driver = startItem(createChannel());
    driver.dispatch({ type: 'set-sleep-timer', durationMinutes: 15 });

    driver.playSeconds(60);
    driver.dispatch({ type: 'load', item: createChannel() });

    expect(driver.state.sleepTimer.endsAtMs).toBe(900_000);
  });
});

describe('in the background', () => {
  function startInBackground(engine) {
    const driver = loadItem(createMovie());
    driver.dispatch({ type: 'switch-engine', engine });
    driver.advanceTime(300);
    driver.startStream();
    driver.dispatch({ type: 'app-state-changed', isInBackground: true });
    return driver;
  }

  it.each([
    ['native', false],
    ['alt', true],
  ])('engine=%s has isPaused=%s', (engine, isPaused) => {
    expect(startInBackground(engine).state.isPaused).toBe(isPaused);
  });

  it('follows a pause from the lock screen', () => {
    const driver = startInBackground('native');

    driver.emitEvent('paused-changed', { isPaused: true });

    expect(driver.state.isPaused).toBe(true);
  });

  it('pauses when the picture-in-picture window is dismissed', () => {
    const driver = startInBackground('native');

    driver.emitEvent('picture-in-picture-changed', { isActive: false });
    driver.playSeconds(1);

    expect(driver.state.isPaused).toBe(true);
  });

  it('keeps playing when the picture-in-picture window returns to the full screen', () => {
    const driver = startInBackground('native');

    driver.emitEvent('picture-in-picture-changed', { isActive: false });
    driver.dispatch({ type: 'app-state-changed', isInBackground: false });
    driver.playSeconds(1);

    expect(driver.state.isPaused).toBe(false);
  });

  it('does not count a suspension of the process as a stall', () => {
    const driver = startInBackground('native');

    driver.nowMs += 600_000;
    driver.dispatch({ type: 'app-state-changed', isInBackground: false });

    expect(driver.state.status).toBe('started');
  });
});
