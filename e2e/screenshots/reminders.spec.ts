import { captureScreen } from './captureScreen';
import { navigateTo, waitForText } from './previewActions';
import { addResellerChannels } from '../addPlaylist';
import { clickButton, test } from '../fixtures';

/** Headless Chromium denies notifications. */
function setPermission(page, permission) {
  return page.evaluate((value) => {
    window.preview.services.notifications.getPermission = async () => value;
  }, permission);
}

const clickFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

test('On TV and reminders', async ({ page }) => {
  await addResellerChannels(page);
  await setPermission(page, 'granted');
  await navigateTo(page, '/reminders');
  await captureScreen(page, 'reminders/empty');
  await clickButton(page, 'Follow a name');
  await captureScreen(page, 'reminders/follow-name');
  await clickButton(page, 'Close');

  await navigateTo(page, '/search?query=Poyrazspor');
  // The guide is imported after the movies and series.
  await page.getByRole('heading', { name: 'Later' }).waitFor({ timeout: 120_000 });
  await clickFirstButton(page, /^Remind me · /);
  await captureScreen(page, 'reminders/search');
  await clickButton(page, /^On TV · /);
  await clickButton(page, 'Follow “Poyrazspor”');
  await captureScreen(page, 'reminders/on-tv');

  await clickButton(page, 'Following “Poyrazspor”');
  await captureScreen(page, 'reminders/list');
  await clickFirstButton(page, /^Lodos SK - Poyrazspor/);
  await clickButton(page, 'Remove reminder');
  await captureScreen(page, 'reminders/programme');

  await setPermission(page, 'requestable');
  await clickButton(page, 'Remind me');
  await waitForText(page, 'Notifications are off');
  await clickButton(page, 'Close');
  await captureScreen(page, 'reminders/denied');
});
