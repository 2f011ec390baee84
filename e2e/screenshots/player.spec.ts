import { captureBothOrientations, captureScreen, LANDSCAPE_SIZES } from './captureScreen';
import { navigateTo, openTab, pauseVideo, setConnected, waitForText } from './previewActions';
import { LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, selectOption, test } from '../fixtures';

const STREAM_URL_PATTERN = /\/(live|movie)\/long\//;
const SHORTEST_SIZE = { width: 568, height: 320 };

/** Runs in the page. Prevents the dismissal of a toast or the padlock. */
function cancelLongTimeouts() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs) => (delayMs >= 3000 ? 0 : setTimeout(callback, delayMs));
}

async function clickInLandscape(page, name) {
  await page.setViewportSize(LANDSCAPE_SIZES[0]);
  await clickButton(page, name);
}

test.beforeEach(({ page }) => addM3uPlaylist(page, LONG_TITLE_ACCOUNT));

test('an episode', async ({ page }) => {
  await openTab(page, 'Series');
  await clickButton(page, /^Letters/);
  await clickButton(page, /^Play/);
  await pauseVideo(page, 45);
  await captureBothOrientations(page, 'player/episode');

  await page.clock.setFixedTime(Date.now());
  await clickButton(page, 'Play');
  await page
    .locator('video')
    .evaluate((video) => void Object.assign(video, { playbackRate: 0, currentTime: 81 }));
  await waitForText(page, /^Next episode in/);
  await captureBothOrientations(page, 'player/countdown');
  await clickButton(page, 'Subtitles');
  await waitForText(page, /^Next episode in/);
  await captureBothOrientations(page, 'player/countdown-in-panel');
  await clickButton(page, 'Close');
  await clickButton(page, 'Pause');

  await clickButton(page, 'Playback options');
  await captureBothOrientations(page, 'player/options');
  await selectOption(page, '90 min');
  await page.setViewportSize(SHORTEST_SIZE);
  await page.getByText(/^No sound or no picture/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'player/options-end', { sizes: [SHORTEST_SIZE] });

  await page.clock.setFixedTime(Date.now() + 90 * 60_000);
  await waitForText(page, 'The sleep timer has ended');
  await captureBothOrientations(page, 'player/sleep-timer');
});

test('a toast in catch-up', async ({ page }) => {
  await clickButton(page, 'Guide');
  await clickButton(page, 'Choose a day');
  await selectOption(page, /^Yesterday/);
  await page
    .getByRole('button', { name: /Available to replay$/ })
    .first()
    .dispatchEvent('click');
  await clickButton(page, 'Play programme');
  await pauseVideo(page);
  await captureBothOrientations(page, 'player/catchup');

  await clickButton(page, 'Playback options');
  await selectOption(page, 'VLC');
  await clickButton(page, 'Close');
  await page.evaluate(cancelLongTimeouts);
  await clickButton(page, 'Picture-in-picture');
  await captureBothOrientations(page, 'player/toast');
});

test('a missing item', async ({ page }) => {
  await navigateTo(page, '/player?itemType=movie&itemId=movie:0');
  await captureBothOrientations(page, 'player/missing');
});

test('a channel', async ({ page }) => {
  await page.getByRole('button', { name: 'Guide' }).waitFor();
  await clickButton(page, /^Letters/);
  await pauseVideo(page);
  await captureBothOrientations(page, 'player/channel');

  await clickInLandscape(page, 'Channels');
  await captureScreen(page, 'player/channel-list', { sizes: LANDSCAPE_SIZES });
  await clickButton(page, 'All channels');
  await captureScreen(page, 'player/channel-categories', { sizes: LANDSCAPE_SIZES });
  await clickButton(page, 'Close');

  await page.evaluate(cancelLongTimeouts);
  await clickInLandscape(page, 'Lock screen');
  await captureScreen(page, 'player/touch-lock', { sizes: LANDSCAPE_SIZES });
});

test('a stream that is loading', async ({ page }) => {
  await page.route(STREAM_URL_PATTERN, () => {});
  await page.clock.setFixedTime(Date.now());
  const streamRequest = page.waitForRequest(STREAM_URL_PATTERN);
  await navigateTo(page, '/player?itemType=movie&itemId=movie:201');
  await streamRequest;
  await page.clock.setFixedTime(Date.now() + 15_000);
  await waitForText(page, 'Trying the other engine…');
  await captureBothOrientations(page, 'player/loading');
});

test('a stream that fails', async ({ page }) => {
  await page.route(STREAM_URL_PATTERN, (route) => route.abort());
  await clickButton(page, /^Letters/);
  await waitForText(page, 'This stream won’t play');
  await captureBothOrientations(page, 'player/failed');
  await clickInLandscape(page, 'Channels');
  await captureScreen(page, 'player/failed-with-panel', { sizes: LANDSCAPE_SIZES });
  await clickButton(page, 'Close');

  await setConnected(page, false);
  await waitForText(page, 'Playback continues when you are back online.');
  await captureBothOrientations(page, 'player/offline');
});

test('a screen that throws', async ({ page }) => {
  // The development overlay would cover the screen.
  await page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  await page.evaluate(() => {
    console.error = () => {};
    window.preview.services.player.engines.native = () => {
      throw new Error('Render failed');
    };
  });
  await clickButton(page, /^Letters/);
  await waitForText(page, 'Something went wrong');
  await captureScreen(page, 'player/crash');
});
