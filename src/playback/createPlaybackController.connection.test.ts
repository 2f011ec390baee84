import { createRequest, startController } from '../../test/controllerDriver';
import { createStream } from '../../test/playbackDriver';

const LOCAL_FILE = { streams: [createStream('file:///1.mp4', { isLocal: true })] };

describe('the next channel, when the engine releases after 20 ms', () => {
  it.each([
    [20, true, 'native'],
    [20, true, 'alt'],
    [320, false, 'native'],
    [620, false, 'alt'],
  ])(
    'opens after %i ms with hasSpareConnection=%s on %s',
    async (delayMs, hasSpareConnection, engine) => {
      const { playback, playItem, clock, connections } = startController({
        hasSpareConnection,
        streams: [createStream('channel', { engines: [engine] })],
      });
      await playItem('live-1');
      const steppedAtMs = clock.getNowMs();

      await playback.stepChannel(1);
      await clock.advanceTime(1000);

      expect(connections[1].openedAtMs - steppedAtMs).toBe(delayMs);
    }
  );

  it('also waits for a single connection after a stop', async () => {
    const { playback, playItem, clock, connections } = startController();
    await playItem('live-1');
    const stoppedAtMs = clock.getNowMs();

    await playback.stopPlayback();
    await playItem('live-2');

    expect(connections[1].openedAtMs - stoppedAtMs).toBe(320);
  });
});

describe('the connection reservation', () => {
  it('is ready before the stream opens', async () => {
    const driver = startController();
    driver.reservationReady = new Promise((resolve) => driver.clock.startTimer(resolve, 700));

    await driver.playItem('live-1');

    expect(driver.connections).toMatchObject([{ openedAtMs: 700 }]);
  });

  it('is kept across a channel change', async () => {
    const { playback, playItem, clock, reservations } = startController();
    await playItem('live-1');

    await playback.stepChannel(1);
    await clock.advanceTime(1000);

    expect(reservations).toEqual([{ playlistId: 'home', isOpening: true, isReleased: false }]);
  });

  it('is replaced for another playlist', async () => {
    const { playItem, reservations } = startController();
    await playItem('live-1');

    await playItem('live-1', { playlistId: 'office' });

    expect(reservations).toMatchObject([
      { playlistId: 'home', isReleased: true },
      { playlistId: 'office', isReleased: false, isOpening: false },
    ]);
  });

  it.each([
    ['a stop', ({ playback }) => playback.stopPlayback()],
    ['the last failed attempt', ({ clock }) => clock.advanceTime(45_000)],
  ])('is released after %s', async (_, endPlayback) => {
    const driver = startController();
    await driver.playItem('live-1');

    await endPlayback(driver);

    expect(driver.reservations).toMatchObject([{ isReleased: true }]);
  });
});

it('opens a provider stream when the network returns', async () => {
  const { playback, connectivity, clock, connections } = startController();
  connectivity.setState({ isConnected: false });
  await playback.playRequest(createRequest('live-1'));
  await clock.advanceTime(5000);

  connectivity.setState({ isConnected: true });
  await clock.advanceTime(0);

  expect(connections).toMatchObject([{ openedAtMs: 5000 }]);
});

describe('a local file', () => {
  it('plays offline', async () => {
    const { playback, playItem, connectivity, clock } = startController(LOCAL_FILE);
    connectivity.setState({ isConnected: false });

    await playItem('movie-1');
    await clock.advanceTime(3000);

    expect(playback.getState().status).toBe('started');
  });

  it('has status=failed, not offline, after both engines fail', async () => {
    const { playback, connectivity, clock, connections } = startController(LOCAL_FILE);
    connectivity.setState({ isConnected: false });

    await playback.playRequest(createRequest('movie-1'));
    await clock.advanceTime(31_000);

    expect(connections).toHaveLength(2);
    expect(playback.getState().status).toBe('failed');
  });

  it('reserves no connection', async () => {
    const { playItem, reservations } = startController(LOCAL_FILE);

    await playItem('movie-1');

    expect(reservations).toEqual([]);
  });
});
