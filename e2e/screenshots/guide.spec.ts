import express from 'express';

import { captureBothOrientations, captureScreen } from './captureScreen';
import { navigateTo, setConnected, waitForImportedGuide, waitForText } from './previewActions';
import { startServer } from '../../dev/node/startServer';
import { DEMO_ACCOUNT, LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { formatChannel, formatGuide, formatProgramme } from '../../test/formatGuide';
import {
  addM3uPlaylist,
  addResellerChannels,
  openEditor,
  submitM3uForm,
  waitForHome,
} from '../addPlaylist';
import {
  clickButton,
  expectVideoToAdvance,
  fillField,
  PROVIDER_URL,
  selectOption,
  test,
} from '../fixtures';

const LONG_PRESS = { delay: 800 };

for (const [name, account] of Object.entries({
  demo: DEMO_ACCOUNT,
  'long-titles': LONG_TITLE_ACCOUNT,
})) {
  test(`Guide of the ${name} library`, async ({ page }) => {
    await addM3uPlaylist(page, account);
    await clickButton(page, 'Guide');
    await captureScreen(page, `${name}/guide`);

    await page
      .getByRole('button', { name: /On now$/ })
      .first()
      .click(LONG_PRESS);
    await captureScreen(page, `${name}/programme`);
  });
}

test("the Guide's filters", async ({ page }) => {
  await addM3uPlaylist(page);
  await clickButton(page, 'Guide');
  await clickButton(page, 'Choose a day');
  await captureScreen(page, 'demo/guide-days');

  await selectOption(page, /^Yesterday/);
  await setConnected(page, false);
  await captureScreen(page, 'states/guide-yesterday-offline');

  await setConnected(page, true);
  await clickButton(page, 'Favorites');
  await captureScreen(page, 'states/guide-without-favorites');
});

async function openYesterday(page) {
  await addM3uPlaylist(page);
  await clickButton(page, 'Guide');
  await clickButton(page, 'Choose a day');
  await selectOption(page, /^Yesterday/);
  await page
    .getByRole('button', { name: /On now$/ })
    .first()
    .waitFor({ state: 'detached' });
}

test('programmes that are not on now', async ({ page }) => {
  await openYesterday(page);

  for (const [state, name] of Object.entries({
    archived: /Available to replay$/,
    ended: /:\d\d$/,
  })) {
    // The first cell can be under the channel column, where a pointer cannot reach it.
    await page.getByRole('button', { name }).first().dispatchEvent('click');
    await captureScreen(page, `states/programme-${state}`);
    await clickButton(page, 'Close');
  }

  await navigateTo(page, '/sheets/programme?itemId=live:101&startSec=1');
  await waitForText(page, 'Programme not available');
  await captureScreen(page, 'states/programme-missing');
});

test('a catch-up programme in History', async ({ page }) => {
  await openYesterday(page);
  await page
    .getByRole('button', { name: /Available to replay$/ })
    .first()
    .dispatchEvent('click');
  await clickButton(page, 'Play programme');
  await expectVideoToAdvance(page);
  await page.locator('video').evaluate((video) => (video.currentTime = 35));
  await expectVideoToAdvance(page);

  await page.goBack();
  await navigateTo(page, '/history');
  await page.getByRole('button', { name: /left, Resume$/ }).waitFor();
  await captureScreen(page, 'states/history-catchup');
});

test('the catch-up offset', async ({ page }) => {
  await openEditor(page);
  await clickButton(page, 'Advanced');
  await clickButton(page, 'Start recordings later');
  await captureScreen(page, 'states/editor-catchup-offset', {
    prepare: () =>
      page
        .getByRole('button', { name: /recordings later|daha geç başlat/ })
        .scrollIntoViewIfNeeded(),
  });
});

async function addPlaylistWithGuideUrl(page, guideUrl) {
  await openEditor(page);
  await clickButton(page, 'Advanced');
  await fillField(page, 'Guide URL', guideUrl);
  await submitM3uForm(page, DEMO_ACCOUNT);
  await waitForHome(page);
}

/** It has short programmes, gaps, and three names that do not match Usturlap TV. */
function formatIrregularGuide() {
  const schedules = [
    [
      'a.tr',
      'Kuzey News',
      ['Market Watch', -30, 10],
      ['Weather', 10, 20],
      ['Headlines', 20, 25],
      ['Tide Tables', 25, 45],
      ['The Long Interview', 45, 75],
    ],
    ['b.tr', 'Volta Sport 1', ['Coast League Final', 30, 150]],
    ['c.tr', 'Usturlap +1', ['Salt Lake Diaries', -10, 40]],
    ['d.tr', 'Usturlap Tarih', ['The Clockmakers', -40, 20]],
    ['e.de', 'Usturlap Europe', ['Mapping the Moon', -30, 30]],
  ];
  const getTimeSec = (minutes) => Math.floor(Date.now() / 300_000) * 300 + minutes * 60;
  return formatGuide(
    schedules.flatMap(([channelId, name, ...programmes]) => [
      formatChannel(channelId, name),
      ...programmes.map(([title, start, end]) =>
        formatProgramme({ channelId, title, startSec: getTimeSec(start), endSec: getTimeSec(end) })
      ),
    ])
  );
}

test('an irregular guide, and Choose guide channel', async ({ page }) => {
  const server = await startServer(
    express().use((_request, response) => response.send(formatIrregularGuide()))
  );
  await addPlaylistWithGuideUrl(page, server.url);
  await clickButton(page, 'Guide');
  await server.close();
  await captureScreen(page, 'states/guide-irregular');

  await clickButton(page, /Usturlap TV · Choose guide channel$/);
  await captureScreen(page, 'demo/guide-channel');

  await clickButton(page, 'Close');
  await clickButton(page, /^Usturlap TV/);
  await captureScreen(page, 'states/player-without-guide');

  await clickButton(page, 'Choose guide channel');
  await captureBothOrientations(page, 'demo/player-guide-channel');
});

test('a guide that fails', async ({ page }) => {
  await addPlaylistWithGuideUrl(page, `${PROVIDER_URL}/missing.xml`);
  await waitForText(page, 'The guide was not found (404)');
  await captureScreen(page, 'states/live-guide-failed');

  await navigateTo(page, '/playlists');
  await captureScreen(page, 'states/playlists-guide-failed');
});

test("Guide of a reseller's library", async ({ page }) => {
  await addResellerChannels(page);
  await clickButton(page, 'Guide');
  await waitForImportedGuide(page);
  await captureScreen(page, 'reseller/guide');
});
