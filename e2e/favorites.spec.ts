import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { checkChannels, startDrag } from './favoriteActions';
import { clickButton, test } from './fixtures';

test('dropping a dragged favorite saves its position', async ({ page }) => {
  await addM3uPlaylist(page);
  await page.getByRole('tab', { name: 'Favorites' }).click();
  await clickButton(page, 'Edit');
  await checkChannels(page, 3);
  await clickButton(page, 'Add 3 channels');

  await startDrag(page, 'Kuzey News · 1 of 3', 140);
  await expect(page.getByLabel('Kuzey News · 1 of 3')).toHaveText(/^3/);
  await page.mouse.up();

  // Unlike the editor, the list displays only what is stored.
  await clickButton(page, 'Done');
  const getRowY = async (name) => (await page.getByRole('button', { name }).boundingBox()).y;
  await expect(async () => {
    expect(await getRowY('Remove Kuzey News')).toBeGreaterThan(
      await getRowY('Remove Yaban Nature')
    );
  }).toPass({ timeout: 20_000 });
});
