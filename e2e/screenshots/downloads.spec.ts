import { captureScreen } from './captureScreen';
import { navigateTo, openTab, scrollToEnd, setConnected, waitForText } from './previewActions';
import { addResellerPlaylist } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

/** The next transfer fails on a full disk. Later ones crawl from about a third of an episode. */
function slowTransfers(page) {
  return page.evaluate(() => {
    let transferCount = 0;
    window.preview.services.mediaTransfers.transferFile = ({ signal, onProgress }) =>
      new Promise((_resolve, reject) => {
        if (transferCount++ === 0) return reject(new Error('ENOSPC'));
        let receivedBytes = 36_000;
        const timer = setInterval(() => onProgress((receivedBytes += 200), null), 500);
        signal.addEventListener('abort', () => {
          clearInterval(timer);
          reject(signal.reason);
        });
      });
  });
}

async function openTitle(page, tabName, name) {
  await openTab(page, tabName);
  await page.getByRole('button', { name }).first().click();
}

function scrollToEpisodes(page) {
  return page
    .getByRole('button', { name: /^(Download next|Sıradaki)/ })
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
}

test('downloads', async ({ page }) => {
  await addResellerPlaylist(page);
  await navigateTo(page, '/downloads');
  await waitForText(page, /in Seyir$/);
  await captureScreen(page, 'downloads/empty');
  await clickButton(page, 'Browse movies');

  await openTitle(page, 'Movies', /^The Last Harbor Light/);
  await clickButton(page, 'Download');
  await waitForText(page, 'Saved');
  await captureScreen(page, 'downloads/movie');
  await clickButton(page, 'Back');

  await openTitle(page, 'Series', /^Harbor Crossing/);
  await clickButton(page, /^Download.+Episode 1$/);
  await waitForText(page, 'Saved');
  await slowTransfers(page);
  await clickButton(page, 'Download next 3');
  await waitForText(page, 'Not enough space');
  await captureScreen(page, 'downloads/episodes', { prepare: scrollToEpisodes });

  await navigateTo(page, '/downloads');
  await waitForText(page, /in Seyir$/);
  await captureScreen(page, 'downloads/list');
  await setConnected(page, false);
  await clickButton(page, 'Edit');
  await captureScreen(page, 'downloads/edit-offline', { prepare: scrollToEnd });
});
