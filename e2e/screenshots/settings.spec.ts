import { captureScreen } from './captureScreen';
import { enterPin, openTab, scrollToEnd, waitForText } from './previewActions';
import { LONG_TITLE_ACCOUNT } from '../../dev/provider/accounts';
import { SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';
import { addM3uPlaylist } from '../addPlaylist';
import { clickButton, fillField, test } from '../fixtures';

test.beforeEach(async ({ page }) => {
  await addM3uPlaylist(page, LONG_TITLE_ACCOUNT);
  await openTab(page, 'Settings');
});

test('Settings and About', async ({ page }) => {
  await captureScreen(page, 'settings/settings');
  await captureScreen(page, 'settings/settings-end', { prepare: scrollToEnd });

  await clickButton(page, 'About Seyir');
  await captureScreen(page, 'settings/about');
  await captureScreen(page, 'settings/about-end', { prepare: scrollToEnd });
});

test('the subtitle account', async ({ page }) => {
  await clickButton(page, 'OpenSubtitles');
  await captureScreen(page, 'settings/sign-in');

  await fillField(page, 'Username', SUBTITLE_ACCOUNT.username);
  await fillField(page, 'Password', 'wrong');
  await clickButton(page, 'Sign in');
  await waitForText(page, 'The username or password is wrong.');
  await captureScreen(page, 'settings/sign-in-error', { prepare: scrollToEnd });

  await fillField(page, 'Password', SUBTITLE_ACCOUNT.password);
  await clickButton(page, 'Sign in');
  await waitForText(page, 'Sign out');
  await captureScreen(page, 'settings/signed-in');
});

test('Parental Controls and PIN Prompt', async ({ page }) => {
  await clickButton(page, 'Parental Controls');
  await captureScreen(page, 'settings/parental-off');
  await page.getByRole('switch', { name: 'Require PIN' }).click();
  await captureScreen(page, 'settings/pin-setup');
  await enterPin(page);
  await enterPin(page);
  await page.getByText('PIN saved').waitFor({ state: 'detached' });
  await captureScreen(page, 'settings/parental-on');
  await captureScreen(page, 'settings/parental-on-end', { prepare: scrollToEnd });
  await page.getByRole('searchbox').fill('xyz');
  await captureScreen(page, 'settings/parental-empty');
  await clickButton(page, 'Back');

  await openTab(page, 'Live');
  await clickButton(page, /Locked$/);
  await enterPin(page, '1111');
  await captureScreen(page, 'settings/pin-wrong');
  for (let attemptCount = 1; attemptCount < 5; attemptCount++) await enterPin(page, '1111');
  await waitForText(page, 'Too many attempts');
  await captureScreen(page, 'settings/pin-lockout');

  await page.evaluate(() => window.preview.services.secrets.setSecret('parental.pin', 'damaged'));
  await page.goto('/parental-controls');
  await waitForText(page, 'Your PIN could not be read');
  await captureScreen(page, 'settings/pin-error');

  await page.evaluate(async () => {
    const { services, settingsStore$ } = window.preview;
    await services.secrets.deleteSecret('parental.pin');
    await services.secrets.deleteSecret(`playlist.${settingsStore$.activePlaylistId.get()}`);
  });
  await page.goto('/');
  await waitForText(page, 'Choose a new PIN');
  await captureScreen(page, 'settings/pin-after-restore');
});
