import { captureScreen } from './captureScreen';
import { waitForText } from './previewActions';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

async function launchWithCorruptFiles(page, namePrefix) {
  await page.evaluate(async (prefix) => {
    const { files } = window.preview.services;
    for (const name of await files.listFileNames('user'))
      if (name.startsWith(prefix)) await files.writeText({ directory: 'user', name }, 'Corrupt');
  }, namePrefix);
  await page.reload();
  await waitForText(page, 'Your data is damaged');
}

test.beforeEach(async ({ page }) => {
  await addM3uPlaylist(page);
  await page.getByRole('button', { name: 'Guide' }).waitFor();
});

test('a corrupt database with a snapshot', async ({ page }) => {
  await page.evaluate(() => window.preview.settingsStore$.parentalEnabled.set(true));
  await launchWithCorruptFiles(page, 'user.db');
  await captureScreen(page, 'storage/restore');

  await clickButton(page, 'Restore the copy');
  await waitForText(page, /categories are locked/);
  await captureScreen(page, 'storage/restored');
});

test('a corrupt database without a snapshot', async ({ page }) => {
  await launchWithCorruptFiles(page, '');
  await captureScreen(page, 'storage/reset');
});
