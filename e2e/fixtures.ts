import { test as base, expect } from '@playwright/test';

import { PORTS } from '../dev/ports';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
// Chromium logs each failed request itself.
const IGNORED_WARNING = 'Failed to load resource';

export const PROVIDER_URL = `http://localhost:${PORTS.provider}`;

export const test = base.extend({
  expectedWarnings: [[], { option: true }],
  async page({ page, expectedWarnings }, runTest) {
    await page.route(
      (url) => !LOOPBACK_HOSTS.includes(url.hostname),
      (route) => route.abort()
    );
    const warnings = [];
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      const text = message.text();
      const isIgnored = [IGNORED_WARNING, ...expectedWarnings].some((prefix) =>
        text.startsWith(prefix)
      );
      if (['warning', 'error'].includes(message.type()) && !isIgnored) warnings.push(text);
    });

    await runTest(page);

    expect(warnings).toEqual([]);
  },
});

export function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

export function getVideoPositionSec(page) {
  return page.locator('video').evaluate((video) => video.currentTime);
}

export async function expectVideoToAdvance(page) {
  await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(0);
  const startPositionSec = await getVideoPositionSec(page);
  await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(startPositionSec + 1);
}
