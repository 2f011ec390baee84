import { captureBothOrientations, captureScreen } from './captureScreen';
import {
  navigateTo,
  openTab,
  pauseVideo,
  scrollToEnd,
  setConnected,
  waitForText,
} from './previewActions';
import { LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, selectOption, test } from '../fixtures';

const STREAM_URL_PATTERN = /\/(live|movie)\/long\//;

test.beforeEach(({ page }) => addM3uPlaylist(page, LONG_TITLE_ACCOUNT));

test('an episode', async ({ page }) => {
  await openTab(page, 'Series');
  await clickButton(page, /^Letters/);
  await clickButton(page, /^Play/);
  await pauseVideo(page, 45);
  await captureBothOrientations(page, 'player/episode');

  await page.locator('video').evaluate((video) => (video.currentTime = 80));
  await clickButton(page, 'Play');
  await waitForText(page, /^Next episode in/);
  await page.clock.setFixedTime(Date.now());
  await page.locator('video').evaluate((video) => (video.playbackRate = 0));
  await captureBothOrientations(page, 'player/countdown');
  await clickButton(page, 'Pause');

  await clickButton(page, 'Playback options');
  await captureBothOrientations(page, 'player/options');
  await selectOption(page, '90 min');
  await scrollToEnd(page);
  await captureBothOrientations(page, 'player/options-end');
});

test('a channel', async ({ page }) => {
  await waitForText(page, 'Guide');
  await clickButton(page, /^Letters/);
  await pauseVideo(page);
  await captureBothOrientations(page, 'player/channel');

  await clickButton(page, 'Channels');
  await captureBothOrientations(page, 'player/channel-list');
  await clickButton(page, 'All channels');
  await captureBothOrientations(page, 'player/channel-categories');
});

test('a stream that is loading', async ({ page }) => {
  await page.route(STREAM_URL_PATTERN, () => {});
  await page.clock.setFixedTime(Date.now());
  await navigateTo(page, '/player?itemType=movie&itemId=movie:201');
  await captureBothOrientations(page, 'player/loading');
});

test('a stream that fails', async ({ page }) => {
  await page.route(STREAM_URL_PATTERN, (route) => route.abort());
  await clickButton(page, /^Letters/);
  await waitForText(page, 'This stream won’t play');
  await captureBothOrientations(page, 'player/failed');

  await setConnected(page, false);
  await clickButton(page, 'Next channel');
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
