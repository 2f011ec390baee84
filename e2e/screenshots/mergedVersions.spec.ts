import { captureScreen } from './captureScreen';
import { navigateTo, openTab, waitForText } from './previewActions';
import { addResellerPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

test("a reseller's library, merged and as the provider lists it", async ({ page }) => {
  await addResellerPlaylist(page);
  await captureScreen(page, 'merged/live');
  await openTab(page, 'Movies');
  await waitForText(page, 'The Last Harbor Light');
  await captureScreen(page, 'merged/movies');
  await navigateTo(page, '/search?query=sport1');
  await captureScreen(page, 'merged/search');
  await clickButton(page, /^Live · /);
  await captureScreen(page, 'merged/search-channels');
  await clickButton(page, 'Back');

  await openTab(page, 'Settings');
  await captureScreen(page, 'merged/settings');
  await page.getByRole('switch', { name: 'Merge duplicates' }).click();
  await openTab(page, 'Live');
  await captureScreen(page, 'merged/live-unmerged');
});
