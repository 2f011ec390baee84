import { createMovie, loadItem, startItem } from '../../test/playbackDriver';

describe('without a network', () => {
  function startOfflineMovie() {
    const driver = startItem(createMovie());
    driver.dispatch({ type: 'network-changed', isOnline: false });
    driver.playSeconds(20);
    return driver;
  }

  it('keeps playing from the buffer', () => {
    expect(startOfflineMovie().state.status).toBe('started');
  });

  it('is offline once the position stops', () => {
    const driver = startOfflineMovie();

    driver.advanceTime(2000);

    expect(driver.state).toMatchObject({ status: 'offline', source: null });
  });

  it('reconnects at the position when the network returns after any time', () => {
    const driver = startOfflineMovie();
    driver.advanceTime(120_000);

    driver.dispatch({ type: 'network-changed', isOnline: true });

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 20 });
  });

  it('retries a failed stream when the network returns', () => {
    const driver = loadItem(createMovie());
    driver.advanceTime(30_000);

    driver.dispatch({ type: 'network-changed', isOnline: false });
    driver.dispatch({ type: 'network-changed', isOnline: true });

    expect(driver.state.status).toBe('reconnecting');
  });

  function endOutageInBackground(outageMs) {
    const driver = startOfflineMovie();
    driver.dispatch({ type: 'app-state-changed', isInBackground: true });
    driver.advanceTime(outageMs);
    driver.dispatch({ type: 'network-changed', isOnline: true });
    return driver;
  }

  it.each([
    [120_000, 'reconnecting'],
    [121_000, 'offline'],
  ])('in the background, after an outage of %i ms, has status=%s', (outageMs, status) => {
    expect(endOutageInBackground(outageMs).state.status).toBe(status);
  });

  it('reconnects after a long outage when the app returns to the foreground', () => {
    const driver = endOutageInBackground(600_000);

    driver.dispatch({ type: 'app-state-changed', isInBackground: false });

    expect(driver.connections[1]).toMatchObject({ startPositionSec: 20 });
  });
});
