import { captureScreen } from './captureScreen';
import {
  addFavoritesAndHistory,
  navigateTo,
  openTab,
  scrollToEnd,
  waitForText,
} from './previewActions';
import { DEMO_ACCOUNT, LARGE_ACCOUNT, LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { addApiPlaylist, addM3uPlaylist, addResellerPlaylist } from '../addPlaylist';
import { clickButton, selectOption, test } from '../fixtures';

const LIBRARIES = {
  demo: {
    account: DEMO_ACCOUNT,
    channel: /^Kuzey News/,
    movie: /^Salt and Ember/,
    series: /^Harbor Crossing/,
    episode: /^(?:2\. |Episode 2 )/,
    query: 'harbor',
  },
  'long-titles': {
    account: LONG_TITLE_ACCOUNT,
    channel: /^Letters/,
    movie: /^Letters/,
    series: /^Letters/,
    episode: /^999\. /,
    query: 'the long way round the golden horn in eleven',
  },
};

const clickPoster = (page, name) => page.getByRole('button', { name }).last().click();

for (const [name, library] of Object.entries(LIBRARIES)) {
  test(`the ${name} library`, async ({ page }) => {
    await addM3uPlaylist(page, library.account);
    await addFavoritesAndHistory(page, library);

    await openTab(page, 'Live');
    await captureScreen(page, `${name}/live`);
    await clickButton(page, 'Categories');
    await captureScreen(page, `${name}/categories`);
    await clickButton(page, 'Edit');
    await page.getByRole('button', { name: /^Pin / }).first().click();
    await clickButton(page, /^Hide .*18/);
    await captureScreen(page, `${name}/categories-edit`);
    await clickButton(page, 'Close');

    for (const [tabName, kind] of Object.entries({ Movies: 'movie', Series: 'series' })) {
      await openTab(page, tabName);
      await captureScreen(page, `${name}/${kind}-grid`);
      await clickPoster(page, library[kind]);
      await captureScreen(page, `${name}/${kind}-detail`);
      await captureScreen(page, `${name}/${kind}-detail-end`, { prepare: scrollToEnd });
      await clickButton(page, 'Back');
    }

    await clickPoster(page, library.series);
    await page.getByRole('button', { name: library.episode }).click({ delay: 700 });
    await clickButton(page, 'Mark watched');
    // The Undo bar keeps the language in which it opened.
    await clickButton(page, 'Back');
    await clickPoster(page, library.series);
    const watchedButton = page.getByRole('button', { name: /· (?:Watched|İzlendi)$/ });
    await captureScreen(page, `${name}/episodes`, {
      prepare: () =>
        watchedButton.evaluate((element) => element.scrollIntoView({ block: 'center' })),
    });
    await clickButton(page, 'Back');

    await page.getByRole('searchbox').fill(library.query);
    await waitForText(page, /^Search everywhere/);
    await captureScreen(page, `${name}/tab-search`);
    await clickButton(page, /^Search everywhere/);
    await captureScreen(page, `${name}/search`);
    await clickButton(page, 'Back');

    await openTab(page, 'Favorites');
    await captureScreen(page, `${name}/favorite-channels`);
    await selectOption(page, 'Series');
    await captureScreen(page, `${name}/favorite-posters`);

    await navigateTo(page, '/history');
    await captureScreen(page, `${name}/history`);
  });
}

test('the 300,000-item library', async ({ page }) => {
  await addResellerPlaylist(page, LARGE_ACCOUNT);
  await page.getByRole('button', { name: 'Guide' }).waitFor();
  await captureScreen(page, 'demo/large-live');

  await openTab(page, 'Movies');
  await clickButton(page, /^Sort/);
  await captureScreen(page, 'demo/sort-order');
  await selectOption(page, 'Title');
  await captureScreen(page, 'demo/large-movie-grid');
});

test('a selected category with a long name', async ({ page }) => {
  await addApiPlaylist(page, LONG_TITLE_ACCOUNT);
  await openTab(page, 'Movies');
  await clickButton(page, /^Donau/);
  await captureScreen(page, 'long-titles/selected-category');

  await clickPoster(page, /^Afyon/);
  await captureScreen(page, 'long-titles/provider-details');
});
