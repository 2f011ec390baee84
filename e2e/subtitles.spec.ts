import { expect } from '@playwright/test';

import { addM3uPlaylist } from './addPlaylist';
import { clickButton, expectVideoToAdvance, getVideoPositionSec, test } from './fixtures';
import { PORTS } from '../dev/ports';

test('acceptance check 10: a downloaded subtitle is displayed at the position of the handoff', async ({
  page,
  request,
}) => {
  await request.delete(`http://localhost:${PORTS.subtitles}/downloads`);
  await addM3uPlaylist(page);
  await page.getByRole('tab', { name: 'Movies' }).click();
  await clickButton(page, /^Deep Hush/);
  await clickButton(page, 'Play');
  await expectVideoToAdvance(page);
  await clickButton(page, 'Pause');
  await page.locator('video').evaluate((video) => (video.currentTime = 720.5));
  await expect(page.getByText('12:00', { exact: true })).toBeVisible();

  await clickButton(page, 'Search online subtitles');
  await clickButton(page, /^Deep\.Hush\.1080p\.WEB,/);

  await expect(page.getByTestId('vlc-stand-in')).toHaveText(
    '[12:00] The last ferry leaves at dusk.'
  );
  await expect(page.getByText('4 of 5 left')).toBeVisible();
  expect(Math.abs((await getVideoPositionSec(page)) - 720.5)).toBeLessThan(2);
});
