import { expect } from '@playwright/test';

import { captureBothOrientations, captureScreen } from './captureScreen';
import { leavePlayer, navigateTo, pauseVideo, setConnected, waitForText } from './previewActions';
import { PORTS } from '../../dev/ports';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, fillField, test } from '../fixtures';

// The tests share the stand-in's download count, so they must not run in parallel.
test.describe.configure({ mode: 'default' });

test.beforeEach(async ({ page, request }) => {
  await request.delete(`http://localhost:${PORTS.subtitles}/downloads`);
  await addM3uPlaylist(page);
  await navigateTo(page, '/player?itemType=movie&itemId=movie:211');
  await pauseVideo(page, 720.5);
  await clickButton(page, 'Search online subtitles');
  await waitForText(page, '60 results');
});

async function downloadRelease(page, source) {
  const row = page.getByRole('button', { name: `${source},` });
  await row.click();
  await expect(row).toContainText('Applied');
}

async function searchForTitle(page, title) {
  await clickButton(page, 'Correct the title');
  await fillField(page, 'Movie or series title', title);
  await clickButton(page, 'Search');
}

test('downloading subtitles', async ({ page }) => {
  await captureBothOrientations(page, 'subtitles/results');

  await downloadRelease(page, '1080p.WEB');
  await clickButton(page, 'Show subtitles 0.5 seconds earlier');
  await captureBothOrientations(page, 'subtitles/applied');

  for (const source of ['HDTV', 'x264', '2160p', 'x265']) await downloadRelease(page, source);
  await clickButton(page, 'Close');
  await clickButton(page, 'Subtitles');
  await captureBothOrientations(page, 'subtitles/saved-files');
  await clickButton(page, 'Close');
  await leavePlayer(page);
  await navigateTo(page, '/player?itemType=movie&itemId=movie:203');
  await pauseVideo(page);
  await clickButton(page, 'Search online subtitles');
  await captureBothOrientations(page, 'subtitles/limit');

  await clickButton(page, 'Sign in');
  await captureScreen(page, 'subtitles/sign-in');
});

test('searching for subtitles', async ({ page }) => {
  await clickButton(page, 'Language');
  await captureScreen(page, 'subtitles/languages');
  await clickButton(page, 'Back');

  await searchForTitle(page, 'Unknown title');
  await waitForText(page, 'No subtitles found');
  await captureScreen(page, 'subtitles/empty');

  await page.route(/\/api\/v1\/subtitles/, (route) => route.abort());
  await searchForTitle(page, 'Another title');
  await waitForText(page, 'The search failed');
  await captureBothOrientations(page, 'subtitles/error');

  await setConnected(page, false);
  await captureScreen(page, 'subtitles/offline');
});
