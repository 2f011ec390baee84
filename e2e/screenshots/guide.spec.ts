import { captureScreen } from './captureScreen';
import { navigateTo, setConnected, waitForText } from './previewActions';
import { DEMO_ACCOUNT, LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, selectOption, test } from '../fixtures';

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

test('programmes that are not on now', async ({ page }) => {
  await addM3uPlaylist(page);
  await clickButton(page, 'Guide');
  await clickButton(page, 'Choose a day');
  await selectOption(page, /^Yesterday/);
  await page
    .getByRole('button', { name: /On now$/ })
    .first()
    .waitFor({ state: 'detached' });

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
