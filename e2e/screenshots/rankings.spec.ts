import { captureScreen } from './captureScreen';
import { navigateTo, openTab, waitForText } from './previewActions';
import { addResellerPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

test("choosing among a reseller's movies", async ({ page }) => {
  await addResellerPlaylist(page);
  await openTab(page, 'Movies');
  await waitForText(page, 'Top Rated');
  await captureScreen(page, 'rankings/movies');
  await clickButton(page, 'Top Rated');
  await captureScreen(page, 'rankings/top-rated');
  await clickButton(page, 'Back');

  await clickButton(page, /^Sort/);
  await page.getByRole('switch', { name: 'Unwatched only' }).click();
  await captureScreen(page, 'rankings/sort-and-filter');
  await page.getByRole('radio', { name: 'Rating' }).click();
  await waitForText(page, 'Rating · Unwatched');
  await captureScreen(page, 'rankings/by-rating');

  await navigateTo(page, '/person-detail?name=Defne%20Aksoylu');
  // Each language loads the person again.
  await captureScreen(page, 'rankings/person', {
    prepare: () => waitForText(page, 'İzmir, Türkiye'),
  });
});
