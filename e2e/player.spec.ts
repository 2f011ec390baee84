import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { clickButton, expectVideoToAdvance, getVideoPositionSec, test } from './fixtures';

const FILM_DURATION_SEC = 960;
const EPISODE_DURATION_SEC = 90;

async function openTitle(page, tabName, title) {
  await addM3uPlaylist(page);
  await page.getByRole('tab', { name: tabName }).click();
  await clickButton(page, title);
}

/** Paused controls do not hide. */
async function pauseAtStart(page) {
  await expect(page.getByText(/^−\d/)).toBeVisible();
  await clickButton(page, 'Pause');
}

async function dragSeekBar(page, ratio) {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + 1, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * ratio, y + height / 2, { steps: 5 });
  await page.mouse.up();
}

test('acceptance check 6: a movie stopped at 5:00 resumes at 5:00', async ({ page }) => {
  await openTitle(page, 'Movies', /^Deep Hush/);
  await clickButton(page, 'Play');
  await pauseAtStart(page);
  await dragSeekBar(page, 300 / FILM_DURATION_SEC);
  await expect.poll(() => getVideoPositionSec(page)).toBe(300);

  await clickButton(page, 'Back');
  await clickButton(page, /^Resume.*5:00/);

  await expect.poll(() => getVideoPositionSec(page)).toBeGreaterThan(300);
  expect(await getVideoPositionSec(page)).toBeLessThan(310);
});

test('acceptance check 7: the countdown appears at the end of S1E3, and S1E4 plays', async ({
  page,
}) => {
  await openTitle(page, 'Series', /^Harbor Crossing/);
  await clickButton(page, /^3\. The Far Pier/);
  await pauseAtStart(page);

  await dragSeekBar(page, 79 / EPISODE_DURATION_SEC);
  await clickButton(page, 'Play');

  await expect(page.getByText(/^Next episode in \d+ s$/)).toBeVisible();
  await expect(page.locator('video')).toHaveAttribute('src', /\/30103\.mp4$/, { timeout: 30_000 });
  await expectVideoToAdvance(page);
});

test('acceptance check 8: 2x and +15 set the rate to 2 and add 15 s to the position', async ({
  page,
}) => {
  await openTitle(page, 'Movies', /^Deep Hush/);
  await clickButton(page, 'Play');
  await pauseAtStart(page);
  const pausedPositionSec = await getVideoPositionSec(page);

  await clickButton(page, 'Speed 1x');
  await page.getByRole('radio', { name: '2x' }).click();
  await clickButton(page, 'Close');
  await clickButton(page, 'Forward 15 seconds');

  // The skip starts from the last progress event, which is up to half a second old.
  await expect
    .poll(async () => Math.abs((await getVideoPositionSec(page)) - pausedPositionSec - 15))
    .toBeLessThan(1);
  await clickButton(page, 'Play');
  await expect(page.locator('video')).toHaveJSProperty('playbackRate', 2);
});

test('a refusal clip in place of a resumed movie fails, and keeps the position', async ({
  page,
}) => {
  await openTitle(page, 'Movies', /^Deep Hush/);
  await clickButton(page, 'Play');
  await pauseAtStart(page);
  await dragSeekBar(page, 300 / FILM_DURATION_SEC);
  await clickButton(page, 'Back');
  await page.route(/\/movie\/demo\//, (route) =>
    route.continue({ url: route.request().url().replace('/movie/', '/series/') })
  );

  await clickButton(page, /^Resume.*5:00/);
  await expect(page.getByText('This stream won’t play')).toBeVisible();
  // The controls, which have their own Back button, fade out.
  await expect(page.getByRole('slider')).toBeHidden();
  await clickButton(page, 'Back');

  await expect(page.getByRole('button', { name: /^Resume.*5:00/ })).toBeVisible();
});
