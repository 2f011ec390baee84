import { expect } from '@playwright/test';

import { clickButton, test } from './fixtures';

test.use({ permissions: ['notifications'] });

test('the self-test passes every check that a browser can run', async ({ page }) => {
  await page.goto('/?self-test');

  await clickButton(page, 'Run all checks');

  await page.getByRole('button', { name: 'Stop' }).waitFor({ state: 'hidden', timeout: 120_000 });
  await expect(page.getByLabel(/, failed, /)).toHaveText([]);
  await expect(page.getByRole('status')).toHaveText('45 passed, 0 failed, 8 skipped');
});
