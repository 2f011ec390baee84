import { test as base, expect } from '@playwright/test';

import { PORTS } from '../dev/ports';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];

export const PROVIDER_URL = `http://localhost:${PORTS.provider}`;

export const test = base.extend({
  async page({ page }, runTest) {
    await page.route(
      (url) => !LOOPBACK_HOSTS.includes(url.hostname),
      (route) => route.abort()
    );
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));

    await runTest(page);

    expect(pageErrors).toEqual([]);
  },
});

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function getVideoPositionSec(page) {
  return page.locator('video').evaluate((video) => video.currentTime);
}

export async function expectVideoToAdvance(page) {
  await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
  const startPositionSec = await getVideoPositionSec(page);
  await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(startPositionSec + 1);
}
