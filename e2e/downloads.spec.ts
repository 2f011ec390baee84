import { expect } from '@playwright/test';

import { addApiPlaylist } from './addPlaylist';
import { clickButton, expectVideoToAdvance, PROVIDER_URL, test } from './fixtures';
import { openTab, setConnected } from './screenshots/previewActions';

test('downloads an episode, goes offline and plays it', async ({ page }) => {
  await addApiPlaylist(page);
  await openTab(page, 'Series');
  await page
    .getByRole('button', { name: /^Harbor Crossing/ })
    .first()
    .click();
  await clickButton(page, /^Download.+Episode 1$/);
  await expect(page.getByRole('button', { name: /^Saved.+Episode 1$/ })).toBeVisible();

  await page.route(`${PROVIDER_URL}/**`, (route) => route.abort());
  await setConnected(page, false);
  await clickButton(page, /No connection/);
  await clickButton(page, /^Play.+Last Departure/);

  await expectVideoToAdvance(page);
});
