import {
  createChannel,
  createMovie,
  createStream,
  loadItem,
  startItem,
} from '../../test/playbackDriver';

const describeConnections = ({ connections }) =>
  connections.map(({ uri, engine }) => `${uri} on ${engine}`);

function failEveryAttempt(driver, { startsFirst = false } = {}) {
  while (driver.state.status !== 'failed' && driver.nowMs < 60_000) {
    if (startsFirst) driver.emitEvent('started');
    driver.emitEvent('failed');
    driver.advanceTime(100);
  }
}

describe('a stream that does not start', () => {
  it('is tried on the other engine, then on at most two other versions', () => {
    const driver = loadItem(createChannel(['own', 'hd', 'sd', '4k']));

    failEveryAttempt(driver);

    expect(describeConnections(driver)).toEqual([
      'own on native',
      'own on alt',
      'hd on native',
      'sd on native',
    ]);
  });

  it('is never given to an engine that it does not list', () => {
    const driver = loadItem(createMovie({ streams: [createStream('rtsp', { engines: ['alt'] })] }));

    failEveryAttempt(driver);
    driver.dispatch({ type: 'switch-engine', engine: 'native' });
    driver.advanceTime(1000);

    expect(describeConnections(driver)).toEqual(['rtsp on alt']);
  });

  it('reaches every attempt within 30 s when no engine reports anything', () => {
    const driver = loadItem(createChannel(['own', 'hd', 'sd']));

    driver.advanceTime(30_000);

    expect(driver.connections.map(({ openedAtMs }) => openedAtMs)).toEqual([
      0, 8300, 16_900, 25_200,
    ]);
  });

  it.each([
    [29_900, 'loading'],
    [30_000, 'failed'],
  ])('after %i ms has status=%s', (elapsedMs, status) => {
    const driver = loadItem(createMovie());

    driver.advanceTime(elapsedMs);

    expect(driver.state.status).toBe(status);
  });

  it('is retried from the first attempt', () => {
    const driver = loadItem(createChannel(['own', 'hd']));
    failEveryAttempt(driver);

    driver.dispatch({ type: 'retry' });
    driver.advanceTime(300);

    expect(describeConnections(driver).at(-1)).toBe('own on native');
  });

  it('fails without a connection when it has DRM', () => {
    const driver = loadItem(createMovie({ streams: [createStream('drm', { hasDrm: true })] }));

    expect(driver).toMatchObject({ state: { status: 'failed' }, connections: [] });
  });
});

describe('a stream that was playing', () => {
  it.each([
    ['fails', (driver) => driver.emitEvent('failed')],
    ['ends early', (driver) => driver.emitEvent('ended')],
    ['stalls for 12 s', (driver) => driver.advanceTime(12_000)],
  ])('reconnects at its position when it %s', (_, interruptStream) => {
    const driver = startItem(createMovie());
    driver.playSeconds(40);

    interruptStream(driver);
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ engine: 'native', startPositionSec: 40 });
  });

  it('reconnects again at its position when the provider answers with an error clip', () => {
    const driver = startItem(createMovie({ startPositionSec: 300 }));
    driver.emitEvent('failed');
    driver.advanceTime(300);

    driver.emitEvent('started');
    driver.emitProgress(10, 10);
    driver.advanceTime(1000);

    expect(driver.connections[2]).toMatchObject({ startPositionSec: 300 });
  });

  it('does not take a long file that ends before its saved position for an error clip', () => {
    expect(startItem(createMovie({ startPositionSec: 4000 })).state.status).toBe('started');
  });

  it('reconnects when it is live and ends', () => {
    const driver = startItem(createChannel());

    driver.emitEvent('ended');

    expect(driver.state.status).toBe('reconnecting');
  });

  it('reconnects with backoff, and then on the other engine', () => {
    const driver = startItem(createMovie());

    failEveryAttempt(driver);

    expect(
      driver.connections.slice(1).map(({ engine, openedAtMs }) => [engine, openedAtMs])
    ).toEqual([
      ['native', 300],
      ['native', 1300],
      ['native', 4300],
      ['native', 11_300],
      ['alt', 11_600],
    ]);
  });

  it('stays on its engine in picture-in-picture', () => {
    const driver = startItem(createMovie());
    driver.dispatch({ type: 'app-state-changed', isInBackground: true });
    driver.emitEvent('picture-in-picture-changed', { isActive: true });

    failEveryAttempt(driver);

    expect(describeConnections(driver)).toEqual(Array(5).fill('movie on native'));
  });

  it('fails when it drops right after every reconnect', () => {
    const driver = startItem(createChannel());

    failEveryAttempt(driver, { startsFirst: true });

    expect(driver.state.status).toBe('failed');
  });

  it('survives any number of drops with stable playback between them', () => {
    const driver = startItem(createChannel());

    for (let dropCount = 0; dropCount < 10; dropCount++) {
      driver.playSeconds(5);
      driver.emitEvent('failed');
      driver.advanceTime(300);
      driver.startStream();
    }

    expect(driver.connections).toHaveLength(11);
  });

  it('reconnects each time that the provider closes it during a long pause', () => {
    const driver = startItem(createMovie());
    driver.dispatch({ type: 'set-paused', isPaused: true });

    for (let dropCount = 0; dropCount < 3; dropCount++) {
      driver.advanceTime(60_000);
      driver.emitEvent('failed');
      driver.advanceTime(300);
      driver.startStream();
    }

    expect(driver.state).toMatchObject({ status: 'started', isPaused: true });
  });

  it('is buffering after 2 s without progress', () => {
    const driver = startItem(createMovie());

    driver.advanceTime(2000);

    expect(driver.state).toMatchObject({ status: 'started', isBuffering: true });
  });

  it('does not count a pause as a stall', () => {
    const driver = startItem(createMovie());

    driver.dispatch({ type: 'set-paused', isPaused: true });
    driver.advanceTime(60_000);
    driver.dispatch({ type: 'set-paused', isPaused: false });

    expect(driver.state).toMatchObject({ status: 'started', isBuffering: false });
  });
});

describe('a stream that its engine cannot decode', () => {
  it('continues on the other engine at its position', () => {
    const driver = startItem(createMovie());
    driver.playSeconds(60);

    driver.emitEvent('unsupported');
    driver.advanceTime(300);

    expect(driver.connections[1]).toMatchObject({ engine: 'alt', startPositionSec: 60 });
  });

  it('fails when the other engine has failed', () => {
    const streams = [createStream('movie', { engines: ['alt', 'native'] })];
    const driver = loadItem(createMovie({ streams }));
    driver.emitEvent('failed');
    driver.advanceTime(600);
    driver.startStream();

    driver.emitEvent('unsupported');

    expect(driver.state.status).toBe('failed');
  });
});
