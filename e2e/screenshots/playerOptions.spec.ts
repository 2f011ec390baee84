import { captureBothOrientations, captureScreen, LANDSCAPE_SIZES } from './captureScreen';
import { navigateTo, pauseVideo, waitForContent, waitForText } from './previewActions';
import { LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { addM3uPlaylist, addResellerChannels } from '../addPlaylist';
import { clickButton, selectOption, test } from '../fixtures';

test('the options of a merged channel', async ({ page }) => {
  await addResellerChannels(page);
  await clickButton(page, /^Kuzey News/);
  await pauseVideo(page);
  await captureBothOrientations(page, 'player/merged-channel');

  await clickButton(page, /^Quality/);
  await captureBothOrientations(page, 'player/quality');
  await clickButton(page, 'Close');

  await page.setViewportSize(LANDSCAPE_SIZES[0]);
  await clickButton(page, 'Audio');
  await captureScreen(page, 'player/tracks', { sizes: LANDSCAPE_SIZES });
  await clickButton(page, 'Close');

  await clickButton(page, 'Playback options');
  await clickButton(page, 'Switch to VLC');
  await selectOption(page, '4:3');
  await clickButton(page, 'Audio delay: increase');
  await captureBothOrientations(page, 'player/adjustments');
});

test('a channel far down the list', async ({ page }) => {
  await addResellerChannels(page);
  await navigateTo(page, '/player?itemType=live&itemId=live:50');
  await pauseVideo(page);
  await captureScreen(page, 'player/later-channel', { prepare: waitForContent });
});

test('a rejected password', async ({ page }) => {
  await addM3uPlaylist(page, LONG_TITLE_ACCOUNT);
  await page.route(/\/live\//, (route) => route.abort());
  await page.route(/player_api\.php/, (route) =>
    route.fulfill({ json: { user_info: { auth: 0 } } })
  );
  await clickButton(page, /^Letters/);
  await waitForText(page, 'Wrong username or password');
  await captureBothOrientations(page, 'player/rejected');
});
