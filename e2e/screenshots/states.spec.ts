import { captureScreen } from './captureScreen';
import {
  failSql,
  navigateTo,
  openTab,
  setConnected,
  stallSql,
  waitForText,
} from './previewActions';
import { NO_GUIDE_ACCOUNT } from '../../dev/provider/accounts';
import { addApiPlaylist, addM3uPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

const HREFS_BY_SCREEN = {
  live: '/',
  grid: '/movies',
  favorites: '/favorites',
  history: '/history',
  search: '/search?query=harbor',
  categories: '/sheets/categories?kind=live',
  guide: '/guide',
  'movie-detail': '/movie-detail?itemId=movie:202',
  'series-detail': '/series-detail?itemId=series;Drama;harbor crossing;2023;',
};
const CATEGORY_READ_PATTERN = /from "categories"/;

const STATES = {
  loading: (page) => stallSql(page, CATEGORY_READ_PATTERN),
  error: (page) => failSql(page, CATEGORY_READ_PATTERN),
  offline: (page) =>
    page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false })),
};

for (const [stateName, enterState] of Object.entries(STATES)) {
  test(`the ${stateName} state of each library screen`, async ({ page }) => {
    await addM3uPlaylist(page);
    await page.getByRole('button', { name: 'Guide' }).waitFor();
    await enterState(page);
    await page.reload();
    await waitForText(page, 'Live');

    for (const [screenName, href] of Object.entries(HREFS_BY_SCREEN)) {
      await navigateTo(page, href);
      await captureScreen(page, `states/${screenName}-${stateName}`);
    }
  });
}

test('the empty state of each library screen', async ({ page }) => {
  await addM3uPlaylist(page, NO_GUIDE_ACCOUNT);
  await captureScreen(page, 'states/live-without-guide');
  await clickButton(page, 'Categories');
  await clickButton(page, 'Edit');
  await clickButton(page, /^Hide all/);
  await clickButton(page, 'Close');

  for (const [screenName, href] of Object.entries(HREFS_BY_SCREEN)) {
    await navigateTo(page, href);
    await captureScreen(page, `states/${screenName}-empty`);
  }
});

test('a search without a result or a query', async ({ page }) => {
  await addM3uPlaylist(page);
  await page.getByRole('searchbox').fill('xyz');
  await waitForText(page, 'No results');
  await captureScreen(page, 'states/tab-search-empty');

  await navigateTo(page, '/search');
  await captureScreen(page, 'states/search-prompt');
});

test('episodes that the provider does not send', async ({ page }) => {
  await addApiPlaylist(page);
  await openTab(page, 'Series');
  await page.route(/get_series_info/, () => {});
  await clickButton(page, /^Polar Static/);
  await captureScreen(page, 'states/episodes-loading');
  await clickButton(page, 'Back');

  await page.route(/get_series_info/, (route) => route.abort());
  await clickButton(page, /^Ninety Pines/);
  await waitForText(page, 'Episodes could not be loaded');
  await captureScreen(page, 'states/episodes-error');

  await setConnected(page, false);
  await waitForText(page, 'Episodes need a connection');
  await captureScreen(page, 'states/episodes-offline');
});
