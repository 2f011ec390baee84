import { captureScreen } from './captureScreen';
import { enterPin, navigateTo, openTab, waitForText } from './previewActions';
import { DEMO_ACCOUNT, LONG_TITLE_ACCOUNT, RESELLER_ACCOUNT } from '../../dev/provider/accounts';
import { addM3uPlaylist, openEditor, submitM3uForm, waitForHome } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

test('countries and categories of a reseller', async ({ page }) => {
  await openEditor(page);
  await submitM3uForm(page, RESELLER_ACCOUNT);
  await page.getByRole('checkbox', { name: /^Türkiye/ }).click({ timeout: 120_000 });
  await captureScreen(page, 'categories/countries');
  await page.getByRole('checkbox', { name: /^United States/ }).click();
  await page.getByRole('checkbox', { name: /^English/ }).click();
  await clickButton(page, /^Show [\d,]+ channels/);

  await clickButton(page, 'Categories');
  await captureScreen(page, 'categories/picker');
  await clickButton(page, 'Edit');
  await page.getByRole('searchbox', { name: 'Find a category' }).fill('spor');
  await captureScreen(page, 'categories/edit');
  await clickButton(page, 'Close');

  await openTab(page, 'Settings');
  await captureScreen(page, 'categories/settings');

  await navigateTo(page, '/search?query=sport');
  await waitForText(page, /more in hidden categories/);
  await captureScreen(page, 'categories/hidden-matches');
});

test('the review of new categories', async ({ page }) => {
  await addM3uPlaylist(page, LONG_TITLE_ACCOUNT);
  await navigateTo(page, '/parental-controls');
  await page.getByRole('switch', { name: 'Require PIN' }).click();
  await enterPin(page);
  await enterPin(page);
  await clickButton(page, 'Back');
  await navigateTo(page, '/playlists');
  await clickButton(page, 'Edit: Home');
  await enterPin(page);
  await submitM3uForm(page, DEMO_ACCOUNT);
  await clickButton(page, 'Use the smaller library');
  await waitForHome(page);
  await page.getByText('PIN saved').waitFor({ state: 'detached' });
  await captureScreen(page, 'categories/review-banner');

  await clickButton(page, /locked for review/);
  await enterPin(page);
  await captureScreen(page, 'categories/review');
});
