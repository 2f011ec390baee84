import range from 'lodash/range';

import { captureScreen } from './captureScreen';
import { leavePlayer, openTab, pauseVideo, waitForText } from './previewActions';
import { addApiPlaylist, addResellerPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

const LONG_PRESS_MS = 700;

/** Makes the last season of every series `episodeCount` episodes longer. */
function addEpisodes(page, episodeCount) {
  return page.route(/get_series_info/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    const rows = Object.values(json.episodes).at(-1);
    const lastRow = rows.at(-1);
    for (const offset of range(1, episodeCount + 1)) {
      const number = lastRow.episode_num + offset;
      rows.push({ ...lastRow, id: `9${number}`, episode_num: number, title: 'Night Fare' });
    }
    await route.fulfill({ response, json });
  });
}

const clickPoster = (page, name) => page.getByRole('button', { name }).last().click();

async function reopenDetails(page, name) {
  await clickButton(page, 'Back');
  await clickPoster(page, name);
}

function scrollToSeason(page) {
  return page
    .getByRole('button', { name: /^(?:Season options|Sezon seçenekleri)$/ })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function playVersion(page, { tabName, title }) {
  await openTab(page, tabName);
  await clickPoster(page, title);
  await clickButton(page, 'Altyazılı');
  await clickButton(page, /^Play/);
  await pauseVideo(page, 45);
  await leavePlayer(page);
}

test('versions and new episodes', async ({ page }) => {
  await addResellerPlaylist(page);
  await playVersion(page, { tabName: 'Movies', title: /^The Last Harbor Light/ });
  await captureScreen(page, 'reseller/movie-detail');
  await clickButton(page, 'Back');

  await playVersion(page, { tabName: 'Series', title: /^Harbor Crossing/ });
  await clickButton(page, 'Back');
  await addEpisodes(page, 2);
  await clickButton(page, 'Details of Harbor Crossing');
  await clickButton(page, /^Season \d · 2 new$/);
  await captureScreen(page, 'reseller/series-detail');
  await clickButton(page, 'Back');
  await captureScreen(page, 'reseller/continue-watching');
});

test('a finished season and a long one', async ({ page }) => {
  await addApiPlaylist(page);
  await openTab(page, 'Series');
  await clickPoster(page, /^Polar Static/);
  await clickButton(page, 'Season 2');
  await clickButton(page, 'Season options');
  await captureScreen(page, 'demo/season-menu');
  await clickButton(page, 'Mark season watched');
  await reopenDetails(page, /^Polar Static/);
  await captureScreen(page, 'demo/no-next-episode');
  await clickButton(page, 'Back');

  await addEpisodes(page, 240);
  await clickPoster(page, /^Ninety Pines/);
  await clickButton(page, 'Season 2');
  await clickButton(page, /^Episodes 201/);
  await page.getByRole('button', { name: /^201\. / }).click({ delay: LONG_PRESS_MS });
  await clickButton(page, 'Mark watched');
  await reopenDetails(page, /^Ninety Pines/);
  await waitForText(page, 'Show earlier episodes');
  await captureScreen(page, 'demo/long-season', { prepare: scrollToSeason });
});
