import { readFile } from 'node:fs/promises';

import { captureScreen } from './captureScreen';
import { enterPin, navigateTo, scrollToEnd, waitForText } from './previewActions';
import { DEMO_ACCOUNT } from '../../dev/provider/accounts';
import { formatM3u } from '../../dev/provider/formatM3u';
import { openEditor, submitApiForm, waitForHome } from '../addPlaylist';
import { clickButton, fillField, PROVIDER_URL, test } from '../fixtures';

const MESSAGE = 'Sunucu URL: tv.lodos.example:8080\nKullanıcı Adı: deniz\nŞifre: seyir-demo';
const LONG_NAME = 'Büyükannemin Ayvalık’taki yazlığı, salon';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteText(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await clickButton(page, 'Paste');
}

async function openFile(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Open a file');
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('Paste', async ({ page }) => {
  await openEditor(page);
  await pasteText(page, 'Portal: http://tv.example/c/');
  await captureScreen(page, 'setup/paste-portal');

  await pasteText(page, MESSAGE);
  await waitForText(page, 'Filled in from');
  await captureScreen(page, 'setup/paste');
});

test('a file, a backup and its restore', async ({ page }) => {
  await openEditor(page);
  await openFile(page, `${LONG_NAME}.m3u`, [...formatM3u(PROVIDER_URL, DEMO_ACCOUNT)].join(''));
  await waitForText(page, 'private copy');
  await captureScreen(page, 'setup/file');
  await clickButton(page, 'Save');
  await waitForHome(page);
  await navigateTo(page, '/modals/playlist-editor');
  await submitApiForm(page, DEMO_ACCOUNT, 'Home');
  await waitForHome(page);

  await navigateTo(page, '/backup');
  await captureScreen(page, 'setup/backup');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Save or share the file');
  const backup = JSON.parse(await readFile(await (await download).path(), 'utf8'));

  // The preview's storage directory is named in `localStorage`.
  await page.evaluate(() => localStorage.clear());
  await openEditor(page);
  await openFile(page, 'backup.json', JSON.stringify({ ...backup, version: 99 }));
  await waitForText(page, 'newer Seyir');
  await captureScreen(page, 'setup/restore-newer');

  await openFile(page, 'backup.json', JSON.stringify({ ...backup, hasParentalControls: true }));
  await waitForText(page, 'locked categories');
  await captureScreen(page, 'setup/restore-pin');
  await enterPin(page);
  await enterPin(page);
  await captureScreen(page, 'setup/restore', { prepare: scrollToEnd });

  await fillField(page, 'Password', DEMO_ACCOUNT.password);
  await clickButton(page, 'Restore this backup');
  await waitForHome(page);
});
