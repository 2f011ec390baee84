import { expect } from '@playwright/test';

import { addM3uPlaylist, keepAllCountries, openEditor, submitM3uForm } from './addPlaylist';
import { clickButton, expectVideoToAdvance, test } from './fixtures';
import { LARGE_ACCOUNT } from '../dev/provider/accounts';

test('the demo link plays a live channel', async ({ page }) => {
  await addM3uPlaylist(page);

  await clickButton(page, /^Kuzey News/);

  await expectVideoToAdvance(page);
});

test('the 300,000-item link imports and scrolls across pages', async ({ page }) => {
  const fifthPageChannel = [...LARGE_ACCOUNT.library.listChannels()][250];
  await openEditor(page);
  await submitM3uForm(page, LARGE_ACCOUNT);
  await keepAllCountries(page);
  // Unmerged rows have the provider's names and positions.
  await page.evaluate(() => window.preview.settingsStore$.mergesVersions.set(false));
  await page.mouse.move(200, 500);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByText(fifthPageChannel.name, { exact: true })).toBeAttached({
      timeout: 150,
    });
  }).toPass({ intervals: [0], timeout: 90_000 });
});
