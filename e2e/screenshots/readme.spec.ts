import { expect } from '@playwright/test';

import { applyVariant, DEFAULT_VARIANT } from './captureScreen';
import { openTab, waitForContent, waitForImportedGuide } from './previewActions';
import { RESELLER_ACCOUNT } from '../../dev/provider/accounts';
import { openEditor, submitApiForm, waitForHome, waitForMoviesAndSeries } from '../addPlaylist';
import { clickButton, expectVideoToAdvance, test } from '../fixtures';

// Covers the programmes and images, which load after their rows.
const LOAD_DELAY_MS = 1500;

async function saveImage(page, name) {
  await waitForContent(page);
  await page.waitForTimeout(LOAD_DELAY_MS);
  await page.screenshot({ path: `.screenshots/readme/${name}.png` });
}

test.use({ deviceScaleFactor: 1.5 });

test('the screens of docs/screenshots.webp', async ({ page }) => {
  await openEditor(page);
  await applyVariant(page, DEFAULT_VARIANT);
  await submitApiForm(page, RESELLER_ACCOUNT);
  await page.getByRole('checkbox', { name: /^Türkiye/ }).click({ timeout: 120_000 });
  await clickButton(page, /^Show [\d,]+ channels/);
  await waitForHome(page);
  await waitForMoviesAndSeries(page);

  await page
    .getByRole('button', { name: /^Kuzey News/ })
    .first()
    .click();
  await expectVideoToAdvance(page);
  await saveImage(page, '2-player');
  await page.evaluate(() => window.preview.router.back());
  await saveImage(page, '1-live');
  await clickButton(page, 'Stop playback');
  await clickButton(page, 'Guide');
  await waitForImportedGuide(page);
  await saveImage(page, '3-guide');
  await clickButton(page, 'Back');

  await openTab(page, 'Movies');
  await saveImage(page, '4-movies');
  await openTab(page, 'Series');
  await page.getByRole('searchbox').filter({ visible: true }).last().fill('Harbor Crossing');
  await page
    .getByRole('button', { name: /^Harbor Crossing/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Season options' })).toBeVisible();
  await saveImage(page, '5-series');
});
