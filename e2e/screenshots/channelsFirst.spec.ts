import { captureScreen } from './captureScreen';
import { navigateTo, setConnected, waitForText } from './previewActions';
import { addApiPlaylist, addResellerChannels } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

/** Resolves to the route of the download of the series list, without answering it. */
function interceptSeriesDownload(page) {
  return new Promise((resolve) => {
    void page.route('**/files/downloads/*', (route) =>
      route.request().postData()?.includes('action=get_series"') ? resolve(route) : route.fallback()
    );
  });
}

test('Movies and Series during the first import', async ({ page }) => {
  const seriesDownload = interceptSeriesDownload(page);
  await addResellerChannels(page);
  await navigateTo(page, '/movies');
  const seriesRoute = await seriesDownload;
  await waitForText(page, 'movies found so far');
  await captureScreen(page, 'playlists/pending-movies');

  await seriesRoute.fulfill({ body: '{"errorMessage":""}\n' });
  await waitForText(page, 'Retry');
  await captureScreen(page, 'playlists/pending-failed');

  await setConnected(page, false);
  await navigateTo(page, '/series');
  await waitForText(page, 'series found so far');
  await captureScreen(page, 'playlists/pending-offline');
});

test('a refresh that can continue in the background', async ({ page }) => {
  await addApiPlaylist(page);
  const seriesDownload = interceptSeriesDownload(page);
  await clickButton(page, 'Playlists');
  await clickButton(page, 'Refresh: Home');
  await seriesDownload;
  await captureScreen(page, 'playlists/loading-refresh');
});
