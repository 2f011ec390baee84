import { captureScreen } from './captureScreen';
import { navigateTo, setConnected, waitForText } from './previewActions';
import { RESELLER_ACCOUNT } from '../../dev/provider/accounts';
import { openEditor, submitApiForm, waitForHome } from '../addPlaylist';
import { test } from '../fixtures';

/** Resolves to the route of the download of the series list, without answering it. */
function interceptSeriesDownload(page) {
  return new Promise((resolve) => {
    void page.route('**/files/downloads/*', (route) =>
      route.request().postData()?.includes('action=get_series"') ? resolve(route) : route.fallback()
    );
  });
}

test('Movies and Series during the first import', async ({ page }) => {
  await openEditor(page);
  const seriesDownload = interceptSeriesDownload(page);
  await submitApiForm(page, RESELLER_ACCOUNT);
  await waitForHome(page);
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
