import { captureScreen } from './captureScreen';
import { clickButton, test } from '../fixtures';

test('self-test', async ({ page }) => {
  await page.goto('/?self-test');
  await page.getByRole('heading', { name: 'Self-test' }).waitFor();
  await page.evaluate(() => {
    window.preview.services.crypto.createSalt = () => 'constant';
  });

  await clickButton(page, 'Run all checks');
  await page.locator('video').waitFor();
  await captureScreen(page, 'self-test-running');

  await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'hidden', timeout: 120_000 });
  await captureScreen(page, 'self-test-skipped', {
    prepare: () =>
      page
        .getByRole('heading', { name: 'Alternate engine' })
        .evaluate((heading) => heading.scrollIntoView()),
  });
});
