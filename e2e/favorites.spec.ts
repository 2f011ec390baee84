import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { checkChannels, startDrag } from './favoriteActions';
import { clickButton, test } from './fixtures';

test('a dragged favorite keeps its position after a restart', async ({ page }) => {
  await addM3uPlaylist(page);
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await clickButton(page, 'Edit');
  await checkChannels(page, 3);
  await clickButton(page, 'Add 3 channels');

  await startDrag(page, 'Kuzey News · 1 of 3', 140);
  await page.mouse.up();

  await clickButton(page, 'Done');
  await page.reload();
  await clickButton(page, 'Edit');
  await expect(page.getByLabel('Kuzey News · 3 of 3')).toBeVisible();
});
