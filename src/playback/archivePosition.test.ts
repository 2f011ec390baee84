import { createStream, loadItem } from '../../test/playbackDriver';

/** Loads a programme of 3600 s. Each stream's URI is its offset. */
function loadArchive({ startPositionSec = 0, startSec = -7200 }) {
  return loadItem({
    kind: 'catchup',
    channel: { id: 'channel' },
    streams: [createStream('archive')],
    startPositionSec,
    archive: {
      startSec,
      durationSec: 3600,
      getSource: (offsetSec) => ({ uri: `from-${offsetSec}` }),
    },
  });
}

function playArchive({ streamDurationSec, positionSec, ...options }) {
  const driver = loadArchive(options);
  driver.emitEvent('started');
  driver.emitProgress(positionSec, streamDurationSec);
  return driver;
}

function seekTo(driver, positionSec) {
  driver.dispatch({ type: 'seek', positionSec });
  driver.advanceTime(300);
  driver.emitEvent('started');
}

describe('a resume at 938 s', () => {
  it('requests its minute, and starts the engine at its second', () => {
    const driver = loadArchive({ startPositionSec: 938 });

    expect(driver.connections[0]).toMatchObject({ uri: 'from-900', startPositionSec: 38 });
  });

  it('plays from its minute when the stream cannot seek', () => {
    const driver = loadArchive({ startPositionSec: 938 });

    driver.emitEvent('started');
    driver.emitProgress(4, null);

    expect(driver.state).toMatchObject({ status: 'started', positionSec: 904 });
  });
});

describe('an archive without a duration', () => {
  const playRawArchive = (positionSec) => playArchive({ streamDurationSec: null, positionSec });

  it.each([
    [145, 'from-180'],
    [115, 'from-60'],
    [-5, 'from-0'],
    [3600, 'from-3540'],
  ])('seeks from 130 s to %i s by requesting %s', (targetSec, uri) => {
    const driver = playRawArchive(130);

    seekTo(driver, targetSec);

    expect(driver.connections[1]).toMatchObject({ uri, startPositionSec: 0 });
  });

  it("has the programme's position and duration", () => {
    const driver = playRawArchive(0);
    seekTo(driver, 600);

    driver.emitProgress(20, null);

    expect(driver.state).toMatchObject({ positionSec: 620, durationSec: 3600 });
  });

  it.each(['failed', 'ended'])('continues from its minute after the event %s', (eventType) => {
    const driver = playRawArchive(1230);

    driver.emitEvent(eventType);
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ uri: 'from-1200', startPositionSec: 0 });
  });

  it('fails when it ends in the same minute again', () => {
    const driver = playRawArchive(1240);
    driver.emitEvent('ended');
    driver.advanceTime(300);
    driver.emitEvent('started');

    driver.nowMs += 40_000;
    driver.emitProgress(40, null);
    driver.emitEvent('ended');

    expect(driver.state.status).toBe('failed');
  });

  it('has ended when it stops in the last minute of the programme', () => {
    const driver = playRawArchive(3545);

    driver.emitEvent('ended');

    expect(driver.state.status).toBe('ended');
  });
});

describe('an archive with a duration', () => {
  const playPartialArchive = (positionSec) => playArchive({ streamDurationSec: 1230, positionSec });

  it('continues when its stream ends before the programme, as after Start over', () => {
    const driver = playPartialArchive(1230);

    driver.emitEvent('ended');
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ uri: 'from-1200', startPositionSec: 30 });
  });

  it('requests a position beyond its stream', () => {
    const driver = playPartialArchive(0);

    seekTo(driver, 1815);

    expect(driver.connections[1]).toMatchObject({ uri: 'from-1800', startPositionSec: 15 });
  });

  it('limits a seek to one minute before the present', () => {
    const driver = playArchive({ streamDurationSec: 1230, positionSec: 0, startSec: -1230 });

    seekTo(driver, 3000);

    expect(driver.state.seekRequest).toMatchObject({ positionSec: 1170 });
  });

  it('seeks within its stream, relative to the offset', () => {
    const driver = playPartialArchive(0);
    seekTo(driver, 1800);

    seekTo(driver, 1900);

    expect(driver.state.seekRequest).toMatchObject({ positionSec: 100 });
  });
});
