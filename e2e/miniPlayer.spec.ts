import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { clickButton, expectVideoToAdvance, test } from './fixtures';

/** Runs in the page. A live manifest is polled, so `loadstart` counts the stream's requests. */
function recordStreamLoads() {
  window.streamUrls = [];
  const recordLoad = ({ target }) => target.currentSrc && window.streamUrls.push(target.currentSrc);
  document.addEventListener('loadstart', recordLoad, { capture: true });
}

function expectVideoFrame(page, expectedFrame) {
  return expect.poll(() => page.locator('video').boundingBox()).toMatchObject(expectedFrame);
}

test.beforeEach(async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await addM3uPlaylist(page);
});

for (const engine of ['native', 'alt']) {
  test(`${engine} requests one stream across the Player, the mini player, a sheet and back`, async ({
    page,
  }) => {
    await page.evaluate((name) => window.preview.settingsStore$.engine.set(name), engine);
    await page.evaluate(recordStreamLoads);
    await clickButton(page, /^Kuzey News/);
    await expectVideoToAdvance(page);

    await clickButton(page, 'Back');
    await expectVideoFrame(page, { width: 85, height: 48 });
    await clickButton(page, 'Categories');
    await clickButton(page, 'Close');
    await clickButton(page, /^Open player/);

    await expectVideoFrame(page, { width: 390, height: 219 });
    await expectVideoToAdvance(page);
    expect(await page.evaluate(() => window.streamUrls)).toEqual([
      expect.stringMatching(/\/101\.m3u8$/),
    ]);
  });
}

test('the mini player has its frame after a rotation, and leaves the last row visible', async ({
  page,
}) => {
  await clickButton(page, /^Kuzey News/);
  await page.setViewportSize({ width: 844, height: 390 });
  await expectVideoFrame(page, { width: 844, height: 390 });

  await clickButton(page, 'Back');
  await page.setViewportSize({ width: 390, height: 844 });

  await expectVideoFrame(page, { x: 24, y: 720, width: 85, height: 48 });
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    const { y, height } = await page.getByRole('button', { name: /^Midnight Chess/ }).boundingBox();
    expect(y + height).toBeLessThanOrEqual(712);
  }).toPass();
});

test('a tablet requests one stream across its panes, full screen and a split view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  // The guide's import would wait for the stream's connection.
  await page.getByRole('button', { name: 'Guide', exact: true }).waitFor({ timeout: 60_000 });
  await page.evaluate(recordStreamLoads);
  await clickButton(page, /^Kuzey News/);
  await expectVideoFrame(page, { x: 408, y: 60, width: 592, height: 333 });

  await clickButton(page, 'Full screen');
  await expectVideoFrame(page, { width: 1024, height: 768 });
  await clickButton(page, 'Exit full screen');
  await page.setViewportSize({ width: 320, height: 768 });
  await expectVideoFrame(page, { width: 85, height: 48 });
  await page.setViewportSize({ width: 1024, height: 768 });
  await clickButton(page, 'Guide');

  await expectVideoFrame(page, { x: 716, y: 60, width: 284, height: 160 });
  await expectVideoToAdvance(page);
  expect(await page.evaluate(() => window.streamUrls)).toHaveLength(1);
});
