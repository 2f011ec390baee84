import { expect } from '@playwright/test';

import { clickButton, PROVIDER_URL } from './fixtures';
import { DEMO_ACCOUNT } from '../dev/provider/accounts';
import { getPlaylistUrl } from '../dev/provider/urls';

/** Adds the M3U link of `account` on a fresh install, and waits for Home. */
export async function addM3uPlaylist(page, account = DEMO_ACCOUNT) {
  await page.goto('/');
  await clickButton(page, 'Add playlist');
  await page.getByRole('radio', { name: 'M3U link' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Home');
  await page.getByRole('textbox', { name: 'M3U URL' }).fill(getPlaylistUrl(PROVIDER_URL, account));
  await clickButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Live' })).toBeVisible({ timeout: 120_000 });
}
