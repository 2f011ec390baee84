import { captureBothOrientations, captureScreen } from './captureScreen';
import { navigateTo, pauseVideo, scrollToEnd } from './previewActions';
import { addResellerPlaylist } from '../addPlaylist';
import { clickButton, expectVideoToAdvance, selectOption, test } from '../fixtures';

test("watching while browsing a reseller's library", async ({ page }) => {
  await addResellerPlaylist(page);
  await clickButton(page, /^Kuzey News/);
  await clickButton(page, 'Next channel');
  await expectVideoToAdvance(page);
  await clickButton(page, 'Last channel');
  await pauseVideo(page);
  await clickButton(page, 'Add to Favorites');
  await captureBothOrientations(page, 'player/reseller-channel');

  await clickButton(page, 'Back');
  await captureScreen(page, 'player/mini');
  await navigateTo(page, '/about');
  await captureScreen(page, 'player/mini-stack', { prepare: scrollToEnd });

  await navigateTo(page, '/search?query=radyo');
  await page.getByRole('button', { name: /Radyo/ }).first().click();
  await expectVideoToAdvance(page);
  await selectOption(page, '30 min');
  await captureBothOrientations(page, 'player/radio');
  await clickButton(page, 'Back');
  await captureScreen(page, 'player/mini-radio');
});
