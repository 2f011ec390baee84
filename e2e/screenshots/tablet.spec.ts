import kebabCase from 'lodash/kebabCase';

import { captureScreen, LANDSCAPE_SIZES } from './captureScreen';
import {
  enterPin,
  navigateTo,
  openTab,
  pauseVideo,
  stallSql,
  waitForContent,
  waitForImportedGuide,
  waitForText,
} from './previewActions';
import { RESELLER_ACCOUNT } from '../../dev/provider/accounts';
import { addResellerPlaylist, openEditor, submitM3uForm } from '../addPlaylist';
import { checkChannels } from '../favoriteActions';
import { clickButton, expectVideoToAdvance, test } from '../fixtures';

/** Landscape, half of a split view, and portrait. */
const TABLET_SIZES = [
  { width: 1024, height: 768 },
  { width: 678, height: 768 },
  { width: 768, height: 1024 },
];

const WIDE_SIZE = { width: 1280, height: 800 };

const ROUTES = [
  'downloads',
  'playlists',
  'reminders',
  'ranking?kind=movie&sortOrder=rating',
  'about',
  'backup',
  'parental-controls',
  'subtitle-account',
  'modals/playlist-editor',
  'modals/add-channels',
  'modals/list-editor',
  'modals/follow-name',
  'modals/restore',
  'sheets/categories?kind=live',
  'sheets/countries',
  'sheets/sort-order?kind=movie',
];

async function captureTablet(page, name, language = 'en') {
  await waitForContent(page);
  await captureScreen(page, `tablet/${name}`, { sizes: TABLET_SIZES, languages: [language] });
}

/** Captures both languages and themes at the 16:10 of Android tablets. */
async function captureLandscape(page, name) {
  await page.setViewportSize(WIDE_SIZE);
  await waitForContent(page);
  await captureScreen(page, `tablet/${name}`, { sizes: [WIDE_SIZE], prepare: waitForContent });
  await page.setViewportSize(WIDE_SIZE);
}

const clickFirstButton = (page, name) => page.getByRole('button', { name }).first().click();
const goBack = (page) => page.evaluate(() => window.preview.router.back());

async function captureRoutes(page, routes, language) {
  for (const route of routes) {
    await navigateTo(page, `/${route}`);
    await captureTablet(page, route.split('?')[0].replace('/', '-'), language);
    await goBack(page);
  }
}

// A list sizes its pool of cells when it mounts, and warns when a larger window extends it.
test.use({ expectedWarnings: ['[legend-list] No unused container'] });

test('Live, the Guide and the Player on a tablet', async ({ page }) => {
  await addResellerPlaylist(page);
  await page.getByRole('button', { name: 'Guide', exact: true }).waitFor({ timeout: 120_000 });
  await captureTablet(page, 'live');
  await clickFirstButton(page, /^Kuzey News/);
  await pauseVideo(page);
  await clickButton(page, 'Add to Favorites');
  await captureTablet(page, 'player');
  await goBack(page);
  await captureTablet(page, 'live-playing');

  await clickButton(page, 'Guide');
  await waitForImportedGuide(page);
  await captureTablet(page, 'guide');
  await captureLandscape(page, 'guide-wide');
  await page.setViewportSize(TABLET_SIZES[2]);
  await clickButton(page, 'Stop playback');
  await captureScreen(page, 'tablet/guide-on-a-phone', { sizes: LANDSCAPE_SIZES });
  await page
    .getByRole('button', { name: /On now$/ })
    .first()
    .click({ delay: 700 });
  await captureTablet(page, 'programme');
});

test('the panes and panels of a tablet', async ({ page }) => {
  await addResellerPlaylist(page);
  await page.setViewportSize(WIDE_SIZE);
  await clickFirstButton(page, /^Kuzey News/);
  await pauseVideo(page);
  await captureLandscape(page, 'pane');
  await clickButton(page, 'Playback options');
  await captureLandscape(page, 'pane-options');

  await navigateTo(page, '/player');
  await captureLandscape(page, 'full-screen');
  for (const name of ['Channels', 'Audio', 'Playback options']) {
    await clickButton(page, name);
    await captureTablet(page, `panel-${kebabCase(name)}`, 'tr');
    await page.setViewportSize(WIDE_SIZE);
    await clickButton(page, 'Close');
  }
  await goBack(page);

  await page.getByRole('searchbox').filter({ visible: true }).fill('radyo');
  await clickFirstButton(page, /Radyo/);
  await expectVideoToAdvance(page);
  await captureLandscape(page, 'pane-radio');
  await navigateTo(page, '/player');
  await captureTablet(page, 'radio');
});

test('favorites and the PIN on a tablet', async ({ page }) => {
  await addResellerPlaylist(page);
  await openTab(page, 'Favorites');
  await checkChannels(page, 7);
  await clickButton(page, 'Add 7 channels');
  await clickButton(page, 'Edit');
  await captureTablet(page, 'favorites-edit');

  await navigateTo(page, '/parental-controls');
  await page.getByRole('switch', { name: 'Require PIN' }).click();
  await captureTablet(page, 'pin-setup', 'tr');
  await enterPin(page);
  await enterPin(page);
  await captureTablet(page, 'category-locks');
  await goBack(page);
  await navigateTo(page, '/modals/restore');
  await captureTablet(page, 'pin-prompt');
});

test('Loading on a tablet', async ({ page }) => {
  await openEditor(page);
  await stallSql(page, /insert.*into "?episodes/is);
  await submitM3uForm(page, RESELLER_ACCOUNT);
  await waitForText(page, /^\d\d,\d{3}$/);
  await captureScreen(page, 'tablet/loading', { sizes: TABLET_SIZES, languages: ['tr'] });
});

test('the library on a tablet', async ({ page }) => {
  await addResellerPlaylist(page);
  for (const [tabName, title] of [
    ['Movies', /^The Last Harbor Light/],
    ['Series', /^Harbor Crossing/],
  ]) {
    const name = tabName.toLowerCase();
    await openTab(page, tabName);
    await captureTablet(page, name);
    await page.getByRole('searchbox').filter({ visible: true }).fill(title.source.slice(1));
    await clickFirstButton(page, title);
    await clickButton(page, 'Add to Favorites');
    await captureTablet(page, `${name}-detail`);
    await clickButton(page, /^Play/);
    await pauseVideo(page, 45);
    await captureTablet(page, `${name}-player`);
    await goBack(page);
    await goBack(page);
  }
  await captureRoutes(page, ['history', 'search?query=harbor', 'person-detail?name=Defne Aksoylu']);
  for (const tabName of ['Favorites', 'Settings']) {
    await openTab(page, tabName);
    await captureTablet(page, tabName.toLowerCase());
  }
});

test('the other screens on a tablet', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add playlist' }).waitFor({ timeout: 120_000 });
  await captureTablet(page, 'welcome');
  await addResellerPlaylist(page);
  await captureRoutes(page, ROUTES, 'tr');
});
