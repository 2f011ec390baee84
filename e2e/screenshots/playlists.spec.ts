import { captureScreen } from './captureScreen';
import {
  failSql,
  navigateTo,
  scrollToEnd,
  setConnected,
  stallSql,
  waitForText,
} from './previewActions';
import {
  DEMO_ACCOUNT,
  EXPIRED_ACCOUNT,
  LARGE_ACCOUNT,
  NO_GUIDE_ACCOUNT,
  ONE_CONNECTION_ACCOUNT,
} from '../../dev/provider/accounts';
import { getPlaylistUrl } from '../../dev/provider/urls';
import {
  addApiPlaylist,
  addM3uPlaylist,
  openEditor,
  submitApiForm,
  submitM3uForm,
  waitForHome,
} from '../addPlaylist';
import { clickButton, fillField, PROVIDER_URL, selectOption, test } from '../fixtures';

const LONG_NAME = 'Büyükannemin Ayvalık’taki yazlığı, salon';
const DOWNLOAD_URL_PATTERN = '**/files/downloads/*';

/** Answers each playlist download in place of the storage server, which would request the provider. */
function refuseDownloads(page) {
  return page.route(DOWNLOAD_URL_PATTERN, (route) =>
    route.fulfill({ body: '{"httpStatus":403}\n' })
  );
}

test('Welcome and Playlist Editor', async ({ page }) => {
  await page.goto('/');
  await waitForText(page, 'Welcome to Seyir');
  await captureScreen(page, 'playlists/welcome');

  await clickButton(page, 'Add playlist');
  await captureScreen(page, 'playlists/editor');

  await clickButton(page, 'Save');
  await captureScreen(page, 'playlists/editor-errors');

  await selectOption(page, 'M3U link');
  await fillField(page, 'Name', LONG_NAME);
  await fillField(page, 'M3U URL', 'ftp://x');
  await captureScreen(page, 'playlists/editor-link');

  await clickButton(page, 'Advanced');
  await clickButton(page, 'Show programmes earlier');
  await captureScreen(page, 'playlists/editor-advanced', { prepare: scrollToEnd });
});

test('Loading', async ({ page }) => {
  await openEditor(page);
  await stallSql(page, /insert.*into "?episodes/is);
  await submitM3uForm(page, LARGE_ACCOUNT, LONG_NAME);
  await waitForText(page, /^1\d\d,\d{3}$/);
  await captureScreen(page, 'playlists/loading');
});

test('a failed import', async ({ page }) => {
  await openEditor(page);
  await refuseDownloads(page);
  await submitM3uForm(page, DEMO_ACCOUNT, LONG_NAME);
  await waitForText(page, 'Provider refused the request (403)');
  await captureScreen(page, 'playlists/loading-refused');

  await clickButton(page, 'Close');
  await waitForText(page, 'Refresh playlist');
  await captureScreen(page, 'playlists/home-without-catalog');
});

test('a playlist in another text encoding', async ({ page }) => {
  await openEditor(page);
  const body = Buffer.from('#EXTINF:-1,Ak\xfeam\nhttp://tv.example/1.ts\n', 'latin1');
  await page.route(DOWNLOAD_URL_PATTERN, (route) =>
    route.request().method() === 'GET' ? route.fulfill({ body }) : route.continue()
  );
  await submitM3uForm(page, DEMO_ACCOUNT, 'Home');
  await waitForText(page, 'Central European');
  await captureScreen(page, 'playlists/loading-text-encoding');
});

test('a failed series list and a failed edit', async ({ page }) => {
  await page.route(DOWNLOAD_URL_PATTERN, (route) =>
    route.request().postData()?.includes('action=get_series')
      ? route.fulfill({ body: '{"httpStatus":404}\n' })
      : route.continue()
  );
  await addApiPlaylist(page);
  await navigateTo(page, '/series');
  await waitForText(page, 'Series could not be loaded');
  await captureScreen(page, 'playlists/series-failed');

  await navigateTo(page, '/playlists');
  await clickButton(page, 'Edit: Home');
  await fillField(page, 'Password', 'mistyped');
  await clickButton(page, 'Save');
  await waitForText(page, 'Wrong username or password');
  await captureScreen(page, 'playlists/loading-failed-edit');
});

test('a smaller library', async ({ page }) => {
  await addM3uPlaylist(page);
  const postData = { url: getPlaylistUrl(PROVIDER_URL, NO_GUIDE_ACCOUNT) };
  await page.route(DOWNLOAD_URL_PATTERN, (route) =>
    route.continue(route.request().method() === 'POST' ? { postData } : {})
  );
  await clickButton(page, 'Playlists');
  await clickButton(page, 'Refresh: Home');
  await waitForText(page, 'Use the smaller library');
  await captureScreen(page, 'playlists/loading-incomplete');
});

test('Playlists', async ({ page }) => {
  await addM3uPlaylist(page);
  await navigateTo(page, '/modals/playlist-editor');
  await submitApiForm(page, ONE_CONNECTION_ACCOUNT, LONG_NAME);
  await waitForHome(page);
  await clickButton(page, 'Playlists');
  await clickButton(page, 'Add playlist');
  await submitApiForm(page, EXPIRED_ACCOUNT, 'Travel');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'playlists/loading-expired');

  await clickButton(page, 'Close');
  await captureScreen(page, 'playlists/playlists');

  await setConnected(page, false);
  await captureScreen(page, 'playlists/playlists-offline', { prepare: scrollToEnd });

  await page.route(DOWNLOAD_URL_PATTERN, (route) =>
    route.fulfill({ body: '{"errorMessage":""}\n' })
  );
  await clickButton(page, 'Refresh: Home');
  await waitForText(page, 'Retry');
  await captureScreen(page, 'playlists/loading-offline');
});

test('a restore without secrets', async ({ page }) => {
  await addApiPlaylist(page);
  await page.evaluate(() => {
    const { services, settingsStore$ } = window.preview;
    return services.secrets.deleteSecret(`playlist.${settingsStore$.activePlaylistId.get()}`);
  });
  await page.reload();
  await waitForText(page, 'Enter your details again');
  await captureScreen(page, 'playlists/missing-secrets');

  await clickButton(page, /Enter your details again/);
  await captureScreen(page, 'playlists/editor-missing-secrets');
});

test('a database that does not open', async ({ page }) => {
  await failSql(page, /./);
  await page.goto('/');
  await waitForText(page, 'Seyir could not open your data');
  await captureScreen(page, 'playlists/storage-error');
});
