import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { test } from './fixtures';

test('another column count keeps the first visible channel in view', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 400 });
  await addM3uPlaylist(page);
  const row = page.getByRole('button', { name: /^Tambur Music/ });
  await row.evaluate((element) => element.scrollIntoView());
  await expect(row).toBeInViewport();

  await page.setViewportSize({ width: 390, height: 500 });

  await expect.poll(async () => (await row.boundingBox()).width).toBe(374);
  await expect(row).toBeInViewport();
});
