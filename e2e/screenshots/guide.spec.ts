import { captureScreen } from './captureScreen';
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
  await clickButton(page, 'Favorites');
  await captureScreen(page, 'states/guide-without-favorites');
});
