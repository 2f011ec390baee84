import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { clickButton, expectVideoToAdvance, test } from './fixtures';

const DAY_WIDTH = 24 * 60 * 3;

test.beforeEach(async ({ page }) => {
  await addM3uPlaylist(page);
  await clickButton(page, 'Guide');
});

test('a current programme plays its channel', async ({ page }) => {
  await clickButton(page, /· Kuzey News · .* · On now$/);

  await expect(page.getByText(/^Next: /).last()).toBeVisible();
  await expectVideoToAdvance(page);
});

test('a past programme plays from the archive', async ({ page }) => {
  await clickButton(page, 'Choose a day');
  await page.getByRole('radio', { name: /^Yesterday/ }).click();
  await expect(page.getByRole('button', { name: 'Choose a day' })).toContainText('Yesterday');
  await page
    .getByRole('button', { name: /· Kuzey News · .* · Available to replay$/ })
    .first()
    .click();

  await clickButton(page, 'Play programme');

  await expect(page.getByRole('slider', { name: 'Position' })).toBeAttached();
  await expect(page.locator('video')).toHaveAttribute('src', /\/timeshift\//);
  await expectVideoToAdvance(page);
});

test('the channel column stays in view while the grid scrolls', async ({ page }) => {
  const channel = page.getByRole('button', { name: 'Kuzey News', exact: true });
  await channel.hover();

  await page.mouse.wheel(DAY_WIDTH, 0);

  await expect(page.getByRole('button', { name: 'Choose a day' })).toContainText('Tomorrow');
  await expect(channel).toBeInViewport({ ratio: 0.9 });
});
